import { expect, test } from 'vitest';
import { outcomeOf, testShop } from './support/test-shop';

const offer = { title: 'Pongal {{silks}}', body: '$t(words.offline)' };

test('an offer goes, word for word, only to those who opted in, and at most 10 go a day', async () => {
  const shop = await testShop();
  const [keen, quiet, desk] = [await shop.shopper(), await shop.shopper(), await shop.operator()];
  await keen.patch('/me', { offersOptIn: true });
  await desk.post('/offers', offer);
  await shop.catchUp();
  expect((await keen.get('/notifications')).items).toMatchObject([{ ...offer, kind: 'offer', read: false }]);
  expect(await shop.titlesFor(quiet)).toEqual([]);
  for (let sent = 1; sent < 10; sent += 1) await desk.post('/offers', offer);
  expect(await outcomeOf(desk.try('POST', '/offers', offer))).toBe('offer_limit');
});

test('a name that looks like a template stays text in a message', async () => {
  const shop = await testShop();
  const [her, saree] = [
    await shop.shopper(),
    await shop.saree({ name: '{{stock}} $t(words.noon) $& <b>', stock: 0 }),
  ];
  await expect(shop.order(her, { sarees: [saree] })).rejects.toThrow(`${saree.name} has just sold out.`);
});

test('an invalid push token is cleared, and the notification still exists', async () => {
  const shop = await testShop();
  const her = await shop.shopper();
  await her.patch('/me', { pushToken: 'junk' });
  await shop.paidOrder(her);
  await shop.catchUp();
  expect([(await her.get('/me')).pushToken, await her.get('/notifications/unread')]).toEqual([
    null,
    { count: 1 },
  ]);
  await her.post('/notifications/read');
  expect(await her.get('/notifications/unread')).toEqual({ count: 0 });
});

test('a push token belongs to whoever gave it last', async () => {
  const shop = await testShop();
  const [first, second] = [await shop.shopper(), await shop.shopper()];
  for (const her of [first, second]) await her.patch('/me', { pushToken: 'local:shared-phone' });
  expect((await first.get('/me')).pushToken).toBeNull();
});

test('her order is heard by her and the desk, and not by another shopper', async () => {
  const shop = await testShop();
  const people = [await shop.shopper(), await shop.operator(), await shop.shopper()];
  const sockets = await Promise.all(people.map(({ token }) => shop.listen(token)));
  await shop.paidOrder(people[0]);
  // Every socket gets this after the order's events.
  await shop.clockTo(await shop.slot(), 48);
  await expect
    .poll(() => sockets.map(({ events }) => events.filter(({ type }) => type === 'resync').length))
    .toEqual([2, 2, 2]);
  expect(sockets.map(({ events }) => events.some(({ topics }) => topics?.includes('orders')))).toEqual([
    true,
    true,
    false,
  ]);
});
