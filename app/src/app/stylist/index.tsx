export { TodayScreen as default } from '@/features/visits/today-screen';
