import type { ListedSaree } from '@home-saree/domain/contract';
import type { Db } from '../../core/db/database';
import { selectListed, toListed } from './read-sarees';

const shown = 8;
const candidatesEachWay = 24;

function likeness(saree: ListedSaree, other: ListedSaree): number {
  const priceRatio =
    Math.max(saree.pricePaise, other.pricePaise) / Math.min(saree.pricePaise, other.pricePaise);
  return (
    3 * Number(other.categoryId === saree.categoryId) +
    2 * Number(other.fabric === saree.fabric) +
    2 * Number(other.colour.toLowerCase() === saree.colour.toLowerCase()) +
    Number(other.occasions.some((occasion) => saree.occasions.includes(occasion))) -
    2 * Math.log2(priceRatio)
  );
}

/** Pieces on sale that are most like this one, from among those nearest in price. */
export async function alternativesTo(db: Db, saree: ListedSaree): Promise<ListedSaree[]> {
  const onSale = selectListed(db)
    .where('active', '=', 1)
    .where('inStock', '=', 1)
    .where('id', '!=', saree.id);
  const dearer = onSale.where('pricePaise', '>=', saree.pricePaise).orderBy('pricePaise').orderBy('id');
  const cheaper = onSale
    .where('pricePaise', '<', saree.pricePaise)
    .orderBy('pricePaise', 'desc')
    .orderBy('id', 'desc');
  const candidates = await toListed(db, [
    ...(await dearer.limit(candidatesEachWay).execute()),
    ...(await cheaper.limit(candidatesEachWay).execute()),
  ]);
  return candidates.sort((a, b) => likeness(saree, b) - likeness(saree, a)).slice(0, shown);
}
