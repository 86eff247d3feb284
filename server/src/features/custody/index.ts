export { custodyHandlers } from './handlers';
