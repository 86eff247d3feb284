// The numbers are written out, and not imported, so that a changed limit fails here.
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { cappedShop, untilRefused } from './support/capped-shop';
import { withValue } from './support/fields';
import { household, smallPhoto } from './support/household';
import { ruleFor, sampleOf } from './support/rules';
import { newAddress } from './support/rules/rule';
import { send, wireOf } from './support/send';

const textLimits = {
  200: {
    'PATCH /me': ['name'],
    'PATCH /shop': ['name', 'legalName'],
    'POST /staff': ['name'],
    'POST /categories': ['name'],
    'POST /sarees': ['name', 'colour', 'weave'],
    'POST /addresses': ['label', 'recipient', 'line1', 'line2', 'city'],
  },
  1_000: {
    'POST /bookings': ['note'],
    'POST /orders/:id/cancel': ['reason'],
    'POST /complaints': ['message'],
    'POST /offers': ['body'],
  },
  5_000: { 'POST /sarees': ['description'] },
};

test('text is kept whole at its limit in characters, and refused one past it or with a NUL', async () => {
  const shop = await cappedShop();
  for (const [limit, routes] of Object.entries(textLimits)) {
    // Each takes two UTF-16 units and four bytes.
    const longest = '𑀅'.repeat(Number(limit));
    for (const [key, fields] of Object.entries(routes)) {
      for (const field of fields) {
        const { request, ask } = await sampleOf(shop, ruleFor(key), ruleFor(key).access.at(-1));
        const saying = (text) => ask(withValue(request, ['body', field], text));
        const refusals = [await saying(`${longest}a`), await saying('a\0')].map(
          ({ body }) => body.error.message,
        );
        expect(refusals).toEqual([
          `${field} must be at most ${limit} characters.`,
          `${field} must not contain a NUL character.`,
        ]);
        expect((await saying(longest)).text, `${key} ${field}`).toContain(`"${longest}"`);
      }
    }
  }
});

test('a body is at most 256 KB, a page 100 rows, and a cart 100 lines of the dearest and deepest stock', async () => {
  const shop = await cappedShop();
  const home = household(shop);
  const [her, desk] = [await home.her(), await shop.operator()];
  const wire = wireOf('PATCH /me', { body: {} }, her.token);
  const ofBytes = (count) => send(shop, { ...wire, bytes: Buffer.from('{}'.padEnd(count)) });
  expect([(await ofBytes(262_144)).status, (await ofBytes(262_145)).code]).toEqual([200, 'too_large']);

  const plain = { ...(await home.saree()), sku: undefined };
  const adding = async (fields) => (await desk.try('POST', '/sarees', { ...plain, ...fields })).status;
  const prices = [99, 1_00, 50_00_000_01].map((pricePaise) => ({ pricePaise }));
  expect(await Promise.all([...prices, { stock: 100_001 }].map(adding))).toEqual([400, 200, 400, 400]);

  const lines = [];
  while (lines.length < 100) {
    const { id } = await desk.post('/sarees', { ...plain, pricePaise: 50_00_000_00, stock: 100_000 });
    lines.push({ sareeId: id, qty: 100_000 });
  }
  const topUp = await desk.try('POST', `/sarees/${lines[0].sareeId}/stock`, { delta: 1, reason: 'One more' });
  expect(topUp.body.error.code).toBe('stock_limit');
  expect(await her.get('/sarees?limit=100')).toMatchObject({
    items: { length: 100 },
    nextCursor: expect.any(String),
  });
  expect((await her.try('GET', '/sarees?limit=101')).status).toBe(400);

  const order = {
    addressId: her.address.id,
    slotId: (await home.newSlot('delivery')).id,
    expectedTotalPaise: 5e15,
  };
  const tooMany = await her.try('POST', '/orders', { ...order, lines: [...lines, ...(await home.lines())] });
  expect(tooMany.body.error.message).toBe('lines must have at most 100 items.');
  const { id } = await her.post('/orders', { ...order, lines });
  await shop.pay(her, 'order', id, { method: 'card' });
  expect((await her.get(`/documents?ownerId=${id}`)).items).toMatchObject([{ totalPaise: 5e15 }]);
});

test('she may have 50 addresses, 10 unpaid records and 20 attempts on one, and the shop 10 offers a day', async () => {
  const shop = await cappedShop();
  const home = household(shop);
  const [her, desk, order, slot] = [
    await home.her(),
    await shop.operator(),
    await home.order(),
    await home.newSlot(),
  ];
  // She has one address and one unpaid order already.
  expect(await untilRefused(() => her.try('POST', '/addresses', newAddress()))).toEqual([
    49,
    'address_limit',
  ]);
  const booking = { addressId: her.address.id, slotId: slot.id };
  expect(await untilRefused(() => her.try('POST', '/bookings', booking))).toEqual([9, 'unpaid_limit']);
  const attempt = { ownerType: 'order', ownerId: order.id, method: 'upi' };
  expect(await untilRefused(() => her.try('POST', '/payments', attempt))).toEqual([20, 'attempt_limit']);

  const offer = () => desk.try('POST', '/offers', { title: 'Pongal', body: 'New silks' });
  expect(await untilRefused(offer)).toEqual([10, 'offer_limit']);
  // From 9 am to just past midnight in India.
  await shop.wait(15 * 3_600);
  expect((await offer()).status).toBe(200);
});

test(
  'a photo is at most 30 MB and 110 megapixels, and a saree has at most 12',
  { timeout: 180_000 },
  async () => {
    const shop = await cappedShop({ memoryMb: 768 });
    const [saree, { token }, small] = [await shop.saree(), await shop.operator(), await smallPhoto()];
    const upload = (file) => send(shop, wireOf('POST /sarees/:id/images', { params: saree, file }, token));
    const padded = (bytes) => Buffer.concat([small], bytes);
    expect((await upload(padded(30 * 2 ** 20 + 1))).body.error.message).toContain('30 MB');
    expect((await upload(padded(30 * 2 ** 20))).status).toBe(200);

    // A progressive file is the worst case: it cannot be shrunk until all of it is in memory.
    const size = { width: 11_000, height: 10_000, channels: 3, background: 'red' };
    const largest = await sharp({ create: size }).jpeg({ progressive: true }).toBuffer();
    const oneRowMore = Buffer.from(largest);
    oneRowMore.writeUInt16BE(10_001, largest.indexOf('ffc2', 'hex') + 5);
    expect((await upload(oneRowMore)).body.error.message).toContain('110 megapixels');
    const together = await Promise.all([largest, largest].map(upload));
    expect(together.map(({ status }) => status)).toEqual([200, 200]);

    expect(await untilRefused(() => upload(small))).toEqual([12 - 3, 'photo_limit']);
  },
);
