import type { slotRoutes } from '@home-saree/domain/contract';
import { indiaDate, indiaInstant } from '@home-saree/domain/rules/india-time';
import { bookableWindow } from '@home-saree/domain/rules/slots';
import { paged } from '../../core/db/paged';
import { done, type Handlers } from '../../core/http/handlers';
import { addSlot, editSlot, removeSlot } from './edit-slots';
import { toSlot } from './places';
import { savePattern, slotPattern } from './weekly-pattern';

export const slotHandlers: Handlers<typeof slotRoutes> = {
  async 'GET /slots'({ shop, db, caller, query }) {
    const now = shop.clock.now();
    let slots = db
      .selectFrom('slots')
      .selectAll()
      .where('startsAt', '>=', indiaInstant(query.from ?? indiaDate(now)));
    if (query.to) slots = slots.where('startsAt', '<=', indiaInstant(query.to, '23:59'));
    if (query.kind) slots = slots.where('kind', '=', query.kind);
    if (caller.role === 'shopper') {
      const { from, to } = bookableWindow(now);
      slots = slots.where('closed', '=', 0).where('startsAt', '>=', from).where('startsAt', '<=', to);
    }
    const page = await paged(slots, { by: { startsAt: 'string', id: 'string' }, direction: 'asc' }, query);
    return { ...page, items: page.items.map(toSlot) };
  },

  'GET /slots/pattern': ({ db }) => slotPattern.read(db),
  'POST /slots/pattern': async ({ write, body }) => ({
    stillBooked: await write((tx) => savePattern(tx, body)),
  }),

  'POST /slots': ({ write, body }) => write((tx) => addSlot(tx, body)),
  'PATCH /slots/:id': ({ write, params, body }) => write((tx) => editSlot(tx, params.id, body)),

  async 'DELETE /slots/:id'({ write, params }) {
    await write((tx) => removeSlot(tx, params.id));
    return done;
  },
};
