import type { ImportColumns } from '@home-saree/domain/contract';
import type { Line } from '../files/read-sheets';
import { eachPaced } from '../pace';
import { countIn, isNegative } from './cell-values';
import { cellUnder, recogniseColumns } from './columns';
import { inherit, leftOut, listingOf, note, type Listed, type Listing } from './listing';

/** Shopify gives a product's words on its first row only. Later rows with its handle add a variant or a photo. */
export async function shopifyListings(lines: Line[], headings: string[], columns: ImportColumns) {
  const under = (...names: string[]) => cellUnder(headings, ...names);
  const [handle, tags, status] = [under('Handle', 'URL handle'), under('Tags'), under('Status')];
  const [giftCard, variantPhoto] = [under('Gift Card'), under('Variant Image', 'Variant image URL')];
  const tracker = under('Variant Inventory Tracker', 'Inventory tracker');
  const options = [1, 2, 3].map((n) => ({
    name: under(`Option${n} Name`),
    value: under(`Option${n} Value`),
  }));

  const products = new Map<string, Line[]>();
  await eachPaced(lines, (line) => {
    const key = handle(line.cells) || `row ${line.row}`;
    if (!products.get(key)?.push(line)) products.set(key, [line]);
  });

  function variantsOf(rows: Line[]): Listed[] {
    const first = rows.find((line) => listingOf(line, columns).texts.name) ?? rows[0];
    if (!first) return [];
    const product = listingOf(first, columns).texts;
    const photos = rows.flatMap((line) => listingOf(line, columns).texts.photos || []).slice(0, 50);
    const optionNames = options.map(({ name }) => name(first.cells) ?? '');
    const colourOption = optionNames.some(Boolean) ? recogniseColumns(optionNames).colour : undefined;
    const skus = new Set<string>();

    return rows.map((line) => {
      const own = listingOf(line, columns).texts;
      const values = options.map(({ value }) => value(line.cells) ?? '');
      const texts = inherit(own, product, [
        'category',
        'fabric',
        'weave',
        'colour',
        'occasions',
        'lengthM',
        'description',
        'active',
        'hsn',
        'gstRate',
      ]);
      const variant = values.filter((value) => value && value !== 'Default Title').join(' / ');
      texts.name = product.name && variant ? `${product.name} - ${variant}` : product.name;
      const listing: Listing = { row: line.row, texts, tags: tags(first.cells) };

      if (line !== first && !own.price && !own.sku && !variant)
        return leftOut(listing, 'joined', note('photoOf', { row: first.row }));
      if (/^true$/i.test(giftCard(first.cells) ?? '')) return leftOut(listing, 'skipped', note('giftCard'));

      // Where stock is not tracked, the count only falls below zero with each sale.
      if (isNegative(texts.stock) || countIn(texts.stock ?? '') === 0)
        texts.stock = tracker(line.cells) === '' ? '' : '0';
      if (/^(draft|archived)$/i.test(status(first.cells) ?? '')) texts.active = 'no';
      if (colourOption !== undefined) texts.colour = values[colourOption] || texts.colour;
      texts.photos = [variantPhoto(line.cells), ...photos].join('\n');
      // Variants may share a SKU there, but a tag here is on one saree.
      if (skus.has(texts.sku ?? '')) texts.sku = '';
      skus.add(texts.sku ?? '');
      return handle(line.cells) ? { ...listing, siteKey: `${handle(line.cells)} ${variant}` } : listing;
    });
  }

  const listed: Listed[] = [];
  await eachPaced(products.values(), (rows) => variantsOf(rows).forEach((one) => listed.push(one)));
  return listed;
}
