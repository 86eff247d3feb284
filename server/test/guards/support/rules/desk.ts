import { price, smallCatalogue, smallPhoto } from '../household';
import { allow, bare, newAddress, on, paging, reason, theSaree } from './rule';
import { refusedStep } from './shoppers-and-stylists';

const asking = (query) => () => ({ query });
const sending = (body) => () => ({ body });
const onHer =
  (body?) =>
  async ({ her }) => ({ params: { id: (await her()).user.id }, body });
const times = { date: '2027-01-20', start: '10:00', end: '12:00', capacity: 3 };
const sareeFields = {
  name: 'Blue Patola',
  fabric: 'silk',
  occasions: ['wedding'],
  colour: 'Blue',
  lengthM: 6.2,
  pricePaise: price,
};
const forCaller = async ({ her, newSlot }, kind) => ({
  userId: (await her()).user.id,
  addressId: (await her()).address.id,
  slotId: (await newSlot(kind)).id,
  method: 'external',
  reference: 'Cheque 41',
});

const catalogue = {
  'POST /categories': sending({ name: 'Cottons' }),
  'PATCH /categories/:id': on('newCategory', { sort: 7 }),
  'DELETE /categories/:id': on('newCategory'),
  'POST /sarees': async ({ saree }) => ({
    body: { ...sareeFields, categoryId: (await saree()).categoryId, stock: 1 },
  }),
  'PATCH /sarees/:id': on('saree', async ({ photo }) => ({
    ...sareeFields,
    firstPhotoId: (await photo()).id,
  })),
  'POST /sarees/:id/images': async (home) => ({ ...(await on('saree')(home)), file: await smallPhoto() }),
  'DELETE /sarees/:id/images/:photoId': async ({ saree, photo }) => ({
    params: { id: (await saree()).id, photoId: (await photo()).id },
  }),
  'GET /sarees/:id/stock': on('saree'),
  'POST /sarees/:id/stock': on('saree', { ...reason, delta: 2 }),
  'GET /tags': async ({ saree }) => ({ query: { code: (await saree()).sku } }),
  'GET /tags/labels': async ({ saree }) => ({ query: { sareeId: (await saree()).id } }),
  'POST /tags/match-photos': sending({ names: ['S0001_front.jpg'] }),
  'POST /imports': ({ shop }) => shop.catchUp().then(() => ({ file: smallCatalogue })),
  'GET /imports': asking(paging),
  'GET /imports/template': asking({ format: 'csv' }),
  'GET /imports/export': asking({ format: 'xlsx' }),
  'GET /imports/:id': on('catalogueImport'),
  'PATCH /imports/:id': on('catalogueImport', { columns: { name: 0, price: 1 } }),
  'GET /imports/:id/rows': on('catalogueImport'),
  'POST /imports/:id/apply': on('catalogueImport'),
};

const records = {
  'POST /orders/:id/pack': on('paidOrder'),
  'POST /orders/:id/ship': on('paidOrder', { courier: 'Speed Post', trackingNumber: 'EK1' }),
  'POST /orders/:id/deliver': on('shippedOrder'),
  'POST /orders/:id/return': on('shippedOrder', async ({ lines }) => ({
    ...reason,
    lines: await lines(),
    restock: true,
  })),
  'GET /orders/:id/packing-slip': on('paidOrder'),
  'POST /refunds/:id/retry': on('failedRefund'),
  'POST /refunds/:id/paid-by-hand': on('failedRefund', { note: 'Bank transfer' }),
  'POST /complaints/:id/reply': on('complaint', { reply: 'It ships today' }),
  'POST /bookings/:id/assign': on('booking', async ({ shop }) => ({
    stylistId: (await shop.stylist()).user.id,
    confirmClash: true,
  })),
  'POST /bookings/:id/unassign': on('booking'),
  'POST /bookings/:id/pack': on('booking', async (home) => ({ remove: await theSaree(home) })),
  'POST /bookings/:id/challan': on('booking'),
  'POST /bookings/:id/eway-bill': on('booking', { number: '123456789012' }),
  'POST /bookings/:id/move': on('booking', async ({ newSlot }) => ({ slotId: (await newSlot()).id })),
  'POST /bookings/:id/recall': on('trip', reason),
  'POST /bookings/:id/no-show': on('trip'),
  'POST /bookings/:id/write-off': on('finished', reason),
  'POST /bookings/:id/return': on('completed', async (home) => ({
    ...reason,
    sareeIds: await theSaree(home),
    restock: true,
  })),
};

