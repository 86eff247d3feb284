import { parse } from 'csv-parse/sync';
import { expect, test } from 'vitest';
import { csv, importingShop } from './support/importing';
import { outcomeOf } from './support/test-shop';

const many = (count, price = 900) =>
  csv(
    'Tag,Name,Price,Category',
    ...Array.from({ length: count }, (_, n) => `M-${n},Ikat ${n},${price},Ikats`),
  );

test('known fault woocommerce/woocommerce#23257: a Tamil name, lakhs, paise, tag 0042 and a total import twice, and sold stays sold', async () => {
  const shop = await importingShop();
  const file = csv(
    'Tag,Name,Price,Stock',
    '0042,காஞ்சிபுரம் பட்டு,"₹1,25,000",1',
    'B-7,Mul cotton,1150.10,3',
    ',TOTAL,"1,26,150.10",4',
  );
  const first = await shop.preview(file);
  expect(first.skipped).toEqual([[4, 'This is a total, not a saree.']]);
  expect(await shop.catalogue()).toEqual([]);
  await shop.apply(first);
  const silk = await shop.tagged('0042');
  expect(silk).toMatchObject({ name: 'காஞ்சிபுரம் பட்டு', pricePaise: 12500000, stock: 1 });
  expect((await shop.tagged('B-7')).pricePaise).toBe(115010);
  expect((await shop.desk.get('/sarees?q=kanjivaram')).items).toMatchObject([{ sku: '0042' }]);

  await shop.sell(silk);
  for (const again of [file, file.replace('0042', '42').replace('B-7', 'b-7')])
    expect((await shop.importFile(again)).outcomes).toEqual(['unchanged', 'unchanged', 'skipped']);
  expect((await shop.catalogue()).map(({ stock }) => stock)).toEqual([3, 0]);
});

test('a file’s count adds only pieces that the shop never had, even if one sells after the preview', async () => {
  const shop = await importingShop();
  const counting = (stock) => csv('Tag,Name,Price,Stock', `A,Ikat,4000,${stock}`);
  const stockAfter = async (stock) => (await shop.importFile(counting(stock))).sarees[0].stock;
  await shop.importFile(counting(2));
  const saree = await shop.tagged('A');
  const preview = await shop.preview(counting(5));
  await shop.sell(saree);
  await shop.apply(preview);
  expect(await shop.stockOf(saree)).toBe(4);
  expect([await stockAfter(1), await stockAfter(5)]).toEqual([1, 4]);

  await shop.desk.post(`/sarees/${saree.id}/stock`, { delta: 6, reason: 'From the weaver' });
  expect([await stockAfter(5), await shop.stockOf(saree)]).toEqual([10, 10]);
  const { items: ledger } = await shop.desk.get(`/sarees/${saree.id}/stock`);
  expect(ledger.at(-1)).toMatchObject({ qty: 2, reason: 'Import of sarees.csv', by: shop.desk.user.name });
});

test('a lower count that takes a piece still with the stylist marks it as missing', async () => {
  const shop = await importingShop();
  const saree = await shop.saree({ sku: 'A', name: 'Ikat', stock: 2 });
  const visit = await shop.visitInProgress(await shop.shopper(), { sarees: [saree] });
  await (await shop.stylist()).post(`/bookings/${visit.id}/finish`, { keptSareeIds: [] });
  async function placesAfter(stock) {
    await shop.importFile(csv('Tag,Name,Price,Stock', `A,Ikat,4000,${stock}`));
    const { places } = await shop.desk.get(`/desk/whereabouts/${saree.id}`);
    return places.map(({ qty, place }) => `${qty} ${place}`);
  }
  expect([await placesAfter(1), await placesAfter(0)]).toEqual([['1 returning'], ['1 missing']]);
});

test('only what a row states is changed, and the preview shows before and after', async () => {
  const shop = await importingShop();
  await shop.importFile(csv('Tag,Name,Price', 'A,Red silk,900'));
  await shop.desk.patch(`/sarees/${(await shop.tagged('A')).id}`, {
    colour: 'Maroon',
    sku: 'A-1',
    hsn: '5208',
  });
  const { rows } = await shop.importFile(
    csv('Tag,Name,Price,Colour,Category,HSN,GST', 'A,Red patola,950,,Patolas,,12'),
  );
  expect(rows).toMatchObject([
    { changed: ['name', 'price', 'category', 'gstRate'], before: { pricePaise: 900_00 } },
  ]);
  expect(await shop.tagged('A-1')).toMatchObject({ hsn: '5208', gstRate: 12 });
  const patolas = (await shop.desk.get('/categories')).items.find(({ name }) => name === 'Patolas');
  expect((await shop.desk.get('/sarees?q=patola')).items).toMatchObject([
    { sku: 'A-1', colour: 'Maroon', pricePaise: 950_00, categoryId: patolas.id },
  ]);
});

