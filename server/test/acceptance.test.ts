import { expect, test } from 'vitest';
import { outcomeOf, testShop } from './support/test-shop';

async function visitInHours(hours) {
  const shop = await testShop();
  const her = await shop.shopper();
  const visit = await shop.assignedBooking(her);
  await shop.clockTo(visit, hours);
  return { shop, her, path: `/bookings/${visit.id}`, visit };
}

test('acceptance check 1: a new phone signs in as a shopper with no addresses', async () => {
  const shop = await testShop();
  await shop.anyone.post('/auth/otp', { phone: '+91 98450-12345' });
  const { token, user } = await shop.anyone.post('/auth/verify', {
    phone: '9845012345',
    code: shop.smsLog[0].slice(-6),
  });
  expect(user).toMatchObject({ phone: '9845012345', role: 'shopper', offersOptIn: false });
  expect(await shop.caller(token).get('/addresses')).toEqual({ items: [], nextCursor: null });
});

test('acceptance check 2: a silk wedding saree is found by those filters', async () => {
  const shop = await testShop();
  const saree = await shop.saree({ stock: 2 });
  await shop.saree({ fabric: 'cotton' });
  await shop.saree({ occasions: ['office'] });
  const { items } = await (await shop.shopper()).get('/sarees?fabric=silk&occasion=wedding');
  expect(items).toMatchObject([{ id: saree.id, stock: 2 }]);
});

test('acceptance check 3: PIN 000000 is not served', async () => {
  const her = await (await testShop()).shopper();
  const { status, body } = await her.try('POST', '/addresses', { ...her.address, pin: '000000' });
  expect([status, body.error.message]).toEqual([422, "We don't deliver here yet"]);
});

test('acceptance check 4: ₹4,000 of sarees totals ₹4,099', async () => {
  const shop = await testShop();
  expect(await shop.order(await shop.shopper())).toMatchObject({
    subtotalPaise: 400000,
    deliveryPaise: 9900,
    totalPaise: 409900,
  });
});

test('acceptance check 5: a UPI payment marks the order paid and drops the stock', async () => {
  const shop = await testShop();
  const saree = await shop.saree({ stock: 2 });
  const order = await shop.paidOrder(await shop.shopper(), { sarees: [saree] });
  expect(order).toMatchObject({
    status: 'paid',
    paymentRef: order.payments[0].providerRef,
    payments: [{ method: 'upi', state: 'authorised' }],
  });
  expect(await shop.stockOf(saree)).toBe(1);
});

test('acceptance check 6: a booked slot of capacity 1 is listed as full and cannot be chosen', async () => {
  const shop = await testShop();
  const slot = await shop.slot({ capacity: 1 });
  await shop.confirmedBooking(await shop.shopper(), { slotId: slot.id });
  const her = await shop.shopper();
  expect((await her.get('/slots?kind=visit')).items).toMatchObject([{ capacity: 1, booked: 1 }]);
  expect(await outcomeOf(her.try('POST', '/bookings', { addressId: her.address.id, slotId: slot.id }))).toBe(
    'slot_full',
  );
});

test('acceptance check 7: cancelling 10 hours ahead records a ₹499 refund', async () => {
  const { her, path } = await visitInHours(10);
  expect(await her.post(`${path}/cancel`)).toMatchObject({
    status: 'cancelled',
    refunds: [{ amountPaise: 49900 }],
  });
});

test('acceptance check 8: 3 hours ahead she can neither reschedule nor cancel', async () => {
  const { shop, her, path } = await visitInHours(3);
  expect(await outcomeOf(her.try('POST', `${path}/cancel`))).toBe('past_cutoff');
  expect(await outcomeOf(her.try('POST', `${path}/reschedule`, { slotId: (await shop.slot()).id }))).toBe(
    'past_cutoff',
  );
});

test('acceptance check 9: a third reschedule is refused', async () => {
  const { shop, her, path } = await visitInHours(48);
  const move = async () =>
    outcomeOf(her.try('POST', `${path}/reschedule`, { slotId: (await shop.slot()).id }));
  expect([await move(), await move(), await move()]).toEqual([200, 200, 'reschedule_limit']);
});

test('acceptance check 10: Start trip reaches her socket, with a push', async () => {
  const { shop, her, path } = await visitInHours(3);
  await her.patch('/me', { pushToken: 'local:her-phone' });
  const { events } = await shop.listen(her.token);
  await (await shop.stylist()).post(`${path}/start-trip`);
  await expect.poll(() => events.find(({ type }) => type === 'push')?.push.title).toBe('Meena is on her way');
  expect(events.flatMap((event) => event.topics ?? [])).toContain('bookings');
  expect((await her.get(path)).status).toBe('on_the_way');
});

test('acceptance check 11: keeping ₹3,000 leaves a balance of ₹2,501', async () => {
  const shop = await testShop();
  const her = await shop.shopper();
  const { id, packedSareeIds } = await shop.visitInProgress(her);
  await (await shop.stylist()).post(`/bookings/${id}/finish`, { keptSareeIds: packedSareeIds });
  expect(await her.get(`/bookings/${id}`)).toMatchObject({
    status: 'awaiting_balance',
    balancePaise: 250100,
  });
});
