export { ensureCategory } from './categories';
export { addSaree, setOccasions, skuKeyOf } from './edit-sarees';
export { catalogHandlers } from './handlers';
export { isPublished, publishImport, unpublishedImportNo } from './published';
export { listCategories } from './categories';
export { listSarees } from './list-sarees';
export { sareeById } from './read-sarees';
