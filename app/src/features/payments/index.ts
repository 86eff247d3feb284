export { useResumePayment } from './resume-payment';
