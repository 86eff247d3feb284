export { deskHandlers } from './handlers';
export { overview } from './overview';
