import type { notificationRoutes } from '@home-saree/domain/contract';
import { countRows } from '../../core/db/count-rows';
import { newestFirst, paged } from '../../core/db/paged';
import { done, type Handlers } from '../../core/http/handlers';
import { found } from '../../core/refusal';
import { wordingOf } from './wording';

export const notificationHandlers: Handlers<typeof notificationRoutes> = {
  async 'GET /notifications'({ db, caller, query }) {
    const own = db
      .selectFrom('notifications')
      .innerJoin('users', 'users.id', 'userId')
      .selectAll('notifications')
      .select('language')
      .where('userId', '=', caller.id);
    const page = await paged(own, newestFirst('notifications'), query);
    return {
      ...page,
      items: page.items.map((row) => ({
        ...row,
        ...wordingOf(row.content, row.language),
        read: row.read === 1,
      })),
    };
  },

  'GET /notifications/unread': async ({ db, caller }) => ({
    count: await countRows(
      db.selectFrom('notifications').where('userId', '=', caller.id).where('read', '=', 0),
    ),
  }),

  'POST /notifications/read': ({ write, caller, body: { id } }) =>
    write(async (tx) => {
      const markRead = tx.updateTable('notifications').set({ read: 1 }).where('userId', '=', caller.id);
      if (id) found(await markRead.where('id', '=', id).returning('id').executeTakeFirst());
      else await markRead.where('read', '=', 0).execute();
      tx.changed('notifications', { userIds: [caller.id] });
      return done;
    }),
};
