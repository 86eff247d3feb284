export type { Bill } from './bill';
export { moneyOf, paymentById, refundById, toPayment, toRefund } from './read-payments';
export { abandonAttempts, oweRefund, refundHeld } from './refunds';
