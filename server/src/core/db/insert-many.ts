import type { Insertable } from 'kysely';
import type { Writer } from './database';
import { prepared } from './prepared';
import type { Tables } from './tables';
import type { Tx } from './transact';

const rowsPerStatement = 50;

const insertInto = (table: keyof Tables, skipExisting: boolean) =>
  prepared((db: Writer, rows: object[]) => {
    const insert = db.insertInto(table).values(rows);
    return skipExisting ? insert.onConflict((conflict) => conflict.doNothing()) : insert;
  });
const inserts: Record<string, ReturnType<typeof insertInto>> = {};

/** Any number of rows, none included. */
export async function insertMany<Table extends keyof Tables>(
  tx: Tx,
  table: Table,
  rows: Insertable<Tables[Table]>[],
  { skipExisting = false } = {},
): Promise<void> {
  const insert = (inserts[`${table} ${skipExisting}`] ??= insertInto(table, skipExisting));
  for (let start = 0; start < rows.length; start += rowsPerStatement)
    await insert(tx, rows.slice(start, start + rowsPerStatement));
}
