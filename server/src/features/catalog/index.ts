export { ensureCategory, listCategories } from './categories';
export { addSaree, skuKeyOf } from './edit-sarees';
export { catalogHandlers } from './handlers';
export { listSarees } from './list-sarees';
export { occasionsColumn, occasionsIn, suitsOccasion } from './occasions';
export { isPublished, publishImport, unpublishedImportNo } from './published';
export { requireSarees, sareeById } from './read-sarees';
