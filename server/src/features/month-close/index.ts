export { monthWorkbook } from './month-workbook';
