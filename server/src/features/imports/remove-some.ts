import { sql } from 'kysely';
import type { Tx } from '../../core/db/transact';

// A part holds hundreds of a file's rows.
const batches = { import_rows: { key: 'row', most: 1_000 }, import_cells: { key: 'part', most: 5 } } as const;

/** Removes a short transaction's worth of what an import stored, and answers whether it found some. */
export async function removeSome(tx: Tx, table: keyof typeof batches, importId: string): Promise<boolean> {
  const { key, most } = batches[table];
  const some = tx.selectFrom(table).select(key).where('importId', '=', importId).limit(most);
  const removed = await tx
    .deleteFrom(table)
    .where('importId', '=', importId)
    .where(sql<boolean>`${sql.ref(key)} in ${some}`)
    .executeTakeFirst();
  return removed.numDeletedRows > 0;
}
