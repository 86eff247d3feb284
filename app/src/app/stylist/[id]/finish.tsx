export { KeptSareesScreen as default } from '@/features/visits/kept-sarees-screen';
