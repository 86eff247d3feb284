import { Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Database } from './database';
import type { Tables } from './tables';

export function openPostgres(connectionString: string): Database {
  // These arrive as strings otherwise. Every amount and count here fits a JavaScript number.
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  types.setTypeParser(pg.types.builtins.NUMERIC, Number);

  const pool = new pg.Pool({ connectionString, types });
  // The pool drops an idle connection that breaks; with no listener, the error would end the process.
  pool.on('error', () => undefined);
  const db = new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });
  return {
    reads: db,
    writes: db,
    snapshot: (read) => db.transaction().setIsolationLevel('repeatable read').execute(read),
    // PostgreSQL enforces its constraints on every write and has no built-in check to run.
    integrityProblems: async () => [],
    close: () => db.destroy(),
  };
}
