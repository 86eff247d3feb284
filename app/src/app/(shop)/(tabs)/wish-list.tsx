export { WishListScreen as default } from '@/features/wish-list/wish-list-screen';
