export { SlotsScreen as default } from '@/features/desk-slots/slots-screen';
