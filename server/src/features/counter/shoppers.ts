import type { Shopper } from '@home-saree/domain/contract';
import type { Db } from '../../core/db/database';
import type { Row } from '../../core/db/tables';
import type { Tx } from '../../core/db/transact';
import { found, Refusal } from '../../core/refusal';
import type { Shop } from '../../core/shop';
import { ensureUser, lockUser, setName } from '../accounts';
import { addressesOf } from '../addresses';
import { forgetSignIns, isLockedOut } from '../auth';

export async function shopperById({ config, clock }: Shop, db: Db, id: string): Promise<Shopper> {
  const user = found(
    await db
      .selectFrom('users')
      .selectAll()
      .where('id', '=', id)
      .where('deletedAt', 'is', null)
      .executeTakeFirst(),
  );
  return {
    ...user,
    addresses: await addressesOf(db, id),
    isLockedOut: await isLockedOut(db, user.phone, config.codeSends, clock.now()),
  };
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
  await forgetSignIns(tx, phone);
}
