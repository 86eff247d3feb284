export { ShortlistScreen as default } from '@/features/shortlist/shortlist-screen';
