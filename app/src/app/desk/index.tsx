export { BookingsScreen as default } from '@/features/desk-bookings/bookings-screen';
