export { catalogQuery, categoriesQuery } from './queries';
