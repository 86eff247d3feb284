export { expireOrders } from './cancel-order';
export { orderHandlers } from './handlers';
export { lockOrderBill } from './order-bill';
export { placeOrder } from './place-order';
export { orderById, toOrders, visibleOrders } from './read-orders';
