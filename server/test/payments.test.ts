import { expect, test, vi } from 'vitest';
import { outcomeOf, testShop } from './support/test-shop';

async function payingScene(payments) {
  const shop = await testShop({ payments });
  const [her, saree] = [await shop.shopper(), await shop.saree({ stock: 5 })];
  const { id } = await shop.order(her, { sarees: [saree] });
  const attempt = () => her.post('/payments', { ownerType: 'order', ownerId: id, method: 'upi' });
  const report = (payment, outcome) => her.post(`/payments/${payment.id}/result`, { outcome });
  const order = () => shop.catchUp().then(() => her.get(`/orders/${id}`));
  return { shop, her, saree, id, attempt, report, order };
}

test('a result that never arrives is found by asking the provider', async () => {
  const { shop, attempt, order } = await payingScene({
    check: async () => ({ outcome: 'success', amountPaise: 409900 }),
  });
  await attempt();
  await shop.wait({ seconds: 15 });
  expect((await order()).status).toBe('paid');
});

test('a payment is watched, and shown on the desk, for as long as the provider does not answer', async () => {
  const check = vi.fn().mockRejectedValue(new Error('down'));
  const { shop, attempt, order } = await payingScene({ check });
  const desk = await shop.operator();
  const concerns = async () => (await desk.get('/desk/attention')).groups.map(({ concern }) => concern);
  const [paid] = [await attempt(), await attempt()];
  await shop.wait({ minutes: 1 });
  expect(await concerns()).toEqual([]);
  for (const hours of [24, 24]) await shop.wait({ hours });
  expect(await concerns()).toEqual(['unanswered']);

  check.mockImplementation(async (id) => ({
    outcome: id === paid.id ? 'success' : 'failure',
    amountPaise: 409900,
  }));
  await shop.wait({ hours: 1 });
  expect([(await order()).refunds, await concerns()]).toMatchObject([[{ state: 'succeeded' }], []]);
  check.mockClear();
  await shop.wait({ hours: 48 });
  expect(check).not.toHaveBeenCalled();
});

test('a success for the wrong amount moves nothing and reaches the operator once', async () => {
  const { shop, attempt, order } = await payingScene({
    check: async () => ({ outcome: 'success', amountPaise: 100 }),
  });
  await attempt();
  await shop.wait({ minutes: 1 });
  await shop.wait({ minutes: 1 });
  expect((await order()).status).toBe('awaiting_payment');
  expect(await shop.titlesFor(await shop.operator())).toEqual(['Check a payment for 1001']);
});

test('a provider that cannot be reached leaves the order payable', async () => {
  const { her, id, order } = await payingScene({ start: () => Promise.reject(new Error('down')) });
  const { body } = await her.try('POST', '/payments', { ownerType: 'order', ownerId: id, method: 'card' });
  expect(body.error.code).toBe('provider_unavailable');
  expect(await order()).toMatchObject({ status: 'awaiting_payment', payments: [{ state: 'refused' }] });
});

test('a refund is retried under one key until it fails, and is then owed until the operator settles it', async () => {
  const answers = [
    () => Promise.reject(new Error('down')),
    async () => 'pending',
    async () => 'failed',
    async () => 'failed',
  ];
  const { shop, her, id, attempt, report, order } = await payingScene({ refund: () => answers.shift()() });
  const desk = await shop.operator();
  await report(await attempt(), 'success');
  const path = `/refunds/${(await her.post(`/orders/${id}/cancel`)).refunds[0].id}`;
  await shop.catchUp();
  expect(await outcomeOf(desk.try('POST', `${path}/paid-by-hand`, { note: 'Cash' }))).toBe('wrong_status');
  for (let hour = 0; hour < 3; hour += 1) await shop.wait({ hours: 1 });
  expect(await order()).toMatchObject({ status: 'cancelled', refunds: [{ state: 'failed' }] });

  await desk.post(`${path}/retry`);
  await shop.catchUp();
  const keys = shop.refundCalls.map((call) => call.refundId);
  expect(keys.map((key) => key === keys[0])).toEqual([true, true, true, false]);
  await desk.post(`${path}/paid-by-hand`, { note: 'Bank transfer' });
  expect(await order()).toMatchObject({
    status: 'refunded',
    refunds: [{ state: 'succeeded', byHand: true }],
  });
});

test('an order is paid whole, and a shopper cannot record cash', async () => {
  const { her, id } = await payingScene();
  const pay = (fields) =>
    outcomeOf(her.try('POST', '/payments', { ownerType: 'order', ownerId: id, method: 'upi', ...fields }));
  expect([await pay({ amountPaise: 100 }), await pay({ method: 'cash' })]).toEqual([
    'pay_in_full',
    'forbidden',
  ]);
});

async function balanceScene(pricePaise) {
  const shop = await testShop();
  const [her, stylist] = [await shop.shopper(), await shop.stylist()];
  const { id, packedSareeIds } = await shop.visitInProgress(her, {
    sarees: [await shop.saree({ pricePaise })],
  });
  await stylist.post(`/bookings/${id}/finish`, { keptSareeIds: packedSareeIds });
  const balance = { ownerType: 'booking_balance', ownerId: id };
  const cash = (amountPaise) =>
    outcomeOf(stylist.try('POST', '/payments', { ...balance, method: 'cash', amountPaise }));
  return { shop, her, id, balance, cash };
}

test('a balance is paid in parts, and two payments of the last part never overpay', async () => {
  const { shop, her, id, balance, cash } = await balanceScene(20_000_00);
  await shop.pay(her, 'booking_balance', id, { amountPaise: 10_000_00 });
  expect([await cash(9_502_00), await cash(9_000_00)]).toEqual(['more_than_due', 200]);
  const last = await Promise.all(
    ['upi', 'card'].map((method) => her.post('/payments', { ...balance, method })),
  );
  await Promise.all(
    last.map((payment) => her.post(`/payments/${payment.id}/result`, { outcome: 'success' })),
  );
  expect(await her.get(`/bookings/${id}`)).toMatchObject({
    status: 'completed',
    duePaise: 0,
    refunds: [{ amountPaise: 501_00 }],
  });
});

test('less than ₹1 cannot be paid online', async () => {
  const { her, balance } = await balanceScene(3_000_00);
  const pay = (amountPaise) =>
    outcomeOf(her.try('POST', '/payments', { ...balance, method: 'upi', amountPaise }));
  expect([await pay(99), await pay(1_00)]).toEqual(['online_minimum', 200]);
});

test('cash that would reach ₹2 lakh on one bill is refused', async () => {
  const { cash } = await balanceScene(3_00_000_00);
  expect([await cash(1_50_000_00), await cash(50_000_00), await cash(49_999_00)]).toEqual([
    200,
    'cash_limit',
    200,
  ]);
});

test('an unpaid balance never expires and bars another visit, until it is written off', async () => {
  const { shop, her, id } = await balanceScene(3_000_00);
  await shop.wait({ hours: 240 });
  const book = async () =>
    outcomeOf(her.try('POST', '/bookings', { addressId: her.address.id, slotId: (await shop.slot()).id }));
  expect(await book()).toBe('balance_unpaid');
  const done = await (await shop.operator()).post(`/bookings/${id}/write-off`, { reason: 'Goodwill' });
  expect([done.status, done.writtenOffPaise, await book()]).toEqual(['completed', 2_501_00, 200]);
});
