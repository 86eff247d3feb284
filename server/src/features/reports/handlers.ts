import type { reportRoutes } from '@home-saree/domain/contract';
import type { Handlers } from '../../core/http/handlers';
import type { reporter } from './reporter';

export const reportHandlers = ({ make }: ReturnType<typeof reporter>): Handlers<typeof reportRoutes> => ({
  'GET /reports/overview': ({ shop, query: { days } }) => make('overview', { days, now: shop.clock.now() }),
  'GET /reports/month': async ({ query: { month } }) => ({
    name: `month-close-${month}.xlsx`,
    bytes: await make('month', month),
  }),
});
