import { expect, test } from 'vitest';
import { newId } from '../src/core/ids';
import { cashfreeOnMock, cashfreeScene } from './support/cashfree-scene';

test('the signature is base64 HMAC-SHA256 of the timestamp and the raw body', async () => {
  const { payments } = await cashfreeOnMock({ clientSecret: 'test_secret' });
  const headers = {
    'x-webhook-timestamp': '1700000000000',
    'x-webhook-signature': '6wR1hQexKi3XBzwG0PgrNmk+K3DMhoCwjZV8+f9sr98=',
  };
  expect(payments.readWebhook(Buffer.from('{"order_amount":499.00}'), headers)).toEqual({});
  expect(payments.readWebhook(Buffer.from('{"order_amount":499}'), headers)).toBeUndefined();
});

test('a wrongly signed, altered or empty webhook is refused, and Cashfree is not asked', async () => {
  const { cashfree, attempt, deliver, order } = await cashfreeScene();
  const { headers, body } = cashfree.pay((await attempt()).id);
  const spoiled = [
    { headers: { ...headers, 'x-webhook-signature': Buffer.alloc(32).toString('base64') }, body },
    { headers: { ...headers, 'x-webhook-signature': 'short' }, body },
    { headers: { ...headers, 'x-webhook-timestamp': '1' }, body },
    { headers, body: JSON.stringify(JSON.parse(body)) },
    { headers, body: '' },
  ];
  expect(await Promise.all(spoiled.map(deliver))).toEqual([403, 403, 403, 403, 403]);
  expect([(await order()).status, cashfree.callsOf('GET /pg/orders/:id')]).toEqual(['awaiting_payment', []]);
  expect([await deliver({ headers, body }), (await order()).status]).toEqual([200, 'paid']);
});

test('webhooks that come together, twice and out of order pay once', async () => {
  const { shop, saree, cashfree, attempt, deliver, order } = await cashfreeScene();
  const { id } = await attempt();
  const [dropped, paid] = [cashfree.pay(id, 'USER_DROPPED'), cashfree.pay(id)];
  expect(await Promise.all([paid, paid, dropped, paid].map(deliver))).toEqual([200, 200, 200, 200]);
  expect(await order()).toMatchObject({ status: 'paid', payments: [{ state: 'authorised' }], refunds: [] });
  expect(await shop.stockOf(saree)).toBe(4);
});

test('a success event for a payment that is still pending moves nothing', async () => {
  const { cashfree, attempt, deliver, order } = await cashfreeScene();
  expect(await deliver(cashfree.pay((await attempt()).id, 'PENDING'))).toBe(200);
  expect(await order()).toMatchObject({ status: 'awaiting_payment', payments: [{ state: 'pending' }] });
});

test('signed events about nothing of ours are accepted, so that they are not sent again', async () => {
  const { cashfree, deliver } = await cashfreeScene();
  const events = [
    cashfree.signed('WEBHOOK', { test_object: {} }),
    cashfree.signed('PAYMENT_SUCCESS_WEBHOOK', { order: { order_id: newId() } }),
    cashfree.signed('REFUND_STATUS_WEBHOOK', { refund: { order_id: newId(), refund_id: 'by-dashboard' } }),
  ];
  expect(await Promise.all(events.map(deliver))).toEqual([200, 200, 200]);
});

test('a webhook that cannot be confirmed is refused, and counts when it is sent again', async () => {
  const { cashfree, attempt, deliver, order } = await cashfreeScene();
  const paid = cashfree.pay((await attempt()).id);
  cashfree.failNext('GET /pg/orders/:id', { status: 502, body: '<h1>Bad gateway</h1>' });
  expect([await deliver(paid), (await order()).status]).toEqual([503, 'awaiting_payment']);
  expect([await deliver(paid), (await order()).status]).toEqual([200, 'paid']);
});

test('a lost webhook is made up for by polling, even after a failed try', async () => {
  const { shop, cashfree, attempt, order } = await cashfreeScene();
  const { id } = await attempt({ method: 'card' });
  cashfree.pay(id, 'FAILED');
  await shop.wait({ seconds: 15 });
  expect((await order()).payments).toMatchObject([{ state: 'refused' }]);
  cashfree.pay(id);
  await shop.wait({ seconds: 15 });
  expect((await order()).status).toBe('paid');
});

test('an order paid for another amount moves nothing and reaches the operator', async () => {
  const { shop, cashfree, attempt, deliver, order } = await cashfreeScene();
  const { id } = await attempt();
  cashfree.orders.get(id).order_amount = 40.99;
  await deliver(cashfree.pay(id));
  expect((await order()).status).toBe('awaiting_payment');
  expect(await shop.titlesFor(await shop.operator())).toEqual(['Check a payment for 1001']);
});
