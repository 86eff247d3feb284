import { expect, test } from 'vitest';
import { outcomeOf, testShop } from './support/test-shop';

const one = (saree, qty = 1) => ({ sareeId: saree.id, qty });
const refundsOf = (record) => record.refunds.map(({ amountPaise, byHand }) => [amountPaise, byHand]);

async function caller(desk, name = 'Padma Subramanian') {
  const { id } = await desk.post('/desk/shoppers', { phone: '+91 98450 11111', name });
  const address = await desk.post(`/desk/shoppers/${id}/addresses`, {
    label: 'Home',
    recipient: name,
    phone: '9845011111',
    line1: '3 Temple Street',
    city: 'Bengaluru',
    pin: '560004',
  });
  return { userId: id, addressId: address.id };
}

test('a counter sale needs no shopper, is delivered at once, and cannot oversell', async () => {
  const shop = await testShop();
  const [desk, saree] = [await shop.operator(), await shop.saree()];
  const sale = { channel: 'counter', lines: [one(saree)], method: 'cash', expectedTotalPaise: 4_000_00 };

  expect(await outcomeOf(desk.try('POST', '/desk/sales', { ...sale, method: 'external' }))).toBe(
    'reference_needed',
  );
  expect(
    await outcomeOf(
      desk.try('POST', '/desk/sales', { ...sale, discountPaise: 4_000_00, expectedTotalPaise: 0 }),
    ),
  ).toBe('discount_too_large');
  expect((await desk.get('/orders')).items).toEqual([]);

  expect(await desk.post('/desk/sales', sale)).toMatchObject({
    status: 'delivered',
    channel: 'counter',
    shopper: null,
    slot: null,
    deliveryPaise: 0,
    payments: [{ method: 'cash', amountPaise: 4_000_00, state: 'authorised' }],
  });
  expect(await outcomeOf(desk.try('POST', '/desk/sales', sale))).toBe('out_of_stock');
});

test('a counter sale of ₹2 lakh is refused in cash', async () => {
  const shop = await testShop();
  const saree = await shop.saree({ pricePaise: 2_00_000_00 });
  const sale = { channel: 'counter', lines: [one(saree)], method: 'cash', expectedTotalPaise: 2_00_000_00 };
  expect(await outcomeOf((await shop.operator()).try('POST', '/desk/sales', sale))).toBe('cash_limit');
  expect(await shop.stockOf(saree)).toBe(1);
});

test('a caller’s sale and visit take their places, and are hers when she first signs in', async () => {
  const shop = await testShop();
  const [desk, saree] = [await shop.operator(), await shop.saree()];
  const her = await caller(desk);
  const today = { inDays: 0, capacity: 1 };
  const [delivery, visit] = [await shop.slot({ ...today, kind: 'delivery' }), await shop.slot(today)];

  const paid = { method: 'external', reference: 'NEFT 771' };
  const sale = { ...her, ...paid, channel: 'phone', slotId: delivery.id, lines: [one(saree)] };
  expect(await desk.post('/desk/sales', { ...sale, expectedTotalPaise: 4_099_00 })).toMatchObject({
    status: 'paid',
    paymentRef: 'NEFT 771',
  });

  const booking = { ...her, slotId: visit.id, method: 'waived' };
  expect(await desk.post('/desk/bookings', booking)).toMatchObject({
    status: 'confirmed',
    depositPaise: 0,
    payments: [],
  });
  expect(await outcomeOf(desk.try('POST', '/desk/bookings', booking))).toBe('slot_full');
  expect(
    await desk.post('/desk/bookings', { ...her, slotId: (await shop.slot()).id, method: 'cash' }),
  ).toMatchObject({
    payments: [{ method: 'cash', amountPaise: 499_00 }],
  });

  const padma = await shop.signIn('9845011111');
  expect(padma.user.name).toBe('Padma Subramanian');
  expect((await padma.get('/orders')).items).toHaveLength(1);
  expect((await padma.get('/bookings')).items).toHaveLength(2);
  expect(await outcomeOf(desk.try('POST', '/desk/shoppers', { phone: '9000000002', name: 'X' }))).toBe(
    'not_a_shopper',
  );
});

