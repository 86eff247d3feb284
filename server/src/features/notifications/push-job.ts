import type { JobRunners } from '../../core/outbox/jobs';
import type { Shop } from '../../core/shop';

/** A push that fails is logged and dropped: a late one would mislead, and the notification is in the app. */
export function pushJob({ db, clock, push, transact, log }: Shop): JobRunners['push'] {
  return async ({ notificationIds }) => {
    const rows = await db
      .selectFrom('notifications')
      .innerJoin('users', 'users.id', 'notifications.userId')
      .innerJoin('sessions', 'sessions.id', 'users.pushSessionId')
      .select([
        'notifications.id as notificationId',
        'notifications.userId',
        'kind',
        'title',
        'body',
        'path',
        'pushToken',
      ])
      .where('notifications.id', 'in', notificationIds)
      .where('sessions.expiresAt', '>', clock.now())
      .where((eb) => eb('kind', '!=', 'offer').or('offersOptIn', '=', 1))
      .execute();
    const messages = rows.flatMap(({ userId, pushToken, ...content }) =>
      pushToken ? [{ userId, token: pushToken, push: content }] : [],
    );
    if (messages.length === 0) return 'done';

    const { invalidTokens } = await push.send(messages).catch((error: unknown) => {
      log.warn({ err: error }, 'Pushes were not delivered');
      return { invalidTokens: [] };
    });
    if (invalidTokens.length > 0) {
      await transact((tx) =>
        tx.updateTable('users').set({ pushToken: null }).where('pushToken', 'in', invalidTokens).execute(),
      );
    }
    return 'done';
  };
}
