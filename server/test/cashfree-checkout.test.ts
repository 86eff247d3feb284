import { expect, test } from 'vitest';
import { newId } from '../src/core/ids';
import { cashfreeOnMock, cashfreeScene, publicUrl } from './support/cashfree-scene';
import { outcomeOf } from './support/test-shop';

const tooMany = {
  status: 429,
  headers: { 'x-ratelimit-retry': '600' },
  body: { message: 'Too many requests', code: 'request_failed', type: 'rate_limit_error' },
};

test('each UPI app gets Cashfree’s link with its query untouched, and a desktop gets its QR', async () => {
  const { cashfree, attempt } = await cashfreeScene();
  const links = [];
  for (const upiApp of ['gpay', 'paytm', 'bhim', 'other'])
    links.push((await attempt({ upiApp })).checkout.upiLink);
  expect(links.map((link) => link.replace(/\?.*&am=4099\.00&cu=INR&sign=a\+b\/c==$/, ''))).toEqual([
    'tez://upi/pay',
    'paytmmp://pay',
    'bhim://upi/pay',
    'upi://pay',
  ]);
  const { checkout } = await attempt({ device: 'desktop', upiApp: undefined });
  expect(checkout).toMatchObject({ upiLink: null, upiQr: expect.stringMatching(/^data:image\/png/) });
  const sent = cashfree.callsOf('POST /pg/orders/sessions').map(({ headers }) => headers);
  expect(sent[0]).toMatchObject({ 'x-client-os': 'android', 'x-client-rendering-type': 'native' });
  expect(sent.at(-1)).toMatchObject({ 'x-client-device': 'desktop' });
});

test('the sandbox’s link is a page, and is opened as one', async () => {
  const { cashfree, attempt } = await cashfreeScene();
  const page = 'https://simulator.invalid/pay';
  cashfree.failNext('POST /pg/orders/sessions', {
    status: 200,
    body: { data: { payload: { default: page } } },
  });
  expect((await attempt()).checkout).toMatchObject({ upiLink: null, pageUrl: page });
});

test.each([
  ['a card', {}, { method: 'card' }, 'cc,dc,nb'],
  ['UPI before approval for links', { upiLinks: false }, {}, 'upi'],
  ['UPI from an unknown device', {}, { device: undefined }, 'upi'],
])('%s goes to the hosted page, which needs no sign-in', async (_name, settings, fields, methods) => {
  const { shop, cashfree, attempt } = await cashfreeScene(settings);
  const { id, checkout } = await attempt(fields);
  expect(checkout.pageUrl).toBe(`${publicUrl}/payments/${id}/checkout`);
  const { order_meta: meta, payment_session_id: session } = cashfree.orders.get(id);
  expect(meta).toMatchObject({ payment_methods: methods, notify_url: `${publicUrl}/payments/webhook` });
  const page = await shop.http.get(`/payments/${id}/checkout`);
  expect(page.text).toContain(session);
  expect(page.headers['content-security-policy']).toMatch(`script-src 'nonce-`);
});

test('only Cashfree’s own addresses select its script, and only the live one takes real money', async () => {
  const hostedAt = async (baseUrl) => (await cashfreeOnMock({ baseUrl })).payments.hosted;
  const [live, sandbox] = [
    await hostedAt('https://api.cashfree.com/pg'),
    await hostedAt('https://sandbox.cashfree.com/pg'),
  ];
  expect(live.scriptUrl).toBe('https://sdk.cashfree.com/js/v3/cashfree.js');
  expect([live, sandbox].map(({ launcher }) => /mode: '(\w+)'/.exec(launcher)[1])).toEqual([
    'production',
    'sandbox',
  ]);
});

test('coming back asks Cashfree, and leads to the web app or the phone app', async () => {
  const { shop, id, cashfree, attempt, order } = await cashfreeScene();
  const [phone, web] = [
    await attempt({ method: 'card' }),
    await attempt({ method: 'card', device: 'desktop' }),
  ];
  const visit = (payment, page) => shop.http.get(`/payments/${payment.id}/${page}`);
  expect((await visit(phone, 'return')).text).toContain(`href="homesaree://pay/order/${id}"`);
  expect((await order()).status).toBe('awaiting_payment');
  cashfree.pay(web.id);
  expect((await visit(web, 'return')).headers.location).toBe(`/app/pay/order/${id}`);
  expect((await order()).status).toBe('paid');
  expect((await visit(web, 'checkout')).headers.location).toBe(`/payments/${web.id}/return`);
  for (const unknown of [newId(), '%00']) expect((await visit({ id: unknown }, 'checkout')).status).toBe(404);
});