test('returns of a discounted order add up to what was paid, each unit once', async () => {
  const shop = await testShop();
  const desk = await shop.operator();
  const [cotton, silk] = [
    await shop.saree({ pricePaise: 1_000_00, stock: 3 }),
    await shop.saree({ pricePaise: 7_000_00 }),
  ];
  const { id } = await desk.post('/desk/sales', {
    channel: 'counter',
    method: 'cash',
    lines: [one(cotton, 3), one(silk)],
    discountPaise: 100_01,
    expectedTotalPaise: 9_899_99,
  });
  const giveBack = (lines, restock) =>
    desk.try('POST', `/orders/${id}/return`, { lines, restock, reason: 'Too heavy' });

  await giveBack([one(cotton)], true);
  await giveBack([one(cotton), one(cotton)], false);
  expect(await outcomeOf(giveBack([one(cotton)], true))).toBe('not_returnable');
  const { body: order } = await giveBack([one(silk)], true);
  expect(refundsOf(order)).toEqual([
    [990_00, true],
    [1_980_00, true],
    [6_929_99, true],
  ]);
  expect([await shop.stockOf(cotton), await shop.stockOf(silk)]).toEqual([1, 1]);

  for (const refund of order.refunds)
    await desk.post(`/refunds/${refund.id}/paid-by-hand`, { note: 'From the till' });
  expect((await desk.get(`/orders/${id}`)).status).toBe('refunded');
});

test('a part return of an online order is refunded by the provider, and the order stays delivered', async () => {
  const shop = await testShop();
  const [desk, her] = [await shop.operator(), await shop.shopper()];
  const sarees = [await shop.saree(), await shop.saree()];
  const { id } = await shop.paidOrder(her, { sarees });
  const body = { lines: [one(sarees[0])], restock: true, reason: 'Colour' };
  expect(await outcomeOf(desk.try('POST', `/orders/${id}/return`, body))).toBe('wrong_status');
  await desk.post(`/orders/${id}/ship`);
  await desk.post(`/orders/${id}/deliver`);
  await desk.post(`/orders/${id}/return`, body);
  await shop.catchUp();
  expect(await her.get(`/orders/${id}`)).toMatchObject({
    status: 'delivered',
    refunds: [{ amountPaise: 4_000_00, state: 'succeeded' }],
  });
});

async function finishedVisit(shop) {
  const [her, stylist] = [await shop.shopper(), await shop.stylist()];
  const sarees = [await shop.saree({ pricePaise: 8_000_00 }), await shop.saree({ pricePaise: 12_000_00 })];
  const { id } = await shop.visitInProgress(her, { sarees });
  await stylist.post(`/bookings/${id}/finish`, { keptSareeIds: sarees.map((saree) => saree.id) });
  await shop.pay(her, 'booking_balance', id, { amountPaise: 10_000_00 });
  return { id, sarees, stylist, desk: await shop.operator() };
}

test('returning the dearer of two kept pieces, tapped twice, refunds ₹12,000 once and restocks it once', async () => {
  const shop = await testShop();
  const { id, sarees, stylist, desk } = await finishedVisit(shop);
  await stylist.post('/payments', { ownerType: 'booking_balance', ownerId: id, method: 'cash' });
  expect(await shop.stockOf(sarees[1])).toBe(0);

  const giveBack = () =>
    outcomeOf(
      desk.try('POST', `/bookings/${id}/return`, { sareeIds: [sarees[1].id], restock: true, reason: 'Tear' }),
    );
  expect((await Promise.all([giveBack(), giveBack()])).sort()).toEqual([200, 'not_returnable']);
  expect(refundsOf(await desk.get(`/bookings/${id}`))).toEqual([
    [9_501_00, true],
    [2_499_00, false],
  ]);
  const { payments, refunds } = await desk.get(`/bookings/${id}`);
  const refundedOf = (payment) => refunds.find(({ paymentId }) => paymentId === payment.id)?.amountPaise ?? 0;
  expect(payments.map((payment) => [payment.amountPaise, refundedOf(payment)])).toEqual([
    [499_00, 0],
    [10_000_00, 2_499_00],
    [9_501_00, 9_501_00],
  ]);
  const { items: papers } = await desk.get(`/documents?ownerId=${id}`);
  expect(papers.filter(({ kind }) => kind === 'credit_note')).toMatchObject([{ totalPaise: 12_000_00 }]);
  expect(await shop.stockOf(sarees[1])).toBe(1);
});

