export { custodyHandlers } from './handlers';
export { visitHeldBy } from './read-custody';
