export { AreasScreen } from './areas-screen';
export { ShopScreen } from './shop-screen';
export { StaffScreen } from './staff-screen';
export { PagesScreen } from './pages-screen';
