import { sql } from 'kysely';
import type { custodyRoutes } from '@home-saree/domain/contract';
import { newestFirst, paged } from '../../core/db/paged';
import { groupBy } from '../../core/group-by';
import { done, type Handlers } from '../../core/http/handlers';
import { closeDay } from './close-day';
import { absentPieces, cashInHand, whereaboutsOf } from './read-custody';
import { openRefusedSteps, recordRefusedStep, settleRefusedStep } from './refused-steps';

export const custodyHandlers: Handlers<typeof custodyRoutes> = {
  'GET /desk/custody': async ({ db }) => ({
    pieces: await absentPieces(db),
    cash: await cashInHand(db).execute(),
    refusedSteps: await openRefusedSteps(db),
  }),
  'GET /desk/whereabouts/:id': async ({ db, params }) => ({ places: await whereaboutsOf(db, params.id) }),

  async 'GET /desk/closings'({ db, query }) {
    const page = await paged(
      db
        .selectFrom('closings')
        .innerJoin('users', 'users.id', 'closings.stylistId')
        .selectAll('closings')
        .select('users.name as stylistName'),
      newestFirst('closings'),
      query,
    );
    const lost = await db
      .selectFrom('pieces_out')
      .innerJoin('sarees', 'sarees.id', 'pieces_out.sareeId')
      .select(['closingId', 'sku', 'state'])
      .where('closingId', 'in', ['', ...page.items.map(({ id }) => id)])
      .where('state', '<>', sql.lit('back'))
      .execute();
    const lostAt = groupBy(lost, (piece) => piece.closingId ?? '');
    return { ...page, items: page.items.map((closing) => ({ ...closing, lost: lostAt(closing.id) })) };
  },

  async 'POST /desk/closings'({ write, body }) {
    await write((tx) => closeDay(tx, body));
    return done;
  },
  async 'POST /bookings/:id/refused-steps'({ write, caller, params, body }) {
    await write((tx) => recordRefusedStep(tx, params.id, caller, body));
    return done;
  },
  async 'POST /desk/refused-steps/:id/settle'({ write, params, body }) {
    await write((tx) => settleRefusedStep(tx, params.id, body.note));
    return done;
  },
};
