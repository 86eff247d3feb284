import type { accountRoutes } from '@home-saree/domain/contract';
import { staffRoles } from '@home-saree/domain/rules/roles';
import { wholeList } from '../../core/db/paged';
import { bit } from '../../core/db/tables';
import type { Tx } from '../../core/db/transact';
import type { Caller, Handlers } from '../../core/http/handlers';
import { setName, toUser } from './users';

async function setPushToken(tx: Tx, caller: Caller, pushToken: string | null): Promise<void> {
  // A phone that changes hands must stop getting the last owner's pushes.
  if (pushToken)
    await tx.updateTable('users').set({ pushToken: null }).where('pushToken', '=', pushToken).execute();
  await tx
    .updateTable('users')
    .set({ pushToken, pushSessionId: caller.sessionId })
    .where('id', '=', caller.id)
    .execute();
}

export const accountHandlers: Handlers<typeof accountRoutes> = {
  'GET /me': async ({ db, caller }) =>
    toUser(await db.selectFrom('users').selectAll().where('id', '=', caller.id).executeTakeFirstOrThrow()),

  'PATCH /me': ({ write, caller, body: { name, offersOptIn, pushToken } }) =>
    write(async (tx) => {
      if (pushToken !== undefined) await setPushToken(tx, caller, pushToken);
      if (name !== undefined) await setName(tx, caller.id, name);
      if (offersOptIn !== undefined) {
        await tx
          .updateTable('users')
          .set({ offersOptIn: bit(offersOptIn) })
          .where('id', '=', caller.id)
          .execute();
      }
      if (name !== undefined || offersOptIn !== undefined) {
        tx.changed('me', { userIds: [caller.id] });
        tx.changed(caller.role === 'shopper' ? 'offers' : 'staff', { desk: true });
      }
      return toUser(
        await tx.selectFrom('users').selectAll().where('id', '=', caller.id).executeTakeFirstOrThrow(),
      );
    }),

  'GET /staff': async ({ db }) =>
    wholeList(
      await db
        .selectFrom('users')
        .selectAll()
        .where('role', 'in', staffRoles)
        .orderBy('role', 'desc')
        .orderBy('name')
        .execute(),
    ),
};
