export { ensureCategory } from './categories';
export { addSaree } from './edit-sarees';
export { catalogHandlers } from './handlers';
