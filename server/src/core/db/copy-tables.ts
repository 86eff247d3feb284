// Copies between PostgreSQL and a SQLite file. The file's own schema says which tables and columns there are.
import Sqlite from 'better-sqlite3';
import { sql, type Transaction } from 'kysely';
import { batchesOf } from '../batches-of';
import { appliedMigrations, migrate } from './database';
import { openSqlite } from './sqlite';
import type { Tables } from './tables';

// PostgreSQL takes 65,535 values in a statement, which leaves room for 130 columns.
const batchRows = 500;

const quoted = (name: string) => `"${name}"`;
const ids = (names: string[]) => sql.join(names.map((name) => sql.id(name)));

function tablesOf(file: Sqlite.Database) {
  const tables = file.prepare<[], string>(
    `select name from sqlite_schema where type = 'table' and name not like 'sqlite%' and name not like 'kysely%'`,
  );
  // It leaves out generated columns, which each database works out for itself.
  const columns = file.prepare<[string], string>('select name from pragma_table_info(?)').pluck();
  return tables
    .pluck()
    .all()
    .map((name) => ({ name, columns: columns.all(name) }));
}

export async function copyToSqlite(
  from: Transaction<Tables>,
  path: string,
  stop?: AbortSignal,
): Promise<void> {
  const version = (await appliedMigrations(from)).at(-1);
  const empty = openSqlite(path);
  await migrate(empty, version).finally(() => empty.close());

  const file = new Sqlite(path);
  try {
    // PostgreSQL has kept the references true, so the tables can come in any order.
    file.exec('pragma foreign_keys = off; pragma synchronous = off');
    for (const { name, columns } of tablesOf(file)) {
      file.exec(`delete from ${quoted(name)}`);
      const insert = file.prepare(
        `insert into ${quoted(name)} (${columns.map(quoted).join()}) values (${columns.map(() => '?').join()})`,
      );
      const insertAll = file.transaction((rows: Record<string, unknown>[]) => {
        for (const row of rows) insert.run(columns.map((column) => row[column]));
      });
      await sql`declare copied cursor for select ${ids(columns)} from ${sql.id(name)}`.execute(from);
      for (;;) {
        stop?.throwIfAborted();
        const { rows } = await sql<Record<string, unknown>>`fetch ${sql.lit(batchRows)} from copied`.execute(
          from,
        );
        if (rows.length === 0) break;
        insertAll(rows);
      }
      await sql`close copied`.execute(from);
    }
  } finally {
    file.close();
  }
}

/** So that the tables can be filled in any order. Adding each key back checks every row. */
async function withoutForeignKeys(tx: Transaction<Tables>, tables: string[], fill: () => Promise<void>) {
  const { rows: keys } = await sql<{ owner: string; name: string; rule: string }>`
    select conrelid::regclass::text as owner, conname as name, pg_get_constraintdef(oid) as rule
    from pg_constraint where contype = 'f' and conrelid = any(${tables.map(quoted)}::regclass[])
  `.execute(tx);
  for (const { owner, name } of keys) {
    await sql`alter table ${sql.raw(owner)} drop constraint ${sql.id(name)}`.execute(tx);
  }
  await fill();
  for (const { owner, name, rule } of keys) {
    await sql`alter table ${sql.raw(owner)} add constraint ${sql.id(name)} ${sql.raw(rule)}`.execute(tx);
  }
}

export async function copyFromSqlite(to: Transaction<Tables>, path: string): Promise<void> {
  const file = new Sqlite(path, { fileMustExist: true });
  try {
    const tables = tablesOf(file);
    const names = tables.map(({ name }) => name);
    await withoutForeignKeys(to, names, async () => {
      await sql`truncate ${ids(names)}`.execute(to);
      for (const { name, columns } of tables) {
        const select = file.prepare<[], unknown[]>(
          `select ${columns.map(quoted).join()} from ${quoted(name)}`,
        );
        for (const rows of batchesOf(select.raw().iterate(), batchRows)) {
          const values = sql.join(rows.map((row) => sql`(${sql.join(row)})`));
          await sql`insert into ${sql.id(name)} (${ids(columns)}) values ${values}`.execute(to);
        }
      }
    });
    await sql`analyze ${ids(names)}`.execute(to);
  } finally {
    file.close();
  }
}
