export { AddCategory } from './add-category';
export { CategoriesScreen } from './categories-screen';
