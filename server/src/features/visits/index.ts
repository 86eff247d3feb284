export { visitHandlers } from './handlers';
export { lockOpenVisits, releaseVisits } from './release-visits';
