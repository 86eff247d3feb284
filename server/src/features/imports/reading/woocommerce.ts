import type { ImportColumns } from '@home-saree/domain/contract';
import type { Line } from '../files/read-sheets';
import { eachPaced } from '../pace';
import { isNegative } from './cell-values';
import { cellUnder, headingKey, recogniseColumns } from './columns';
import { inherit, leftOut, listingOf, note, type Listed, type Listing } from './listing';

const attributeFields = ['fabric', 'weave', 'colour', 'occasions', 'lengthM', 'hsn', 'gstRate'] as const;

/** A variable product has no price of its own. Its variations are rows that name it as their parent. */
export async function wooListings(lines: Line[], headings: string[], columns: ImportColumns, today: string) {
  const under = (name: string) => cellUnder(headings, name);
  const [id, type, parentKey, tags] = [under('ID'), under('Type'), under('Parent'), under('Tags')];
  const [inStock, summary] = [under('In stock?'), under('Short description')];
  const saleDates = [under('Date sale price starts'), under('Date sale price ends')];
  const attributes = headings
    .filter((heading) => /^attribute\d+name$/.test(headingKey(heading)))
    .map((heading) => ({ name: under(heading), value: under(heading.replace(/name/i, 'value(s)')) }));
  const attributeField = new Map<string, (typeof attributeFields)[number] | undefined>();

  function ownListing(line: Line): Listing {
    const { row, texts } = listingOf(line, columns);
    for (const attribute of attributes) {
      const name = attribute.name(line.cells) ?? '';
      if (!attributeField.has(name))
        attributeField.set(
          name,
          attributeFields.find((field) => field in recogniseColumns([name])),
        );
      const field = attributeField.get(name);
      if (field) texts[field] ||= attribute.value(line.cells);
    }
    // It writes a line break as \n, a category as "Sarees > Silk, Sale", and a comma in a name as \,
    const paragraphs = new Set([summary(line.cells), texts.description].filter(Boolean));
    texts.description = [...paragraphs].join('\n\n').replace(/\r?\n?\\n/g, '\n');
    texts.category = texts.category
      ?.split(/(?<!\\),/)[0]
      ?.split('>')
      .at(-1)
      ?.replaceAll('\\,', ',')
      .trim();
    if (texts.active === '-1') texts.active = 'no';
    if (texts.stock === 'parent') texts.stock = '';
    if (isNegative(texts.stock) || (!texts.stock && inStock(line.cells) === '0')) texts.stock = '0';
    return { row, texts, tags: tags(line.cells), siteKey: id(line.cells) || undefined };
  }

  const parents = new Map<string, Listing>();
  const isVariable = (line: Line) => /\bvariable\b/i.test(type(line.cells) ?? '');
  await eachPaced(lines.filter(isVariable), (line) => {
    const parent = ownListing(line);
    for (const key of [`id:${id(line.cells)}`, parent.texts.sku]) if (key) parents.set(key, parent);
  });

  function listedOf(line: Line): Listed {
    const listing = ownListing(line);
    if (isVariable(line)) return leftOut(listing, 'joined', note('parent'));
    const parent = parents.get(parentKey(line.cells) ?? '');
    if (parent) {
      listing.texts = inherit(listing.texts, parent.texts, [
        ...attributeFields,
        'name',
        'category',
        'description',
        'photos',
      ]);
      listing.tags ||= parent.tags;
      if (/^(0|no)$/.test(parent.texts.active ?? '')) listing.texts.active = 'no';
    }
    const [starts, ends] = saleDates.map((date) => (listing.texts.price && date(line.cells)) || '');
    const unclear = [starts, ends].find((date) => date && !/^\d{4}-\d\d-\d\d/.test(date));
    if (unclear) return leftOut(listing, 'skipped', note('badSaleDate', { value: unclear }));
    if ((starts && starts.slice(0, 10) > today) || (ends && ends.slice(0, 10) < today))
      listing.texts.price = '';
    return listing;
  }

  const listed: Listed[] = [];
  await eachPaced(lines, (line) => listed.push(listedOf(line)));
  return listed;
}
