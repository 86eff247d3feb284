import { expect, test } from 'vitest';
import { outcomeOf, testShop } from './support/test-shop';

/** Finished, with sarees of these prices kept and one more brought back. */
async function finished(shop, rupees) {
  const [her, stylist, desk] = [await shop.shopper(), await shop.stylist(), await shop.operator()];
  const kept = [];
  for (const price of rupees) kept.push(await shop.saree({ pricePaise: price * 100 }));
  const spare = await shop.saree();
  const { id } = await shop.visitInProgress(her, { sarees: [...kept, spare] });
  const visit = await stylist.post(`/bookings/${id}/finish`, { keptSareeIds: kept.map((saree) => saree.id) });
  const cash = (amountPaise) =>
    stylist.try('POST', '/payments', {
      ownerType: 'booking_balance',
      ownerId: id,
      method: 'cash',
      amountPaise,
    });
  return { her, stylist, desk, id, visit, kept, spare, cash };
}

const submit = (shop, path, form) => shop.http.post(path).type('form').send(form);
const startPaying = (shop, path, amount, method = 'upi') =>
  submit(shop, path, { amount, method, phone: '98450 33333' });
async function settle(shop, started) {
  await submit(shop, started.headers.location, { outcome: 'success' });
  return (await shop.http.get(started.headers.location)).text;
}

test('₹1,85,000 is closed by the deposit, her own UPI, a relative’s link and cash', async () => {
  const shop = await testShop();
  const { her, stylist, id, visit, cash } = await finished(shop, [1_85_000]);
  const page = (await shop.http.get(visit.payPath)).text;
  expect(page).toContain('₹1,84,501 is still due');
  expect(page).not.toMatch(/Lakshmi|Indiranagar|98\d{8}|Test saree/);

  expect((await startPaying(shop, visit.payPath, '1,84,501')).text).toContain('One UPI payment can be up to');
  await shop.pay(her, 'booking_balance', id, { amountPaise: 1_00_000_00 });
  expect((await startPaying(shop, visit.payPath, '90000')).text).toContain('Only ₹84,501 is still due');
  expect(await settle(shop, await startPaying(shop, visit.payPath, 'Rs. 60,000'))).toContain(
    'We received your ₹60,000',
  );
  await cash(24_501_00);
  expect(await stylist.get(`/bookings/${id}`)).toMatchObject({
    status: 'completed',
    duePaise: 0,
    payPath: null,
    refunds: [],
  });
  expect((await shop.http.get(visit.payPath)).text).toContain('It is all paid');
  expect((await shop.http.get('/b/AAAAAAAAAAAAAAAAAAAAAA')).status).toBe(404);
});

test('two people paying the last part at once never overpay', async () => {
  const shop = await testShop();
  const { her, id, visit } = await finished(shop, [10_499]);
  const attempts = [
    await startPaying(shop, visit.payPath, '10000'),
    await startPaying(shop, visit.payPath, '10000', 'card'),
  ];
  const pages = await Promise.all(attempts.map((attempt) => settle(shop, attempt)));
  expect(pages.map((page) => page.includes('we are refunding it')).sort()).toEqual([false, true]);
  await shop.catchUp();
  expect(await her.get(`/bookings/${id}`)).toMatchObject({
    status: 'completed',
    refunds: [{ amountPaise: 10_000_00, state: 'succeeded' }],
  });
});

test('one bill’s link does not reach another bill’s payment', async () => {
  const shop = await testShop();
  const [one, other] = [await finished(shop, [5_000]), await finished(shop, [5_000])];
  const { location } = (await startPaying(shop, one.visit.payPath, '100')).headers;
  const crossed = location.replace(one.visit.payPath, other.visit.payPath);
  expect([
    (await shop.http.get(crossed)).status,
    (await submit(shop, crossed, { outcome: 'success' })).status,
  ]).toEqual([404, 404]);
});

