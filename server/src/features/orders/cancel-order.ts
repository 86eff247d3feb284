import { hasExpired } from '@home-saree/domain/rules/cutoffs';
import { formatRupees } from '@home-saree/domain/rules/money';
import type { CancelReason } from '@home-saree/domain/rules/transitions';
import type { Tx } from '../../core/db/transact';
import type { Shop } from '../../core/shop';
import { issueCreditNote } from '../papers';
import { abandonAttempts, refundHeld } from '../payments';
import { expiredRecords } from '../records';
import { freePlace } from '../slots';
import { moveStock } from '../stock';
import { refreshWishers } from '../wishes';
import { linesOf, lockOrder, orderCause, stepOrder, tellBuyer, type OrderRow } from './order-steps';

export async function cancelOrder(
  tx: Tx,
  order: OrderRow,
  cancelReason: CancelReason,
  note?: string,
): Promise<void> {
  await stepOrder(tx, order, 'cancel', { cancelReason, soldOn: null, note });
  await abandonAttempts(tx, order.id);
  if (order.status === 'awaiting_payment') {
    // When it sold out, she is told together with her refund.
    if (cancelReason === 'out_of_stock') return;
    return tellBuyer(tx, order, cancelReason === 'expired' ? 'orderExpired' : 'orderCancelled');
  }

  const refundPaise = await refundHeld(tx, order.id, 'cancelled');
  if (order.slotId) await freePlace(tx, order.slotId);
  const lines = await linesOf(tx, order);
  await moveStock(tx, lines, { from: 'sold', to: 'rack', ...orderCause(order) });
  await issueCreditNote(tx, order, 'cancelled');
  await refreshWishers(
    tx,
    lines.map((line) => line.sareeId),
  );
  await tellBuyer(tx, order, 'orderRefunding', { amount: formatRupees(refundPaise) });
}

export async function expireIfLate(tx: Tx, order: OrderRow): Promise<boolean> {
  const isLate = order.status === 'awaiting_payment' && hasExpired(order.createdAt, tx.now);
  if (isLate) await cancelOrder(tx, order, 'expired');
  return isLate;
}

export async function expireOrders({ db, clock, transact }: Shop): Promise<void> {
  for (const { id } of await expiredRecords(db, 'orders', clock.now())) {
    await transact(async (tx) => expireIfLate(tx, await lockOrder(tx, id)));
  }
}
