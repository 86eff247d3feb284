export { MoneyHistory } from './money-history';
export { OrderAmounts } from './order-amounts';
export { OrderLines } from './order-lines';
export { BookingBadge, OrderBadge, ReturnedBadge } from './status-badges';
export { bookingSteps, orderSteps } from './timeline-steps';
export { BookingTimeline, OrderTimeline } from './timelines';
export { unpaidWords } from './unpaid-words';
