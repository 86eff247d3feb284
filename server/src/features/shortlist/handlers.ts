import type { shortlistRoutes } from '@home-saree/domain/contract';
import type { Row } from '../../core/db/tables';
import type { Tx } from '../../core/db/transact';
import type { Call, Handlers } from '../../core/http/handlers';
import { newSecret } from '../../core/ids';
import { editShortlist, forgetShortlist, lockShortlist, setToken, shortlistOf } from './shortlists';

function change(
  { write, caller }: Pick<Call<'GET /shortlist'>, 'write' | 'caller'>,
  act: (tx: Tx, list: Row<'shortlists'>) => Promise<void>,
) {
  return write(async (tx) => {
    await act(tx, await lockShortlist(tx, caller.id));
    return shortlistOf(tx, caller.id);
  });
}

export const shortlistHandlers: Handlers<typeof shortlistRoutes> = {
  'GET /shortlist': ({ db, caller }) => shortlistOf(db, caller.id),
  'PATCH /shortlist': (call) => change(call, (tx, { userId }) => editShortlist(tx, userId, call.body)),
  'POST /shortlist/link': (call) =>
    change(call, (tx, { userId, token }) => setToken(tx, userId, token ?? newSecret())),
  'DELETE /shortlist/link': (call) => change(call, (tx, { userId }) => setToken(tx, userId, null)),
  'DELETE /shortlist': (call) => change(call, (tx, { userId }) => forgetShortlist(tx, userId)),
};
