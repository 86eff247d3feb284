export { AddToCart } from './add-to-cart';
export { CartButton } from './cart-button';
export { useCart } from './use-cart';
export { usePricedCart, type PricedCart } from './use-priced-cart';
