import { CompiledQuery, Kysely, PostgresDialect, sql } from 'kysely';
import pg from 'pg';
import { copyFromSqlite, copyToSqlite } from './copy-tables';
import type { Database } from './database';
import { listenerName, postgresPeers } from './postgres-peers';
import type { Tables } from './tables';

export interface Postgres extends Database {
  /** Replaces every row with those of a SQLite file that has had the same migrations, wholly or not at all. */
  replaceWith(file: string): Promise<void>;
  isServed(): Promise<boolean>;
}

// A machine that vanishes then loses its locks in a minute. The usual wait is over two hours.
const noticeDeadPeers = CompiledQuery.raw(
  'set tcp_keepalives_idle = 30; set tcp_keepalives_interval = 10; set tcp_keepalives_count = 3',
);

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
  const pool = new pg.Pool({ ...settings, types });
  // A broken connection fails its query and leaves the pool. With no listeners, it would also end the process.
  pool.on('error', () => undefined).on('connect', (client) => client.on('error', () => undefined));
  const db = new Kysely<Tables>({
    dialect: new PostgresDialect({
      pool,
      onCreateConnection: async (connection) => void (await connection.executeQuery(noticeDeadPeers)),
    }),
  });
  const atOneMoment = db.transaction().setIsolationLevel('repeatable read');

  return {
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
    replaceWith: (file) => db.transaction().execute((tx) => copyFromSqlite(tx, file)),
    async isServed() {
      const { rows } = await sql`
        select pid from pg_stat_activity where datname = current_database() and application_name = ${listenerName}
      `.execute(db);
      return rows.length > 0;
    },
    // PostgreSQL enforces its constraints on every write and has no built-in check to run.
    integrityProblems: async () => [],
    close: () => db.destroy(),
  };
}
