import { orderTransitions, whyOrderRefuses, type OrderEvent } from '@home-saree/domain/rules/order-status';
import { screenPaths } from '@home-saree/domain/rules/screen-paths';
import { formatSlot, t } from '@home-saree/domain/text';
import type { Updateable } from 'kysely';
import type { Row, Tables } from '../../core/db/tables';
import type { Tx } from '../../core/db/transact';
import { found, refuseIf } from '../../core/refusal';
import { notify, type Notice, type NoticeValues, type Subject } from '../notifications';
import { appendHistory, slotTime } from '../records';
import { accountForAbsent } from '../stock';
import { visibleOrders, type Viewer } from './read-orders';

export type OrderRow = Row<'orders'>;

export async function lockOrder(tx: Tx, id: string, viewer?: Viewer): Promise<OrderRow> {
  return found(await visibleOrders(tx, viewer).where('id', '=', id).forNoKeyUpdate().executeTakeFirst());
}

export function linesOf(tx: Tx, order: OrderRow) {
  return tx
    .selectFrom('order_lines')
    .selectAll()
    .where('orderId', '=', order.id)
    .orderBy('position')
    .execute();
}

export const orderSubject = ({ id }: OrderRow): Subject => ({
  kind: 'order',
  targetId: id,
  path: screenPaths.order(id),
});

/** How the stock ledger names the order. */
export const orderCause = ({ id, number }: OrderRow) => ({
  ownerId: id,
  reason: t('words.orderNumber', { number }),
});

export function orderChanged(tx: Tx, order: OrderRow): void {
  tx.changed('orders', { userIds: [order.userId], desk: true });
}

/** Takes one step of the order's table, or refuses. */
export async function stepOrder(
  tx: Tx,
  order: OrderRow,
  event: OrderEvent,
  { note, ...changes }: Updateable<Tables['orders']> & { note?: string } = {},
): Promise<OrderRow> {
  refuseIf(whyOrderRefuses(order, event, tx.now));
  const rule = orderTransitions[event];
  const status = 'to' in rule ? rule.to[0] : order.status;
  const next = await tx
    .updateTable('orders')
    .set({ ...changes, status })
    .where('id', '=', order.id)
    .returningAll()
    .executeTakeFirstOrThrow();
  await appendHistory(tx, order.id, { event, status, note });
  if (event === 'ship' || event === 'hand_over') {
    await accountForAbsent(
      tx,
      (await linesOf(tx, order)).map((line) => line.sareeId),
      'back',
    );
  }
  orderChanged(tx, order);
  return next;
}

export async function tellBuyer(
  tx: Tx,
  order: OrderRow,
  notice: Notice,
  values: NoticeValues = {},
): Promise<void> {
  const slot = order.slotId ? formatSlot(await slotTime(tx, order.slotId)) : '';
  await notify(tx, [order.userId], orderSubject(order), notice, { number: order.number, slot, ...values });
}
