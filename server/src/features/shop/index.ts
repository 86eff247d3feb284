export { shopHandlers } from './handlers';
export { shopSettings } from './shop-settings';
