import { orderTransitions, whyOrderRefuses, type OrderEvent } from '@home-saree/domain/rules/order-status';
import { screenPaths } from '@home-saree/domain/rules/screen-paths';
import { t } from '@home-saree/domain/text';
import type { Updateable } from 'kysely';
import type { Writer } from '../../core/db/database';
import { only, prepared } from '../../core/db/prepared';
import type { Row, Tables } from '../../core/db/tables';
import type { Tx } from '../../core/db/transact';
import type { Viewer } from '../../core/http/handlers';
import { found, refuseIf } from '../../core/refusal';
import { notify, type Notice, type NoticeValues, type Subject } from '../notifications';
import { appendHistory, slotTime } from '../records';
import { accountForAbsent } from '../stock';
import { onlyOf, ordersOf, selectLines } from './read-orders';

export type OrderRow = Row<'orders'>;

const selectLocked = prepared((db: Writer, id: string, userId: string | undefined) =>
  ordersOf(db, userId).where('id', '=', id).forNoKeyUpdate(),
);
const updateOrder = prepared((db: Writer, id: string, changes: Updateable<Tables['orders']>) =>
  db.updateTable('orders').set(changes).where('id', '=', id).returningAll(),
);

export async function lockOrder(tx: Tx, id: string, viewer?: Viewer): Promise<OrderRow> {
  return found((await selectLocked(tx, id, onlyOf(viewer)))[0]);
}

export const linesOf = (tx: Tx, order: OrderRow) => selectLines(tx, [order.id]);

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
  const next = only(await updateOrder(tx, order.id, { ...changes, status }));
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
  const slot = order.slotId ? { slot: await slotTime(tx, order.slotId) } : '';
  await notify(tx, [order.userId], orderSubject(order), notice, { number: order.number, slot, ...values });
}
