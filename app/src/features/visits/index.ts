export { ChangeBill } from './change-bill';
export { RecordPayment } from './record-payment';
