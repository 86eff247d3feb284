import type { accountRoutes } from '@home-saree/domain/contract';
import type { Db } from '../../core/db/database';
import { wholeList } from '../../core/db/paged';
import { bit } from '../../core/db/tables';
import type { Caller, Handlers } from '../../core/http/handlers';
import { setPushToken } from './push-token';
import { listStaff, setLanguage, setName, toUser } from './users';

async function profileOf(db: Db, { id, sessionId }: Caller) {
  return toUser(
    await db
      .selectFrom('users')
      .leftJoin('push_tokens', (join) => join.on('sessionId', '=', sessionId))
      .selectAll('users')
      .select('token as pushToken')
      .where('id', '=', id)
      .executeTakeFirstOrThrow(),
  );
}

export const accountHandlers: Handlers<typeof accountRoutes> = {
  'GET /me': ({ db, caller }) => profileOf(db, caller),

  'PATCH /me': ({ write, caller, body: { name, offersOptIn, language, pushToken } }) =>
    write(async (tx) => {
      if (name !== undefined) await setName(tx, caller.id, name);
      if (offersOptIn !== undefined) {
        await tx
          .updateTable('users')
          .set({ offersOptIn: bit(offersOptIn) })
          .where('id', '=', caller.id)
          .execute();
      }
      if (language !== undefined) await setLanguage(tx, caller.id, language);
      if (pushToken !== undefined) await setPushToken(tx, caller.sessionId, pushToken);
      if (name !== undefined || offersOptIn !== undefined) {
        tx.changed('me', { userIds: [caller.id] });
        tx.changed(caller.role === 'shopper' ? 'offers' : 'staff', { desk: true });
      }
      return profileOf(tx, caller);
    }),

  'GET /staff': async ({ db }) => wholeList(await listStaff(db)),
};
