export { refreshWishers, tellWishersOfSale } from './tell-wishers';
