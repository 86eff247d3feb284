import { expect, test } from 'vitest';
import { testShop } from './support/test-shop';

const fifty = (make) => Promise.all(Array.from({ length: 50 }, make));

/** Fifty shoppers each begin to pay, and then all of the successes arrive together, each of them twice. */
async function race(shop, ownerType, makeRecord) {
  const runners = await fifty(async () => {
    const her = await shop.shopper();
    const { id } = await makeRecord(her);
    const payment = await her.post('/payments', { ownerType, ownerId: id, method: 'upi' });
    return { her, payment, path: `/${ownerType === 'order' ? 'orders' : 'bookings'}/${id}` };
  });
  await Promise.all(
    [...runners, ...runners].map(({ her, payment }) =>
      her.post(`/payments/${payment.id}/result`, { outcome: 'success' }),
    ),
  );
  await shop.catchUp();

  const records = await Promise.all(runners.map(({ her, path }) => her.get(path)));
  const winners = records.filter((record) => record.refunds.length === 0);
  const losers = records.filter((record) => record.refunds.length > 0);
  expect(winners).toHaveLength(1);
  for (const { payments, refunds } of losers) {
    expect(payments).toMatchObject([{ state: 'refunded' }]);
    expect(refunds).toMatchObject([{ state: 'succeeded', amountPaise: payments[0].amountPaise }]);
  }
  expect(shop.refundCalls.map((call) => call.paymentId).sort()).toEqual(
    losers.map(({ payments }) => payments[0].id).sort(),
  );
  return { winner: winners[0].status, losers: [...new Set(losers.map((record) => record.status))] };
}

test('of 50 who pay at once for the last piece, one wins and 49 are refunded once', async () => {
  const shop = await testShop();
  const [saree, slot] = [await shop.saree(), await shop.slot({ kind: 'delivery', capacity: 50 })];
  const outcome = await race(shop, 'order', (her) => shop.order(her, { sarees: [saree], slotId: slot.id }));
  expect(outcome).toEqual({ winner: 'paid', losers: ['refunded'] });
  expect([await shop.stockOf(saree), await shop.bookedIn(slot.id)]).toEqual([0, 1]);
});

test('of 50 who pay at once for the last delivery place, one wins and 49 are refunded once', async () => {
  const shop = await testShop();
  const [saree, slot] = [await shop.saree({ stock: 50 }), await shop.slot({ kind: 'delivery', capacity: 1 })];
  const outcome = await race(shop, 'order', (her) => shop.order(her, { sarees: [saree], slotId: slot.id }));
  expect(outcome).toEqual({ winner: 'paid', losers: ['awaiting_payment'] });
  expect([await shop.stockOf(saree), await shop.bookedIn(slot.id)]).toEqual([49, 1]);
});

test('of 50 who pay at once for the last visit place, one wins and 49 are refunded once', async () => {
  const shop = await testShop();
  const slot = await shop.slot({ capacity: 1 });
  const outcome = await race(shop, 'booking_deposit', (her) => shop.booking(her, { slotId: slot.id }));
  expect(outcome).toEqual({ winner: 'confirmed', losers: ['awaiting_deposit'] });
  expect(await shop.bookedIn(slot.id)).toBe(1);
});

test('carts that hold the same sarees in opposite order, paid and cancelled at once, all go through', async () => {
  const shop = await testShop();
  const sarees = [await shop.saree({ stock: 50 }), await shop.saree({ stock: 50 })];
  await fifty(async (_, index) => {
    const her = await shop.shopper();
    const order = await shop.paidOrder(her, { sarees: index % 2 ? sarees : sarees.toReversed() });
    if (index < 20) await her.post(`/orders/${order.id}/cancel`);
  });
  expect(await Promise.all(sarees.map(shop.stockOf))).toEqual([20, 20]);
});

test('one piece packed into two suitcases at once goes into one', async () => {
  const shop = await testShop();
  const [desk, her, saree] = [await shop.operator(), await shop.shopper(), await shop.saree()];
  const visits = [await shop.confirmedBooking(her), await shop.confirmedBooking(her)];
  const replies = await Promise.all(
    visits.map(({ id }) => desk.try('POST', `/bookings/${id}/pack`, { sareeIds: [saree.id] })),
  );
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
});
