export { OffersScreen as default } from '@/features/desk-offers/offers-screen';
