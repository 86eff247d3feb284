import { activeBookingStatuses } from '@home-saree/domain/rules/booking-status';
import { activeOrderStatuses } from '@home-saree/domain/rules/order-status';
import { sql } from 'kysely';
import type { Tx } from '../../core/db/transact';
import { forgetRepliesAbout } from '../../core/http/idempotency';
import { found, Refusal } from '../../core/refusal';
import { lockUser, setName } from '../accounts';
import { forgetSignIns, signOutEverywhere } from '../auth';
import { visitHeldBy } from '../custody';
import { recordIdsOf } from '../records';
import { forgetShortlist } from '../shortlist';

const records = [
  { table: 'orders', open: activeOrderStatuses, name: 'order' },
  { table: 'bookings', open: activeBookingStatuses, name: 'visit' },
] as const;

async function checkNothingOpen(tx: Tx, userId: string): Promise<void> {
  const owed = tx.selectFrom('refunds').select('ownerId').where('state', 'in', ['pending', 'failed']);
  for (const { table, open, name } of records) {
    const record = await tx
      .selectFrom(table)
      .select('number')
      .where('userId', '=', userId)
      .where((eb) => eb('status', 'in', open).or('id', 'in', owed))
      .executeTakeFirst();
    if (record) throw new Refusal('account_in_use', { record: { record: name, number: record.number } });
  }
  // A stylist who has left must not erase her name from what she still holds.
  const visit = await visitHeldBy(tx, userId);
  if (visit) throw new Refusal('account_in_use', { record: { record: 'visit', number: visit.number } });
}

/** What stays is what tax law requires: the papers as they were issued, and the amounts of her sales. */
export async function deleteAccount(tx: Tx, userId: string): Promise<void> {
  const { phone } = found(await lockUser(tx, userId));
  await checkNothingOpen(tx, userId);

  await setName(tx, userId, '');
  await forgetShortlist(tx, userId);
  await forgetSignIns(tx, phone);
  await tx.deleteFrom('sign_in_codes').where('phone', '=', phone).execute();
  for (const table of ['addresses', 'notifications', 'complaints'] as const) {
    await tx.deleteFrom(table).where('userId', '=', userId).execute();
  }
  // The stored answers to her requests, and to the staff's, repeat her address.
  await forgetRepliesAbout(tx, userId);

  const herVisits = tx.selectFrom('bookings').select('id').where('userId', '=', userId);
  await tx.deleteFrom('booking_wishes').where('bookingId', 'in', herVisits).execute();
  await tx
    .updateTable('history')
    .set({ note: null })
    .where('ownerId', 'in', recordIdsOf(tx, userId))
    .where('actorId', '=', userId)
    .execute();
  await tx
    .updateTable('orders')
    .set({ addressSnapshot: null, trackingNumber: null })
    .where('userId', '=', userId)
    .execute();
  await tx
    .updateTable('bookings')
    .set({
      addressSnapshot: JSON.stringify({ recipient: '', pin: '' }),
      note: null,
      occasion: null,
      budgetPaise: null,
      payToken: null,
    })
    .where('userId', '=', userId)
    .execute();
  await tx
    .updateTable('users')
    // A phone must be unique, and her own is freed for a new account.
    .set({ phone: sql`'deleted ' || id`, offersOptIn: 0, deletedAt: tx.now })
    .where('id', '=', userId)
    .execute();
  await signOutEverywhere(tx, userId);
  tx.changed('desk', { desk: true });
}
