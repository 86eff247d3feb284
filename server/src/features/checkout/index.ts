export { applyResult } from './apply-result';
export { lockPayment } from './bills';
export { checkoutHandlers } from './handlers';
export { takePayment } from './open-payment';
export { pollPayments } from './poll-payments';
export { refundJob } from './settle-refund';
