import type { deskRoutes } from '@home-saree/domain/contract';
import type { Handlers } from '../../core/http/handlers';
import { bookingById } from '../bookings';
import { favouritesOf } from '../shortlist';
import { needsAttention } from './attention';
import { boardOf } from './board';
import { doneSteps } from './checklist';
import { rivalsOf, suggestionsFor } from './packing';

export const deskHandlers: Handlers<typeof deskRoutes> = {
  'GET /desk/checklist': async ({ shop, db }) => ({ done: await doneSteps(db, shop.clock.now()) }),
  'GET /desk/board': async ({ db, query }) => ({ visits: await boardOf(db, query.date) }),
  'GET /desk/attention': async ({ shop, db }) => ({ groups: await needsAttention(db, shop.clock.now()) }),

  async 'GET /desk/packing/:id'({ shop, db, caller, params }) {
    const booking = await bookingById(db, params.id, caller, shop.clock.now());
    const rivals = await rivalsOf(db, booking);
    return {
      rivals,
      favourites: await favouritesOf(db, booking.userId),
      suggestions: await suggestionsFor(db, booking),
    };
  },
};
