export { expireOrders } from './cancel-order';
export { orderHandlers } from './handlers';
export { lockOrderBill } from './order-bill';
export { placeOrder } from './place-order';
export { listOrders, orderById, toOrders, ordersOf, visibleOrder } from './read-orders';
