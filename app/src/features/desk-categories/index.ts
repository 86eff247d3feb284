export { AddCategory } from './add-category';
