import { Kysely, PostgresDialect, sql } from 'kysely';
import pg from 'pg';
import { Outage } from '../outage';
import { copyFromSqlite, copyToSqlite } from './copy-tables';
import type { Database } from './database';
import { listenerName, postgresPeers } from './postgres-peers';
import { postgresPool } from './postgres-pool';
import { only } from './prepared';
import type { Tables } from './tables';

interface Postgres extends Database {
  /** Replaces every row with those of a SQLite file that has had the same migrations, wholly or not at all. */
  replaceWith(file: string): Promise<void>;
  isServed(): Promise<boolean>;
}

export function openPostgres(connectionString: string): Postgres {
  // These arrive as strings otherwise. Every amount and count here fits a JavaScript number.
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  types.setTypeParser(pg.types.builtins.NUMERIC, Number);

  const settings = {
    connectionString,
    connectionTimeoutMillis: 20_000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 30_000,
  };
  const pool = postgresPool({ ...settings, types });
  const db = new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });
  const atOneMoment = db.transaction().setIsolationLevel('repeatable read');

  return {
    address: connectionString,
    reads: db,
    writes: db,
    transaction: (work) => db.transaction().execute(work),
    peers: postgresPeers(settings),
    snapshot: (read) => atOneMoment.execute(read),
    unlessBusy: (name, work) =>
      db.connection().execute(async (connection) => {
        const key = sql`hashtext(${`home-saree ${name}`})`;
        const lock = await sql<{ isOurs: boolean }>`select pg_try_advisory_lock(${key}) as "isOurs"`.execute(
          connection,
        );
        if (!lock.rows[0]?.isOurs) return;
        await work().finally(() => sql`select pg_advisory_unlock(${key})`.execute(connection));
      }),
    copyTo: (file, stop) => atOneMoment.execute((tx) => copyToSqlite(tx, file, stop)),
    async sizeInBytes() {
      const size = sql<{ bytes: number }>`select pg_database_size(current_database()) as bytes`;
      return only((await size.execute(db)).rows).bytes;
    },
    replaceWith: (file) => db.transaction().execute((tx) => copyFromSqlite(tx, file)),
    async isServed() {
      const { rows } = await sql`
        select pid from pg_stat_activity where datname = current_database() and application_name = ${listenerName}
      `.execute(db);
      return rows.length > 0;
    },
    async checkHealth() {
      await sql`select 1`.execute(db);
      if (pool.isFull()) throw new Outage('disk_full');
    },
    // PostgreSQL enforces its constraints on every write and has no built-in check to run.
    integrityProblems: async () => [],
    close: () => db.destroy(),
  };
}
