import type { OwnerType } from '@home-saree/domain/rules/payments';
import type { Db } from '../../core/db/database';
import { prepared } from '../../core/db/prepared';
import type { Row } from '../../core/db/tables';
import type { Tx } from '../../core/db/transact';
import type { Caller } from '../../core/http/handlers';
import { found } from '../../core/refusal';
import { lockBalanceBill, lockDepositBill, visibleBookings } from '../bookings';
import { lockOrderBill, visibleOrder } from '../orders';
import { paymentById, type Bill } from '../payments';

interface Owner {
  ownerType: OwnerType;
  ownerId: string;
}

const lockers = { order: lockOrderBill, booking_deposit: lockDepositBill, booking_balance: lockBalanceBill };

/** A record's payments and refunds change only under this lock, so they need none of their own. */
export function lockBill(tx: Tx, { ownerType, ownerId }: Owner, caller?: Caller): Promise<Bill> {
  return lockers[ownerType](tx, ownerId, caller);
}

const selectOwner = prepared((db: Db, id: string) =>
  db.selectFrom('payments').select(['ownerType', 'ownerId']).where('id', '=', id),
);

export async function lockPayment(tx: Tx, id: string, caller?: Caller) {
  const bill = await lockBill(tx, found((await selectOwner(tx, id))[0]), caller);
  return { bill, payment: await paymentById(tx, id) };
}

export async function visiblePayment(db: Db, id: string, caller: Caller): Promise<Row<'payments'>> {
  const payment = await paymentById(db, id);
  if (payment.ownerType === 'order') await visibleOrder(db, payment.ownerId, caller);
  else found(await visibleBookings(db, caller).where('id', '=', payment.ownerId).executeTakeFirst());
  return payment;
}
