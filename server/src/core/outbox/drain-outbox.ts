import { after } from '@home-saree/domain/rules/india-time';
import { setImmediate } from 'node:timers/promises';
import type { Row } from '../db/tables';
import type { Shop } from '../shop';
import type { JobRunners, Jobs } from './jobs';

const batchSize = 20;
const leaseSeconds = 120;
const longestWaitSeconds = 3_600;

async function leaseJobs(shop: Shop): Promise<Row<'outbox'>[]> {
  const due = await shop.db
    .selectFrom('outbox')
    .select('id')
    .where('runAt', '<=', shop.clock.now())
    .orderBy('priority')
    .orderBy('runAt')
    .limit(batchSize)
    .execute();
  if (due.length === 0) return [];
  const ids = due.map((job) => job.id);
  const leased = await shop.transact((tx) => {
    // Of two processes only one gets each job, and neither waits for the other.
    const stillDue = tx
      .selectFrom('outbox')
      .select('id')
      .where('id', 'in', ids)
      .where('runAt', '<=', tx.now)
      .forUpdate()
      .skipLocked();
    return tx
      .updateTable('outbox')
      .set((eb) => ({ runAt: after(tx.now, leaseSeconds, 'second'), attempts: eb('attempts', '+', 1) }))
      .where('id', 'in', stillDue)
      .returningAll()
      .execute();
  });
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
      if (doneIds.length > 0) await tx.deleteFrom('outbox').where('id', 'in', doneIds).execute();
      for (const { job, lastError } of results.filter((result) => !result.isDone)) {
        const runAt = after(tx.now, Math.min(5 * 2 ** job.attempts, longestWaitSeconds), 'second');
        await tx.updateTable('outbox').set({ runAt, lastError }).where('id', '=', job.id).execute();
      }
    });
    // SQLite answers without ever yielding, so make room for requests.
    await setImmediate();
  }
}
