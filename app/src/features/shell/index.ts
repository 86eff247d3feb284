export { ShopActions } from './shop-actions';
export { StackLayout } from './stack-layout';
