export { setUpHandlers } from './handlers';
