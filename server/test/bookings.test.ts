import { expect, test } from 'vitest';
import { outcomeOf, testShop } from './support/test-shop';

async function visitScene() {
  const shop = await testShop();
  const [her, desk, stylist] = [await shop.shopper(), await shop.operator(), await shop.stylist()];
  const sarees = [await shop.saree({ pricePaise: 8_000_00 }), await shop.saree({ pricePaise: 400_00 })];
  const visit = await shop.assignedBooking(her, { sarees });
  const step = (person, name, body) => person.try('POST', `/bookings/${visit.id}/${name}`, body);
  const stocks = () => Promise.all(sarees.map(shop.stockOf));
  const arrive = async () => {
    await shop.clockTo(visit, 1);
    await step(stylist, 'start-trip');
    await step(stylist, 'arrive');
  };
  return { shop, her, desk, stylist, sarees, visit, step, stocks, arrive };
}

test('for a 10 am slot, 4:00:00 am is hers to cancel and 4:00:01 is the stylist’s to start', async () => {
  const { shop, her, stylist, visit, step } = await visitScene();
  const twin = await shop.confirmedBooking(her, { slotId: visit.slotId });
  await (await shop.operator()).post('/demo/clock', { now: `${visit.slot.date}T04:00:00+05:30` });
  expect(await outcomeOf(step(stylist, 'start-trip'))).toBe('trip_too_early');
  expect((await her.post(`/bookings/${twin.id}/cancel`)).status).toBe('cancelled');
  await shop.wait({ seconds: 1 });
  expect([await outcomeOf(step(her, 'cancel')), await outcomeOf(step(stylist, 'start-trip'))]).toEqual([
    'past_cutoff',
    200,
  ]);
  expect(await outcomeOf(step(await shop.operator(), 'cancel'))).toBe('trip_started');
});

test('packing reserves stock and freezes prices; Finish sells the kept and returns the rest', async () => {
  const { desk, stylist, sarees, step, stocks, arrive } = await visitScene();
  expect(await stocks()).toEqual([0, 0]);
  await desk.patch(`/sarees/${sarees[0].id}`, { pricePaise: 9_000_00 });
  await arrive();
  expect(await outcomeOf(step(stylist, 'finish', { keptSareeIds: ['other'] }))).toBe('not_in_suitcase');
  expect((await step(stylist, 'finish', { keptSareeIds: [sarees[0].id] })).body.balancePaise).toBe(7_501_00);
  expect(await stocks()).toEqual([0, 1]);
});

test('Finish sent again after a lost reply gives the same sale', async () => {
  const { her, stylist, sarees, visit, stocks, arrive } = await visitScene();
  await arrive();
  const kept = { keptSareeIds: [sarees[0].id] };
  const finish = () => stylist.try('POST', `/bookings/${visit.id}/finish`, kept, { 'idempotency-key': 'k1' });
  const first = await finish();
  expect(first.body).toMatchObject({ status: 'awaiting_balance', balancePaise: 7_501_00 });
  expect([await finish(), await stocks()]).toEqual([first, [0, 1]]);
  const { items: papers } = await her.get(`/documents?ownerId=${visit.id}`);
  expect(papers.filter(({ kind }) => kind === 'invoice')).toHaveLength(1);
});

test('a stylist’s day ends at midnight in India', async () => {
  const { shop, desk, stylist, visit, step, arrive } = await visitScene();
  await arrive();
  await step(stylist, 'finish', { keptSareeIds: [] });
  await desk.post('/demo/clock', { now: `${visit.slot.date}T23:59:59+05:30` });
  expect((await stylist.get('/visits')).items).toMatchObject([{ id: visit.id }]);
  await shop.wait({ seconds: 1 });
  expect((await stylist.get('/visits')).items).toEqual([]);
});

test('keeping less than the deposit completes at once, and the stylist loses sight of her address', async () => {
  const { stylist, sarees, step, arrive } = await visitScene();
  await arrive();
  const { body } = await step(stylist, 'finish', { keptSareeIds: [sarees[1].id] });
  expect(body).toMatchObject({
    status: 'completed',
    balancePaise: 0,
    refunds: [],
    addressSnapshot: null,
    shopper: null,
  });
  expect(body.payments).toHaveLength(1);
});

test('rescheduling moves the place, unpacks and clears the stylist; the desk’s move keeps both', async () => {
  const { shop, her, desk, stylist, visit, step, stocks } = await visitScene();
  const [second, third] = [await shop.slot({ inDays: 4 }), await shop.slot({ inDays: 5 })];
  expect((await step(desk, 'move', { slotId: second.id })).body).toMatchObject({
    status: 'assigned',
    rescheduleCount: 0,
  });
  expect((await step(her, 'reschedule', { slotId: third.id })).body).toMatchObject({
    status: 'confirmed',
    stylistId: null,
    pieces: [],
    rescheduleCount: 1,
  });
  expect(await Promise.all([visit.slotId, second.id, third.id].map(shop.bookedIn))).toEqual([0, 0, 1]);
  expect([await stocks(), (await stylist.get('/visits')).items]).toEqual([[1, 1], []]);
});

