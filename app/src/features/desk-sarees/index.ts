export { SareesScreen } from './sarees-screen';
