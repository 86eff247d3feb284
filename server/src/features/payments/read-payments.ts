import type { Payment, Refund } from '@home-saree/domain/contract';
import type { Role } from '@home-saree/domain/rules/roles';
import type { Db } from '../../core/db/database';
import { prepared } from '../../core/db/prepared';
import type { Row } from '../../core/db/tables';
import { groupBy } from '../../core/group-by';
import { found } from '../../core/refusal';

export const toPayment = (row: Row<'payments'>): Payment => ({
  isByLink: row.actorId === null && row.ownerType === 'booking_balance',
  ...row,
  applied: row.applied === 1,
});
export const toRefund = (row: Row<'refunds'>): Refund => ({ ...row, byHand: row.byHand === 1 });

const selectPayment = prepared((db: Db, id: string) =>
  db.selectFrom('payments').selectAll().where('id', '=', id),
);
export const paymentsOf = prepared((db: Db, ownerIds: string[]) =>
  db.selectFrom('payments').selectAll().where('ownerId', 'in', ownerIds).orderBy('id'),
);
const refundsOf = prepared((db: Db, ownerIds: string[]) =>
  db.selectFrom('refunds').selectAll().where('ownerId', 'in', ownerIds).orderBy('id'),
);

export async function paymentById(db: Db, id: string): Promise<Row<'payments'>> {
  return found((await selectPayment(db, id))[0]);
}

export async function refundById(db: Db, id: string): Promise<Row<'refunds'>> {
  return found(await db.selectFrom('refunds').selectAll().where('id', '=', id).executeTakeFirst());
}

/** A look-up of each record's payments and refunds, oldest first. */
export async function moneyOf(db: Db, ownerIds: string[], viewer: Role) {
  const payments = groupBy(await paymentsOf(db, ownerIds), (row) => row.ownerId);
  const refunds = groupBy(await refundsOf(db, ownerIds), (row) => row.ownerId);
  return (ownerId: string) => ({
    payments: payments(ownerId).map(toPayment),
    refunds: refunds(ownerId).map((row) =>
      toRefund(viewer === 'operator' ? row : { ...row, providerNote: null }),
    ),
  });
}
