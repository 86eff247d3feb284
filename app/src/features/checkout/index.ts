export { useEmptyCartOncePaid } from './placed-order';
