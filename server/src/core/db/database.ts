import { Migrator, type Kysely } from 'kysely';
import * as shop from './migrations/0001-shop';
import type { Tables } from './tables';

/** Anything that can be read from. A transaction is one too. */
export type Db = Pick<Kysely<Tables>, 'selectFrom'>;

export interface Database {
  reads: Db;
  /** Used only to open transactions. */
  writes: Kysely<Tables>;
  /** Reads that all see one moment. */
  snapshot<Result>(read: (db: Db) => Promise<Result>): Promise<Result>;
  /** What the database itself finds wrong with its file. */
  integrityProblems(): Promise<string[]>;
  close(): Promise<void>;
}

export async function migrate({ writes }: Database): Promise<void> {
  const provider = { getMigrations: async () => ({ '0001-shop': shop }) };
  const { error } = await new Migrator({ db: writes, provider }).migrateToLatest();
  if (error) throw error;
}
