import type { SareeSort } from '@home-saree/domain/rules/sarees';
import { sql, type Expression, type SqlBool } from 'kysely';
import { countRows } from '../../core/db/count-rows';
import type { Db } from '../../core/db/database';

/** Past this many sarees, following the sort's index fills a page sooner than reading and sorting them all. */
export const manyToSort = 500;

/** One test of a saree, asked in two ways. */
export interface Criterion {
  matchingIds: Expression<object> & { limit(count: number): Expression<object> };
  onEachRow: Expression<SqlBool>[];
  /** How many are too many to list. */
  many?: number;
}

function isListed({ matchingIds }: Criterion, count: number, sort: SareeSort) {
  // Naming both values of the index's first column lets the database seek each id in order, and stop at a full page.
  if (sort === 'newest') return sql<SqlBool>`"inStock" in (0, 1) and sarees.id in ${matchingIds}`;
  // The `|| ''` keeps the database on the price's index.
  return sql<SqlBool>`${count < manyToSort ? sql`sarees.id` : sql`sarees.id || ''`} in ${matchingIds}`;
}

/**
 * Conditions on `sarees`. The criterion that fewest match lists their ids, unless even it matches many. The rest are
 * checked along the sort's index, which soon fills a page.
 */
export async function narrowTo(
  db: Db,
  sort: SareeSort,
  criteria: Criterion[],
): Promise<Expression<SqlBool>[]> {
  let rarest: Criterion | undefined;
  let fewest = Infinity;
  for (const criterion of criteria) {
    const { matchingIds, many = manyToSort } = criterion;
    const enough = Math.min(many, fewest);
    const count = await countRows(db.selectFrom(sql`${matchingIds.limit(enough)}`.as('sample')));
    if (count < enough) [rarest, fewest] = [criterion, count];
  }
  const checks = criteria.filter((criterion) => criterion !== rarest).flatMap(({ onEachRow }) => onEachRow);
  return rarest ? [isListed(rarest, fewest, sort), ...checks] : checks;
}
