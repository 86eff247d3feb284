import type { ImportColumns } from '@home-saree/domain/contract';
import { importFields, type ImportField, type ImportSource } from '@home-saree/domain/rules/imports';

// Each field's headings, likeliest first. Cost and compare-at prices are never among them.
const headingsOf: Record<ImportField, string> = {
  sku: 'tag code, variant sku, sku, sku code, sku id, seller sku, tag no, tag number, tag, item code, product code, saree code, stock code, code, design no, design number, design code, style code, style no, article no, item no, कोड',
  name: 'name, title, saree name, product name, item name, product title, saree, sari, product, item, particulars, design name, item description, नाम, பெயர்',
  price:
    'sale price, selling price, sales price, offer price, discounted price, our price, final price, variant price, price, sp, selling rate, sale rate, rate, unit price, retail price, saree price, कीमत, दाम, मूल्य, விலை',
  regularPrice: 'regular price, price, mrp, list price, original price, retail price',
  stock:
    'stock, variant inventory qty, inventory quantity, quantity, qty, stock qty, stock quantity, closing stock, current stock, available qty, quantity in stock, qty in stock, pieces, pcs, no of pieces, inventory, on hand, units, in stock, available, मात्रा, இருப்பு',
  category: 'category, categories, collection, product type, saree type, type, product category, group',
  fabric: 'fabric, material, fabric type, saree fabric, cloth',
  weave: 'weave, weave type, craft',
  colour: 'colour, color, colours, colors, saree colour, saree color, shade, रंग, நிறம்',
  occasions: 'occasions, occasion',
  lengthM: 'length, saree length, length in metres, length in meters, length m, metres, meters, mtrs',
  blouseIncluded: 'blouse piece, blouse included, blouse piece included, with blouse, blouse',
  active: 'on sale, active, published, published on online store',
  hsn: 'hsn code, hsn, hsn sac, hsn sac code, hsn no, hsn number, hs code',
  gstRate:
    'gst rate, gst, gst percent, gst percentage, rate of gst, gst slab, tax rate, igst rate, igst, tax',
  description: 'description, body, product description, details, product details, short description',
  photos:
    'photos, images, image src, product image url, image urls, image url, photo, image, photo file, photo link, image link, photo url, picture',
};

/** Headings that mean something else in that shop's export, or that it fills unreliably. */
const ignoredIn: Record<ImportSource, string[]> = {
  sheet: [],
  shopify: ['color', 'productcategory'],
  woocommerce: ['type', 'length', 'instock'],
};

const notThePrice =
  /[$€£]|(?<![a-z])(usd|eur|gbp|aed|paise|cost|purchase|buying|wholesale|dealer|ex|excl\w*|without|before|plus|extra|per (m|mtr|met(re|er))|old)(?![a-z])|\+/i;
/** What turns a known heading into something else, as in "Price (wholesale)" or "GST (₹)". */
const spoilers: Partial<Record<ImportField, RegExp>> = {
  price: notThePrice,
  regularPrice: notThePrice,
  gstRate: /₹|(?<![a-z])(rs|inr|rupees|amount|amt)(?![a-z])/i,
};

/** "Price (₹)", "PRICE_INR" and "price" are one heading. */
export function headingKey(heading: string): string {
  return heading
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\([^()]*\)|\[[^[\]]*\]/g, '')
    .replace(/[\s_](inc|incl\.?|including|with)[\s_](gst|tax)\W*$/, '')
    .replace(/[\s_](in[\s_])?(rs|inr|rupees)\W*$/, '')
    .replace(/[^\p{L}\p{M}\p{N}]/gu, '');
}

const knownKeys = importFields.map(
  (field) => [field, headingsOf[field].split(', ').map(headingKey)] as const,
);

export function sourceOf(headings: string[]): ImportSource {
  const keys = new Set(headings.map(headingKey));
  if ((keys.has('handle') || keys.has('urlhandle')) && keys.has('title')) return 'shopify';
  return keys.has('type') && keys.has('regularprice') && keys.has('published') ? 'woocommerce' : 'sheet';
}

/** `isFilled` lets a column with values win over an empty one of a likelier name. */
export function recogniseColumns(headings: string[], isFilled: (column: number) => boolean = () => true) {
  const source = sourceOf(headings);
  const ignored = ignoredIn[source];
  const keys = headings.map(headingKey);
  const columns: ImportColumns = {};
  for (const [field, known] of knownKeys) {
    const candidates = known
      .filter((key) => keys.includes(key) && !ignored.includes(key))
      .map((key) =>
        headings.flatMap((heading, column) =>
          keys[column] === key && !spoilers[field]?.test(heading) ? [column] : [],
        ),
      )
      // Of two price columns with one heading, either could be the wrong one.
      .filter((twins) => !/price/i.test(field) || twins.filter(isFilled).length < 2)
      .flat()
      .filter((column) => !Object.values(columns).includes(column));
    // A sale price may be empty for a long way down.
    const column = (field === 'price' ? undefined : candidates.find(isFilled)) ?? candidates[0];
    if (column !== undefined) columns[field] = column;
  }
  // A stock book often calls the name "Description".
  if (source === 'sheet' && columns.name === undefined && columns.description !== undefined) {
    columns.name = columns.description;
    delete columns.description;
  }
  return columns;
}

/** Reads a line's cell under the first of these headings that the file has, or undefined if it has none. */
export function cellUnder(headings: string[], ...names: string[]): (cells: string[]) => string | undefined {
  const keys = headings.map(headingKey);
  const column = names.map((name) => keys.indexOf(headingKey(name))).find((index) => index >= 0);
  return (cells) => (column === undefined ? undefined : (cells[column] ?? ''));
}
