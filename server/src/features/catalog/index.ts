export { ensureCategory } from './categories';
export { addSaree, setOccasions, skuKeyOf } from './edit-sarees';
export { catalogHandlers } from './handlers';
export { isPublished, publishImport, unpublishedImportNo } from './published';
