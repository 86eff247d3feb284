import type { AddressSnapshot, Order, Parsed } from '@home-saree/domain/contract';
import { activeOrderStatuses, type OrderStatus } from '@home-saree/domain/rules/order-status';
import { placesLeft } from '@home-saree/domain/rules/slots';
import type { Db } from '../../core/db/database';
import { prepared } from '../../core/db/prepared';
import type { Row } from '../../core/db/tables';
import { groupBy } from '../../core/group-by';
import type { Viewer } from '../../core/http/handlers';
import { found } from '../../core/refusal';
import { moneyOf } from '../payments';
import { photosOf } from '../photos';
import { historyOf, listRecords, peopleById, slotsById } from '../records';

/** Whose orders she may see, if not everyone's. With no viewer, the shop itself is looking. */
export const onlyOf = (viewer?: Viewer) => (!viewer || viewer.role === 'operator' ? undefined : viewer.id);

export function ordersOf(db: Db, userId?: string) {
  const orders = db.selectFrom('orders').selectAll();
  return userId === undefined ? orders : orders.where('userId', '=', userId);
}

const selectOrder = prepared((db: Db, id: string, userId: string | undefined) =>
  ordersOf(db, userId).where('id', '=', id),
);

export async function visibleOrder(db: Db, id: string, viewer: Viewer): Promise<Row<'orders'>> {
  return found((await selectOrder(db, id, onlyOf(viewer)))[0]);
}

export const selectLines = prepared((db: Db, orderIds: string[]) =>
  db.selectFrom('order_lines').selectAll().where('orderId', 'in', orderIds).orderBy('position'),
);

export async function toOrders(db: Db, rows: Row<'orders'>[], viewer: Viewer): Promise<Order[]> {
  if (rows.length === 0) return [];
  const ids = rows.map((row) => row.id);
  const lines = await selectLines(db, ids);
  const linesOf = groupBy(lines, (line) => line.orderId);
  const photos = await photosOf(
    db,
    lines.map((line) => line.sareeId),
  );
  const slots = await slotsById(
    db,
    rows.map((row) => row.slotId),
  );
  const people = await peopleById(
    db,
    rows.map((row) => row.userId),
  );
  const history = await historyOf<OrderStatus>(db, ids, viewer.role);
  const money = await moneyOf(db, ids, viewer.role);

  return rows.map((row) => {
    const slot = slots.get(row.slotId) ?? null;
    return {
      slot,
      ...row,
      ...history(row.id),
      ...money(row.id),
      needsNewSlot: row.status === 'awaiting_payment' && slot !== null && placesLeft(slot) === 0,
      shopper: people.get(row.userId) ?? null,
      addressSnapshot: row.addressSnapshot ? (JSON.parse(row.addressSnapshot) as AddressSnapshot) : null,
      lines: linesOf(row.id).map((line) => ({ photo: photos(line.sareeId)[0] ?? null, ...line })),
    };
  });
}

export async function toOrder(db: Db, row: Row<'orders'>, viewer: Viewer): Promise<Order> {
  return found((await toOrders(db, [row], viewer))[0]);
}

export async function orderById(db: Db, id: string, viewer: Viewer): Promise<Order> {
  return toOrder(db, await visibleOrder(db, id, viewer), viewer);
}

export async function listOrders(db: Db, query: Parsed<'GET /orders', 'query'>, viewer: Viewer) {
  const kind = { table: 'orders', activeStatuses: activeOrderStatuses } as const;
  const page = await listRecords(ordersOf(db, onlyOf(viewer)), kind, query, viewer);
  return { ...page, items: await toOrders(db, page.items, viewer) };
}
