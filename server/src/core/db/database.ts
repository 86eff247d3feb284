import { Migrator, sql, type Kysely, type Migration, type Transaction } from 'kysely';
import * as shop from './migrations/0001-shop';
import type { Tables } from './tables';

/** Anything that can be read from. A transaction is one too. */
export type Db = Pick<
  Kysely<Tables>,
  'selectFrom' | 'selectNoFrom' | 'executeQuery' | 'getExecutor' | 'isTransaction'
>;

/** What a prepared write is built on. It lacks a transaction's time and actor, which must be passed as values. */
export type Writer = Db & Pick<Kysely<Tables>, 'insertInto' | 'updateTable' | 'deleteFrom'>;

/** The other processes that use the same database. */
export interface Peers {
  /** They hear it when `through` commits, and never if it rolls back. */
  tell(message: string, through: Kysely<Tables>): Promise<void>;
  /** `onGap` is called when listening has resumed after a break. The answer stops the listening. */
  listen(onMessage: (message: string) => void, onGap: () => void): Promise<() => Promise<void>>;
}

export interface Database {
  /** A SQLite file's absolute path, or a PostgreSQL URL. */
  address: string;
  reads: Db;
  /** For migrations. Everything else writes through `transaction`. */
  writes: Kysely<Tables>;
  /** It settles once the work is on disk, or undone. */
  transaction<Result>(work: (tx: Transaction<Tables>) => Promise<Result>): Promise<Result>;
  /** Only PostgreSQL has them: a SQLite shop has one server. */
  peers?: Peers;
  /** Reads that all see one moment. */
  snapshot<Result>(read: (db: Db) => Promise<Result>): Promise<Result>;
  /** Does the work, unless another process is doing work of this name. */
  unlessBusy(name: string, work: () => Promise<void>): Promise<void>;
  /** Writes one moment of it as a new SQLite file, while others go on writing. */
  copyTo(file: string, stop?: AbortSignal): Promise<void>;
  /** About what such a copy takes. */
  sizeInBytes(): Promise<number>;
  /** Fails if it cannot be reached, or has no room to write. */
  checkHealth(): Promise<void>;
  /** What the database itself finds wrong with its file. */
  integrityProblems(): Promise<string[]>;
  close(): Promise<void>;
}

export const migrations: Record<string, Migration> = { '0001-shop': shop };

/** The names of the migrations that a database has had, oldest first. */
export async function appliedMigrations(db: Kysely<Tables>): Promise<string[]> {
  const tables = await db.introspection.getTables({ withInternalKyselyTables: true });
  if (!tables.some(({ name }) => name === 'kysely_migration')) return [];
  const { rows } = await sql<{ name: string }>`select name from kysely_migration order by name`.execute(db);
  return rows.map(({ name }) => name);
}

export async function migrate({ writes }: Database, upTo?: string): Promise<void> {
  const migrator = new Migrator({ db: writes, provider: { getMigrations: async () => migrations } });
  const { error } = await (upTo ? migrator.migrateTo(upTo) : migrator.migrateToLatest());
  if (error) throw error;
}

/** A shop has an operator from its first moment, so tables with no user hold nothing worth keeping. */
export async function holdsShop({ writes }: Database): Promise<boolean> {
  if ((await appliedMigrations(writes)).length === 0) return false;
  return (await writes.selectFrom('users').select('id').limit(1).executeTakeFirst()) !== undefined;
}
