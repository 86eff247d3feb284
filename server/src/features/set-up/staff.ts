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

/** A change of role must not strand a visit, her own purchases, or the shop itself. */
async function checkRoleChange(tx: Tx, { id, name, role: from }: Row<'users'>, to: Role): Promise<void> {
  const openBookings = tx.selectFrom('bookings').where('status', 'in', activeBookingStatuses);
  if (from === 'operator' && (await countRows(tx.selectFrom('users').where('role', '=', 'operator'))) === 1) {
    throw new Refusal('last_operator');
  }
  if (to === 'shopper') {
    const visit = await openBookings.select('number').where('stylistId', '=', id).executeTakeFirst();
    if (visit) throw new Refusal('staff_has_visit', { name, number: visit.number });
  }
  if (from === 'shopper') {
    const openOrders = tx
      .selectFrom('orders')
      .where('status', 'in', activeOrderStatuses)
      .where('userId', '=', id);
    if ((await countRows(openOrders)) + (await countRows(openBookings.where('userId', '=', id))) > 0) {
      throw new Refusal('shopper_has_records');
    }
  }
}

async function setRole(tx: Tx, id: string, role: Role, name?: string): Promise<Row<'users'>> {
  // Taking turns keeps two operators from removing each other at once.
  await nextNumber(tx, 'staff');
  const user = found(await lockUser(tx, id));
  if (user.role !== role) {
    await checkRoleChange(tx, user, role);
    // Signing in again drops what her phone has cached, and gives her the new role's length of session.
    await tx.deleteFrom('sessions').where('userId', '=', id).execute();
    tx.publish({ type: 'revoke', userId: id });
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
