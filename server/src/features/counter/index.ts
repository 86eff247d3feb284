export { counterHandlers } from './handlers';
