import Sqlite from 'better-sqlite3';
import { Kysely, sql, SqliteDriver, SqliteIntrospector } from 'kysely';
import { dirname, resolve } from 'node:path';
import { checkDiskRoom } from '../outage';
import type { Database } from './database';
import { groupCommits } from './group-commits';
import { only } from './prepared';
import { Adapter, busyMs, Compiler, WritingDriver } from './sqlite-dialect';
import { statementsOf } from './sqlite-statements';
import type { Tables } from './tables';

const pagesPerTurn = 200;

function connect(file: string, Driver: typeof SqliteDriver) {
  const connection = new Sqlite(file, { timeout: busyMs });
  connection.pragma('journal_mode = WAL');
  // The default under WAL can lose the last commits in a power cut.
  connection.pragma('synchronous = FULL');
  // The same pages change in commit after commit, so a longer log has fewer of them to copy back.
  // But every request waits for that copy, which at twice this length takes over 100 ms during a large offer.
  connection.pragma('wal_autocheckpoint = 2000');
  // 12 MB. The system's own cache holds the rest.
  connection.pragma('cache_size = -12288');
  connection.pragma('foreign_keys = ON');
  // Otherwise each insert of many rows writes a journal file of its own.
  connection.pragma('temp_store = MEMORY');

  const database = { prepare: statementsOf(connection), close: () => void connection.close() };
  const db = new Kysely<Tables>({
    dialect: {
      createDriver: () => new Driver({ database }),
      createQueryCompiler: () => new Compiler(),
      createAdapter: () => new Adapter(connection, database.prepare),
      createIntrospector: (db) => new SqliteIntrospector(db),
    },
  });
  // Kysely closes only a connection that it has used.
  return { db, connection, close: () => db.destroy().then(database.close) };
}

async function copyFile(from: string, to: string, stop?: AbortSignal): Promise<void> {
  const source = new Sqlite(from, { readonly: true });
  try {
    // Outside a transaction, the copy would start over each time that the shop wrote.
    source.exec('begin; select count(*) from sqlite_schema');
    await source.backup(to, {
      progress() {
        stop?.throwIfAborted();
        return pagesPerTurn;
      },
    });
  } finally {
    source.close();
  }
}

/** Under WAL, every open connection holds a lock that stands in the way of an exclusive one. */
export function isSqliteInUse(file: string): boolean {
  const connection = new Sqlite(file, { timeout: 0 });
  try {
    connection.exec('pragma locking_mode = exclusive; begin exclusive; commit');
    return false;
  } catch (error) {
    // A damaged file, which is what a restore is for, fails with another code.
    return error instanceof Sqlite.SqliteError && error.code.startsWith('SQLITE_BUSY');
  } finally {
    connection.close();
  }
}

export function openSqlite(file: string): Database {
  const { db: writes, connection, close: closeWrites } = connect(file, WritingDriver);
  // Reads have a connection of their own, so they never wait for a transaction.
  const { db: reads, close: closeReads } = connect(file, SqliteDriver);
  return {
    address: resolve(file),
    reads,
    writes,
    transaction: groupCommits(writes, connection),
    snapshot: (read) => reads.transaction().execute(read),
    unlessBusy: (_name, work) => work(),
    copyTo: (copy, stop) => copyFile(file, copy, stop),
    async sizeInBytes() {
      const size = sql<{
        bytes: number;
      }>`select page_count * page_size as bytes from pragma_page_count, pragma_page_size`;
      return only((await size.execute(reads)).rows).bytes;
    },
    checkHealth: () => checkDiskRoom(dirname(file)),
    async integrityProblems() {
      const damage = await sql<{ integrity_check: string }>`pragma integrity_check`.execute(reads);
      const orphans = await sql<{ table: string; rowid: number }>`pragma foreign_key_check`.execute(reads);
      return [
        ...damage.rows.map((row) => row.integrity_check).filter((finding) => finding !== 'ok'),
        ...orphans.rows.map((row) => `${row.table} row ${row.rowid}`),
      ];
    },
    async close() {
      await closeReads();
      await closeWrites();
    },
  };
}
