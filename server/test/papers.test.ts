import { strFromU8, unzipSync } from 'fflate';
import readWorkbook from 'read-excel-file/node';
import { expect, test } from 'vitest';
import { outcomeOf, testShop } from './support/test-shop';

const papersOf = async (person, { id }) => (await person.get(`/documents?ownerId=${id}`)).items;
const textOf = async (person, paper) =>
  (await person.get(`/documents/${paper.id}`)).html
    .replace(/<style.*<\/style>/s, '')
    .replace(/<[^>]*>/g, ' ')
    .replace(/ +/g, ' ');
const brief = (papers) => papers.map(({ kind, totalPaise }) => `${kind} ${totalPaise / 100}`);

async function counterSale(shop, saree, fields = {}) {
  const sale = {
    channel: 'counter',
    method: 'cash',
    lines: [{ sareeId: saree.id, qty: 1 }],
    expectedTotalPaise: saree.pricePaise,
  };
  return (await shop.operator()).post('/desk/sales', { ...sale, ...fields });
}

test('₹999 including 2.5% + 2.5% adds up to ₹999.00', async () => {
  const shop = await testShop();
  const desk = await shop.operator();
  const papers = await papersOf(desk, await counterSale(shop, await shop.saree({ pricePaise: 999_00 })));
  expect(papers).toMatchObject([
    {
      kind: 'invoice',
      number: 'INV/2627/000001',
      taxablePaise: 951_42,
      cgstPaise: 23_79,
      sgstPaise: 23_79,
      igstPaise: 0,
      totalPaise: 999_00,
    },
  ]);
  expect(await textOf(desk, papers[0])).toMatch(
    /GSTIN 29AAAAA0000A1ZY.*Tax invoice.*Karnataka \(29\).*CGST 2.5% SGST 2.5%.*5007 1 pc 951.42 23.79 23.79 999.00/,
  );
});

test('another state pays IGST, the fee follows the goods’ rates, and cancelling credits all of it', async () => {
  const shop = await testShop();
  const [desk, her] = [await shop.operator(), await shop.shopper()];
  await desk.post('/service-areas', { pins: ['600004'], delivers: true, visits: false });
  her.address = await her.patch(`/addresses/${her.address.id}`, { pin: '600004', state: 'Karnataka' });
  const sarees = [
    await shop.saree({ pricePaise: 1_050_00, fabric: 'cotton' }),
    await shop.saree({ pricePaise: 2_950_00, hsn: '6211', gstRate: 18 }),
  ];
  const order = await shop.paidOrder(her, { sarees });
  await her.post(`/orders/${order.id}/cancel`);

  // ₹50.00 and ₹450.00 on the goods. The ₹99 fee splits ₹25.98 and ₹73.02, with ₹1.24 and ₹11.14 of tax.
  const tax = { taxablePaise: 3_586_62, cgstPaise: 0, sgstPaise: 0, igstPaise: 512_38, totalPaise: 4_099_00 };
  const [invoice, note] = await papersOf(her, order);
  expect([invoice, note]).toMatchObject([tax, { ...tax, kind: 'credit_note', number: 'CN/2627/000001' }]);
  expect(await textOf(her, note)).toMatch(
    /Tamil Nadu \(33\).*Against INV\/2627\/000001.*5208.* 50.00 5% .*6211.* 450.00 18% /,
  );
});

test('a counter sale’s invoice can name its buyer, whose state then decides the tax', async () => {
  const shop = await testShop();
  const [desk, saree] = [await shop.operator(), await shop.saree({ pricePaise: 63_000_00 })];
  const billTo = { recipient: 'Saroja Raman', line1: '8, Luz Church Road', city: 'Chennai', pin: '600004' };
  await expect(counterSale(shop, saree, { billTo: { ...billTo, pin: '999999' } })).rejects.toThrow(
    'state_needed',
  );
  const [invoice] = await papersOf(desk, await counterSale(shop, saree, { billTo }));
  expect(invoice).toMatchObject({ taxablePaise: 60_000_00, cgstPaise: 0, igstPaise: 3_000_00 });
  expect(await textOf(desk, invoice)).toContain(
    'Saroja Raman 8, Luz Church Road, Chennai, Tamil Nadu 600004 Place of supply: Tamil Nadu (33)',
  );
});

