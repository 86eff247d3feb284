import { after, type Instant } from '@home-saree/domain/rules/india-time';
import type { ExpressionBuilder, Updateable } from 'kysely';
import { setTimeout } from 'node:timers/promises';
import type { Row, Tables } from '../../core/db/tables';
import type { Tx } from '../../core/db/transact';
import { newId } from '../../core/ids';
import type { Shop } from '../../core/shop';

export type ImportShop = Pick<Shop, 'db' | 'transact' | 'clock'>;
export type Progress = Updateable<Tables['imports']>;

/** A run that has been silent this long has died, and any process may take over. */
export const silentSeconds = 10;

const restMs = 3;

/** Thrown where a run finds that it is no longer the one to work on its import. */
export class Superseded extends Error {}

/** Lets requests and other processes at the database, which SQLite would otherwise starve. */
export async function thenRest<Result>(write: () => Promise<Result>): Promise<Result> {
  const result = await write();
  await setTimeout(restMs);
  return result;
}

export interface Run {
  /** As of its last step. */
  record: Row<'imports'>;
  /** One transaction, which commits only if this run still has the import. */
  step(work: (tx: Tx, record: Row<'imports'>) => Promise<Progress>): Promise<void>;
}

export function runOf(shop: ImportShop, claimed: Row<'imports'>, { stop, onStep }: RunOptions = {}): Run {
  const { id, runId, actorId } = claimed;
  async function inTransaction(tx: Tx, work: Parameters<Run['step']>[0]) {
    const record = await tx
      .selectFrom('imports')
      .selectAll()
      .where('id', '=', id)
      .forUpdate()
      .executeTakeFirst();
    if (record?.runId !== runId || stop?.aborted) throw new Superseded();
    const progress = { ...(await work(tx, record)), workedAt: tx.now };
    return tx
      .updateTable('imports')
      .set(progress)
      .where('id', '=', id)
      .returningAll()
      .executeTakeFirstOrThrow();
  }
  const run: Run = {
    record: claimed,
    async step(work) {
      run.record = await thenRest(() => shop.transact((tx) => inTransaction(tx, work), actorId ?? undefined));
      onStep?.(run.record);
    },
  };
  return run;
}

export interface RunOptions {
  stop?: AbortSignal;
  onStep?(record: Row<'imports'>): void;
}

export const claimedBy = (tx: Tx) => ({ runId: newId(), workedAt: tx.now });
export const unclaimed = { runId: null, workedAt: null };

export const isUnattended = (now: Instant) => (eb: ExpressionBuilder<Tables, 'imports'>) =>
  eb('runId', 'is', null).or('workedAt', '<', after(now, -silentSeconds, 'second'));

/** Guarded, so that of two processes only one gets it. */
export function claim(tx: Tx, id: string): Promise<Row<'imports'> | undefined> {
  return tx
    .updateTable('imports')
    .set(claimedBy(tx))
    .where('id', '=', id)
    .where(isUnattended(tx.now))
    .returningAll()
    .executeTakeFirst();
}
