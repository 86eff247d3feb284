export { indexSaree, meaningsOf, sareesMeaning } from './search-index';
export { colourTerm } from './terms';