test('a file with no tags finds its sarees again, twins and reordered rows included', async () => {
  const shop = await importingShop();
  const rows = ['Black Chanderi,4500', 'Black Chanderi,4000', 'Mul,900'];
  await shop.importFile(csv('Name,Price', ...rows));
  await shop.sell(await shop.tagged('T0002'));
  await shop.desk.patch(`/sarees/${(await shop.tagged('T0003')).id}`, { name: 'Mul cotton' });
  const again = await shop.importFile(csv('Name,Price', 'Linen,700', 'Mul,950', rows[1], rows[0]));
  expect(again.outcomes).toEqual(['created', 'changed', 'unchanged', 'unchanged']);
  expect(again.sarees.map(({ sku, stock }) => `${sku} ${stock}`)).toEqual([
    'T0004 1',
    'T0003 1',
    'T0002 0',
    'T0001 1',
  ]);

  await shop.importFile(csv('Tag,Name,Price', `CH-2,${rows[1]}`));
  expect([(await shop.tagged('CH-2')).stock, (await shop.catalogue()).length]).toEqual([0, 4]);
});

test.for(['csv', 'xlsx'])(
  'a %s export imports back unchanged, here and into an empty shop',
  async (format) => {
    const [shop, empty] = [await importingShop(), await importingShop()];
    await shop.saree({
      sku: '0042',
      name: '=HYPERLINK("x")',
      description: '- one\n- <b>two</b>, "three"',
      occasions: [],
      colour: 'constructor',
      weave: 'a_x000D_ \ufffd',
    });
    await shop.saree({
      sku: '+91',
      name: "'@காஞ்சி  silk",
      weave: 'N/A',
      pricePaise: 1150_10,
      lengthM: 6.25,
      active: false,
      hsn: '62063000',
      gstRate: 18,
    });
    await shop.sell(
      await shop.saree({
        name: 'Wedding Banarasi',
        fabric: 'other',
        stock: 2,
        blouseIncluded: true,
        gstRate: 0,
      }),
    );
    const exported = await shop.download(`/imports/export?format=${format}`);
    if (format === 'csv')
      expect(
        parse(exported)
          .flat()
          .filter((cell) => /^[=+\-@]/.test(cell)),
      ).toEqual([]);

    expect((await shop.importFile(exported)).outcomes).toEqual(['unchanged', 'unchanged', 'unchanged']);
    await empty.importFile(exported);
    for (const { sku } of await shop.catalogue()) {
      const own = { id: expect.any(String), categoryId: expect.any(String) };
      expect(await empty.tagged(sku)).toEqual({ ...(await shop.tagged(sku)), ...own });
    }
  },
);

test('the template has a column for each field, and its example is not imported', async () => {
  const shop = await importingShop();
  const { columns, skipped } = await shop.preview(await shop.download('/imports/template'));
  expect([Object.keys(columns).length, skipped]).toEqual([16, [[2, 'This is the template’s example.']]]);
});

test('shoppers see none of an import or all of it, and another import waits', async () => {
  const shop = await importingShop();
  const her = await shop.shopper();
  const [{ id }, other] = [await shop.preview(many(1_500)), await shop.preview(many(1))];
  await shop.desk.post(`/imports/${id}/apply`);
  expect(await outcomeOf(shop.upload(many(1)))).toBe('import_running');
  let looksWhileHidden = 0;
  for (;;) {
    const lists = await Promise.all(
      ['/sarees', '/sarees?q=ikat', '/categories'].map((path) => her.get(path)),
    );
    const { status, done } = await shop.desk.get(`/imports/${id}`);
    if (status !== 'adding') break;
    expect(lists.flatMap(({ items }) => items)).toEqual([]);
    looksWhileHidden += Number(done > 0);
  }
  expect(looksWhileHidden).toBeGreaterThan(0);
  expect((await her.get('/sarees')).items[0].sku).toBe('M-1499');

  expect(await shop.settled(other.id)).toMatchObject({
    status: 'failed',
    problem: expect.stringContaining('Another import'),
  });
  await shop.desk.patch(`/imports/${other.id}`, { columns: other.columns });
  expect((await shop.settled(other.id)).outcomes).toEqual(['unchanged']);
});

test('an import that cannot be finished leaves nothing behind', async () => {
  const shop = await importingShop();
  const kept = await shop.saree({ sku: 'M-0' });
  const preview = await shop.preview(many(250));
  await shop.saree({ sku: 'm-249' });
  expect(await shop.apply(preview)).toMatchObject({
    status: 'failed',
    problem: expect.stringContaining('m-249'),
  });
  expect(await shop.tagged('M-0')).toEqual(kept);
  for (const [table, count] of Object.entries({ sarees: 2, categories: 1 }))
    expect(await shop.database.reads.selectFrom(table).select('id').execute()).toHaveLength(count);
});

test('an import is forgotten after a week, and its sarees stay', async () => {
  const shop = await importingShop();
  await shop.importFile(many(2));
  await shop.wait({ hours: 7 * 24 + 2 });
  for (const table of ['imports', 'import_rows', 'import_cells'])
    expect(await shop.database.reads.selectFrom(table).selectAll().execute()).toEqual([]);
  expect(await shop.catalogue()).toHaveLength(2);
});
