import type { SareeQuery } from '@home-saree/domain/contract';
import { limits } from '@home-saree/domain/rules/limits';
import type { SareeSort } from '@home-saree/domain/rules/sarees';
import { sql, type SqlBool } from 'kysely';
import type { Db } from '../../core/db/database';
import { paged, type Ordering } from '../../core/db/paged';
import { narrowTo, searchConditions } from '../search';
import { suitsOccasion } from './occasions';
import { selectListed, toListed } from './read-sarees';

// Sold-out pieces come last in each.
const orderings: Record<SareeSort, Ordering> = {
  newest: { by: { inStock: 'number', id: 'string' }, direction: 'desc' },
  price_desc: { by: { inStock: 'number', pricePaise: 'number', id: 'string' }, direction: 'desc' },
  price_asc: { by: { soldOut: 'number', pricePaise: 'number', id: 'string' }, direction: 'asc' },
};

async function inBudget(
  db: Db,
  { minPricePaise = 0, maxPricePaise = limits.maxPricePaise, sort }: SareeQuery,
) {
  const range = sql`between ${minPricePaise} and ${maxPricePaise}`;
  // Naming both values of an index's first column lets the database seek on its second.
  const seek = (first: string) => sql<SqlBool>`${sql.ref(first)} in (0, 1) and "pricePaise" ${range}`;
  if (sort !== 'newest') return [seek(sort === 'price_asc' ? 'soldOut' : 'inStock')];
  const matchingIds = db.selectFrom('sarees').select('id').where(seek('inStock'));
  // The `+ 0` keeps the database on the newest-first index, where it would otherwise sort all that fit the budget.
  return narrowTo(db, sort, [{ matchingIds, onEachRow: [sql`"pricePaise" + 0 ${range}`] }]);
}

async function inCategory(db: Db, id: string, sort: SareeSort) {
  const isIn = sql<SqlBool>`"categoryId" = ${id}`;
  if (sort === 'newest') return [isIn];
  const matchingIds = db.selectFrom('sarees').select('id').where(isIn);
  // The `|| ''` keeps the database on the price's index, where it would otherwise sort the whole category.
  return narrowTo(db, sort, [{ matchingIds, onEachRow: [sql`"categoryId" || '' = ${id}`] }]);
}

export async function listSarees(db: Db, query: SareeQuery) {
  let sarees = selectListed(db);
  if (!query.includeInactive) sarees = sarees.where('active', '=', 1);
  if (query.ids) sarees = sarees.where('id', 'in', query.ids);
  if (query.fabric) sarees = sarees.where('fabric', '=', query.fabric);
  // Said with the first column of the sort's index, or the database would sort every saree in stock.
  if (query.inStock)
    sarees = sarees.where(
      query.sort === 'price_asc' ? sql<SqlBool>`"soldOut" = 0` : sql<SqlBool>`"inStock" = 1`,
    );
  if (query.occasion) sarees = sarees.where(suitsOccasion(query.occasion));
  const hasBudget = query.minPricePaise !== undefined || query.maxPricePaise !== undefined;
  const conditions = [
    ...(query.category ? await inCategory(db, query.category, query.sort) : []),
    ...(hasBudget ? await inBudget(db, query) : []),
    ...(await searchConditions(db, query)),
  ];
  for (const condition of conditions) sarees = sarees.where(condition);

  const page = await paged(sarees, orderings[query.sort], query);
  return { ...page, items: await toListed(db, page.items) };
}
