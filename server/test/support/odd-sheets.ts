import { stringify } from 'csv-stringify/sync';
import fc from 'fast-check';

const oneOf = (...values) => fc.constantFrom(...values);
const oddCell = fc.oneof(
  oneOf(
    '',
    ' ',
    '-',
    'N/A',
    '#REF!',
    'NaN',
    '-1',
    '0',
    '1e999',
    '9'.repeat(30),
    '100001',
    '0.001',
    '१२३',
    'Total',
  ),
  oneOf(
    '__proto__',
    'constructor',
    '=1+1',
    "'=x",
    "''",
    '"',
    '{{row}} $t(words.noon)',
    '%',
    '\\',
    'İ',
    'ǅß',
    '_x000D_',
  ),
  oneOf(
    '<p>&#0;&#xD800;&nbsp;</p>',
    '<br>',
    '<b>'.repeat(60),
    'a\r\nb',
    '\u200b',
    '\u202e\u0085',
    '\uffff',
    '\x1b[0m',
  ),
  fc
    .tuple(oneOf('x', '😀', 'ﷺ', ': ', '1,'), oneOf(64, 65, 200, 201, 5_001))
    .map(([unit, times]) => unit.repeat(times)),
  fc.string({ unit: 'binary', maxLength: 12 }).map((text) => text.replaceAll('\0', '')),
  fc.double().map(String),
);

const tag = fc.nat(400).map((serial) => `K-${serial}`);
const name = oneOf('Red Ikat cotton', 'பட்டு', 'Kanjivaram 6.3 m, with blouse', 'Mul');
const price = oneOf('900', '1150.10', '₹1,25,000');
const stock = oneOf('0', '1', '7', '');
const words = oneOf('', 'Silk', 'Red', 'For weddings. Fabric: linen');
const flag = oneOf('', '1', 'No');

/** The columns of each kind of file, with what they usually hold. */
export const layouts = {
  sheet: {
    Tag: tag,
    Name: name,
    Price: price,
    MRP: price,
    Stock: stock,
    Category: oneOf('Silks', 'silks', ''),
    Fabric: words,
    Weave: words,
    Colour: words,
    Occasion: words,
    Length: oneOf('5.5', '6 yards'),
    Blouse: flag,
    'On sale': flag,
    HSN: oneOf('5007'),
    GST: oneOf('5%', '18'),
    Description: words,
    Photos: words,
  },
  shopify: {
    Handle: fc.nat(40).map(String),
    Title: name,
    'Body (HTML)': words,
    Tags: words,
    Status: oneOf('active'),
    'Option1 Name': oneOf('Color'),
    'Option1 Value': words,
    'Variant SKU': tag,
    'Variant Price': price,
    'Variant Inventory Qty': stock,
    'Variant Inventory Tracker': oneOf('', 'shopify'),
    'Image Src': words,
  },
  woocommerce: {
    ID: fc.nat(400).map(String),
    Type: oneOf('simple', 'variable', 'variation'),
    SKU: tag,
    Name: name,
    Published: flag,
    Stock: stock,
    'Sale price': price,
    'Regular price': price,
    Parent: tag,
    'Date sale price ends': oneOf('', '2026-01-01'),
    Categories: oneOf('A > B, C'),
    Description: words,
    'Attribute 1 name': oneOf('Fabric', 'Colour'),
    'Attribute 1 value(s)': words,
  },
};

/** Headings, then rows in which about one cell in eight is odd. */
export function oddRows(layout, count, seed) {
  const cells = Object.values(layout).map((usual) => fc.oneof({ arbitrary: usual, weight: 7 }, oddCell));
  return [Object.keys(layout), ...fc.sample(fc.tuple(...cells), { seed, numRuns: count })];
}

export const asCsv = (rows) => Buffer.from(stringify(rows, { quoted_match: /[\r\n]/ }));

/** Copies of some bytes, each with a few stretches cut out or written over. */
export function damaged(bytes, count, seed) {
  const harm = fc.tuple(
    fc.nat(bytes.length),
    oneOf(0, 1, 1, 9, bytes.length),
    fc.uint8Array({ maxLength: 3 }),
  );
  return fc
    .sample(fc.array(harm, { minLength: 1, maxLength: 3 }), { seed, numRuns: count })
    .map((harms) =>
      harms.reduce(
        (all, [at, cut, put]) => Buffer.concat([all.subarray(0, at), put, all.subarray(at + cut)]),
        bytes,
      ),
    );
}
