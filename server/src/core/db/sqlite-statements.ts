import type Sqlite from 'better-sqlite3';
import type { SqliteStatement } from 'kysely';
import { LRUCache } from 'lru-cache';

function prepare(connection: Sqlite.Database, text: string): SqliteStatement {
  const statement = connection.prepare<unknown[], unknown[]>(text);
  if (!statement.reader) return statement;
  // Naming the columns here takes a fraction of the time that the driver needs for it.
  const names = statement
    .raw()
    .columns()
    .map(({ name }) => name);
  function named(values: unknown[]) {
    const row: Record<string, unknown> = {};
    names.forEach((name, index) => (row[name] = values[index]));
    return row;
  }
  return {
    reader: true,
    all: (parameters) => statement.all(parameters).map(named),
    run: (parameters) => statement.run(parameters),
    iterate: (parameters) => statement.all(parameters).map(named).values(),
  };
}

/** Prepares each text once, and again after a table has changed, which may change its columns. */
export function statementsOf(connection: Sqlite.Database) {
  const statements = new LRUCache<string, SqliteStatement>({ max: 1_000 });
  function prepareAnew(text: string) {
    const statement = prepare(connection, text);
    if (/^\s*(alter|drop)\b/i.test(text)) statements.clear();
    else statements.set(text, statement);
    return statement;
  }
  return (text: string) => statements.get(text) ?? prepareAnew(text);
}
