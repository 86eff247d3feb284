export { useWishList } from './use-wish-list';
export { WishButton } from './wish-button';
export { WishableCard } from './wishable-card';
