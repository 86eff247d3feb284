export { StylistLayout as default } from '@/features/visits/stylist-layout';