test.each([
  [{}, []],
  [{ grantRefund: true }, [49900]],
  [{ byShop: true }, [49900]],
])('the desk cancelling late with %j refunds %j', async (body, refunded) => {
  const { shop, desk, visit, step, stocks } = await visitScene();
  await shop.clockTo(visit, 2);
  expect((await step(desk, 'cancel', body)).body.refunds.map((refund) => refund.amountPaise)).toEqual(
    refunded,
  );
  expect(await stocks()).toEqual([1, 1]);
});

test('a position is written at most every 30 s, goes stale, and is erased when the trip is recalled', async () => {
  const { shop, her, desk, stylist, visit, step } = await visitScene();
  const report = async (lat) => (await step(stylist, 'position', { lat, lng: 77.58 })).body;
  await shop.clockTo(visit, 1);
  expect((await report(12.9)).error.code).toBe('wrong_status');
  await step(stylist, 'start-trip');
  const far = await report(12.9);
  await shop.wait({ seconds: 29 });
  expect((await report(12.96)).stylistLat).toBe(12.9);
  await shop.wait({ seconds: 1 });
  expect((await report(12.96)).etaMin).toBeLessThan(far.etaMin);
  await shop.wait({ seconds: 121 });
  expect(await her.get(`/bookings/${visit.id}`)).toMatchObject({ stylistLat: 12.96, etaMin: null });
  expect((await step(desk, 'recall', { reason: 'Puncture' })).body).toMatchObject({
    status: 'assigned',
    stylistLat: null,
  });
});

test('a trip needs a packed suitcase, its own stylist and no other trip', async () => {
  const { shop, her, desk, stylist, visit, step } = await visitScene();
  const other = await shop.assignedBooking(her, { slotId: visit.slotId, sarees: [] });
  const startOther = () => outcomeOf(stylist.try('POST', `/bookings/${other.id}/start-trip`));
  await shop.clockTo(visit, 1);
  expect([await startOther(), await outcomeOf(step(desk, 'start-trip'))]).toEqual([
    'suitcase_empty',
    'forbidden',
  ]);
  await desk.post(`/bookings/${other.id}/pack`, { sareeIds: [(await shop.saree()).id] });
  await step(stylist, 'start-trip');
  expect(await startOther()).toBe('another_trip');
});

test('an overlap is named, and back-to-back visits are not one', async () => {
  const { shop, her, desk, stylist, visit } = await visitScene();
  async function assignAt(start, end) {
    const { id } = await shop.confirmedBooking(her, { slotId: (await shop.slot({ start, end })).id });
    return (await desk.try('POST', `/bookings/${id}/assign`, { stylistId: stylist.user.id })).body;
  }
  expect((await assignAt('11:00', '13:00')).error.message).toBe(
    `Meena Iyer already has visit ${visit.number} on Thu 14 Jan, 10 am to 12 noon.`,
  );
  expect((await stylist.get('/visits')).items).toMatchObject([{ id: visit.id }]);
  expect((await assignAt('12:00', '14:00')).status).toBe('assigned');
});

test('she is reminded once before the cut-off, and refunded if nobody comes', async () => {
  const { shop, her, visit, stocks } = await visitScene();
  for (const hours of [16, 12]) await shop.clockTo(visit, hours);
  const reminders = (await her.get('/notifications')).items.filter(({ body }) =>
    body.includes('until Thu 14 Jan, 4 am'),
  );
  expect(reminders).toHaveLength(1);
  await shop.clockTo(visit, -24);
  expect(await her.get(`/bookings/${visit.id}`)).toMatchObject({
    cancelReason: 'not_started',
    refunds: [{ state: 'succeeded' }],
  });
  expect(await stocks()).toEqual([1, 1]);
});

test('her wishes show as packed, requested or gone, and she hears when one sells', async () => {
  const { shop, her, desk } = await visitScene();
  const wishes = [await shop.saree(), await shop.saree(), await shop.saree({ name: 'Blue Patola' })];
  const { id } = await shop.confirmedBooking(her, { preferredSareeIds: wishes.map((saree) => saree.id) });
  await desk.post(`/bookings/${id}/pack`, { sareeIds: [wishes[0].id] });
  await shop.paidOrder(await shop.shopper(), { sarees: [wishes[2]] });
  expect((await her.get(`/bookings/${id}`)).wishes.map(({ state }) => state)).toEqual([
    'packed',
    'requested',
    'unavailable',
  ]);
  expect(await shop.titlesFor(her)).toContain('Blue Patola has sold');
});

test('an unpaid booking changes slot without counting, and expires', async () => {
  const { shop, her } = await visitScene();
  const { id } = await shop.booking(her);
  expect(
    (await her.post(`/bookings/${id}/reschedule`, { slotId: (await shop.slot()).id })).rescheduleCount,
  ).toBe(0);
  await shop.wait({ minutes: 30 });
  expect(
    await outcomeOf(
      her.try('POST', '/payments', { ownerType: 'booking_deposit', ownerId: id, method: 'upi' }),
    ),
  ).toBe('expired');
});