test('an issued paper never changes, and a shop with no GSTIN gets plain bills', async () => {
  const shop = await testShop();
  const [desk, her, saree] = [await shop.operator(), await shop.shopper(), await shop.saree({ stock: 2 })];
  const first = await counterSale(shop, saree, { userId: her.user.id });
  const [invoice] = await papersOf(her, first);
  const before = await her.get(`/documents/${invoice.id}`);
  await desk.patch('/shop', { name: 'Renamed', gstin: null });
  await desk.patch(`/sarees/${saree.id}`, { name: 'Renamed', gstRate: 18 });
  await her.patch('/me', { name: 'Renamed' });
  expect(await her.get(`/documents/${invoice.id}`)).toEqual(before);

  await desk.post(`/orders/${first.id}/return`, {
    lines: [{ sareeId: saree.id, qty: 1 }],
    restock: true,
    reason: 'Gift',
  });
  expect((await papersOf(her, first))[1].cgstPaise).toBe(invoice.cgstPaise);
  const [bill] = await papersOf(desk, await counterSale(shop, saree));
  expect(bill).toMatchObject({ taxablePaise: 4_000_00, cgstPaise: 0 });
  expect(await textOf(desk, bill)).toMatch(/^(?!.*(GST|Tax|HSN)).*Bill INV/);
});

test('a visit gets a receipt, a challan for each trip, an invoice, and a credit note for each change', async () => {
  const shop = await testShop();
  const [desk, stylist, her] = [await shop.operator(), await shop.stylist(), await shop.shopper()];
  const sarees = [
    await shop.saree({ pricePaise: 8_000_00 }),
    await shop.saree({ pricePaise: 12_000_00 }),
    await shop.saree({ pricePaise: 40_000_00 }),
  ];
  const visit = await shop.assignedBooking(her, { sarees });
  const step = (who, name, body) => who.post(`/bookings/${visit.id}/${name}`, body);
  await step(desk, 'challan');
  await step(desk, 'eway-bill', { number: '1234 5678 9012' });
  await shop.clockTo(visit, 1);
  await step(stylist, 'start-trip');
  expect(brief(await papersOf(stylist, visit))).toEqual(['challan 60000']);
  await step(desk, 'recall', { reason: 'Rain' });
  await step(stylist, 'start-trip');
  const challan = (await papersOf(stylist, visit))[1];
  expect((await textOf(stylist, challan)).match(/E-way bill: 123456789012/g)).toHaveLength(3);

  await step(stylist, 'arrive');
  await step(stylist, 'finish', { keptSareeIds: sarees.map(({ id }) => id) });
  await step(stylist, 'take-back', { sareeId: sarees[2].id });
  await step(desk, 'discount', { amountPaise: 1_000_00, reason: 'Bride' });
  await shop.pay(her, 'booking_balance', visit.id);
  await step(desk, 'return', { sareeIds: [sarees[1].id], restock: true, reason: 'Tear' });
  const papers = await papersOf(her, visit);
  expect(brief(papers)).toEqual([
    'receipt 499',
    'challan 60000',
    'challan 60000',
    'invoice 60000',
    'credit_note 40000',
    'credit_note 1000',
    'credit_note 11400',
  ]);
  expect(await textOf(her, papers[3])).toContain(
    'Paid by the deposit 499.00 To be paid at the visit 59,501.00',
  );

  for (const outsider of [await shop.shopper(), stylist]) {
    for (const { id } of papers)
      expect(await outcomeOf(outsider.try('GET', `/documents/${id}`))).toBe('not_found');
  }
  expect(await outcomeOf((await shop.shopper()).try('GET', `/documents?ownerId=${visit.id}`))).toBe(
    'not_found',
  );
});

