import { sql, type Expression, type SelectQueryBuilder, type SqlBool } from 'kysely';
import { countRows } from '../../core/db/count-rows';
import type { Db } from '../../core/db/database';

const fewBelow = 500;

/**
 * A condition on `sarees`. If few match, it lists their ids. If many do, `onEachRow` is checked along the sort's
 * index, which soon fills a page. Either way the work does not grow with the catalogue.
 */
export async function narrowTo<Schema, Table extends keyof Schema>(
  db: Db,
  matchingIds: SelectQueryBuilder<Schema, Table, object>,
  onEachRow: Expression<SqlBool>,
): Promise<Expression<SqlBool>> {
  const count = await countRows(db.selectFrom(sql`${matchingIds.limit(fewBelow)}`.as('sample')));
  return count < fewBelow ? sql`sarees.id in ${matchingIds}` : onEachRow;
}