test('one payer has only so many of Cashfree’s calls, and other payers and webhooks carry on', async () => {
  const { shop, her, asked, cashfree, attempt, deliver } = await cashfreeScene({
    callsPerMinute: { start: 2, check: 3 },
  });
  const payments = [await attempt({ method: 'card' }), await attempt({ method: 'card' })];
  expect(await outcomeOf(her.try('POST', '/payments', asked))).toBe('too_many_requests');
  for (const { id } of [...payments, ...payments]) {
    expect((await shop.http.get(`/payments/${id}/return`)).status).toBe(200);
    expect((await her.get(`/payments/${id}`)).state).toBe('pending');
  }
  expect([cashfree.orders.size, cashfree.callsOf('GET /pg/orders/:id').length]).toEqual([2, 3]);
  await deliver(cashfree.pay(payments[0].id));
  expect((await her.get(`/payments/${payments[0].id}`)).state).toBe('authorised');

  const visit = await shop.visitInProgress(await shop.shopper());
  const { payPath } = await (
    await shop.stylist()
  ).post(`/bookings/${visit.id}/finish`, { keptSareeIds: visit.packedSareeIds });
  const payByLink = async () =>
    (await shop.http.post(payPath).type('form').send({ amount: '100', phone: '9845012345', method: 'card' }))
      .status;
  expect([await payByLink(), await payByLink(), await payByLink()]).toEqual([303, 303, 429]);
});

test('once nothing is due, open attempts are terminated, and only once', async () => {
  const { shop, cashfree, attempt, deliver } = await cashfreeScene();
  const [left, paid] = [await attempt({ method: 'card' }), await attempt()];
  await shop.wait({ minutes: 1 });
  expect(cashfree.orders.get(left.id).order_status).toBe('ACTIVE');
  await deliver(cashfree.pay(paid.id));
  for (const minutes of [1, 5]) await shop.wait({ minutes });
  expect(cashfree.orders.get(left.id).order_status).toBe('TERMINATED');
  expect(cashfree.callsOf('PATCH /pg/orders/:id')).toHaveLength(1);
  expect((await shop.http.get(`/payments/${left.id}/checkout`)).status).toBe(303);
});

test.each([
  ['an error', { status: 500, body: { message: 'Internal', code: 'internal_error', type: 'api_error' } }],
  ['status 200 with an error', { status: 200, body: { message: 'No', code: 'request_failed' } }],
  ['a lost reply', 'lose reply'],
  ['no answer at all', 'hang'],
])('after %s, she is told and can pay again', async (_name, fault) => {
  const { her, asked, cashfree, attempt, deliver, order } = await cashfreeScene();
  cashfree.failNext('POST /pg/orders', fault);
  expect((await her.try('POST', '/payments', asked)).body.error.code).toBe('provider_unavailable');
  await deliver(cashfree.pay((await attempt()).id));
  expect(await order()).toMatchObject({
    status: 'paid',
    payments: [{ state: 'refused' }, { state: 'authorised' }],
  });
});

test('after a 429 that endpoint is left alone, and paying goes on without it', async () => {
  const { her, cashfree, attempt } = await cashfreeScene();
  const limited = ['POST /pg/orders/sessions', 'GET /pg/orders/:id/payments'];
  for (const route of limited) cashfree.failNext(route, tooMany);
  await attempt();
  const { id, checkout } = await attempt();
  expect(checkout.pageUrl).toContain('/checkout');
  const state = async () => (await her.get(`/payments/${id}`)).state;
  expect([await state(), await state()]).toEqual(['pending', 'pending']);
  cashfree.pay(id);
  expect(await state()).toBe('authorised');
  expect(limited.map((route) => cashfree.callsOf(route).length)).toEqual([1, 1]);
});
