import { whyTripCannotStart } from '@home-saree/domain/rules/booking-status';
import { positionEverySeconds, type Point } from '@home-saree/domain/rules/eta';
import { secondsBetween } from '@home-saree/domain/rules/india-time';
import { td } from '@home-saree/domain/text/desk';
import type { Tx } from '../../core/db/transact';
import { Refusal, refuseIf } from '../../core/refusal';
import { lockUser } from '../accounts';
import {
  bookingChanged,
  piecesOf,
  stepBooking,
  tellShopper,
  tellStylist,
  type BookingRow,
} from '../bookings';
import { issueChallan } from '../papers';
import { accountForAbsent, lockSarees } from '../stock';
import { finishVisit } from './finish-visit';

export const noPosition = { stylistLat: null, stylistLng: null, positionAt: null };

/** An operator sees every visit, but travels only on her own. */
function ownStylistId(tx: Tx, booking: BookingRow): string {
  if (!booking.stylistId || booking.stylistId !== tx.actorId) throw new Refusal('forbidden');
  return booking.stylistId;
}

/** It locks her, so the answer holds until the commit. */
export async function isOnTrip(tx: Tx, stylistId: string): Promise<boolean> {
  await lockUser(tx, stylistId);
  const trip = await tx
    .selectFrom('bookings')
    .select('id')
    .where('stylistId', '=', stylistId)
    .where('status', '=', 'on_the_way')
    .executeTakeFirst();
  return trip !== undefined;
}

export async function startTrip(tx: Tx, booking: BookingRow): Promise<void> {
  const stylistId = ownStylistId(tx, booking);
  const isOnAnotherTrip = await isOnTrip(tx, stylistId);
  const pieces = await piecesOf(tx, booking);
  const sareeIds = pieces.map((piece) => piece.sareeId);
  refuseIf(whyTripCannotStart(booking, { packedCount: sareeIds.length, isOnAnotherTrip }, tx.now));
  await lockSarees(tx, sareeIds);
  await issueChallan(tx, booking, pieces);
  await stepBooking(tx, booking, 'start_trip', { carrierId: stylistId });
  await accountForAbsent(tx, sareeIds, 'back');
  await tellShopper(tx, booking, 'tripStarted');
}

/** Only the latest position is kept, and only during the trip. */
export async function reportPosition(tx: Tx, booking: BookingRow, { lat, lng }: Point): Promise<void> {
  ownStylistId(tx, booking);
  if (booking.status !== 'on_the_way') throw new Refusal('wrong_status');
  if (booking.positionAt && secondsBetween(booking.positionAt, tx.now) < positionEverySeconds) return;
  await tx
    .updateTable('bookings')
    .set({ stylistLat: lat, stylistLng: lng, positionAt: tx.now })
    .where('id', '=', booking.id)
    .execute();
  bookingChanged(tx, booking);
}

export async function recallTrip(tx: Tx, booking: BookingRow, reason: string): Promise<void> {
  await stepBooking(tx, booking, 'recall', noPosition, reason);
  await tellStylist(tx, booking, 'stylistRecalled');
  await tellShopper(tx, booking, 'tripRecalled');
}

export async function arrive(tx: Tx, booking: BookingRow): Promise<void> {
  await stepBooking(tx, booking, 'arrive', noPosition);
  await tellShopper(tx, booking, 'arrived');
}

export async function markNoShow(tx: Tx, booking: BookingRow): Promise<void> {
  const atDoor =
    booking.status === 'on_the_way' ? await stepBooking(tx, booking, 'arrive', noPosition) : booking;
  await finishVisit(tx, atDoor, [], td('bookings.noShow'));
}
