import type { SareeSort } from '@home-saree/domain/rules/sarees';
import { sql, type Expression, type SelectQueryBuilder, type SqlBool } from 'kysely';
import { countRows } from '../../core/db/count-rows';
import type { Db } from '../../core/db/database';

/** One test of a saree, asked in two ways. */
interface Criterion<Schema, Table extends keyof Schema> {
  matchingIds: SelectQueryBuilder<Schema, Table, object>;
  onEachRow: Expression<SqlBool>[];
  /** How many are too many to list. */
  many?: number;
}

/**
 * Conditions on `sarees`. The criterion that fewest match lists their ids, unless even it matches many. The rest are
 * checked along the sort's index, which soon fills a page.
 */
export async function narrowTo<Schema, Table extends keyof Schema>(
  db: Db,
  sort: SareeSort,
  criteria: Criterion<Schema, Table>[],
): Promise<Expression<SqlBool>[]> {
  let rarest: Criterion<Schema, Table> | undefined;
  let fewest = Infinity;
  for (const criterion of criteria) {
    const { matchingIds, many = 500 } = criterion;
    const enough = Math.min(many, fewest);
    const count = await countRows(db.selectFrom(sql`${matchingIds.limit(enough)}`.as('sample')));
    if (count < enough) [rarest, fewest] = [criterion, count];
  }
  const checks = criteria.filter((criterion) => criterion !== rarest).flatMap(({ onEachRow }) => onEachRow);
  if (!rarest) return checks;
  const isListed = sql<SqlBool>`sarees.id in ${rarest.matchingIds}`;
  // Naming both values of the index's first column lets the database seek each id in order, and stop at a full page.
  return [sort === 'newest' ? sql`"inStock" in (0, 1) and ${isListed}` : isListed, ...checks];
}
