import { sql } from 'kysely';
import type { Db } from './database';
import { Adapter } from './sqlite-dialect';

/** Ids that are already known, as a subquery. They travel as one value, so that any number share a statement. */
export function selectIds(db: Db, ids: string[]) {
  const each = sql.raw(
    db.getExecutor().adapter instanceof Adapter ? 'json_each' : 'json_array_elements_text',
  );
  return db.selectFrom(sql<{ value: string }>`${each}(${JSON.stringify(ids)})`.as('ids')).select('value');
}
