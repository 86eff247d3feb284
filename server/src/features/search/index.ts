export { indexSaree, searchConditions } from './search-index';
