export { SuitcaseScreen as default } from '@/features/suitcase/suitcase-screen';
