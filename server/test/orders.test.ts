import { expect, test } from 'vitest';
import { outcomeOf, testShop } from './support/test-shop';

async function cartScene(sareeFields) {
  const shop = await testShop();
  const [her, desk, saree, slot] = [
    await shop.shopper(),
    await shop.operator(),
    await shop.saree(sareeFields),
    await shop.slot({ kind: 'delivery' }),
  ];
  const body = {
    addressId: her.address.id,
    slotId: slot.id,
    lines: [{ sareeId: saree.id, qty: 1 }],
    expectedTotalPaise: 409900,
  };
  const place = (changes, headers) => her.try('POST', '/orders', { ...body, ...changes }, headers);
  return { shop, her, desk, saree, slot, place };
}

test('repeated lines merge, and exactly ₹5,000 ships free', async () => {
  const { saree, place } = await cartScene({ pricePaise: 250000, stock: 2 });
  const line = { sareeId: saree.id, qty: 1 };
  expect((await place({ lines: [line, line], expectedTotalPaise: 500000 })).body).toMatchObject({
    deliveryPaise: 0,
    lines: [{ qty: 2 }],
  });
  expect(await outcomeOf(place({ lines: [line, line, line], expectedTotalPaise: 750000 }))).toBe(
    'stock_short',
  );
});

test('an order is refused for a changed price, a withdrawn saree, a visit slot or another’s address', async () => {
  const { shop, her, desk, saree, place } = await cartScene();
  expect(await outcomeOf(place({ slotId: (await shop.slot()).id }))).toBe('slot_wrong_kind');
  expect(await outcomeOf(place({ addressId: (await shop.shopper()).address.id }))).toBe('not_found');
  await desk.patch(`/sarees/${saree.id}`, { pricePaise: 420000 });
  expect((await place()).body.error.message).toContain('₹4,299');
  await desk.patch(`/sarees/${saree.id}`, { active: false });
  expect(await outcomeOf(place())).toBe('saree_unavailable');
  expect((await her.get('/orders')).items).toEqual([]);
});

test('a slot can be chosen from exactly 336 hours to exactly 24 hours ahead', async () => {
  const { shop, place } = await cartScene();
  const slot = await shop.slot({ kind: 'delivery', inDays: 20 });
  const outcomes = [];
  for (const hours of [336 + 1 / 3600, 336, 24, 24 - 1 / 3600]) {
    await shop.clockTo(slot, hours);
    outcomes.push(await outcomeOf(place({ slotId: slot.id })));
  }
  expect(outcomes).toEqual(['slot_too_far', 200, 200, 'slot_too_soon']);
});

test('an unpaid order holds nothing, and is cancelled at 30 minutes', async () => {
  const { shop, her, saree, slot, place } = await cartScene();
  const { id } = (await place()).body;
  expect([await shop.stockOf(saree), await shop.bookedIn(slot.id)]).toEqual([1, 0]);
  await shop.wait({ minutes: 29, seconds: 59 });
  expect((await her.get(`/orders/${id}`)).status).toBe('awaiting_payment');
  await shop.wait({ seconds: 1 });
  expect(await her.get(`/orders/${id}`)).toMatchObject({ status: 'cancelled', cancelReason: 'expired' });
});

test('one idempotency key gives one order, and cannot be used for another', async () => {
  const { her, place } = await cartScene();
  const key = { 'idempotency-key': 'k1' };
  const replies = await Promise.all([place({}, key), place({}, key), place({}, key)]);
  expect(new Set(replies.map(({ body }) => body.id)).size).toBe(1);
  expect(await outcomeOf(place({ expectedTotalPaise: 1 }, key))).toBe('key_reused');
  expect((await her.get('/orders')).items).toHaveLength(1);
});

test('the eleventh unpaid record is refused', async () => {
  const { place } = await cartScene();
  const outcomes = await Promise.all(Array.from({ length: 11 }, () => outcomeOf(place())));
  expect(outcomes.sort()).toEqual([...Array(10).fill(200), 'unpaid_limit']);
});

test('cancelling a paid order restores the stock and the place, and ends refunded', async () => {
  const { shop, her, saree, slot } = await cartScene();
  const { id } = await shop.paidOrder(her, { sarees: [saree], slotId: slot.id });
  expect((await her.post(`/orders/${id}/cancel`)).status).toBe('cancelled');
  expect(await outcomeOf(her.try('POST', `/orders/${id}/cancel`))).toBe('wrong_status');
  await shop.catchUp();
  expect(await her.get(`/orders/${id}`)).toMatchObject({
    status: 'refunded',
    refunds: [{ amountPaise: 409900, state: 'succeeded' }],
  });
  expect([await shop.stockOf(saree), await shop.bookedIn(slot.id)]).toEqual([1, 0]);
});

test('dispatch goes in order, ends cancelling, and keeps the address as it was', async () => {
  const { shop, her, desk } = await cartScene();
  const path = `/orders/${(await shop.paidOrder(her)).id}`;
  await her.patch(`/addresses/${her.address.id}`, { line1: 'Moved away' });
  expect(await outcomeOf(desk.try('POST', `${path}/deliver`))).toBe('wrong_status');
  await desk.post(`${path}/pack`);
  await desk.post(`${path}/ship`);
  expect(await outcomeOf(her.try('POST', `${path}/cancel`))).toBe('order_shipped');
  const order = await desk.post(`${path}/deliver`);
  expect(order.history.map(({ status }) => status)).toEqual([
    'awaiting_payment',
    'paid',
    'packed',
    'shipped',
    'delivered',
  ]);
  expect([order.addressSnapshot.line1, order.log.at(-1).by]).toEqual([her.address.line1, 'Kavitha Reddy']);
  expect((await her.get(path)).log).toEqual([]);
});

test('a slot in use cannot shrink below its bookings, move or be deleted, but can close', async () => {
  const { shop, her, desk, slot, place } = await cartScene();
  await shop.paidOrder(her, { slotId: slot.id });
  const path = `/slots/${slot.id}`;
  expect(await outcomeOf(desk.try('PATCH', path, { capacity: 0 }))).toBe('capacity_below_booked');
  expect(await outcomeOf(desk.try('PATCH', path, { start: '09:00' }))).toBe('slot_in_use');
  expect(await outcomeOf(desk.try('DELETE', path))).toBe('slot_in_use');
  await desk.patch(path, { closed: true });
  expect(await outcomeOf(place())).toBe('slot_closed');
});

test('she always has exactly one default address', async () => {
  const { her } = await cartScene();
  const defaults = async () =>
    (await her.get('/addresses')).items.filter((address) => address.isDefault).map(({ id }) => id);
  const second = await her.post('/addresses', { ...her.address, label: 'Amma', isDefault: true });
  expect([await defaults(), second.state]).toEqual([[second.id], 'Karnataka']);
  await her.delete(`/addresses/${second.id}`);
  expect(await defaults()).toEqual([her.address.id]);
});
