import { expect, test } from 'vitest';
import { outcomeOf, testShop } from './support/test-shop';

// The tests' clock starts on Monday 11 January 2027, at 9 am.
const mondays = { kind: 'visit', weekdays: [1], start: '10:00', end: '12:00', capacity: 2 };
const datesOf = async (desk) =>
  (await desk.get('/slots')).items.map(({ date, closed }) => date.slice(5) + (closed ? ' closed' : ''));

test('the weekly pattern keeps slots made, skips holidays, and respects what was changed by hand', async () => {
  const shop = await testShop();
  const desk = await shop.operator();
  const save = (rows, holidays = []) => desk.post('/slots/pattern', { rows, holidays });

  await save([mondays], ['2027-01-25']);
  expect(await datesOf(desk)).toEqual(['01-11', '01-18', '02-01', '02-08']);

  await desk.delete(`/slots/${(await desk.get('/slots')).items[2].id}`);
  await save([{ ...mondays, capacity: 5 }], ['2027-01-25']);
  expect((await desk.get('/slots')).items.map((slot) => slot.capacity)).toEqual([5, 5, 5]);

  await shop.wait({ hours: 7 * 24 });
  expect(await datesOf(desk)).toEqual(['01-18', '02-08', '02-15']);
  expect(
    await outcomeOf(desk.try('POST', '/slots/pattern', { rows: [mondays, mondays], holidays: [] })),
  ).toBe('pattern_repeats');
});

test('a new holiday closes a slot that has people in it, names it, and can be undone', async () => {
  const shop = await testShop();
  const desk = await shop.operator();
  await desk.post('/slots/pattern', { rows: [mondays], holidays: [] });
  const slot = (await desk.get('/slots')).items[1];
  await shop.confirmedBooking(await shop.shopper(), { slotId: slot.id });

  const { stillBooked } = await desk.post('/slots/pattern', {
    rows: [mondays],
    holidays: ['2027-01-18', '2027-01-25'],
  });
  expect(stillBooked).toMatchObject([{ id: slot.id, booked: 1 }]);
  expect(await datesOf(desk)).toEqual(['01-11', '01-18 closed', '02-01', '02-08']);
  await desk.post('/slots/pattern', { rows: [mondays], holidays: [] });
  expect(await datesOf(desk)).toEqual(['01-11', '01-18', '01-25', '02-01', '02-08']);
});

test('the checklist follows the shop itself', async () => {
  const shop = await testShop();
  const desk = await shop.operator();
  expect((await desk.get('/desk/checklist')).done).toEqual(['shop', 'areas', 'staff']);
  await desk.patch('/shop', { grievanceOfficer: '' });
  expect((await desk.get('/desk/checklist')).done).toEqual(['areas', 'staff']);
  await desk.patch('/shop', { grievanceOfficer: 'Kavitha Reddy, Proprietor' });
  await shop.paidOrder(await shop.shopper());
  expect((await desk.get('/desk/checklist')).done).toEqual([
    'shop',
    'areas',
    'staff',
    'slots',
    'catalogue',
    'order',
  ]);
});

test('what needs attention appears, and leaves once it is dealt with', async () => {
  const shop = await testShop({ payments: { refund: async () => 'failed' } });
  const [desk, stylist, her] = [await shop.operator(), await shop.stylist(), await shop.shopper()];
  const waiting = async () =>
    Object.fromEntries(
      (await desk.get('/desk/attention')).groups.map(({ concern, first }) => [
        concern,
        first.map(({ number }) => number),
      ]),
    );

  await shop.confirmedBooking(her, { slotId: (await shop.slot({ inDays: 10 })).id });
  const visit = await shop.confirmedBooking(her, { slotId: (await shop.slot({ inDays: 2 })).id });
  const order = await shop.paidOrder(her);
  expect(await waiting()).toEqual({
    unassigned: [visit.number],
    unpacked: [visit.number],
    to_ship: [order.number],
  });
  expect((await desk.get('/desk/board?date=2027-01-13')).visits).toMatchObject([
    { number: visit.number, stylistId: null, name: 'Lakshmi Rao', pin: '560038', packedCount: 0 },
  ]);

  const saree = await shop.saree();
  await desk.post(`/bookings/${visit.id}/pack`, { add: [saree.id] });
  await desk.post(`/bookings/${visit.id}/assign`, { stylistId: stylist.user.id });
  await her.post(`/orders/${order.id}/cancel`);
  await shop.clockTo(visit, -0.5);
  expect(await waiting()).toEqual({ overdue: [visit.number], refund_failed: [order.number] });

  await stylist.post(`/bookings/${visit.id}/start-trip`);
  await stylist.post(`/bookings/${visit.id}/arrive`);
  expect(await waiting()).toEqual({ refund_failed: [order.number] });
  await shop.clockTo(visit, -2);
  expect((await waiting()).overdue).toEqual([visit.number]);
  await stylist.post(`/bookings/${visit.id}/finish`, { keptSareeIds: [saree.id] });
  expect(await waiting()).toEqual({ unpaid: [visit.number], refund_failed: [order.number] });
});

