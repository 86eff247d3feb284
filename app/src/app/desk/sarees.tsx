export { SareesScreen as default } from '@/features/desk-sarees/sarees-screen';
