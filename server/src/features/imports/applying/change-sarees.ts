import { insertMany } from '../../../core/db/insert-many';
import { bit } from '../../../core/db/tables';
import type { Tx } from '../../../core/db/transact';
import { found } from '../../../core/refusal';
import { occasionsColumn, skuKeyOf } from '../../catalog';
import { indexSarees, unindexSarees } from '../../search';
import { accountForAbsent, lockSarees, moveStock, piecesGone } from '../../stock';
import { refreshWishers } from '../../wishes';
import type { Change } from '../planning/planned-row';
import { stockAfter } from '../planning/stock-after';
import { sareeFacts, type ShopSaree } from '../saree-facts';
import { photoNameRows, takenTag } from './add-sarees';
import { categoryIds } from './category-ids';

const searchedFields = ['sku', 'name', 'fabric', 'weave', 'colour', 'occasions'];

/** Nothing here can be refused, since the import is already past undoing. */
export async function changeSarees(tx: Tx, changes: Change[], reason: string): Promise<void> {
  const ids = changes.map(({ sareeId }) => sareeId);
  await lockSarees(tx, ids);
  const inShop = new Map((await sareeFacts(tx, ids)).map((saree) => [saree.id, saree]));
  const gone = await piecesGone(tx, ids);
  const categoryId = await categoryIds(
    tx,
    changes.flatMap(({ fields }) => fields.category ?? []),
    0,
  );
  const reindexed: ShopSaree[] = [];
  const deltas: { sareeId: string; qty: number }[] = [];

  for (const { sareeId, fields, stockInFile } of changes) {
    const now = found(inShop.get(sareeId));
    const { sku: wanted, category, occasions, photoNames, blouseIncluded, active, ...columns } = fields;
    const sku = wanted && !(await takenTag(tx, [wanted])) ? wanted : undefined;
    await tx
      .updateTable('sarees')
      .set({
        ...columns,
        ...(sku && { sku, skuKey: skuKeyOf(sku) }),
        ...(category && { categoryId: categoryId(category) }),
        occasions: occasions && occasionsColumn(occasions),
        blouseIncluded: bit(blouseIncluded ?? now.blouseIncluded),
        active: bit(active ?? now.active),
        importedStock: stockInFile,
      })
      .where('id', '=', sareeId)
      .execute();
    if (photoNames) {
      await tx.deleteFrom('photo_names').where('sareeId', '=', sareeId).execute();
      await insertMany(tx, 'photo_names', photoNameRows(sareeId, photoNames));
    }
    if (searchedFields.some((field) => field in fields))
      reindexed.push({ ...now, ...fields, sku: sku ?? now.sku });
    const qty = stockInFile === undefined ? 0 : stockAfter(stockInFile, now, gone(sareeId)) - now.stock;
    if (qty !== 0) deltas.push({ sareeId, qty });
  }

  await unindexSarees(
    tx,
    reindexed.map(({ id }) => id),
  );
  await indexSarees(tx, reindexed);
  await moveStock(
    tx,
    deltas.filter(({ qty }) => qty > 0),
    { from: 'supplier', to: 'rack', reason },
  );
  // A lower count corrects what was received. A write-off would stop a later file from raising it again.
  const fewer = deltas.flatMap(({ sareeId, qty }) => (qty < 0 ? { sareeId, qty: -qty } : []));
  await moveStock(tx, fewer, { from: 'rack', to: 'supplier', reason });
  await accountForAbsent(
    tx,
    fewer.map(({ sareeId }) => sareeId),
    'missing',
  );
  if (deltas.length > 0)
    await refreshWishers(
      tx,
      deltas.map(({ sareeId }) => sareeId),
    );
}
