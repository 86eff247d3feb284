import type { setUpRoutes } from '@home-saree/domain/contract';
import { nextNumber } from '../../core/db/counters';
import { paged } from '../../core/db/paged';
import { done, type Handlers } from '../../core/http/handlers';
import { shopSettings } from '../shop';
import { editServiceArea, locatePins, servePins, toServiceArea } from './service-areas';
import { removeStaffMember, saveStaffMember } from './staff';

export const setUpHandlers: Handlers<typeof setUpRoutes> = {
  'PATCH /shop': ({ write, body }) =>
    write(async (tx) => {
      // Taking turns, since the settings are read and written whole.
      await nextNumber(tx, 'settings');
      const settings = { ...(await shopSettings.read(tx)), ...body };
      await shopSettings.write(tx, settings);
      tx.changed('shop', 'everyone');
      return settings;
    }),

  async 'POST /staff'({ shop, write, caller, body }) {
    const member = await write((tx) => saveStaffMember(tx, body));
    shop.log.info({ userId: caller.id, targetId: member.id, role: member.role }, 'Saved a member of staff');
    return member;
  },
  async 'DELETE /staff/:id'({ shop, write, caller, params }) {
    await write((tx) => removeStaffMember(tx, params.id));
    shop.log.info({ userId: caller.id, targetId: params.id }, 'Removed a member of staff');
    return done;
  },

  async 'GET /service-areas'({ shop, db, query }) {
    const page = await paged(
      db.selectFrom('service_areas').selectAll(),
      { by: { pin: 'string' }, direction: 'asc' },
      query,
    );
    return { ...page, items: await Promise.all(page.items.map((row) => toServiceArea(shop.geocoder, row))) };
  },
  async 'POST /service-areas'({ shop, write, body }) {
    const located = await locatePins(shop.geocoder, body);
    await write((tx) => servePins(tx, located, body));
    return {
      count: located.length,
      unknownPins: located.filter(({ place }) => !place).map(({ pin }) => pin),
    };
  },
  'PATCH /service-areas/:pin': async ({ shop, write, params, body }) =>
    toServiceArea(shop.geocoder, await write((tx) => editServiceArea(tx, params.pin, body))),
};