test('numbers have no gaps or repeats under a rush, with refusals among it, and start again on 1 April', async () => {
  const shop = await testShop();
  await shop.leapTo('2027-03-31T18:29:59Z');
  const [desk, saree] = [await shop.operator(), await shop.saree({ stock: 20 })];
  const sales = (
    await Promise.allSettled(Array.from({ length: 30 }, () => counterSale(shop, saree)))
  ).flatMap(({ value }) => value ?? []);
  const numbers = await Promise.all(sales.map(async (sale) => (await papersOf(desk, sale))[0].number));
  expect(numbers.sort()).toEqual(
    Array.from({ length: 20 }, (_, index) => `INV/2627/${String(index + 1).padStart(6, '0')}`),
  );

  await shop.wait({ seconds: 1 });
  expect(await papersOf(desk, await counterSale(shop, await shop.saree()))).toMatchObject([
    { number: 'INV/2728/000001', issuedOn: '2027-04-01' },
  ]);
});

test('each month reconciles, stays the same once it is over, and keeps a name that starts with = as text', async () => {
  const shop = await testShop();
  const [desk, stylist, her] = [
    await shop.operator(),
    await shop.stylist(),
    await shop.shopper({ name: '=HYPERLINK("x")' }),
  ];
  const download = async (month) =>
    (
      await shop.http
        .get(`/reports/month?month=${month}`)
        .auth(desk.token, { type: 'bearer' })
        .responseType('blob')
    ).body;
  const close = async (month) =>
    Object.fromEntries(
      (await readWorkbook(await download(month))).map(({ sheet, data }) => [sheet, data.slice(1)]),
    );
  const summaryOf = (sheets) => Object.fromEntries(sheets.Summary.filter(([label]) => label).toReversed());

  const order = await shop.paidOrder(her);
  const sarees = [
    await shop.saree({ pricePaise: 10_499_00, sku: 'KEPT' }),
    await shop.saree({ sku: 'SPARE' }),
  ];
  const empty = await shop.visitInProgress(her, { sarees });
  await stylist.post(`/bookings/${empty.id}/finish`, { keptSareeIds: [] });
  const held = await shop.confirmedBooking(await shop.shopper(), {
    slotId: (await shop.slot({ inDays: 13 })).id,
  });
  await desk.post(`/bookings/${held.id}/move`, { slotId: (await shop.slot({ inDays: 22 })).id });
  const visit = await shop.visitInProgress(her, { sarees });
  await stylist.post(`/bookings/${visit.id}/finish`, { keptSareeIds: [sarees[0].id] });
  await stylist.post('/payments', {
    ownerType: 'booking_balance',
    ownerId: visit.id,
    method: 'cash',
    amountPaise: 6_000_00,
  });
  const january = await close('2027-01');

  await desk.post('/demo/clock', { now: '2027-01-31T18:30:00Z' });
  await her.post(`/orders/${order.id}/cancel`);
  await desk.post(`/bookings/${visit.id}/write-off`, { reason: 'Gone away' });
  await desk.post(`/bookings/${held.id}/cancel`, { byShop: true });
  await counterSale(shop, sarees[1]);

  expect(await close('2027-01')).toEqual(january);
  expect(summaryOf(january)).toMatchObject({
    Invoices: 14_598,
    'Paid toward a sale': 10_099,
    'Deposit applied to a sale': 499,
    'Dues at the end': 4_000,
    Difference: 0,
    'Deposit received': 1_497,
    'Deposit forfeited': -499,
    'Deposits held at the end': 499,
  });
  expect(january['Sales register'][0].slice(0, 5)).toEqual([
    'INV/2627/000001',
    new Date('2027-01-11'),
    `Order ${order.number}`,
    '=HYPERLINK("x")',
    'Karnataka (29)',
  ]);
  expect(january['HSN summary']).toEqual([['5007', 5, 2, 13_902.84, 347.58, 347.58, 0, 14_598]]);
  expect(january['Money by method'].map((row) => row[3])).toEqual([5_596, 0, 6_000, 0]);
  expect(january['Closing stock'].map(([sku, , , qty]) => [sku, qty])).toEqual([['SPARE', 1]]);
  for (const part of Object.values(unzipSync(await download('2027-01'))))
    expect(strFromU8(part)).not.toContain('<f>');

  expect(summaryOf(await close('2027-02'))).toMatchObject({
    'Net sales': -99,
    'Written off': 4_000,
    'Less dues at the start': -4_000,
    'Dues at the end': 0,
    Difference: 0,
    'Deposits held at the start': 499,
    'Deposit refunded': -499,
    'Deposits held at the end': 0,
  });
});
