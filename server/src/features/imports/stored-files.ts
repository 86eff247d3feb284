import type { ImportColumns } from '@home-saree/domain/contract';
import { busyStatuses } from '@home-saree/domain/rules/imports';
import { after } from '@home-saree/domain/rules/india-time';
import { setImmediate } from 'node:timers/promises';
import type { Db } from '../../core/db/database';
import type { Row } from '../../core/db/tables';
import type { Tx } from '../../core/db/transact';
import { removeSomeRows } from './check-import';
import { usableHours } from './import-records';
import { thenRest, type ImportShop } from './import-run';
import type { CatalogFile, Layout } from './reading/open-file';

// An hour longer than a preview can be used, so that none is removed while it is being applied.
const keptHours = usableHours + 1;

/** The cells are kept in the database, so that any process can check them again with other columns. */
export async function storeCells(shop: ImportShop, importId: string, { parts }: CatalogFile): Promise<void> {
  for (const [part, lines] of parts.entries()) {
    await thenRest(() =>
      shop.transact((tx) =>
        tx.insertInto('import_cells').values({ importId, part, createdAt: tx.now, lines }).execute(),
      ),
    );
  }
}

export async function storedFile(db: Db, { id, layout, columns }: Row<'imports'>): Promise<CatalogFile> {
  const parts: string[] = [];
  for (;;) {
    const next = await db
      .selectFrom('import_cells')
      .select('lines')
      .where('importId', '=', id)
      .where('part', '=', parts.length)
      .executeTakeFirst();
    if (!next)
      return { parts, layout: JSON.parse(layout) as Layout, columns: JSON.parse(columns) as ImportColumns };
    parts.push(next.lines);
    await setImmediate();
  }
}

async function removeSomeCells(tx: Tx, importId: string): Promise<boolean> {
  const some = tx.selectFrom('import_cells').select('part').where('importId', '=', importId).limit(5);
  const removed = await tx
    .deleteFrom('import_cells')
    .where('importId', '=', importId)
    .where('part', 'in', some)
    .executeTakeFirst();
  return removed.numDeletedRows > 0;
}

/** An upload that broke off never became an import, but its cells have a date of their own. */
export async function forgetOldImports(shop: ImportShop, stop?: AbortSignal): Promise<void> {
  const cutoff = after(shop.clock.now(), -keptHours, 'hour');
  const old = await shop.db
    .selectFrom('imports')
    .select('id')
    .where('createdAt', '<', cutoff)
    .union(shop.db.selectFrom('import_cells').select('importId as id').where('createdAt', '<', cutoff))
    .except(shop.db.selectFrom('imports').select('id').where('status', 'in', busyStatuses))
    .execute();

  async function removeSome(tx: Tx, id: string): Promise<boolean> {
    if ((await removeSomeRows(tx, id)) || (await removeSomeCells(tx, id))) return true;
    await tx.deleteFrom('imports').where('id', '=', id).execute();
    return false;
  }
  for (const { id } of old) {
    while (!stop?.aborted && (await thenRest(() => shop.transact((tx) => removeSome(tx, id)))));
  }
}
