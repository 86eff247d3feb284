import { after, type Instant } from '@home-saree/domain/rules/india-time';
import type { Db } from '../../core/db/database';
import { prepared } from '../../core/db/prepared';
import { enqueue, type JobRunners } from '../../core/outbox/jobs';
import type { PushReport } from '../../core/ports';
import type { Shop } from '../../core/shop';
import { wordingOf } from './wording';

const receiptWaitMinutes = 15;
const receiptLifeHours = 24;

async function followUp(shop: Shop, { invalidTokens, tickets, problems }: PushReport, sentAt: Instant) {
  if (problems.length > 0) shop.log.warn({ problems: [...new Set(problems)] }, 'Pushes were not delivered');
  if (invalidTokens.length === 0 && tickets.length === 0) return;
  await shop.transact(async (tx) => {
    if (invalidTokens.length > 0)
      await tx.deleteFrom('push_tokens').where('token', 'in', invalidTokens).execute();
    const runAt = after(tx.now, receiptWaitMinutes, 'minute');
    if (tickets.length > 0) await enqueue(tx, 'push_receipts', { tickets, sentAt }, { bulk: true, runAt });
  });
}

const selectPushes = prepared((db: Db, notificationIds: string[], now: Instant) =>
  db
    .selectFrom('notifications')
    .innerJoin('users', 'users.id', 'notifications.userId')
    .innerJoin('sessions', 'sessions.userId', 'users.id')
    .innerJoin('push_tokens', 'push_tokens.sessionId', 'sessions.id')
    .select([
      'notifications.id as notificationId',
      'notifications.userId',
      'kind',
      'content',
      'language',
      'path',
      'token',
    ])
    .where('notifications.id', 'in', notificationIds)
    .where('sessions.expiresAt', '>', now)
    .where((eb) => eb('kind', '!=', 'offer').or('offersOptIn', '=', 1)),
);

/** A push that fails is logged and dropped: a late one would mislead, and the notification is in the app. */
export function pushJob(shop: Shop): JobRunners['push'] {
  const { db, clock, push } = shop;
  return async ({ notificationIds }) => {
    const rows = await selectPushes(db, notificationIds, clock.now());
    const messages = rows.map(({ userId, token, content, language, ...subject }) => ({
      userId,
      token,
      push: { ...subject, ...wordingOf(content, language) },
    }));
    if (messages.length === 0) return 'done';

    await followUp(shop, await push.send(messages), clock.now());
    return 'done';
  };
}

export function pushReceiptsJob(shop: Shop): JobRunners['push_receipts'] {
  return async ({ tickets, sentAt }) => {
    if (shop.clock.now() >= after(sentAt, receiptLifeHours, 'hour')) return 'done';
    await followUp(shop, await shop.push.receipts(tickets), sentAt);
    return 'done';
  };
}