test('packing warns of a piece that two visits want, and suggests what fits the brief', async () => {
  const shop = await testShop();
  const desk = await shop.operator();
  const [rare, plenty] = [await shop.saree(), await shop.saree({ stock: 2 })];
  const red = await shop.saree({ pricePaise: 9_000_00 });
  const green = await shop.saree({ colour: 'Bottle green', pricePaise: 5_000_00 });
  for (const unfit of [{ pricePaise: 10_000_01 }, { occasions: ['office'] }, { stock: 0 }, { active: false }])
    await shop.saree(unfit);
  const wishes = { preferredSareeIds: [rare.id, plenty.id] };
  const first = await shop.confirmedBooking(await shop.shopper(), {
    ...wishes,
    occasion: 'wedding',
    budgetPaise: 10_000_00,
    note: 'Something green, please',
  });
  const second = await shop.confirmedBooking(await shop.shopper(), wishes);

  const advice = await desk.get(`/desk/packing/${first.id}`);
  expect(advice.rivals).toMatchObject([{ sareeId: rare.id, number: second.number, isPacked: false }]);
  expect(advice.suggestions.map((line) => line.sareeId)).toEqual([green.id, red.id]);

  // Two packers at once both get their way.
  await Promise.all([rare, plenty].map(({ id }) => desk.post(`/bookings/${first.id}/pack`, { add: [id] })));
  expect((await desk.get(`/bookings/${first.id}`)).pieces).toHaveLength(2);
  expect((await desk.get(`/desk/packing/${second.id}`)).rivals).toMatchObject([
    { sareeId: rare.id, number: first.number, isPacked: true },
  ]);
});

test('the overview counts each sale on its Indian day, net of returns and cancellations', async () => {
  const shop = await testShop();
  const [desk, stylist, her] = [await shop.operator(), await shop.stylist(), await shop.shopper()];
  await shop.paidOrder(her);
  await her.post(`/orders/${(await shop.paidOrder(her)).id}/cancel`);
  const lines = [{ sareeId: (await shop.saree({ stock: 2 })).id, qty: 2 }];
  const sale = await desk.post('/desk/sales', {
    channel: 'counter',
    method: 'cash',
    lines,
    expectedTotalPaise: 8_000_00,
  });
  await desk.post(`/orders/${sale.id}/return`, {
    lines: [{ ...lines[0], qty: 1 }],
    restock: true,
    reason: 'Twin',
  });

  const [unloved, loved] = [await shop.saree(), await shop.saree({ pricePaise: 6_000_00 })];
  for (const keptSareeIds of [[], [loved.id]]) {
    const { id } = await shop.visitInProgress(her, { sarees: [unloved, loved] });
    await stylist.post(`/bookings/${id}/finish`, { keptSareeIds });
  }

  const { days, stylists, neverKept } = await desk.get('/reports/overview?days=7');
  expect(days).toHaveLength(7);
  expect(days[0]).toEqual({ date: '2027-01-11', app: 4_099_00, phone: 0, counter: 4_000_00, visit: 0 });
  expect(days[6]).toMatchObject({ date: '2027-01-17', visit: 6_000_00 });
  expect(stylists).toMatchObject([{ name: 'Meena Iyer', visits: 2, sales: 1, keptPaise: 6_000_00 }]);
  expect(neverKept).toMatchObject([{ sareeId: unloved.id, carried: 2 }]);
});

test('a photo’s name finds its saree only when it plainly holds one tag code', async () => {
  const shop = await testShop();
  for (const sku of ['KJ-1', 'KJ-12', 'KJ-12-B', '0042']) await shop.saree({ sku });
  const expected = {
    'kj-12.JPG': 'KJ-12',
    'KJ-1_pallu (2).jpeg': 'KJ-1',
    'front KJ-12-b.png': 'KJ-12-B',
    '0042-2.jpg': '0042',
    'IMG_0042.jpg': undefined,
    'KJ-123.jpg': undefined,
    'KJ-1 and KJ-12.jpg': undefined,
  };
  const { matches } = await (
    await shop.operator()
  ).post('/tags/match-photos', { names: Object.keys(expected) });
  expect(matches.map(([saree]) => saree?.sku)).toEqual(Object.values(expected));
});

test('labels and packing slips keep markup in a name as text', async () => {
  const shop = await testShop();
  const desk = await shop.operator();
  const saree = await shop.saree({ name: '<script>alert(1)</script>', sku: 'A"<b>' });
  const labels = await desk.get('/tags/labels');
  expect((await desk.get(`/tags?code=${encodeURIComponent('a"<B>')}`)).sareeId).toBe(saree.id);
  const order = await shop.paidOrder(await shop.shopper({ name: '<img src=x>' }), { sarees: [saree] });
  for (const { html } of [labels, await desk.get(`/orders/${order.id}/packing-slip`)]) {
    expect(html).toContain('&lt;script>alert(1)');
    expect(html).not.toMatch(/<script|<img|A"<b>/);
  }
  expect(await outcomeOf(desk.try('GET', '/tags/labels'))).toBe('label_count');
});
