import type { NewOrder } from '@home-saree/domain/contract';
import { formatRupees, orderTotals } from '@home-saree/domain/rules/money';
import { whyOrderRefuses } from '@home-saree/domain/rules/order-status';
import { nextNumber } from '../../core/db/counters';
import type { Tx } from '../../core/db/transact';
import { newId } from '../../core/ids';
import { Refusal, refuseIf } from '../../core/refusal';
import { snapshotAddress } from '../addresses';
import { appendHistory, checkUnpaidLimit } from '../records';
import { shopSettings } from '../shop';
import { chooseSlot } from '../slots';
import { orderChanged, stepOrder, type OrderRow } from './order-steps';
import { priceLines } from './price-lines';

/** An unpaid order holds neither stock nor a place in its slot. */
export async function placeOrder(tx: Tx, userId: string, asked: NewOrder): Promise<OrderRow> {
  await checkUnpaidLimit(tx, userId);
  const address = await snapshotAddress(tx, userId, asked.addressId, 'delivery');
  const lines = await priceLines(tx, asked.lines);
  const slot = await chooseSlot(tx, { slotId: asked.slotId, kind: 'delivery', by: 'shopper' });
  const totals = orderTotals(lines, await shopSettings.read(tx));
  if (totals.totalPaise !== asked.expectedTotalPaise) {
    throw new Refusal('total_changed', { total: formatRupees(totals.totalPaise) });
  }

  const order = await tx
    .insertInto('orders')
    .values({
      ...totals,
      id: newId(),
      number: await nextNumber(tx, 'record'),
      status: 'awaiting_payment',
      channel: 'app',
      userId,
      addressSnapshot: JSON.stringify(address),
      slotId: slot.id,
      startsAt: slot.startsAt,
      createdAt: tx.now,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  await tx
    .insertInto('order_lines')
    .values(lines.map((line) => ({ ...line, orderId: order.id })))
    .execute();
  await appendHistory(tx, order.id, { event: 'create', status: order.status });
  orderChanged(tx, order);
  return order;
}

export async function changeOrderSlot(tx: Tx, order: OrderRow, slotId: string): Promise<void> {
  refuseIf(whyOrderRefuses(order, 'change_slot', tx.now));
  const { startsAt } = await chooseSlot(tx, { slotId, kind: 'delivery', by: 'shopper' });
  await stepOrder(tx, order, 'change_slot', { slotId, startsAt });
}
