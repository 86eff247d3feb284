import { indiaDate } from '@home-saree/domain/rules/india-time';
import { formatRupees } from '@home-saree/domain/rules/money';
import { orderAllows, whyOrderRefuses } from '@home-saree/domain/rules/order-status';
import { whyNoPlace } from '@home-saree/domain/rules/slots';
import type { Row } from '../../core/db/tables';
import type { Tx } from '../../core/db/transact';
import type { Viewer } from '../../core/http/handlers';
import { Refusal, refuseIf } from '../../core/refusal';
import { enterInBooks, issueInvoice } from '../papers';
import type { Bill } from '../payments';
import { lockSlot, takePlace } from '../slots';
import { lockSarees, moveStock, shortageOf } from '../stock';
import { tellWishersOfSale } from '../wishes';
import { cancelOrder, expireIfLate } from './cancel-order';
import {
  linesOf,
  lockOrder,
  orderCause,
  orderChanged,
  orderSubject,
  stepOrder,
  tellBuyer,
  type OrderRow,
} from './order-steps';
import { closeIfRefunded } from './return-lines';

/** Locks what the order needs, and says what is missing. */
async function lockNeeds(tx: Tx, order: OrderRow) {
  const slot = order.slotId ? await lockSlot(tx, order.slotId) : undefined;
  const lines = await linesOf(tx, order);
  const sarees = await lockSarees(
    tx,
    lines.map((line) => line.sareeId),
  );
  const short = sarees.find((saree) =>
    lines.some((line) => line.sareeId === saree.id && line.qty > saree.stock),
  );
  return { slot, lines, short };
}

async function duePaise(tx: Tx, order: OrderRow): Promise<number> {
  if (order.cancelReason === 'expired') throw new Refusal('expired');
  if (!orderAllows(order.status, 'pay')) throw new Refusal('nothing_due');
  refuseIf(whyOrderRefuses(order, 'pay', tx.now));
  const { slot, short } = await lockNeeds(tx, order);
  if (short) throw shortageOf(short);
  refuseIf(slot && whyNoPlace(slot));
  return order.totalPaise;
}

async function accept(tx: Tx, order: OrderRow, payment: Row<'payments'>): ReturnType<Bill['accept']> {
  if ((await expireIfLate(tx, order)) || !orderAllows(order.status, 'pay')) return 'not_due';
  const { slot, lines, short } = await lockNeeds(tx, order);
  if (short) {
    await cancelOrder(tx, order, 'out_of_stock');
    return 'out_of_stock';
  }
  if (slot && !(await takePlace(tx, slot.id))) return 'slot_full';

  await moveStock(tx, lines, { from: 'rack', to: 'sold', ...orderCause(order) });
  const paid = await stepOrder(tx, order, 'pay', {
    paymentRef: payment.providerRef,
    soldOn: indiaDate(tx.now),
  });
  await enterInBooks(tx, order.id, { paid: payment.amountPaise }, payment.id);
  await issueInvoice(tx, order, lines, { deliveryPaise: order.deliveryPaise });
  const isAtCounter = order.channel === 'counter';
  if (isAtCounter) await stepOrder(tx, paid, 'hand_over');
  await tellBuyer(tx, order, isAtCounter ? 'orderBought' : 'orderPaid', {
    amount: formatRupees(payment.amountPaise),
  });
  await tellWishersOfSale(
    tx,
    lines.map((line) => line.sareeId),
    order.userId,
  );
  return undefined;
}

export async function lockOrderBill(tx: Tx, id: string, viewer?: Viewer): Promise<Bill> {
  const order = await lockOrder(tx, id, viewer);
  return {
    number: order.number,
    userId: order.userId,
    subject: orderSubject(order),
    duePaise: () => duePaise(tx, order),
    accept: (payment) => accept(tx, order, payment),
    refundsSettled: () => closeIfRefunded(tx, order),
    changed: () => orderChanged(tx, order),
    tell: (notice, values) => tellBuyer(tx, order, notice, values),
  };
}
