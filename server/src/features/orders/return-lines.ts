import type { OrderReturn } from '@home-saree/domain/contract';
import { formatRupees, returnPaise, sumOf } from '@home-saree/domain/rules/money';
import { orderAllows, whyOrderRefuses } from '@home-saree/domain/rules/order-status';
import type { Tx } from '../../core/db/transact';
import { Refusal, refuseIf } from '../../core/refusal';
import { issueCreditNote } from '../papers';
import { refundHeld } from '../payments';
import { moveStock } from '../stock';
import { refreshWishers } from '../wishes';
import { linesOf, orderCause, stepOrder, tellBuyer, type OrderRow } from './order-steps';
import { mergeLines } from './price-lines';

export async function returnLines(tx: Tx, order: OrderRow, { lines, restock, reason }: OrderReturn) {
  refuseIf(whyOrderRefuses(order, 'return', tx.now));
  const bought = await linesOf(tx, order);
  const returns = mergeLines(lines).map(({ sareeId, qty }) => {
    const line = bought.find((each) => each.sareeId === sareeId);
    if (!line || line.returnedQty + qty > line.qty) throw new Refusal('not_returnable');
    return { sareeId, qty, paise: returnPaise(line, qty) };
  });
  const paise = sumOf(returns, (line) => line.paise);

  for (const { sareeId, qty } of returns) {
    await tx
      .updateTable('order_lines')
      .set((eb) => ({ returnedQty: eb('returnedQty', '+', qty) }))
      .where('orderId', '=', order.id)
      .where('sareeId', '=', sareeId)
      .execute();
  }
  await moveStock(tx, returns, { from: 'sold', to: restock ? 'rack' : 'written_off', ...orderCause(order) });
  await stepOrder(tx, order, 'return', { returnedPaise: order.returnedPaise + paise, note: reason });
  await issueCreditNote(tx, order, 'returned', returns);
  await refundHeld(tx, order.id, 'returned', paise);
  await tellBuyer(tx, order, 'returned', { amount: formatRupees(paise) });
  await refreshWishers(
    tx,
    returns.map((line) => line.sareeId),
  );
}

/** Once its refunds are paid, an order that was cancelled or wholly returned is closed. */
export async function closeIfRefunded(tx: Tx, order: OrderRow): Promise<void> {
  if (!orderAllows(order.status, 'refund')) return;
  const isUndone =
    order.status === 'cancelled' || (await linesOf(tx, order)).every((line) => line.returnedQty === line.qty);
  if (isUndone) await stepOrder(tx, order, 'refund');
}
