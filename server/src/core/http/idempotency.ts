import { after } from '@home-saree/domain/rules/india-time';
import { createHash } from 'node:crypto';
import type { Tx } from '../db/transact';
import { Refusal } from '../refusal';

const keptDays = 30;

/** Does the work once per key. A second request with the same key waits on the first one's row. */
export async function once<Result>(
  tx: Tx,
  { userId, key, request }: { userId: string; key: string; request: unknown },
  work: (tx: Tx) => Promise<Result>,
): Promise<Result> {
  const fingerprint = createHash('sha256').update(JSON.stringify(request)).digest('base64');
  const row = await tx
    .insertInto('idempotency_keys')
    .values({ userId, key, fingerprint, createdAt: tx.now })
    .onConflict((conflict) => conflict.columns(['userId', 'key']).doUpdateSet({ key }))
    .returning(['fingerprint', 'reply'])
    .executeTakeFirstOrThrow();
  if (row.fingerprint !== fingerprint) throw new Refusal('key_reused');
  if (row.reply !== null) return JSON.parse(row.reply) as Result;

  const result = await work(tx);
  await tx
    .updateTable('idempotency_keys')
    .set({ reply: JSON.stringify(result ?? null) })
    .where('userId', '=', userId)
    .where('key', '=', key)
    .execute();
  return result;
}

export async function forgetOldKeys(tx: Tx): Promise<void> {
  await tx
    .deleteFrom('idempotency_keys')
    .where('createdAt', '<', after(tx.now, -keptDays, 'day'))
    .execute();
}
