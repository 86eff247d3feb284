import type { Line } from '../files/read-sheets';
import { isOwnExport } from '../files/sheet-columns';
import { eachPaced } from '../pace';
import { catalogLines } from './catalog-lines';
import { cellUnder } from './columns';
import { listingOf, type LeftOut, type Listed } from './listing';
import type { CatalogFile } from './open-file';
import { readListing, type Draft } from './read-listing';
import { shopifyListings } from './shopify';
import { wooListings } from './woocommerce';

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
