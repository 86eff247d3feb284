export { OrdersScreen as default } from '@/features/desk-orders/orders-screen';
