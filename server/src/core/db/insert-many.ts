import { CompiledQuery, type Insertable } from 'kysely';
import type { Tables } from './tables';
import type { Tx } from './transact';

const rowsPerStatement = 50;
const statements = new Map<string, string>();

/**
 * Inserts rows that all have the same keys, in the same order, and no undefined value.
 * Building a statement costs more than running it, so each shape is built once.
 */
export async function insertMany<Table extends keyof Tables>(
  tx: Tx,
  table: Table,
  rows: Insertable<Tables[Table]>[],
  { skipExisting = false } = {},
): Promise<void> {
  const columns = Object.keys(rows[0] ?? {});
  const dialect = tx.getExecutor().adapter.constructor.name;
  for (let start = 0; start < rows.length; start += rowsPerStatement) {
    const some = rows.slice(start, start + rowsPerStatement);
    const shape = [dialect, table, columns, some.length, skipExisting].join();
    let statement = statements.get(shape);
    if (!statement) {
      const insert = tx.insertInto(table).values(some);
      statement = (skipExisting ? insert.onConflict((conflict) => conflict.doNothing()) : insert).compile()
        .sql;
      statements.set(shape, statement);
    }
    const values: unknown[] = [];
    for (const row of some) values.push(...Object.values(row));
    await tx.executeQuery(CompiledQuery.raw(statement, values));
  }
}
