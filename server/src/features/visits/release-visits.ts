import { activeBookingStatuses } from '@home-saree/domain/rules/booking-status';
import type { Tx } from '../../core/db/transact';
import { stepBooking, unassignStylist, visibleBookings, type BookingRow } from '../bookings';
import { isOnTrip, noPosition } from './trip';

export function lockOpenVisits(tx: Tx, stylistId: string): Promise<BookingRow[]> {
  return visibleBookings(tx, { id: stylistId, role: 'stylist' })
    .where('status', 'in', activeBookingStatuses)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
}

/** For someone who leaves the staff. She stays the carrier, so the sarees and cash that she has stay in her name. */
export async function releaseVisits(tx: Tx, stylistId: string, operatorId: string): Promise<void> {
  for (const visit of await lockOpenVisits(tx, stylistId)) {
    if (visit.status === 'assigned') {
      await unassignStylist(tx, visit);
    } else if (visit.status === 'on_the_way' && (await isOnTrip(tx, operatorId))) {
      // Nobody can be on two trips.
      await unassignStylist(tx, await stepBooking(tx, visit, 'recall', noPosition));
    } else {
      await stepBooking(tx, visit, 'take_over', { stylistId: operatorId, ...noPosition });
    }
  }
}
