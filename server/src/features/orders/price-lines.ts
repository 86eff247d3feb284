import type { Db } from '../../core/db/database';
import { prepared } from '../../core/db/prepared';
import { found, Refusal } from '../../core/refusal';
import { shortageOf, type Pieces } from '../stock';

export function mergeLines(lines: Pieces[]): Pieces[] {
  const quantities = new Map<string, number>();
  for (const { sareeId, qty } of lines) quantities.set(sareeId, (quantities.get(sareeId) ?? 0) + qty);
  return [...quantities].map(([sareeId, qty]) => ({ sareeId, qty }));
}

const selectPrices = prepared((db: Db, ids: string[]) =>
  db
    .selectFrom('sarees')
    .select(['id', 'sku', 'name', 'pricePaise', 'stock', 'active'])
    .where('id', 'in', ids),
);

/** Merges repeated sarees, and prices each from the catalogue if it can be sold now. */
export async function priceLines(db: Db, asked: Pieces[]) {
  const lines = mergeLines(asked);
  const sarees = await selectPrices(
    db,
    lines.map((line) => line.sareeId),
  );

  return lines.map(({ sareeId, qty }, position) => {
    const saree = found(sarees.find(({ id }) => id === sareeId));
    if (!saree.active) throw new Refusal('saree_unavailable', { name: saree.name });
    if (saree.stock < qty) throw shortageOf(saree);
    return { sareeId, qty, position, sku: saree.sku, name: saree.name, pricePaise: saree.pricePaise };
  });
}
