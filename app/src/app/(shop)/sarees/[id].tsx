export { SareeScreen as default } from '@/features/saree-detail/saree-screen';
