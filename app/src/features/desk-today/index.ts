export { DeskTodayScreen } from './today-screen';
