import { after, type Instant } from '@home-saree/domain/rules/india-time';
import { setImmediate } from 'node:timers/promises';
import type { Db, Writer } from '../db/database';
import { prepared } from '../db/prepared';
import type { Row } from '../db/tables';
import type { Shop } from '../shop';
import type { JobRunners, Jobs } from './jobs';

const batchSize = 20;
const leaseSeconds = 120;
const longestWaitSeconds = 3_600;

const selectDue = prepared((db: Db, now: Instant) =>
  db
    .selectFrom('outbox')
    .select('id')
    .where('runAt', '<=', now)
    .orderBy('priority')
    .orderBy('runAt')
    .limit(batchSize),
);

const lease = prepared((db: Writer, ids: string[], now: Instant, until: Instant) => {
  // Of two processes only one gets each job, and neither waits for the other.
  const stillDue = db
    .selectFrom('outbox')
    .select('id')
    .where('id', 'in', ids)
    .where('runAt', '<=', now)
    .forUpdate()
    .skipLocked();
  return db
    .updateTable('outbox')
    .set((eb) => ({ runAt: until, attempts: eb('attempts', '+', 1) }))
    .where('id', 'in', stillDue)
    .returningAll();
});

const remove = prepared((db: Writer, ids: string[]) => db.deleteFrom('outbox').where('id', 'in', ids));

async function leaseJobs(shop: Shop): Promise<Row<'outbox'>[]> {
  const ids = (await selectDue(shop.db, shop.clock.now())).map((job) => job.id);
  if (ids.length === 0) return [];
  const leased = await shop.transact((tx) => lease(tx, ids, tx.now, after(tx.now, leaseSeconds, 'second')));
  return leased.sort((a, b) => a.id.localeCompare(b.id));
}

async function run(shop: Shop, runners: JobRunners, job: Row<'outbox'>) {
  try {
    const outcome = await runners[job.kind as keyof Jobs](JSON.parse(job.payload) as never);
    return { job, isDone: outcome === 'done', lastError: null };
  } catch (error) {
    shop.log.warn({ err: error, job: job.id }, `A ${job.kind} job failed and will be retried`);
    return { job, isDone: false, lastError: String(error) };
  }
}

/** Runs every job that is due. */
export async function drainOutbox(shop: Shop, runners: JobRunners, stop: AbortSignal): Promise<void> {
  while (!stop.aborted) {
    const jobs = await leaseJobs(shop);
    if (jobs.length === 0) return;
    const results = await Promise.all(jobs.map((job) => run(shop, runners, job)));
    await shop.transact(async (tx) => {
      const doneIds = results.filter((result) => result.isDone).map(({ job }) => job.id);
      if (doneIds.length > 0) await remove(tx, doneIds);
      for (const { job, lastError } of results.filter((result) => !result.isDone)) {
        const runAt = after(tx.now, Math.min(5 * 2 ** job.attempts, longestWaitSeconds), 'second');
        await tx.updateTable('outbox').set({ runAt, lastError }).where('id', '=', job.id).execute();
      }
    });
    // SQLite answers without ever yielding, so make room for requests.
    await setImmediate();
  }
}
