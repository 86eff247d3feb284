import { setTimeout } from 'node:timers/promises';

/** Waits until an import has this status, and answers with it. It throws if the import fails. */
export async function importReaches(desk, id, status, everyMs = 200) {
  for (;;) {
    const record = await desk.get(`/imports/${id}`);
    if (record.status === 'failed') throw new Error(record.problem);
    if (record.status === status) return record;
    await setTimeout(everyMs);
  }
}
