import type { addressRoutes } from '@home-saree/domain/contract';
import { wholeList } from '../../core/db/paged';
import { done, type Handlers } from '../../core/http/handlers';
import { addAddress, addressesOf, editAddress, removeAddress } from './address-book';
import { serviceArea } from './service-areas';
import { withState } from './with-state';

const nearbyPlaces = 12;

export const addressHandlers: Handlers<typeof addressRoutes> = {
  'GET /addresses': async ({ db, caller }) => wholeList(await addressesOf(db, caller.id)),

  async 'POST /addresses'({ shop, write, caller, body }) {
    const fields = await withState(shop.geocoder, body);
    return write((tx) => addAddress(tx, caller.id, fields));
  },

  async 'PATCH /addresses/:id'({ shop, write, caller, params, body }) {
    const changes = await withState(shop.geocoder, body);
    return write((tx) => editAddress(tx, caller.id, params.id, changes));
  },

  async 'DELETE /addresses/:id'({ write, caller, params }) {
    await write((tx) => removeAddress(tx, caller.id, params.id));
    return done;
  },

  async 'GET /pins/:pin'({ shop, db, params }) {
    const area = await serviceArea(db, params.pin);
    const place = await shop.geocoder.lookUp(params.pin);
    return {
      place: place ? { ...place, lat: area?.lat ?? place.lat, lng: area?.lng ?? place.lng } : null,
      delivers: area?.delivers === 1,
      visits: area?.visits === 1,
    };
  },

  'GET /places': async ({ shop, query }) => wholeList(await shop.geocoder.nearby(query, nearbyPlaces)),
};
