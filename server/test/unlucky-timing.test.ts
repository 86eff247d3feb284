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
  const withKey = { 'idempotency-key': 'one' };
  const cancel = () => outcomeOf(desk.try('POST', `/orders/${id}/cancel`, {}, withKey));
  const rename = (person) => outcomeOf(person.try('PATCH', '/me', { name: 'Uma' }, withKey));
  expect([await cancel(), await rename(her), await rename(other)]).toEqual([200, 200, 200]);
  await shop.wait({ hours: 1 });
  const now = await shop.now();
  const later = Array.from({ length: 3_000 }, (_, n) => ({
    userId: other.user.id,
    key: `later ${n}`,
    fingerprint: '',
    reply: '{}',
    createdAt: new Date(now - 1_000 * (n % 50)).toISOString(),
  }));
  await shop.database.transaction((tx) => tx.insertInto('idempotency_keys').values(later).execute());

  await her.delete('/me');
  expect([await cancel(), await rename(other)]).toEqual(['not_found', 200]);
  await shop.catchUp();
  const kept = await shop.database.reads.selectFrom('idempotency_keys').selectAll().execute();
  expect(JSON.stringify(kept)).not.toContain(her.user.id);
  expect(kept.filter(({ reply }) => reply)).toHaveLength(later.length + 1);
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
