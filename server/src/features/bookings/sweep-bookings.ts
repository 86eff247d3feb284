import { beforeTripStatuses, bookingAllows } from '@home-saree/domain/rules/booking-status';
import { abandonedAfterHours, changeCutoff, isPastCutoff } from '@home-saree/domain/rules/cutoffs';
import { after } from '@home-saree/domain/rules/india-time';
import type { Tx } from '../../core/db/transact';
import type { Shop } from '../../core/shop';
import { expiredRecords } from '../records';
import { lockBooking, tellShopper } from './booking-steps';
import { cancelBooking, expireIfLate } from './cancel-booking';
import type { BookingRow } from './read-bookings';

async function remind(tx: Tx, booking: BookingRow): Promise<void> {
  if (!booking.remindAt || booking.remindAt > tx.now) return;
  await tx.updateTable('bookings').set({ remindAt: null }).where('id', '=', booking.id).execute();
  if (isPastCutoff(booking.startsAt, tx.now)) return;
  await tellShopper(tx, booking, 'visitReminder', { cutoff: { moment: changeCutoff(booking.startsAt) } });
}

/** What time alone does to bookings. Each is looked at again under its lock. */
export async function sweepBookings({ db, clock, transact }: Shop): Promise<void> {
  async function each(rows: { id: string }[], act: (tx: Tx, booking: BookingRow) => Promise<unknown>) {
    for (const { id } of rows) await transact(async (tx) => act(tx, await lockBooking(tx, id)));
  }
  const now = clock.now();
  const ids = db.selectFrom('bookings').select('id');

  await each(await expiredRecords(db, 'bookings', now), expireIfLate);
  await each(await ids.where('remindAt', '<=', now).execute(), remind);

  const latestStart = after(now, -abandonedAfterHours, 'hour');
  const neverStarted = ids.where('status', 'in', beforeTripStatuses).where('startsAt', '<=', latestStart);
  await each(await neverStarted.execute(), async (tx, booking) => {
    if (bookingAllows(booking.status, 'move') && booking.startsAt <= latestStart) {
      await cancelBooking(tx, booking, 'not_started');
    }
  });
}
