import type { stockRoutes } from '@home-saree/domain/contract';
import { limits } from '@home-saree/domain/rules/limits';
import { newestFirst, paged } from '../../core/db/paged';
import type { Handlers } from '../../core/http/handlers';
import { found, Refusal } from '../../core/refusal';
import { lockSarees, moveStock } from './move-stock';
import { accountForAbsent } from './pieces-out';

export const stockHandlers: Handlers<typeof stockRoutes> = {
  'POST /sarees/:id/stock': ({ write, params, body: { delta, reason } }) =>
    write(async (tx) => {
      const saree = found((await lockSarees(tx, [params.id]))[0]);
      const stock = saree.stock + delta;
      if (stock < 0) throw new Refusal('stock_short', { name: saree.name, stock: saree.stock });
      if (delta > 0 && stock > limits.stock) throw new Refusal('stock_limit', { limit: limits.stock });
      const places =
        delta > 0
          ? ({ from: 'supplier', to: 'rack' } as const)
          : ({ from: 'rack', to: 'written_off' } as const);
      await moveStock(tx, [{ sareeId: saree.id, qty: Math.abs(delta) }], { ...places, reason });
      await accountForAbsent(tx, [saree.id], 'missing');
      return { stock: found((await lockSarees(tx, [saree.id]))[0]).stock };
    }),

  'GET /sarees/:id/stock': ({ db, params, query }) =>
    paged(
      db
        .selectFrom('stock_moves')
        .leftJoin('users', 'users.id', 'stock_moves.actorId')
        .selectAll('stock_moves')
        .select('users.name as by')
        .where('sareeId', '=', params.id),
      newestFirst('stock_moves'),
      query,
    ),
};
