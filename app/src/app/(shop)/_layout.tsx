export { ShopLayout as default } from '@/features/shell/shop-layout';
