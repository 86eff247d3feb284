export { actOnBooking } from './act-on-booking';
export { assignStylist, unassignStylist } from './assign-stylist';
export { lockBalanceBill, lockDepositBill, waiveDeposit } from './booking-bills';
export {
  bookingCause,
  bookingChanged,
  checkStep,
  lockBooking,
  stepBooking,
  tellShopper,
  tellStylist,
} from './booking-steps';
export { cancelBooking } from './cancel-booking';
export { createBooking } from './create-booking';
export { bookingHandlers } from './handlers';
export { keptPiecesOf, oneOfEach, packSuitcase, piecesOf, updatePiece } from './pack-suitcase';
export {
  bookingById,
  duePaiseOf,
  listBookings,
  toBookings,
  visibleBookings,
  type BookingRow,
} from './read-bookings';
export { rescheduleBooking } from './reschedule-booking';
export { sweepBookings } from './sweep-bookings';
