export { BookCallerScreen } from './book-caller-screen';
export { FindScreen } from './find-screen';
export { SaleScreen } from './sale-screen';
