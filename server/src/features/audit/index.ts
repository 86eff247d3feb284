export { auditShop } from './audit-shop';
