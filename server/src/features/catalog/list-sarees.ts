import type { SareeQuery } from '@home-saree/domain/contract';
import type { SareeSort } from '@home-saree/domain/rules/sarees';
import type { Db } from '../../core/db/database';
import { paged, type Ordering } from '../../core/db/paged';
import { searchConditions } from '../search';
import { selectListed, toListed } from './read-sarees';

// Sold-out pieces come last in each.
const orderings: Record<SareeSort, Ordering> = {
  newest: { by: { inStock: 'number', id: 'string' }, direction: 'desc' },
  price_desc: { by: { inStock: 'number', pricePaise: 'number', id: 'string' }, direction: 'desc' },
  price_asc: { by: { soldOut: 'number', pricePaise: 'number', id: 'string' }, direction: 'asc' },
};

export async function listSarees(db: Db, query: SareeQuery) {
  const { occasion } = query;
  let sarees = selectListed(db);
  if (!query.includeInactive) sarees = sarees.where('active', '=', 1);
  if (query.ids) sarees = sarees.where('id', 'in', query.ids);
  if (query.category) sarees = sarees.where('categoryId', '=', query.category);
  if (query.fabric) sarees = sarees.where('fabric', '=', query.fabric);
  if (query.inStock) sarees = sarees.where('inStock', '=', 1);
  if (query.minPricePaise !== undefined) sarees = sarees.where('pricePaise', '>=', query.minPricePaise);
  if (query.maxPricePaise !== undefined) sarees = sarees.where('pricePaise', '<=', query.maxPricePaise);
  if (occasion) {
    sarees = sarees.where((eb) =>
      eb.exists(
        eb
          .selectFrom('saree_occasions')
          .select('sareeId')
          .whereRef('sareeId', '=', 'id')
          .where('occasion', '=', occasion),
      ),
    );
  }
  for (const condition of await searchConditions(db, query)) sarees = sarees.where(condition);

  const page = await paged(sarees, orderings[query.sort], query);
  return { ...page, items: await toListed(db, page.items) };
}
