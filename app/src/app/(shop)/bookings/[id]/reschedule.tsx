export { RescheduleScreen as default } from '@/features/bookings/reschedule-screen';
