import { price } from '../household';
import { allow, bare, everyRole, newAddress, on, paging, reason, staff, theSaree } from './rule';

const ofHers = (make) => async (home) => {
  await make(home);
  return { query: { ...paging, userId: (await home.her()).user.id } };
};
const onHerAddress =
  (body?) =>
  async ({ her }) => ({ params: { id: (await her()).address.id }, body });
const toNewSlot = (kind) => async (home) => ({ slotId: (await home.newSlot(kind)).id });
const whereAndWhen = async (home, kind) => ({
  addressId: (await home.her()).address.id,
  slotId: (await home.newSlot(kind)).id,
});
const withShortlist = ({ shortlistToken }) => shortlistToken().then(bare);

const forEveryone = {
  // As her own, since the desk's one session has to outlast it.
  'POST /auth/sign-out': async ({ her, stylist }, role) => ({
    as: await (role === 'shopper' ? her : stylist)(),
  }),
  'GET /me': bare,
  'PATCH /me': () => ({ body: { name: 'Radha Rao', offersOptIn: true, pushToken: 'local:phone' } }),
  'GET /shop': bare,
  'GET /pins/:pin': () => ({ params: { pin: '560038' } }),
  'GET /places': () => ({ query: { lat: 12.97, lng: 77.64 } }),
  'GET /slots': () => ({ query: { ...paging, kind: 'visit' } }),
  'GET /categories': () => ({ query: paging }),
  'GET /sarees': ({ saree }) => saree().then(() => ({ query: { ...paging, q: 'red silk' } })),
  'GET /sarees/:id': on('saree'),
  'GET /sarees/:id/alternatives': on('saree'),
  'GET /bookings': ofHers(({ booking }) => booking()),
  'GET /bookings/:id': on('booking'),
  'GET /payments/:id': on('balancePayment'),
  'POST /payments': async ({ finished }, role) => ({
    body: {
      ownerType: 'booking_balance',
      ownerId: (await finished()).id,
      amountPaise: 100_00,
      method: role === 'shopper' ? 'upi' : 'cash',
    },
  }),
  'GET /documents': async ({ trip }) => ({ query: { ownerId: (await trip()).id } }),
  'GET /documents/:id': on('challan'),
  'GET /notifications': () => ({ query: paging }),
  'GET /notifications/unread': bare,
  'POST /notifications/read': async ({ her, stylist, notificationFor }, role) => {
    const as = await (role === 'shopper' ? her : stylist)();
    return { as, body: { id: (await notificationFor(as)).id } };
  },
};

const forShoppers = {
  'GET /me/data': ({ paidOrder }) => paidOrder().then(bare),
  'DELETE /me': bare,
  'GET /addresses': bare,
  'POST /addresses': () => ({ body: newAddress() }),
  'PATCH /addresses/:id': onHerAddress(newAddress()),
  'DELETE /addresses/:id': onHerAddress(),
  'POST /orders': async (home) => ({
    body: { ...(await whereAndWhen(home, 'delivery')), lines: await home.lines(), expectedTotalPaise: price },
  }),
  'POST /orders/:id/change-slot': on('order', toNewSlot('delivery')),
  'POST /payments/:id/result': on('payment', { outcome: 'success' }),
  'POST /bookings': async (home) => ({
    body: { ...(await whereAndWhen(home, 'visit')), preferredSareeIds: await theSaree(home), note: 'Reds' },
  }),
  'POST /bookings/:id/reschedule': on('booking', toNewSlot('visit')),
  'POST /bookings/:id/wishes': on('booking', async (home) => ({ sareeIds: await theSaree(home) })),
  'POST /complaints': async ({ order }) => ({ body: { ownerId: (await order()).id, message: 'It is late' } }),
  'GET /shortlist': withShortlist,
  'PATCH /shortlist': async (home) => ({ body: { sareeIds: await theSaree(home), hidePrices: true } }),
  'DELETE /shortlist': withShortlist,
  'POST /shortlist/link': bare,
  'DELETE /shortlist/link': withShortlist,
};

const forShoppersAndOperators = {
  'GET /orders': ofHers(({ order }) => order()),
  'GET /orders/:id': on('order'),
  'POST /orders/:id/cancel': on('paidOrder', reason),
  'POST /bookings/:id/cancel': on('booking', reason),
  'GET /complaints': async ({ complaint, order }) =>
    complaint().then(async () => ({ query: { ownerId: (await order()).id } })),
};

/** An operator may do this only on a visit that she makes herself. */
const asTraveller = (sample) => async (home) => ({ ...(await sample(home)), as: await home.stylist() });

export const refusedStep = {
  kind: 'cash',
  problem: 'Nothing is due',
  amountPaise: 100_00,
  takenAt: '2027-01-11T03:30:00.000Z',
};

const forStaff = {
  'GET /visits': ({ visit }) => visit().then(() => ({ query: paging })),
  'POST /bookings/:id/start-trip': asTraveller(on('visit')),
  'POST /bookings/:id/position': asTraveller(on('trip', { lat: 12.93, lng: 77.58 })),
  'POST /bookings/:id/arrive': on('trip'),
  'POST /bookings/:id/finish': on('atDoor', async (home) => ({ keptSareeIds: await theSaree(home) })),
  'POST /bookings/:id/take-back': on('finished', async ({ saree }) => ({ sareeId: (await saree()).id })),
  'POST /bookings/:id/discount': on('finished', async ({ shop }) => {
    await (await shop.operator()).patch('/shop', { discountCapPaise: 500_00 });
    return { ...reason, amountPaise: 100_00 };
  }),
  'POST /bookings/:id/refused-steps': on('trip', async (home) => ({
    ...refusedStep,
    keptSareeIds: await theSaree(home),
  })),
};

export const shopperAndStylistRules = [
  ...allow(everyRole, forEveryone),
  ...allow(['shopper'], forShoppers),
  ...allow(['shopper', 'operator'], forShoppersAndOperators),
  ...allow(staff, forStaff),
];
