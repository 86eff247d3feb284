import type { Parsed } from '@home-saree/domain/contract';
import { activeBookingStatuses } from '@home-saree/domain/rules/booking-status';
import { activeOrderStatuses } from '@home-saree/domain/rules/order-status';
import type { Role } from '@home-saree/domain/rules/roles';
import { countRows } from '../../core/db/count-rows';
import { nextNumber } from '../../core/db/counters';
import type { Row } from '../../core/db/tables';
import type { Tx } from '../../core/db/transact';
import { found, Refusal } from '../../core/refusal';
import { ensureUser, lockUser, setName } from '../accounts';
import { signOutEverywhere } from '../auth';
import { lockOpenVisits, releaseVisits } from '../visits';

/** Staff cannot see purchases of their own. */
async function checkNoPurchases(tx: Tx, userId: string): Promise<void> {
  const orders = tx
    .selectFrom('orders')
    .where('userId', '=', userId)
    .where('status', 'in', activeOrderStatuses);
  const visits = tx
    .selectFrom('bookings')
    .where('userId', '=', userId)
    .where('status', 'in', activeBookingStatuses);
  if ((await countRows(orders)) + (await countRows(visits)) > 0) throw new Refusal('shopper_has_records');
}

/** Whoever is acting, unless she is the one who leaves. */
async function operatorOtherThan(tx: Tx, id: string): Promise<string> {
  const others = await tx
    .selectFrom('users')
    .select('id')
    .where('role', '=', 'operator')
    .where('id', '!=', id)
    .orderBy('id')
    .execute();
  const operator = others.find((other) => other.id === tx.actorId) ?? others[0];
  if (!operator) throw new Refusal('last_operator');
  return operator.id;
}

async function setRole(tx: Tx, id: string, role: Role, name?: string): Promise<Row<'users'>> {
  // Taking turns keeps two operators from removing each other at once.
  await nextNumber(tx, 'staff');
  // Her own steps lock a visit and then her, so this must too.
  if (role === 'shopper') await lockOpenVisits(tx, id);
  const user = found(await lockUser(tx, id));
  if (user.role !== role) {
    const operatorId = await operatorOtherThan(tx, id);
    if (user.role === 'shopper') await checkNoPurchases(tx, id);
    // Signing in again drops what her phone has cached, and gives her the new role's length of session.
    await signOutEverywhere(tx, id);
    if (role === 'shopper') await releaseVisits(tx, id, operatorId);
  }
  if (name) await setName(tx, id, name);
  tx.changed('staff', { desk: true });
  return tx.updateTable('users').set({ role }).where('id', '=', id).returningAll().executeTakeFirstOrThrow();
}

export async function saveStaffMember(tx: Tx, member: Parsed<'POST /staff', 'body'>): Promise<Row<'users'>> {
  return setRole(tx, (await ensureUser(tx, member)).id, member.role, member.name);
}

export async function removeStaffMember(tx: Tx, id: string): Promise<void> {
  await setRole(tx, id, 'shopper');
}