const counter = {
  'GET /desk/find': asking({ q: 'Lakshmi Rao' }),
  'GET /desk/shoppers/:id': onHer(),
  'POST /desk/shoppers': ({ newPhone }) => ({ body: { phone: newPhone(), name: 'Radha' } }),
  'POST /desk/shoppers/:id/addresses': onHer(newAddress()),
  'POST /desk/shoppers/:id/unlock': onHer(),
  'POST /users/:id/sign-out': onHer(),
  'POST /desk/sales': async (home) => ({
    body: {
      ...(await forCaller(home, 'delivery')),
      channel: 'phone',
      lines: await home.lines(),
      expectedTotalPaise: price,
    },
  }),
  'POST /desk/bookings': async (home) => ({ body: await forCaller(home, 'visit') }),
  'GET /desk/attention': bare,
  'GET /desk/board': asking({ date: '2027-01-11' }),
  'GET /desk/checklist': bare,
  'GET /desk/packing/:id': on('booking'),
  'GET /desk/custody': bare,
  'GET /desk/whereabouts/:id': on('saree'),
  'GET /desk/closings': asking(paging),
  'POST /desk/closings': async ({ shop, desk, trip, stylist }) => {
    const { number } = await desk(`/bookings/${(await trip()).id}/no-show`);
    const { pieces } = await (await shop.operator()).get('/desk/custody');
    const { id } = pieces.find(({ visitNumber }) => visitNumber === number);
    const cash = { recordedPaise: 0, countedPaise: 0, note: 'Counted twice' };
    return { body: { ...cash, stylistId: (await stylist()).user.id, pieces: [{ id, state: 'damaged' }] } };
  },
  'POST /desk/refused-steps/:id/settle': async ({ shop, desk, booking }) => {
    await desk(`/bookings/${(await booking()).id}/refused-steps`, refusedStep);
    const [{ id }] = (await (await shop.operator()).get('/desk/custody')).refusedSteps;
    return { params: { id }, body: { note: 'Spoke to her' } };
  },
  'GET /reports/overview': asking({ days: 7 }),
  'GET /reports/month': asking({ month: '2027-01' }),
};

const setUp = {
  'GET /offers': asking(paging),
  'GET /offers/reach': bare,
  'POST /offers': async ({ saree }) => ({
    body: { title: 'Pongal', body: 'New silks', sareeId: (await saree()).id },
  }),
  'POST /slots': sending({ ...times, kind: 'visit' }),
  'PATCH /slots/:id': on('newSlot', times),
  'DELETE /slots/:id': on('newSlot'),
  'GET /slots/pattern': bare,
  'POST /slots/pattern': sending({
    rows: [{ kind: 'visit', weekdays: [0], start: '17:00', end: '19:00', capacity: 2 }],
    holidays: ['2027-01-26'],
  }),
  'GET /staff': bare,
  'POST /staff': ({ newPhone }) => ({ body: { phone: newPhone(), name: 'Padma', role: 'stylist' } }),
  'DELETE /staff/:id': async ({ stylist }) => ({ params: { id: (await stylist()).user.id } }),
  'GET /service-areas': asking(paging),
  'POST /service-areas': sending({ pins: ['600001'], delivers: true, visits: false }),
  'PATCH /service-areas/:pin': () => ({
    params: { pin: '560100' },
    body: { centre: { lat: 12.8, lng: 77.6 } },
  }),
  'PATCH /shop': sending({ name: 'Kaveri Silks', email: 'care@kaveri.example', gstin: '29AAAAA0000A1ZY' }),
  'GET /shop/policies': bare,
  'POST /shop/policies': sending({ name: 'terms', text: '# Terms\nThose of {name}.' }),
};

export const deskRules = allow(['operator'], { ...catalogue, ...records, ...counter, ...setUp });
