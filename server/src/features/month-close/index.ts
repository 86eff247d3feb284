export { monthCloseHandlers } from './handlers';
