import type { ImportColumns } from '@home-saree/domain/contract';
import { setImmediate } from 'node:timers/promises';
import type { Db } from '../../core/db/database';
import type { Row } from '../../core/db/tables';
import { thenRest, type ImportShop } from './import-run';
import type { CatalogFile, Layout } from './reading/open-file';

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
