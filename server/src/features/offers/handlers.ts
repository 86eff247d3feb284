import type { offerRoutes } from '@home-saree/domain/contract';
import { countRows } from '../../core/db/count-rows';
import { newestFirst, paged } from '../../core/db/paged';
import type { Handlers } from '../../core/http/handlers';
import { optedIn, startOffer } from './send-offer';

export const offerHandlers: Handlers<typeof offerRoutes> = {
  'GET /offers': ({ db, query }) => paged(db.selectFrom('offers').selectAll(), newestFirst('offers'), query),
  'GET /offers/reach': async ({ db }) => ({ count: await countRows(optedIn(db)) }),
  'POST /offers': ({ write, body }) => write((tx) => startOffer(tx, body)),
};
