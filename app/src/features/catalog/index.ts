export { CatalogCard } from './catalog-card';
export { catalogQuery, categoriesQuery } from './queries';
