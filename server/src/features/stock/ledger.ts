import { sql } from 'kysely';
import type { Db } from '../../core/db/database';
import { insertMany } from '../../core/db/insert-many';
import type { Tx } from '../../core/db/transact';
import { newId } from '../../core/ids';
import type { Pieces } from './move-stock';

/** The ledger rows of sarees that this same transaction has inserted with their stock. */
export async function recordOpeningStock(tx: Tx, pieces: Pieces[], reason: string): Promise<void> {
  const move = { fromPlace: 'supplier', toPlace: 'rack', reason, actorId: tx.actorId, at: tx.now } as const;
  await insertMany(
    tx,
    'stock_moves',
    pieces.filter(({ qty }) => qty > 0).map(({ sareeId, qty }) => ({ id: newId(), sareeId, qty, ...move })),
  );
}

/** How many of each saree were received and are not on the rack: sold, packed or written off. */
export async function piecesGone(db: Db, sareeIds: string[]): Promise<(sareeId: string) => number> {
  if (sareeIds.length === 0) return () => 0;
  const rows = await db
    .selectFrom('stock_moves')
    .select('sareeId')
    .select(
      sql<number>`sum(case when "fromPlace" = 'rack' then qty when "toPlace" = 'rack' then -qty else 0 end)`.as(
        'gone',
      ),
    )
    .where('sareeId', 'in', sareeIds)
    .where('fromPlace', '!=', 'supplier')
    .where('toPlace', '!=', 'supplier')
    .groupBy('sareeId')
    .execute();
  const gone = new Map(rows.map((row) => [row.sareeId, row.gone]));
  return (sareeId) => gone.get(sareeId) ?? 0;
}
