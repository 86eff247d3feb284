export { BookingBill, isFinished, ShareBill } from './booking-bill';
export { BookingBrief } from './booking-brief';
export { SuitcaseContents } from './suitcase-contents';
export { bookingTitle, useBooking } from './use-booking';
