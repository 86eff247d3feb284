import type { AddressSnapshot, NewOrder } from '@home-saree/domain/contract';
import { limits } from '@home-saree/domain/rules/limits';
import { formatRupees, noDelivery, orderTotals, shareOut } from '@home-saree/domain/rules/money';
import { whyOrderRefuses, type Channel } from '@home-saree/domain/rules/order-status';
import type { Insertable } from 'kysely';
import { nextNumber } from '../../core/db/counters';
import type { Writer } from '../../core/db/database';
import { insertMany } from '../../core/db/insert-many';
import { only, prepared } from '../../core/db/prepared';
import type { Tables } from '../../core/db/tables';
import type { Tx } from '../../core/db/transact';
import { newId } from '../../core/ids';
import { Refusal, refuseIf } from '../../core/refusal';
import { snapshotAddress } from '../addresses';
import { appendHistory, checkUnpaidLimit } from '../records';
import { shopSettings } from '../shop';
import { chooseSlot } from '../slots';
import { orderChanged, stepOrder, type OrderRow } from './order-steps';
import { priceLines } from './price-lines';

interface Purchase extends Pick<NewOrder, 'lines' | 'expectedTotalPaise'> {
  channel: Channel;
  userId?: string;
  addressId?: string;
  /** At the counter, the address for the invoice. */
  billedAt?: AddressSnapshot;
  slotId?: string;
  discountPaise?: number;
}

const insertOrder = prepared((db: Writer, order: Insertable<Tables['orders']>) =>
  db.insertInto('orders').values(order).returningAll(),
);

/** An unpaid order holds neither stock nor a place in its slot. */
export async function placeOrder(tx: Tx, asked: Purchase): Promise<OrderRow> {
  const { channel, userId, addressId, slotId, discountPaise = 0 } = asked;
  const by = channel === 'app' ? 'shopper' : 'staff';
  if (userId && by === 'shopper') await checkUnpaidLimit(tx, userId);
  const address =
    userId && addressId ? await snapshotAddress(tx, userId, addressId, 'delivery') : asked.billedAt;
  const lines = await priceLines(tx, asked.lines);
  const slot = slotId ? await chooseSlot(tx, { slotId, kind: 'delivery', by }) : undefined;

  const totals = orderTotals(lines, slot ? await shopSettings.read(tx) : noDelivery, discountPaise);
  // A gift is a write-off, not a sale.
  const mostPaise = totals.subtotalPaise - limits.minPricePaise;
  if (discountPaise > mostPaise) throw new Refusal('discount_too_large', { amount: formatRupees(mostPaise) });
  if (totals.totalPaise !== asked.expectedTotalPaise) {
    throw new Refusal('total_changed', { total: formatRupees(totals.totalPaise) });
  }

  const order = only(
    await insertOrder(tx, {
      id: newId(),
      ...totals,
      number: await nextNumber(tx, 'record'),
      status: 'awaiting_payment',
      channel,
      userId,
      addressSnapshot: address ? JSON.stringify(address) : null,
      slotId: slot?.id,
      startsAt: slot?.startsAt ?? tx.now,
      createdAt: tx.now,
    }),
  );
  const discounts = shareOut(
    discountPaise,
    lines.map((line) => line.pricePaise * line.qty),
  );
  await insertMany(
    tx,
    'order_lines',
    lines.map((line, index) => ({ orderId: order.id, ...line, discountPaise: discounts[index] })),
  );
  await appendHistory(tx, order.id, { event: 'create', status: order.status });
  orderChanged(tx, order);
  return order;
}

export async function changeOrderSlot(tx: Tx, order: OrderRow, slotId: string): Promise<void> {
  refuseIf(whyOrderRefuses(order, 'change_slot', tx.now));
  const { startsAt } = await chooseSlot(tx, { slotId, kind: 'delivery', by: 'shopper' });
  await stepOrder(tx, order, 'change_slot', { slotId, startsAt });
}
