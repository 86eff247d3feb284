import { after } from '@home-saree/domain/rules/india-time';
import { createHash } from 'node:crypto';
import type { Writer } from '../db/database';
import { only, prepared } from '../db/prepared';
import type { Row } from '../db/tables';
import type { Tx } from '../db/transact';
import { Refusal } from '../refusal';

const keptDays = 30;
/** In place of a reply. No JSON is empty. */
const erased = '';

const claimKey = prepared((db: Writer, row: Omit<Row<'idempotency_keys'>, 'reply'>) =>
  db
    .insertInto('idempotency_keys')
    .values(row)
    .onConflict((conflict) => conflict.columns(['userId', 'key']).doUpdateSet({ key: row.key }))
    .returning(['fingerprint', 'reply']),
);
const keepReply = prepared((db: Writer, userId: string, key: string, reply: string) =>
  db.updateTable('idempotency_keys').set({ reply }).where('userId', '=', userId).where('key', '=', key),
);

/** Does the work once per key. A second request with the same key waits on the first one's row. */
export async function once<Result>(
  tx: Tx,
  { userId, key, request }: { userId: string; key: string; request: unknown },
  work: (tx: Tx) => Promise<Result>,
): Promise<Result> {
  const fingerprint = createHash('sha256').update(JSON.stringify(request)).digest('base64');
  const row = only(await claimKey(tx, { userId, key, fingerprint, createdAt: tx.now }));
  if (row.fingerprint !== fingerprint) throw new Refusal('key_reused');
  if (row.reply === erased) throw new Refusal('not_found');
  if (row.reply !== null) return JSON.parse(row.reply) as Result;

  const result = await work(tx);
  await keepReply(tx, userId, key, JSON.stringify(result ?? null));
  return result;
}

/** The keys stay, or a late retry of one of these requests would do its work again. */
export async function eraseRepliesNaming(tx: Tx, id: string): Promise<void> {
  await tx.updateTable('idempotency_keys').set({ reply: erased }).where('reply', 'like', `%${id}%`).execute();
}

export async function forgetOldKeys(tx: Tx): Promise<void> {
  await tx
    .deleteFrom('idempotency_keys')
    .where('createdAt', '<', after(tx.now, -keptDays, 'day'))
    .execute();
}
