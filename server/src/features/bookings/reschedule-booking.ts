import type { Slot } from '@home-saree/domain/contract';
import { reminderAt } from '@home-saree/domain/rules/cutoffs';
import type { Tx } from '../../core/db/transact';
import { chooseSlot, movePlace } from '../slots';
import { checkStylist } from './assign-stylist';
import { checkStep, stepBooking, tellShopper, tellStylist } from './booking-steps';
import { unpackSuitcase } from './pack-suitcase';
import type { BookingRow } from './read-bookings';

const timing = (tx: Tx, { id, startsAt }: Slot) => ({
  slotId: id,
  startsAt,
  remindAt: reminderAt(startsAt, tx.now),
});

/** The shopper's own change of time. */
export async function rescheduleBooking(tx: Tx, booking: BookingRow, slotId: string): Promise<BookingRow> {
  const choice = { slotId, kind: 'visit', by: 'shopper' } as const;
  if (booking.status === 'awaiting_deposit') {
    checkStep(tx, booking, 'change_slot');
    const { startsAt } = await chooseSlot(tx, choice);
    return stepBooking(tx, booking, 'change_slot', { slotId, startsAt });
  }

  checkStep(tx, booking, 'reschedule');
  const slot = await movePlace(tx, booking.slotId, choice);
  await unpackSuitcase(tx, booking);
  const moved = await stepBooking(tx, booking, 'reschedule', {
    ...timing(tx, slot),
    rescheduleCount: booking.rescheduleCount + 1,
    stylistId: null,
  });
  await tellStylist(tx, booking, 'stylistReleased');
  await tellShopper(tx, moved, 'visitMoved');
  return moved;
}

/** The desk's change of time. It is not counted against her, and the suitcase and stylist stay. */
export async function moveBooking(
  tx: Tx,
  booking: BookingRow,
  slotId: string,
  confirmClash: boolean,
): Promise<void> {
  checkStep(tx, booking, 'move');
  const slot = await movePlace(tx, booking.slotId, { slotId, kind: 'visit', by: 'staff' });
  const moved = await stepBooking(tx, booking, 'move', timing(tx, slot));
  if (moved.stylistId) await checkStylist(tx, moved, moved.stylistId, confirmClash);
  await tellStylist(tx, moved, 'stylistMoved');
  await tellShopper(tx, moved, 'visitMoved');
}
