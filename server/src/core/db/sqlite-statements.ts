import type Sqlite from 'better-sqlite3';
import type { SqliteStatement } from 'kysely';
import { LRUCache } from 'lru-cache';

/** Makes a row of its values. An object literal takes a small fraction of the time of a loop, or of the driver's own rows. */
function namer(columns: Sqlite.ColumnDefinition[]) {
  const fields = columns.map(({ name }, index) => `${JSON.stringify(name)}: values[${index}]`);
  return new Function('values', `return { ${fields.join()} }`) as (values: unknown[]) => object;
}

function prepare(connection: Sqlite.Database, text: string): SqliteStatement {
  const statement = connection.prepare<unknown[], unknown[]>(text);
  if (!statement.reader) return statement;
  const named = namer(statement.raw().columns());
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
