export { reportHandlers } from './handlers';
export { reporter } from './reporter';