test('after a write-off, returns give back no more than she paid', async () => {
  const shop = await testShop();
  const { id, sarees, desk } = await finishedVisit(shop);
  await desk.post(`/bookings/${id}/write-off`, { reason: 'Goodwill' });
  const booking = await desk.post(`/bookings/${id}/return`, {
    sareeIds: sarees.map((saree) => saree.id),
    restock: false,
    reason: 'Stain',
  });
  expect(refundsOf(booking)).toEqual([
    [10_000_00, false],
    [499_00, false],
  ]);
  expect(await shop.stockOf(sarees[0])).toBe(0);
});

test('a no-show ends the visit from the road, with everything back on sale', async () => {
  const shop = await testShop();
  const saree = await shop.saree();
  const visit = await shop.assignedBooking(await shop.shopper(), { sarees: [saree] });
  const desk = await shop.operator();
  expect(await outcomeOf(desk.try('POST', `/bookings/${visit.id}/no-show`))).toBe('wrong_status');
  await shop.clockTo(visit, 1);
  await (await shop.stylist()).post(`/bookings/${visit.id}/start-trip`);
  const done = await desk.post(`/bookings/${visit.id}/no-show`);
  expect(done).toMatchObject({ status: 'completed', keptSareeIds: [], refunds: [] });
  expect(done.log.at(-1)).toMatchObject({ note: 'No-show', by: 'Kavitha Reddy' });
  expect(await shop.stockOf(saree)).toBe(1);
});

test('the desk finds people by phone or any word of the name, and records by number', async () => {
  const shop = await testShop();
  const desk = await shop.operator();
  await caller(desk);
  const her = await shop.shopper({ name: 'லட்சுமி Subbu' });
  const [order, booking] = [await shop.order(her), await shop.booking(her)];
  const find = (q) => desk.get(`/desk/find?q=${encodeURIComponent(q)}`);
  const names = async (q) => (await find(q)).people.map(({ name }) => name);

  for (const q of ['098450 11111', '+91 98450 1111', 'PADMA', 'subr pad'])
    expect(await names(q), q).toEqual(['Padma Subramanian']);
  expect(await names('sub')).toHaveLength(2);
  expect(await names('லட்')).toEqual(['லட்சுமி Subbu']);
  expect(await names('%')).toEqual([]);
  expect((await find(`Order #${order.number}`)).orders).toMatchObject([{ id: order.id }]);
  expect((await find(booking.number)).bookings).toMatchObject([{ id: booking.id }]);

  await her.patch('/me', { name: 'Lakshmi' });
  expect(await names('subbu')).toEqual([]);
  const other = await shop.shopper();
  expect((await desk.get(`/orders?userId=${her.user.id}`)).items).toHaveLength(1);
  expect((await other.get(`/orders?userId=${her.user.id}`)).items).toEqual([]);
});

test('an operator unlocks a phone after 20 wrong codes', async () => {
  const shop = await testShop();
  const [desk, { user }] = [await shop.operator(), await shop.shopper()];
  const { phone } = user;
  for (let round = 0; round < 4; round++) {
    const { demoCode } = await shop.anyone.post('/auth/otp', { phone });
    const code = demoCode === '000000' ? '111111' : '000000';
    for (let guess = 0; guess < 5; guess++) await shop.anyone.try('POST', '/auth/verify', { phone, code });
    await shop.wait({ seconds: 31 });
  }
  await expect(shop.signIn(phone)).rejects.toThrow('sign_in_locked');
  expect((await desk.get(`/desk/shoppers/${user.id}`)).isLockedOut).toBe(true);
  await desk.post(`/desk/shoppers/${user.id}/unlock`);
  await shop.wait({ seconds: 31 });
  expect((await shop.signIn(phone)).user.id).toBe(user.id);
});
