export { SlotsScreen } from './slots-screen';
