import Sqlite from 'better-sqlite3';
import {
  CompiledQuery,
  Kysely,
  sql,
  SqliteAdapter,
  SqliteDriver,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type DatabaseConnection,
} from 'kysely';
import { LRUCache } from 'lru-cache';
import type { Database } from './database';
import type { Tables } from './tables';

class WritingDriver extends SqliteDriver {
  // A command may be writing to the same file, and a plain `begin` would fail instead of waiting for it.
  override async beginTransaction(connection: DatabaseConnection) {
    await connection.executeQuery(CompiledQuery.raw('begin immediate'));
  }
}

class Compiler extends SqliteQueryCompiler {
  // A writer holds the whole database, so the row locks that PostgreSQL needs are left out.
  protected override visitSelectModifier(node: Parameters<SqliteQueryCompiler['visitSelectModifier']>[0]) {
    if (node.modifier === 'Distinct') super.visitSelectModifier(node);
  }
}

class Adapter extends SqliteAdapter {
  // So that a migration is applied whole or not at all.
  override get supportsTransactionalDdl() {
    return true;
  }
}

function connect(file: string, Driver: typeof SqliteDriver): Kysely<Tables> {
  const connection = new Sqlite(file, { timeout: 10_000 });
  connection.pragma('journal_mode = WAL');
  // The default under WAL can lose the last commits in a power cut.
  connection.pragma('synchronous = FULL');
  connection.pragma('foreign_keys = ON');

  const statements = new LRUCache<string, Sqlite.Statement>({
    max: 1_000,
    memoMethod: (text) => connection.prepare(text),
  });
  const database = { prepare: (text: string) => statements.memo(text), close: () => void connection.close() };
  return new Kysely({
    dialect: {
      createDriver: () => new Driver({ database }),
      createQueryCompiler: () => new Compiler(),
      createAdapter: () => new Adapter(),
      createIntrospector: (db) => new SqliteIntrospector(db),
    },
  });
}

export function openSqlite(file: string): Database {
  const writes = connect(file, WritingDriver);
  // Reads have a connection of their own, so they never wait for a transaction.
  const reads = connect(file, SqliteDriver);
  return {
    reads,
    writes,
    snapshot: (read) => reads.transaction().execute(read),
    async integrityProblems() {
      const damage = await sql<{ integrity_check: string }>`pragma integrity_check`.execute(reads);
      const orphans = await sql<{ table: string; rowid: number }>`pragma foreign_key_check`.execute(reads);
      return [
        ...damage.rows.map((row) => row.integrity_check).filter((finding) => finding !== 'ok'),
        ...orphans.rows.map((row) => `${row.table} row ${row.rowid}`),
      ];
    },
    async close() {
      await reads.destroy();
      await writes.destroy();
    },
  };
}
