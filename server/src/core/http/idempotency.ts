import { after } from '@home-saree/domain/rules/india-time';
import { sql } from 'kysely';
import { hash } from 'node:crypto';
import type { Writer } from '../db/database';
import { prepared, preparedChange } from '../db/prepared';
import type { Row } from '../db/tables';
import type { Tx } from '../db/transact';
import { enqueue, type JobRunners, type Jobs } from '../outbox/jobs';
import { Refusal } from '../refusal';
import type { Shop } from '../shop';

const keptDays = 30;
const repliesPerTurn = 200;
const endOfTime = '9999-12-31';

const claimKey = preparedChange((db: Writer, row: Omit<Row<'idempotency_keys'>, 'reply'>) =>
  db
    .insertInto('idempotency_keys')
    .values(row)
    .onConflict((conflict) => conflict.doNothing()),
);
const keepReply = prepared((db: Writer, userId: string, key: string, reply: string) =>
  db.updateTable('idempotency_keys').set({ reply }).where('userId', '=', userId).where('key', '=', key),
);

/** Deleted accounts that some stored replies may still name. */
async function idsBeingForgotten(tx: Tx): Promise<string[]> {
  const jobs = await tx.selectFrom('outbox').select('payload').where('kind', '=', 'forget_replies').execute();
  return jobs.map(({ payload }) => (JSON.parse(payload) as Jobs['forget_replies']).userId);
}

async function firstReply(tx: Tx, userId: string, key: string, fingerprint: string): Promise<unknown> {
  const forgotten = await idsBeingForgotten(tx);
  const first = await tx
    .selectFrom('idempotency_keys')
    .select(['fingerprint', 'reply'])
    .where((eb) => eb.and({ userId, key }))
    .executeTakeFirst();
  if (first && first.fingerprint !== fingerprint) throw new Refusal('key_reused');
  if (!first?.reply || forgotten.some((id) => first.reply?.includes(id))) throw new Refusal('not_found');
  return JSON.parse(first.reply);
}

/** Does the work once per key. A second request with the same key waits on the first one's row. */
export async function once<Result>(
  tx: Tx,
  { userId, key, request }: { userId: string; key: string; request: unknown },
  work: (tx: Tx) => Promise<Result>,
): Promise<Result> {
  const fingerprint = hash('sha256', JSON.stringify(request), 'base64');
  const isFirst = await claimKey(tx, { userId, key, fingerprint, createdAt: tx.now });
  if (!isFirst) return (await firstReply(tx, userId, key, fingerprint)) as Result;

  const result = await work(tx);
  await keepReply(tx, userId, key, JSON.stringify(result ?? null));
  return result;
}

/**
 * Removes her own keys, and erases the answers to others that name her. Those keys stay, or a late retry would do its
 * work again. Every reply has to be read, so this takes the newest few and leaves the rest to a job.
 */
export async function forgetRepliesAbout(tx: Tx, userId: string, through = endOfTime): Promise<void> {
  const nextTurn = await tx
    .selectFrom('idempotency_keys')
    .select('createdAt')
    .where('createdAt', '<', through)
    .orderBy('createdAt', 'desc')
    .limit(1)
    .offset(repliesPerTurn)
    .executeTakeFirst();
  const isInTurn = sql<boolean>`"createdAt" > ${nextTurn?.createdAt ?? ''} and "createdAt" <= ${through}`;
  await tx.deleteFrom('idempotency_keys').where(isInTurn).where('userId', '=', userId).execute();
  await tx
    .updateTable('idempotency_keys')
    .set({ reply: null })
    .where(isInTurn)
    .where('reply', 'like', `%${userId}%`)
    .execute();
  if (nextTurn) await enqueue(tx, 'forget_replies', { userId, through: nextTurn.createdAt }, { bulk: true });
}

export function forgetRepliesJob(shop: Shop): JobRunners['forget_replies'] {
  return async ({ userId, through }) => {
    await shop.transact((tx) => forgetRepliesAbout(tx, userId, through));
    return 'done';
  };
}

export async function forgetOldKeys(tx: Tx): Promise<void> {
  await tx
    .deleteFrom('idempotency_keys')
    .where('createdAt', '<', after(tx.now, -keptDays, 'day'))
    .execute();
}
