import { unpaidMinutes } from '@home-saree/domain/rules/cutoffs';
import { after, type Instant } from '@home-saree/domain/rules/india-time';
import { limits } from '@home-saree/domain/rules/limits';
import type { Db } from '../../core/db/database';
import { prepared } from '../../core/db/prepared';
import type { Tx } from '../../core/db/transact';
import { found, Refusal } from '../../core/refusal';
import { lockUser } from '../accounts';

const unpaidStatus = { orders: 'awaiting_payment', bookings: 'awaiting_deposit' } as const;
type RecordTable = keyof typeof unpaidStatus;

const unpaid = (db: Db, table: RecordTable) => db.selectFrom(table).where('status', '=', unpaidStatus[table]);
const oldestLive = (now: Instant) => after(now, -unpaidMinutes, 'minute');

const selectLive = prepared((db: Db, userId: string, since: Instant) => {
  const hers = (table: RecordTable) =>
    unpaid(db, table).select('id').where('userId', '=', userId).where('createdAt', '>', since);
  return hers('orders').unionAll(hers('bookings'));
});

export async function checkUnpaidLimit(tx: Tx, userId: string): Promise<void> {
  found(await lockUser(tx, userId));
  if ((await selectLive(tx, userId, oldestLive(tx.now))).length >= limits.unpaidRecords) {
    throw new Refusal('unpaid_limit', { limit: limits.unpaidRecords });
  }
}

export function expiredRecords(db: Db, table: RecordTable, now: Instant): Promise<{ id: string }[]> {
  return unpaid(db, table).select('id').where('createdAt', '<=', oldestLive(now)).execute();
}