test('cash is refused once it would reach ₹2 lakh on one bill', async () => {
  const shop = await testShop();
  const { cash } = await finished(shop, [3_00_000]);
  expect([
    await outcomeOf(cash(1_50_000_00)),
    await outcomeOf(cash(50_000_00)),
    await outcomeOf(cash(49_999_99)),
  ]).toEqual([200, 'cash_limit', 200]);
});

test('a stylist’s discounts stop at the owner’s cap, which starts at 0 and is hidden from shoppers', async () => {
  const shop = await testShop();
  const { her, stylist, desk, id } = await finished(shop, [8_000, 12_000]);
  const give = (who, amountPaise) =>
    outcomeOf(who.try('POST', `/bookings/${id}/discount`, { amountPaise, reason: 'Two pieces' }));
  expect(await give(stylist, 100)).toBe('discount_cap');
  await desk.patch('/shop', { discountCapPaise: 1_000_00 });
  expect((await her.get('/shop')).discountCapPaise).toBe(0);
  expect([await give(stylist, 600_00), await give(stylist, 401_00), await give(stylist, 400_00)]).toEqual([
    200,
    'discount_cap',
    200,
  ]);
  expect(await her.get(`/bookings/${id}`)).toMatchObject({ discountPaise: 1_000_00, duePaise: 18_501_00 });
  expect([await give(desk, 18_501_01), await give(desk, 18_501_00)]).toEqual(['more_than_due', 200]);
  expect((await her.get(`/bookings/${id}`)).status).toBe('completed');
});

test('taking a piece back rebills, takes its share of the discount with it, and refunds the excess', async () => {
  const shop = await testShop();
  const { her, stylist, desk, id, kept } = await finished(shop, [8_000, 12_000]);
  await desk.post(`/bookings/${id}/discount`, { amountPaise: 1_000_00, reason: 'Festival' });
  await shop.pay(her, 'booking_balance', id, { amountPaise: 10_000_00 });
  const visit = await stylist.post(`/bookings/${id}/take-back`, { sareeId: kept[1].id });
  expect(visit).toMatchObject({
    status: 'completed',
    keptSareeIds: [kept[0].id],
    discountPaise: 400_00,
    balancePaise: 7_101_00,
    refunds: [{ amountPaise: 2_899_00, reason: 'taken_back' }],
  });
  expect(await shop.stockOf(kept[1])).toBe(1);
  expect(await outcomeOf(stylist.try('POST', `/bookings/${id}/take-back`, { sareeId: kept[0].id }))).toBe(
    'wrong_status',
  );
});

const placesOf = async (desk, saree) =>
  (await desk.get(`/desk/whereabouts/${saree.id}`)).places.map(({ place, qty, stylistName }) =>
    [qty, place, stylistName].filter(Boolean).join(' '),
  );

async function closeDay(desk, fateOf, fields = {}) {
  const { pieces, cash } = await desk.get('/desk/custody');
  const recordedPaise = cash.reduce((sum, { amountPaise }) => sum + amountPaise, 0);
  return desk.try('POST', '/desk/closings', {
    stylistId: pieces[0].stylistId,
    recordedPaise,
    countedPaise: recordedPaise,
    pieces: pieces.map((piece) => ({ id: piece.id, state: fateOf(piece) })),
    ...fields,
  });
}

test('the desk can say where each piece is, from the rack to the door and back', async () => {
  const shop = await testShop();
  const [desk, stylist, saree] = [
    await shop.operator(),
    await shop.stylist(),
    await shop.saree({ stock: 3 }),
  ];
  await shop.paidOrder(await shop.shopper(), { sarees: [saree] });
  const visit = await shop.assignedBooking(await shop.shopper(), { sarees: [saree] });
  expect(await placesOf(desk, saree)).toEqual(['1 rack', '1 packed', '1 to_ship']);
  await shop.clockTo(visit, 1);
  await stylist.post(`/bookings/${visit.id}/start-trip`);
  expect(await placesOf(desk, saree)).toEqual(['1 rack', '1 with_stylist Meena Iyer', '1 to_ship']);
  await desk.post(`/bookings/${visit.id}/recall`, { reason: 'Rain' });
  await desk.post(`/bookings/${visit.id}/cancel`, { byShop: true });
  expect(await placesOf(desk, saree)).toEqual(['1 rack', '1 to_ship', '1 returning Meena Iyer']);
  await closeDay(desk, () => 'back');
  expect(await placesOf(desk, saree)).toEqual(['2 rack', '1 to_ship']);
});

