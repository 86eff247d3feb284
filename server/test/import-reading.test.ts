import { zipSync } from 'fflate';
import iconv from 'iconv-lite';
import { expect, test } from 'vitest';
import writeWorkbook from 'write-excel-file/node';
import { workbookOf } from '../../test-kit/workbooks.js';
import { csv, importingShop } from './support/importing';

const saying = (words) => expect.stringContaining(words);

test('a sheet reads the same however it was saved', async () => {
  const shop = await importingShop();
  const name = 'Crêpe “Café” saree, with the weaver’s own border – édition limitée';
  const table = [
    ['Item code', 'Saree name', 'Selling price (Rs)', 'Qty'],
    ['0042', name, 1150.1, 1200],
  ];
  const saved = (delimiter, end = '\n') =>
    table.map((cells) => cells.map((cell) => `"${cell}"`).join(delimiter)).join(end);
  const files = {
    'Windows-1252': iconv.encode(saved(',', '\r\n'), 'windows-1252'),
    'UTF-16 with tabs': iconv.encode(saved('\t'), 'utf-16le', { addBOM: true }),
    'a byte-order mark': `\ufeff${saved(',')}`,
    'semicolons and decimal commas': saved(';').replace('1150.1', '1.150,10'),
    'every column that Excel has': saved(',', `${','.repeat(16_380)}\n`),
    'an exponent': saved(',').replace('1150.1', '1.15010E+03'),
    'a title and empty rows': `Stock list, January\n\n${saved(',', '\n,,,\n')}\n\n`,
    'a workbook with a cover sheet': await writeWorkbook([
      { sheet: 'Notes', data: [['Ask Meena'], ['about the silks']] },
      { sheet: 'Stock', data: table },
    ]).toBuffer(),
  };
  for (const [how, content] of Object.entries(files))
    expect((await shop.preview(content)).sarees, how).toMatchObject([
      { sku: '0042', name, pricePaise: 1150_10, stock: 1200 },
    ]);
});

test.each(['utf-8', 'windows-1252'])(
  'one apostrophe at the end of a long %s file is read right',
  async (encoding) => {
    const shop = await importingShop();
    const prose = 'This is the saree for the wedding and it is woven in the south of India. '.repeat(60);
    const text = csv('Name,Price,Description', ...Array(60).fill(`Ikat,900,${prose}`), 'Weaver’s own,900,');
    expect((await shop.preview(iconv.encode(text, encoding))).sarees.at(-1).name).toBe('Weaver’s own');
  },
);

test('HSN and GST are read as they are written, and a rate that is not one is not used', async () => {
  const shop = await importingShop();
  const { rows } = await shop.preview(
    csv(
      'Name,Price,GST (₹),HSN/SAC,GST %',
      'Ikat,240,12,5007 20 10,5%',
      'Blouse,3000,0,6206.30,0.18',
      'Mul,900,45,,',
      'Linen,900,45,53,2.5',
    ),
  );
  expect(rows).toMatchObject([
    { saree: { hsn: '50072010', gstRate: 5 }, notes: [] },
    { saree: { hsn: '620630', gstRate: 18 }, notes: [saying('18% GST')] },
    { saree: { hsn: null, gstRate: null }, notes: [] },
    { saree: { hsn: null, gstRate: null }, notes: [saying('“53”'), saying('“2.5”')] },
  ]);
});

test('a price that is not what the shopper pays is not taken for one', async () => {
  const shop = await importingShop();
  const headings = 'Name,Price (excl. GST),Selling price (wholesale),Rate (per metre),Price ($)';
  expect((await shop.preview(csv(headings, 'Ikat,1000,800,190,12'))).problem).toContain('never guessed');
  expect(
    (await shop.preview(csv(`${headings},Price incl. GST`, 'Ikat,1000,800,190,12,1050'))).sarees,
  ).toMatchObject([{ pricePaise: 1050_00 }]);
});

