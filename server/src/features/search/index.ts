export { narrowTo } from './narrow-to';
export { searchConditions } from './search-conditions';
export { indexSarees, unindexSarees } from './search-index';
export { isColourWord, termOf, wordsOf } from './terms';
