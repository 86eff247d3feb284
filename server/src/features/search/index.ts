export { narrowTo } from './narrow-to';
export { indexSarees, searchConditions, unindexSarees } from './search-index';
export { isColourWord, termOf, wordsOf } from './terms';