test('a price is never guessed, and each skipped row says why', async () => {
  const shop = await importingShop();
  const { sarees, skipped } = await shop.preview(
    csv(
      'Tag,Name,Price,Stock',
      'A,Good,Rs. 1999/-,2 pcs',
      'B,Blank,,1',
      'C,Dollars,$40,1',
      'D,Points,1.999,1',
      'E,Unquoted comma,1,999,1',
      'F,Free,0,1',
      'G,Half a piece,900,0.5',
      'a,Same tag,900,1',
      ',,900,1',
      '1.23E+11,Rounded,900,1',
      `H,${'x'.repeat(201)},900,1`,
      'Tag,Name,Price,Stock',
      'I,Rounded price,1.25E+05,1',
    ),
  );
  expect(sarees).toMatchObject([{ sku: 'A', pricePaise: 1999_00, stock: 2 }]);
  const reasons = [
    'no price',
    '“$40”',
    '“1.999”',
    'more cells',
    'not between',
    '“0.5”',
    'Row 2 already',
    'no name',
    '“1.23E+11”',
    'longer than 200',
    'repeats',
    '“1.25E+05”',
  ];
  expect(skipped).toEqual(reasons.map((words, index) => [index + 3, saying(words)]));
});

test('fabric, colour, occasion and length come from the text, and what is assumed is shown', async () => {
  const shop = await importingShop();
  const { rows, summary } = await shop.preview(
    csv(
      'Name,Price,Description',
      'Sea Green Organza Silk Saree with Golden Zari,900,"For weddings. Width: 1.06 metres. 5.5 metres plus 0.8 metre blouse piece"',
      'Art Silk Saree with Red Border,900,"Mirror work, 6.30 mtr, casual"',
      'Kancheepuram,900,Colour: Rani pink',
      'சிவப்பு பட்டு,900,',
      'Meera,900,',
    ),
  );
  expect(rows.map(({ saree }) => saree)).toMatchObject([
    { fabric: 'organza', weave: 'Organza Silk', colour: 'Sea Green', occasions: ['wedding'], lengthM: 5.5 },
    { fabric: 'other', weave: 'Art Silk', colour: 'As pictured', occasions: ['everyday'], lengthM: 6.3 },
    { fabric: 'silk', colour: 'Rani pink' },
    { fabric: 'silk', colour: 'சிவப்பு' },
    { fabric: 'other', stock: 1 },
  ]);
  expect(rows[0]).toMatchObject({
    assumed: ['sku', 'stock', 'category'],
    fromText: expect.arrayContaining(['lengthM']),
  });
  expect(rows[4].assumed).toEqual([
    'sku',
    'stock',
    'fabric',
    'occasions',
    'lengthM',
    'category',
    'colour',
    'blouseIncluded',
  ]);
  expect(summary.assumed).toMatchObject({ stock: 5, lengthM: 3 });
});

test('a Shopify export gives a saree for each priced variant, and keeps the names of its photos', async () => {
  const shop = await importingShop();
  const { outcomes } = await shop.importFile(
    csv(
      'Handle,Title,Body (HTML),Option1 Name,Option1 Value,Variant SKU,Variant Inventory Tracker,Variant Inventory Qty,Variant Price,Variant Compare At Price,Image Src,Status',
      'ikat,Ikat Cotton,<p>Soft &amp; light</p><script>x()</script>,Color,Red,IK-R,shopify,0,2100.00,2500.00,https://cdn.example/a/Ikat_1.jpg?v=3,active',
      'ikat,,,,Blue,IK-B,shopify,4,2200.00,,,',
      'ikat,,,,,,,,,,https://cdn.example/a/Ikat_2.jpg,',
      'mul,Mul Cotton,,Title,Default Title,MUL,,-6,900.00,,,draft',
    ),
  );
  expect(outcomes).toEqual(['created', 'created', 'joined', 'created']);
  expect(await shop.tagged('IK-R')).toMatchObject({
    name: 'Ikat Cotton - Red',
    pricePaise: 2100_00,
    stock: 0,
  });
  const blue = await shop.tagged('IK-B');
  expect(blue).toMatchObject({ colour: 'Blue', stock: 4, description: 'Soft & light', photos: [] });
  expect(await shop.tagged('MUL')).toMatchObject({ name: 'Mul Cotton', stock: 1, active: false });
  const names = shop.database.reads.selectFrom('photo_names').select('name').where('sareeId', '=', blue.id);
  expect(await names.orderBy('position').execute()).toEqual([{ name: 'ikat_1' }, { name: 'ikat_2' }]);
});

