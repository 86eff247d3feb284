import {
  bookingTransitions,
  whyBookingRefuses,
  type BookingEvent,
} from '@home-saree/domain/rules/booking-status';
import { firstName } from '@home-saree/domain/rules/roles';
import { screenPaths } from '@home-saree/domain/rules/screen-paths';
import { t } from '@home-saree/domain/text';
import type { Updateable } from 'kysely';
import type { Tables } from '../../core/db/tables';
import type { Tx } from '../../core/db/transact';
import type { Viewer } from '../../core/http/handlers';
import { found, refuseIf } from '../../core/refusal';
import { notify, type Notice, type NoticeValues, type Subject } from '../notifications';
import { appendHistory, peopleById, slotTime } from '../records';
import { visibleBookings, type BookingRow } from './read-bookings';

export async function lockBooking(tx: Tx, id: string, viewer?: Viewer): Promise<BookingRow> {
  return found(await visibleBookings(tx, viewer).where('id', '=', id).forNoKeyUpdate().executeTakeFirst());
}

export const bookingSubject = ({ id }: BookingRow): Subject => ({
  kind: 'booking',
  targetId: id,
  path: screenPaths.booking(id),
});

/** How the stock ledger names the visit. */
export const bookingCause = ({ id, number }: BookingRow) => ({
  ownerId: id,
  reason: t('words.visitNumber', { number }),
});

export function bookingChanged(tx: Tx, booking: BookingRow): void {
  tx.changed('bookings', { userIds: [booking.userId, booking.stylistId], desk: true });
}

/** For a step that has work to do before `stepBooking`, so that the first refusal is the one that matters. */
export function checkStep(tx: Tx, booking: BookingRow, event: BookingEvent): void {
  refuseIf(whyBookingRefuses(booking, event, tx.now));
}

/** Takes one step of the booking's table, or refuses. Give `status` where the table allows more than one. */
export async function stepBooking(
  tx: Tx,
  booking: BookingRow,
  event: BookingEvent,
  changes: Updateable<Tables['bookings']> = {},
  note?: string,
): Promise<BookingRow> {
  checkStep(tx, booking, event);
  const rule = bookingTransitions[event];
  const next = await tx
    .updateTable('bookings')
    .set({ status: 'to' in rule ? rule.to[0] : booking.status, ...changes })
    .where('id', '=', booking.id)
    .returningAll()
    .executeTakeFirstOrThrow();
  await appendHistory(tx, booking.id, { event, status: next.status, note });
  bookingChanged(tx, booking);
  bookingChanged(tx, next);
  return next;
}

async function valuesOf(tx: Tx, booking: BookingRow): Promise<NoticeValues> {
  const stylist = (await peopleById(tx, [booking.stylistId])).get(booking.stylistId);
  return {
    number: booking.number,
    slot: { slot: await slotTime(tx, booking.slotId) },
    stylist: firstName(stylist?.name ?? ''),
  };
}

export async function tellShopper(
  tx: Tx,
  booking: BookingRow,
  notice: Notice,
  values?: NoticeValues,
): Promise<void> {
  await notify(tx, [booking.userId], bookingSubject(booking), notice, {
    ...(await valuesOf(tx, booking)),
    ...values,
  });
}

export async function tellStylist(tx: Tx, booking: BookingRow, notice: Notice): Promise<void> {
  if (!booking.stylistId || booking.stylistId === tx.actorId) return;
  // A visit that is no longer hers would not open.
  const path = notice === 'stylistReleased' ? screenPaths.visits : screenPaths.visit(booking.id);
  await notify(
    tx,
    [booking.stylistId],
    { ...bookingSubject(booking), path },
    notice,
    await valuesOf(tx, booking),
  );
}
