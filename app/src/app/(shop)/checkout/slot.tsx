export { SlotPickScreen as default } from '@/features/checkout/slot-pick-screen';