test('a WooCommerce export sells at the running sale price, and ignores the parcel’s length', async () => {
  const shop = await importingShop();
  const { source, outcomes, sarees } = await shop.preview(
    csv(
      'ID,Type,SKU,Name,Published,In stock?,Stock,Length (in),Date sale price ends,Sale price,Regular price,Categories,Parent,Attribute 1 name,Attribute 1 value(s)',
      '7,variable,LIN,Linen,1,1,,240,,,,"Sarees > Linens, Sale",,Colour,"Grey, Rust"',
      '8,variation,LIN-G,Linen - Grey,1,1,,240,,1800,2000,,id:7,Colour,Grey',
      '9,variation,LIN-R,Linen - Rust,1,0,,240,2026-12-31 23:59:59,1800,2000,,LIN,Colour,Rust',
    ),
  );
  expect([source, outcomes]).toEqual(['woocommerce', ['joined', 'created', 'created']]);
  expect(sarees).toMatchObject([
    { pricePaise: 1800_00, stock: 1, colour: 'Grey', category: 'Linens', lengthM: 5.5 },
    { pricePaise: 2000_00, stock: 0, colour: 'Rust' },
  ]);
});

test('a file with no known price column is declined until she chooses one', async () => {
  const shop = await importingShop();
  const { id, status, problem, columns } = await shop.preview(csv('Name,Cost price,Ours', 'Patola,900,1500'));
  expect([status, problem]).toEqual(['failed', saying('Name, Cost price, Ours')]);
  expect((await shop.desk.try('POST', `/imports/${id}/apply`)).status).toBe(409);
  expect((await shop.desk.try('PATCH', `/imports/${id}`, { columns: { price: 3 } })).status).toBe(400);
  await shop.desk.patch(`/imports/${id}`, { columns: { ...columns, price: 2 } });
  expect(await shop.settled(id)).toMatchObject({ status: 'ready', sarees: [{ pricePaise: 1500_00 }] });
});

test('what cannot be read, or is past a limit, is refused with its cause', async () => {
  const shop = await importingShop();
  const files = {
    'no rows': 'Name,Price\n',
    'row 3 is never closed': csv('Name,Price', 'Ikat,900', '"Patola,900', 'Mul,900'),
    'not a CSV': Buffer.from('89504e470d0a1a0a0000000d49484452000000010000000108060000', 'hex'),
    'old .xls': Buffer.from('d0cf11e0a1b11ae1', 'hex'),
    'cannot be opened': zipSync({ 'letter.txt': Buffer.from('Hello') }),
    '2,00,000 rows': `Name,Price\n${'A,1\n'.repeat(200_001)}`,
    '1000 columns': `Name,Price${',More'.repeat(1_000)}\nA,1`,
    '50 MB': Buffer.alloc(50 * 2 ** 20 + 1, 'a'),
    '500 MB': workbookOf(Array(501).fill(Buffer.alloc(2 ** 20, ' ')), { isStreamed: true }),
  };
  for (const [cause, content] of Object.entries(files))
    expect((await shop.upload(content)).body.error.message).toContain(cause);
  expect((await shop.desk.get('/imports')).items).toEqual([]);
});
