export { NotificationsButton } from './notifications-button';
export { OffersSwitch } from './offers-switch';
export { PushListener } from './push-listener';
