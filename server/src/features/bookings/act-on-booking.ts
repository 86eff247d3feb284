import type { Booking } from '@home-saree/domain/contract';
import type { Tx } from '../../core/db/transact';
import type { RecordCall } from '../../core/http/handlers';
import { lockBooking } from './booking-steps';
import { bookingById, type BookingRow } from './read-bookings';

/** Locks the booking in the path, if the caller may see it, acts, and answers with the changed booking. */
export function actOnBooking(
  { write, caller, params }: RecordCall,
  act: (tx: Tx, booking: BookingRow) => Promise<unknown>,
): Promise<Booking> {
  return write(async (tx) => {
    await act(tx, await lockBooking(tx, params.id, caller));
    return bookingById(tx, params.id, caller, tx.now);
  });
}
