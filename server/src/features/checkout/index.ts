export { countStart } from './allowance';
export { applyPretendResult } from './apply-result';
export { checkoutHandlers } from './handlers';
export { openOnlinePayment, takePayment } from './open-payment';
export { pollPayments } from './poll-payments';
export { serveGateway } from './serve-gateway';
export { refundJob } from './settle-refund';
export { startAtProvider, startedOf } from './start-at-provider';