test('closing a day counts her cash once, needs a reason for a gap, and writes off what is damaged', async () => {
  const shop = await testShop();
  const { desk, id, spare, cash } = await finished(shop, [5_499]);
  await cash(3_000_00);
  await desk.post('/payments', {
    ownerType: 'booking_balance',
    ownerId: id,
    method: 'cash',
    amountPaise: 2_000_00,
  });

  expect(await outcomeOf(closeDay(desk, () => 'damaged', { recordedPaise: 0, countedPaise: 0 }))).toBe(
    'cash_changed',
  );
  expect(await outcomeOf(closeDay(desk, () => 'damaged', { countedPaise: 2_900_00 }))).toBe('cash_differs');
  await closeDay(desk, () => 'damaged', { countedPaise: 2_900_00, note: 'Auto fare' });
  expect(await desk.get('/desk/custody')).toEqual({ pieces: [], cash: [], refusedSteps: [] });
  expect((await desk.get('/desk/closings')).items).toMatchObject([
    { recordedPaise: 3_000_00, countedPaise: 2_900_00, lost: [{ sku: spare.sku, state: 'damaged' }] },
  ]);
  expect(await shop.stockOf(spare)).toBe(0);
});

test.each(['cancelled', 'found'])(
  'a piece sold again and then missing flags its order, until it is %s',
  async (ending) => {
    const shop = await testShop();
    const { desk, spare } = await finished(shop, [5_000]);
    const order = await shop.paidOrder(await shop.shopper(), { sarees: [spare] });
    expect((await desk.get('/desk/custody')).pieces).toMatchObject([
      { sareeId: spare.id, state: 'out', isLast: true },
    ]);

    await closeDay(desk, () => 'missing');
    expect(await placesOf(desk, spare)).toEqual(['1 missing Meena Iyer']);
    expect((await desk.get('/desk/attention')).groups[0]).toMatchObject({
      concern: 'lost_piece',
      first: [{ id: order.id }],
    });
    expect(await shop.audit()).toEqual([]);

    if (ending === 'cancelled') await desk.post(`/orders/${order.id}/cancel`);
    else await desk.post(`/sarees/${spare.id}/stock`, { delta: 1, reason: 'Under the seat' });
    expect(await shop.stockOf(spare)).toBe(0);
    expect((await desk.get('/desk/custody')).pieces).toEqual([]);
  },
);

test('shipping a piece that was still out shows that it came back', async () => {
  const shop = await testShop();
  const { desk, spare } = await finished(shop, [5_000]);
  await desk.post(`/orders/${(await shop.paidOrder(await shop.shopper(), { sarees: [spare] })).id}/ship`);
  expect(await placesOf(desk, spare)).toEqual(['1 sold']);
});

test('the audit catches a piece or cash that has slipped out of the count', async () => {
  const shop = await testShop({ audited: false });
  const { desk, cash } = await finished(shop, [5_000]);
  await cash();
  await closeDay(desk, () => 'missing');
  const { writes } = shop.database;
  await writes.updateTable('pieces_out').set({ state: 'out' }).execute();
  await writes.updateTable('payments').set({ closingId: null }).execute();
  expect((await shop.audit()).map(({ check }) => check)).toEqual([
    expect.stringContaining('No more pieces'),
    expect.stringContaining('A closing covers'),
  ]);
  await writes.deleteFrom('pieces_out').execute();
  expect((await shop.audit())[0].check).toContain('Every piece that a visit did not sell');
});
