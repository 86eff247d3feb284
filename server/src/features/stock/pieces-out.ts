import { upcomingStatuses } from '@home-saree/domain/rules/booking-status';
import { sql } from 'kysely';
import { insertMany } from '../../core/db/insert-many';
import type { Row } from '../../core/db/tables';
import type { Tx } from '../../core/db/transact';
import { newId } from '../../core/ids';

/** On sale or promised to someone, but not in the shop. */
export const isAbsent = sql<boolean>`(pieces_out.state = 'out' or pieces_out."ownerId" is not null)`;

/** How many pieces of the row of `sarees` are really in the shop: on sale, packed or to ship, less the absent. */
export const piecesInShop = sql<number>`(sarees.stock
  + (select count(*) from bookings join booking_pieces on "bookingId" = bookings.id and "sareeId" = sarees.id
      where status in (${sql.join(upcomingStatuses)}) and "carrierId" is null)
  + (select coalesce(sum(qty), 0) from orders join order_lines on "orderId" = orders.id and "sareeId" = sarees.id
      where status in ('paid', 'packed'))
  - (select count(*) from pieces_out where "sareeId" = sarees.id and ${isAbsent}))`;

export async function updatePiecesOut(
  tx: Tx,
  ids: string[],
  changes: Partial<Row<'pieces_out'>>,
): Promise<void> {
  if (ids.length === 0) return;
  await tx.updateTable('pieces_out').set(changes).where('id', 'in', ids).execute();
  tx.changed('desk', { desk: true });
}

/** These go back on sale now, though the suitcase's carrier still has them. */
export async function markOut(tx: Tx, { id, carrierId }: Row<'bookings'>, sareeIds: string[]): Promise<void> {
  if (!carrierId) return;
  const piece = { bookingId: id, stylistId: carrierId, state: 'out' } as const;
  const rows = sareeIds.map((sareeId) => ({ ...piece, id: newId(), sareeId }));
  await insertMany(tx, 'pieces_out', rows);
}

/**
 * Called once pieces have left the shop or been written off. If the shop could not have had them without one
 * that was absent, then that one is what left: it had come back, or it is the one written off.
 */
export async function accountForAbsent(tx: Tx, sareeIds: string[], state: 'back' | 'missing'): Promise<void> {
  if (sareeIds.length === 0) return;
  const absent = tx.selectFrom('pieces_out').where(isAbsent);
  const affected = await absent
    .select('sareeId')
    .distinct()
    .where('sareeId', 'in', sareeIds)
    .orderBy('sareeId')
    .execute();
  for (const { sareeId } of affected) {
    const saree = tx.selectFrom('sarees').where('id', '=', sareeId);
    await saree.select('id').forNoKeyUpdate().execute();
    const { count } = await saree.select(piecesInShop.as('count')).executeTakeFirstOrThrow();
    if (count >= 0) continue;
    const rows = await absent
      .select('id')
      .where('sareeId', '=', sareeId)
      .orderBy('state', 'desc')
      .orderBy('id')
      .limit(-count)
      .execute();
    await updatePiecesOut(
      tx,
      rows.map((row) => row.id),
      { state, ownerId: null },
    );
  }
}
