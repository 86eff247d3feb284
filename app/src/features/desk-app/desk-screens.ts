export { DeskLayout } from '@/features/desk';
export { BookingsScreen } from '@/features/desk-bookings';
export { CategoriesScreen } from '@/features/desk-categories';
export { OffersScreen } from '@/features/desk-offers';
export { OrdersScreen } from '@/features/desk-orders';
export { SareesScreen } from '@/features/desk-sarees';
export { SlotsScreen } from '@/features/desk-slots';
export { AreasScreen, ShopScreen, StaffScreen } from '@/features/desk-set-up';
