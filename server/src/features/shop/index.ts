export { shopHandlers } from './handlers';
export { healthHandlers } from './health';
export { shopSettings } from './shop-settings';
