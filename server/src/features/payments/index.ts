export type { Bill } from './bill';
export { moneyOf, paymentById, paymentsOf, refundById, toPayment, toRefund } from './read-payments';
export { abandonAttempts, oweRefund, refundHeld } from './refunds';
export { addPayment, changePayment } from './write-payments';
