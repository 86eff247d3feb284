import type { shopRoutes } from '@home-saree/domain/contract';
import type { Database } from '../../core/db/database';
import type { Handlers } from '../../core/http/handlers';
import { Outage } from '../../core/outage';
import type { ImageStore } from '../../core/ports';

const answerWithinMs = 5_000;

/** A database behind a dead network gives no error for a minute. */
function checkStorage(database: Database, images: ImageStore): Promise<unknown> {
  let deadline: NodeJS.Timeout;
  return new Promise((resolve, reject) => {
    deadline = setTimeout(() => reject(new Outage('database_unavailable')), answerWithinMs);
    Promise.all([database.checkHealth(), images.checkRoom?.()]).then(resolve, reject);
  }).finally(() => clearTimeout(deadline));
}

export function healthHandlers(database: Database): Handlers<Pick<typeof shopRoutes, 'GET /health'>> {
  // Anyone may ask, so those who ask together share one check.
  let checking: Promise<unknown> | undefined;
  return {
    async 'GET /health'({ shop }) {
      await (checking ??= checkStorage(database, shop.images).finally(() => (checking = undefined)));
      return { ok: true, demo: shop.config.demo !== undefined, now: shop.clock.now() };
    },
  };
}
