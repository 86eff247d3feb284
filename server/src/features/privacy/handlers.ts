import type { privacyRoutes } from '@home-saree/domain/contract';
import { done, type Handlers } from '../../core/http/handlers';
import { deleteAccount } from './delete-account';
import { dataOf } from './her-data';

export const privacyHandlers: Handlers<typeof privacyRoutes> = {
  'GET /me/data': async ({ shop, db, caller }) => ({
    name: 'my-data.json',
    bytes: Buffer.from(JSON.stringify(await dataOf(db, caller, shop.clock.now()), null, 2)),
  }),
  async 'DELETE /me'({ shop, caller }) {
    // Not through `write`, which would leave an idempotency key behind.
    await shop.transact((tx) => deleteAccount(tx, caller.id), caller.id);
    return done;
  },
};
