export { AddressPickScreen as default } from '@/features/checkout/address-pick-screen';
