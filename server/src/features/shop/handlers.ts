import type { shopRoutes } from '@home-saree/domain/contract';
import type { Handlers } from '../../core/http/handlers';
import { shopSettings } from './shop-settings';

export const shopHandlers: Handlers<Omit<typeof shopRoutes, 'GET /health'>> = {
  'GET /shop': async ({ shop, db, caller }) => ({
    ...(await shopSettings.read(db)),
    ...(caller.role === 'shopper' && { discountCapPaise: 0 }),
    mapTiles: shop.config.mapTiles,
  }),
};
