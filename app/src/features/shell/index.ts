export { ShopActions } from './shop-actions';
