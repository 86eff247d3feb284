import type { Shopper } from '@home-saree/domain/contract';
import { after, type Instant } from '@home-saree/domain/rules/india-time';
import { limits } from '@home-saree/domain/rules/limits';
import { countRows } from '../../core/db/count-rows';
import type { Db } from '../../core/db/database';
import type { Row } from '../../core/db/tables';
import type { Tx } from '../../core/db/transact';
import { found, Refusal } from '../../core/refusal';
import { ensureUser, lockUser, setName } from '../accounts';
import { addressesOf } from '../addresses';

export async function shopperById(db: Db, id: string, now: Instant): Promise<Shopper> {
  const user = found(await db.selectFrom('users').selectAll().where('id', '=', id).executeTakeFirst());
  const misses = await countRows(
    db
      .selectFrom('sign_in_events')
      .where('phone', '=', user.phone)
      .where('kind', '=', 'miss')
      .where('at', '>', after(now, -1, 'day')),
  );
  return { ...user, addresses: await addressesOf(db, id), isLockedOut: misses >= limits.wrongCodesPerDay };
}

/** Staff cannot see orders or visits of their own, so none is made for them. */
export async function lockShopper(tx: Tx, id: string): Promise<Row<'users'>> {
  const user = found(await lockUser(tx, id));
  if (user.role !== 'shopper') throw new Refusal('not_a_shopper');
  return user;
}

export async function ensureShopper(
  tx: Tx,
  { phone, name }: { phone: string; name: string },
): Promise<string> {
  const user = await lockShopper(tx, (await ensureUser(tx, { phone })).id);
  if (!user.name && name) await setName(tx, user.id, name);
  tx.changed('me', { userIds: [user.id] });
  return user.id;
}

export async function unlockSignIn(tx: Tx, id: string): Promise<void> {
  const { phone } = found(await lockUser(tx, id));
  await tx.deleteFrom('sign_in_events').where('phone', '=', phone).execute();
}
