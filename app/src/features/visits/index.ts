export { RecordPayment } from './record-payment';
