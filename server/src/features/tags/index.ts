export { tagHandlers } from './handlers';
