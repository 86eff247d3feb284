export { indexSarees, searchConditions, unindexSarees } from './search-index';
export { isColourWord, termOf, wordsOf } from './terms';
