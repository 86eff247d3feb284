import { upcomingStatuses } from '@home-saree/domain/rules/booking-status';
import type { Tx } from '../../core/db/transact';
import { Refusal } from '../../core/refusal';
import { lockUser } from '../accounts';
import { slotTime } from '../records';
import { stepBooking, checkStep, tellShopper, tellStylist } from './booking-steps';
import type { BookingRow } from './read-bookings';

/** Refuses anyone but staff and, unless it is confirmed, an overlap with her other visits. */
export async function checkStylist(tx: Tx, booking: BookingRow, stylistId: string, confirmClash: boolean) {
  const stylist = await lockUser(tx, stylistId);
  if (!stylist || stylist.role === 'shopper') throw new Refusal('not_found');
  if (confirmClash) return;

  const { date, start, end } = await slotTime(tx, booking.slotId);
  const clash = await tx
    .selectFrom('bookings')
    .innerJoin('slots', 'slots.id', 'bookings.slotId')
    .select(['number', 'date', 'start', 'end'])
    .where('stylistId', '=', stylistId)
    .where('bookings.id', '!=', booking.id)
    .where('status', 'in', upcomingStatuses)
    .where('date', '=', date)
    .where('start', '<', end)
    .where('end', '>', start)
    .executeTakeFirst();
  if (!clash) return;
  const { number, ...slot } = clash;
  throw new Refusal('stylist_clash', { name: stylist.name, number, slot: { slot } });
}

export async function assignStylist(tx: Tx, booking: BookingRow, stylistId: string, confirmClash: boolean) {
  checkStep(tx, booking, 'assign');
  if (stylistId === booking.stylistId) return;
  await checkStylist(tx, booking, stylistId, confirmClash);
  const assigned = await stepBooking(tx, booking, 'assign', { stylistId });
  await tellStylist(tx, booking, 'stylistReleased');
  await tellStylist(tx, assigned, 'stylistAssigned');
  await tellShopper(tx, assigned, 'visitAssigned');
}

export async function unassignStylist(tx: Tx, booking: BookingRow): Promise<void> {
  await stepBooking(tx, booking, 'unassign', { stylistId: null });
  await tellStylist(tx, booking, 'stylistReleased');
  await tellShopper(tx, booking, 'visitUnassigned');
}
