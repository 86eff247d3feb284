export { AddressScreen as default } from '@/features/addresses/address-screen';
