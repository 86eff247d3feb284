export { ConfirmationScreen as default } from '@/features/payments/confirmation-screen';
