import { nextNumber } from '../../../core/db/counters';
import { insertMany } from '../../../core/db/insert-many';
import { bit } from '../../../core/db/tables';
import type { Tx } from '../../../core/db/transact';
import { newId } from '../../../core/ids';
import { occasionsColumn, skuKeyOf, unpublishedImportNo } from '../../catalog';
import { indexSarees, unindexSarees } from '../../search';
import { recordOpeningStock } from '../../stock';
import type { PlannedRow } from '../planning/planned-row';
import { categoryIds } from './category-ids';

export const photoNameRows = (sareeId: string, names: string[]) =>
  names.map((name, position) => ({ name, sareeId, position }));

/** The first of these tag codes that a saree has. No other can be claimed until the transaction ends. */
export async function takenTag(tx: Tx, skus: string[]): Promise<string | undefined> {
  await nextNumber(tx, 'tag', { step: 0 });
  const holder = await tx
    .selectFrom('sarees')
    .select('sku')
    .where('skuKey', 'in', skus.map(skuKeyOf))
    .executeTakeFirst();
  return holder?.sku;
}

/** Adds the rows' sarees, hidden until the import is published. */
export async function addHiddenSarees(tx: Tx, rows: PlannedRow[], reason: string): Promise<void> {
  const sarees = rows.flatMap(({ saree, addition }) =>
    saree && addition ? Object.assign({ id: newId() }, saree, addition) : [],
  );
  const importNo = await unpublishedImportNo(tx);
  const categoryId = await categoryIds(
    tx,
    sarees.map(({ category }) => category),
    importNo,
  );
  await insertMany(
    tx,
    'sarees',
    sarees.map((saree) => ({
      id: saree.id,
      sku: saree.sku,
      name: saree.name,
      fabric: saree.fabric,
      weave: saree.weave,
      colour: saree.colour,
      occasions: occasionsColumn(saree.occasions),
      lengthM: saree.lengthM,
      description: saree.description,
      hsn: saree.hsn,
      gstRate: saree.gstRate,
      pricePaise: saree.pricePaise,
      stock: saree.stock,
      importKey: saree.importKey,
      importedStock: saree.importedStock,
      skuKey: skuKeyOf(saree.sku),
      categoryId: categoryId(saree.category),
      blouseIncluded: bit(saree.blouseIncluded),
      active: bit(saree.active),
      importNo,
      createdAt: tx.now,
    })),
  );
  await recordOpeningStock(
    tx,
    sarees.map(({ id, stock }) => ({ sareeId: id, qty: stock })),
    reason,
  );
  await insertMany(
    tx,
    'photo_names',
    sarees.flatMap(({ id, photoNames }) => photoNameRows(id, photoNames)),
  );
  await indexSarees(tx, sarees);
}

/** Removes some of the hidden sarees, and with the last of them the hidden categories. It answers how many. */
export async function removeHiddenSarees(tx: Tx, most: number): Promise<number> {
  const importNo = await unpublishedImportNo(tx);
  const hidden = await tx
    .selectFrom('sarees')
    .select('id')
    .where('importNo', '=', importNo)
    .limit(most)
    .execute();
  const ids = hidden.map(({ id }) => id);
  if (ids.length === 0) {
    await tx.deleteFrom('categories').where('importNo', '=', importNo).execute();
    return 0;
  }
  await unindexSarees(tx, ids);
  for (const table of ['photo_names', 'stock_moves'] as const)
    await tx.deleteFrom(table).where('sareeId', 'in', ids).execute();
  await tx.deleteFrom('sarees').where('id', 'in', ids).execute();
  return ids.length;
}
