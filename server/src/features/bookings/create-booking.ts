import type { NewBooking } from '@home-saree/domain/contract';
import { nextNumber } from '../../core/db/counters';
import { insertMany } from '../../core/db/insert-many';
import type { Tx } from '../../core/db/transact';
import { newId } from '../../core/ids';
import { Refusal } from '../../core/refusal';
import { snapshotAddress } from '../addresses';
import { requireSarees } from '../catalog';
import { appendHistory, checkUnpaidLimit } from '../records';
import { shopSettings } from '../shop';
import { chooseSlot } from '../slots';
import { bookingChanged, stepBooking } from './booking-steps';
import type { BookingRow } from './read-bookings';

async function checkNoDebt(tx: Tx, userId: string): Promise<void> {
  const owing = await tx
    .selectFrom('bookings')
    .select(['id', 'number'])
    .where('userId', '=', userId)
    .where('status', '=', 'awaiting_balance')
    .executeTakeFirst();
  if (owing) throw new Refusal('balance_unpaid', { number: owing.number, bookingId: owing.id });
}

async function addWishes(tx: Tx, bookingId: string, preferredSareeIds: string[]): Promise<void> {
  const ids = [...new Set(preferredSareeIds)];
  await requireSarees(tx, ids);
  const rows = ids.map((sareeId, position) => ({ bookingId, sareeId, position }));
  await insertMany(tx, 'booking_wishes', rows);
}

export async function changeWishes(tx: Tx, booking: BookingRow, sareeIds: string[]): Promise<void> {
  await stepBooking(tx, booking, 'wish');
  await tx.deleteFrom('booking_wishes').where('bookingId', '=', booking.id).execute();
  await addWishes(tx, booking.id, sareeIds);
}

/** An unpaid booking holds no place in its slot, and its wishes reserve nothing. */
export async function createBooking(
  tx: Tx,
  userId: string,
  asked: NewBooking,
  by: 'shopper' | 'staff',
): Promise<BookingRow> {
  if (by === 'shopper') await checkUnpaidLimit(tx, userId);
  await checkNoDebt(tx, userId);
  const address = await snapshotAddress(tx, userId, asked.addressId, 'visit');
  const slot = await chooseSlot(tx, { slotId: asked.slotId, kind: 'visit', by });

  const booking = await tx
    .insertInto('bookings')
    .values({
      id: newId(),
      number: await nextNumber(tx, 'record'),
      status: 'awaiting_deposit',
      userId,
      addressSnapshot: JSON.stringify(address),
      slotId: slot.id,
      startsAt: slot.startsAt,
      note: asked.note || null,
      occasion: asked.occasion,
      budgetPaise: asked.budgetPaise,
      depositPaise: (await shopSettings.read(tx)).depositPaise,
      createdAt: tx.now,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  await addWishes(tx, booking.id, asked.preferredSareeIds);
  await appendHistory(tx, booking.id, { event: 'create', status: booking.status });
  bookingChanged(tx, booking);
  return booking;
}
