export { CategoriesScreen as default } from '@/features/desk-categories/categories-screen';
