import { linesOf, type Line } from '../files/sheet-files';
import { exampleSaree, isOwnExport } from '../files/sheet-columns';
import { eachPaced } from '../pace';
import { cellUnder } from './columns';
import { leftOut, listingOf, note, type LeftOut, type Listed } from './listing';
import type { CatalogFile } from './open-file';
import { isTotal, readListing, type Draft } from './read-listing';
import { shopifyListings } from './shopify';
import { wooListings } from './woocommerce';

/** Sets aside the lines that are part of the sheet and not of the catalogue. */
async function catalogLines({ layout, columns, parts }: CatalogFile) {
  const { headings, headingRow } = layout;
  const below: Line[] = [];
  await eachPaced(parts, (part) =>
    linesOf(part).forEach((line) => line.row > headingRow && below.push(line)),
  );
  // A comma at the end of every row is harmless. One more in a few rows has pushed their cells along.
  const width = Math.max(
    headings.length,
    below.reduce((least, { cells }) => Math.min(least, cells.length), Infinity),
  );

  function whyNot({ cells }: Line) {
    const at = (column: number | undefined) => cells[column ?? -1] ?? '';
    const [name, price] = [columns.name, columns.price ?? columns.regularPrice];
    if ([name, price].every((column) => at(column) === headings[column ?? -1])) return note('headings');
    if (isTotal(at(name) || (cells.find(Boolean) ?? '')) || isTotal(at(columns.sku))) return note('total');
    if (at(columns.sku) === exampleSaree.sku) return note('example');
    return cells.length > width || cells.slice(headings.length).some(Boolean)
      ? note('extraCells')
      : undefined;
  }

  const [lines, skipped]: [Line[], LeftOut[]] = [[], []];
  await eachPaced(below, (line) => {
    const why = whyNot(line);
    if (why) skipped.push(leftOut(listingOf(line, columns), 'skipped', why));
    else lines.push(line);
  });
  return { lines, skipped };
}

async function listingsOf(lines: Line[], { layout, columns }: CatalogFile, today: string): Promise<Listed[]> {
  if (layout.source === 'shopify') return shopifyListings(lines, layout.headings, columns);
  if (layout.source === 'woocommerce') return wooListings(lines, layout.headings, columns, today);
  const tags = cellUnder(layout.headings, 'Tags', 'Keywords');
  const listings: Listed[] = [];
  await eachPaced(lines, (line) => listings.push({ ...listingOf(line, columns), tags: tags(line.cells) }));
  return listings;
}

/** Every row beneath the headings becomes a draft or is left out with a reason. `keepAlive` is called as it goes. */
export async function readDrafts(file: CatalogFile, today: string, keepAlive: () => unknown) {
  const { layout, columns } = file;
  const rules = {
    decimalComma: layout.decimalComma,
    lengthHeading: layout.headings[columns.lengthM ?? -1],
    hasSalePrices: layout.source === 'sheet' && columns.price !== undefined,
    isVerbatim: isOwnExport(layout.headings),
  };
  const { lines, skipped } = await catalogLines(file);
  const [drafts, others]: [Draft[], LeftOut[]] = [[], skipped];
  await eachPaced(await listingsOf(lines, file, today), (listed) => {
    const read = 'texts' in listed ? readListing(listed, rules) : listed;
    if ('stated' in read) drafts.push(read);
    else others.push(read);
    return keepAlive();
  });
  return { drafts: drafts.sort((a, b) => a.row - b.row), leftOut: others };
}
