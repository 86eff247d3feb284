import type { ImportField } from '@home-saree/domain/rules/imports';
import { note } from '../reading/listing';
import type { Draft } from '../reading/read-listing';
import type { ShopSaree } from '../saree-facts';
import { plainRow, shownOf, type Change, type PlannedRow } from './planned-row';
import { stockAfter } from './stock-after';

const fieldOf: Record<keyof Change['fields'], ImportField> = {
  sku: 'sku',
  name: 'name',
  pricePaise: 'price',
  category: 'category',
  fabric: 'fabric',
  weave: 'weave',
  colour: 'colour',
  occasions: 'occasions',
  lengthM: 'lengthM',
  blouseIncluded: 'blouseIncluded',
  active: 'active',
  hsn: 'hsn',
  gstRate: 'gstRate',
  description: 'description',
  photoNames: 'photos',
};

function comparable(key: string, value: unknown): string {
  // A workbook keeps fewer digits than the shop does.
  if (key === 'lengthM') return Number(value).toPrecision(10);
  const text = String(value).replace(/\s+/g, ' ');
  return key === 'category' ? text.toLowerCase() : text;
}

/** Only what the row states can change a saree: never an empty cell, an assumption or a word from its text. */
export function planChange(
  { row, stated, notes }: Draft,
  now: ShopSaree,
  gone: number,
  byName: boolean,
): PlannedRow {
  const keys = (Object.keys(fieldOf) as (keyof typeof fieldOf)[]).filter(
    (key) =>
      stated[key] !== undefined &&
      stated[key] !== now[key] &&
      (key !== 'sku' || byName) &&
      comparable(key, stated[key]) !== comparable(key, now[key]),
  );
  const fields: Change['fields'] = Object.fromEntries(keys.map((key) => [key, stated[key]]));
  const inFile = stated.stock;
  const stock = inFile === undefined ? now.stock : stockAfter(inFile, now, gone);
  const changed = [...keys.map((key) => fieldOf[key]), ...(stock === now.stock ? [] : ['stock' as const])];

  if (byName && changed.length > 0) notes.push(note('matchedByName', { sku: now.sku }));
  if (inFile !== undefined && inFile !== stock)
    notes.push(
      inFile > stock && gone > 0 ? note('stockGone', { inFile, gone }) : note('stockKept', { inFile, stock }),
    );
  const stockInFile = inFile === now.importedStock ? undefined : inFile;
  return {
    ...plainRow,
    row,
    outcome: changed.length > 0 ? 'changed' : 'unchanged',
    label: stated.name,
    notes,
    saree: shownOf({ ...now, ...fields, stock }),
    before: changed.length > 0 ? shownOf(now) : null,
    changed,
    change:
      keys.length > 0 || stockInFile !== undefined ? { sareeId: now.id, fields, stockInFile } : undefined,
  };
}
