import { routes } from '@home-saree/domain/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { outcomeOf, testShop } from './support/test-shop';

const table = Object.entries(routes).map(([key, route]) => ({
  key,
  method: key.split(' ')[0],
  path: key.split(' ')[1],
  ...route,
}));

test('every route refuses a missing token, a forged one and each role that it does not list', async () => {
  const shop = await testShop();
  const people = {
    shopper: await shop.shopper(),
    stylist: await shop.stylist(),
    operator: await shop.operator(),
  };
  const forged = shop.caller(`${people.operator.token.slice(0, -4)}AAAA`);
  const open = table.filter(({ access }) => access === 'public').map(({ key }) => key);
  expect(open.sort()).toEqual(['GET /demo', 'GET /health', 'POST /auth/otp', 'POST /auth/verify']);

  for (const { key, method, path, access } of table.filter((route) => route.access !== 'public')) {
    for (const stranger of [shop.anyone, forged])
      expect(await outcomeOf(stranger.try(method, path)), key).toBe('signed_out');
    for (const role of Object.keys(people).filter((each) => !access.includes(each))) {
      expect(await outcomeOf(people[role].try(method, path)), `${key} as ${role}`).toBe('forbidden');
    }
  }
});

/** One of everything, with a body that has a good value for every field of every route. */
async function busyShop() {
  const shop = await testShop();
  const [her, saree] = [await shop.shopper(), await shop.saree({ stock: 50 })];
  const [order, booking] = [await shop.order(her, { sarees: [saree] }), await shop.confirmedBooking(her)];
  const payment = await her.post('/payments', { ownerType: 'order', ownerId: order.id, method: 'upi' });
  const slot = await shop.slot();
  const ids = {
    orders: order.id,
    bookings: booking.id,
    addresses: her.address.id,
    payments: payment.id,
    sarees: saree.id,
    slots: slot.id,
    categories: saree.categoryId,
  };
  const good = {
    ...{
      ...saree,
      ...slot,
      ...her.address,
      sku: undefined,
      id: undefined,
      lat: 12.9,
      lng: 77.6,
      code: '123456',
      delta: 1,
      reason: 'Why',
      note: 'Note',
    },
    ...{
      addressId: her.address.id,
      slotId: slot.id,
      lines: [{ sareeId: saree.id, qty: 1 }],
      expectedTotalPaise: 409900,
      outcome: 'failure',
    },
    ...{
      ownerType: 'order',
      ownerId: order.id,
      method: 'upi',
      sareeIds: [saree.id],
      keptSareeIds: [],
      sareeId: saree.id,
      amountPaise: 100,
      problem: 'Refused',
      takenAt: '2027-01-11T03:30:00.000Z',
      message: 'Help',
      title: 'Title',
      body: 'Body',
    },
  };
  const at = (path) => path.replace(':id', ids[path.split('/')[1]] ?? 'none');
  return { shop, her, good, at };
}

test('other people’s rows answer 404, in a path or in a body', async () => {
  const { shop, good, at } = await busyShop();
  const outsiders = { shopper: await shop.shopper(), stylist: await shop.stylist() };
  const personal = table.filter(({ key }) =>
    /\/(orders|bookings|addresses|payments)\/:id|^POST \/(orders|bookings|payments|complaints)$/.test(key),
  );
  expect(personal.length).toBeGreaterThan(20);
  for (const { key, method, path, access } of personal) {
    for (const role of access.filter((each) => each in outsiders)) {
      const body =
        method === 'GET'
          ? undefined
          : {
              ...good,
              kind: 'cash',
              method: role === 'stylist' ? 'cash' : 'upi',
              ownerType: role === 'stylist' ? 'booking_balance' : 'order',
            };
      expect(await outcomeOf(outsiders[role].try(method, at(path), body)), `${key} as ${role}`).toBe(
        'not_found',
      );
    }
  }
  for (const list of ['/orders', '/bookings', '/notifications'])
    expect((await outsiders.shopper.get(list)).items).toEqual([]);
});

const nasty = [
  null,
  '',
  ' ',
  '\0',
  '\ud800',
  'x'.repeat(6_000),
  "'; drop table users; --",
  -1,
  0,
  0.5,
  1e30,
  2 ** 53 - 1,
  true,
  [],
  [null],
  {},
  '2027-02-30',
  '24:00',
];

test('bad input on any route gets a message, never a 500', async () => {
  const { shop, her, good, at } = await busyShop();
  const values = [...nasty, ...fc.sample(fc.jsonValue(), { seed: 7, numRuns: 2 })];
  for (const route of table.filter(({ key }) => key !== 'POST /auth/sign-out')) {
    const { key, method, path, access, body, query } = route;
    const person = access.includes('operator') ? await shop.operator() : her;
    const requests = [
      ...['%00', '%E0%A4', 'x'.repeat(300)].map((id) => [path.replace(/:\w+/, id), undefined]),
      ...Object.keys(body?.entries ?? {}).flatMap((field) =>
        values.map((value) => [at(path), { ...good, [field]: value }]),
      ),
      ...Object.keys(query?.entries ?? {}).flatMap((field) =>
        values.map((value) => [
          `${at(path)}?${new URLSearchParams({ lat: '12', lng: '77', [field]: JSON.stringify(value).replace(/^"|"$/g, '').replace('\\u0000', '\0') })}`,
        ]),
      ),
    ];
    for (const [url, sent] of requests) {
      const reply = await person.try(method, url, sent);
      const about = `${key} ${url.slice(0, 120)} ${JSON.stringify(sent)?.slice(0, 900)}`;
      expect(reply.status, about).toBeLessThan(500);
      if (reply.status >= 400)
        expect(reply.body.error.message, about).toMatch(/^(?!.*(\{\{|undefined))\S.{8,}/);
    }
  }
});

test('a body that is not JSON, or is too large, is refused and changes nothing', async () => {
  const { shop, her } = await busyShop();
  const send = (type, text) =>
    outcomeOf(shop.http.patch('/me').auth(her.token, { type: 'bearer' }).type(type).send(text));
  expect(await send('json', '{"name": "Half')).toBe('unreadable');
  expect(await send('text', 'name=Radha')).toBe('unreadable');
  expect(await send('json', '[]')).toBe('invalid');
  expect(await send('json', JSON.stringify({ name: 'x'.repeat(300_000) }))).toBe('too_large');
  expect((await her.get('/me')).name).toBe('Lakshmi Rao');
});
