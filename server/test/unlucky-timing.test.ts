import { expect, test } from 'vitest';
import { outcomeOf, testShop } from './support/test-shop';

test('a refund’s webhook that comes while the provider is unreachable is turned away, to be sent again', async () => {
  let refund = async () => ({ state: 'pending' });
  const shop = await testShop({
    payments: { refund: () => refund(), readWebhook: (body) => JSON.parse(body) },
  });
  const her = await shop.shopper();
  const { id } = await shop.paidOrder(her);
  const [{ id: refundId, paymentId }] = (await her.post(`/orders/${id}/cancel`)).refunds;
  await shop.catchUp();
  const webhook = () => shop.http.post('/payments/webhook').send({ paymentId, refundId });

  refund = () => Promise.reject(new Error('down'));
  expect((await webhook()).body.error.code).toBe('provider_unavailable');
  refund = async () => ({ state: 'succeeded' });
  expect([(await webhook()).status, (await her.get(`/orders/${id}`)).status]).toEqual([200, 'refunded']);
});

test('a return that is sent again after the shopper has deleted her account is not made twice', async () => {
  const shop = await testShop();
  const [desk, her, saree] = [await shop.operator(), await shop.shopper(), await shop.saree({ stock: 2 })];
  const { id } = await shop.paidOrder(her, { sarees: [saree, saree] });
  for (const step of ['ship', 'deliver']) await desk.post(`/orders/${id}/${step}`);
  const body = { lines: [{ sareeId: saree.id, qty: 1 }], restock: true, reason: 'Wrong shade' };
  const sendReturn = () =>
    outcomeOf(desk.try('POST', `/orders/${id}/return`, body, { 'idempotency-key': 'one' }));

  expect(await sendReturn()).toBe(200);
  await shop.catchUp();
  await her.delete('/me');
  expect(await sendReturn()).toBe('not_found');
  expect([await shop.stockOf(saree), (await desk.get(`/orders/${id}`)).refunds.length]).toEqual([1, 1]);
});

test('deleting an account erases the stored answers that name her, however many have come since', async () => {
  const shop = await testShop();
  const [desk, her, other] = [await shop.operator(), await shop.shopper(), await shop.shopper()];
  const { id } = await shop.paidOrder(her);
  const cancel = () => outcomeOf(desk.try('POST', `/orders/${id}/cancel`, {}, { 'idempotency-key': 'one' }));
  const rename = (key) => outcomeOf(other.try('PATCH', '/me', { name: 'Uma' }, { 'idempotency-key': key }));
  expect([await cancel(), await rename('first')]).toEqual([200, 200]);
  for (const batch of [1, 2, 3]) {
    await shop.wait({ minutes: 1 });
    await Promise.all(Array.from({ length: 110 }, (_, n) => rename(`${batch} ${n}`)));
  }

  await her.delete('/me');
  await shop.catchUp();
  expect([await cancel(), await rename('first'), await rename('3 0')]).toEqual(['not_found', 200, 200]);
});

test('a holiday is saved though that day’s slots are being chosen and swapped at the same moment', async () => {
  const shop = await testShop();
  const [desk, her] = [await shop.operator(), await shop.shopper()];
  for (const inDays of [3, 4, 5, 6]) {
    const slots = [];
    for (const hour of [18, 16, 14, 12, 10])
      slots.push(await shop.slot({ inDays, start: `${hour}:00`, end: `${hour}:30` }));
    const visit = await shop.confirmedBooking(her, { slotId: slots[0].id });
    const booking = ({ id }) => ({
      userId: her.user.id,
      addressId: her.address.id,
      slotId: id,
      method: 'waived',
    });
    const [holiday, ...others] = await Promise.all(
      [
        desk.try('POST', '/slots/pattern', { rows: [], holidays: [slots[0].date] }),
        desk.try('POST', `/bookings/${visit.id}/move`, { slotId: slots[4].id }),
        ...slots.map((slot) => desk.try('POST', '/desk/bookings', booking(slot))),
      ].map(outcomeOf),
    );
    expect(holiday).toBe(200);
    for (const outcome of others) expect([200, 'slot_closed', 'not_found']).toContain(outcome);
  }
});
