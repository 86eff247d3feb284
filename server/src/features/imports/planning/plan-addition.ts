import { usualGstRate as usual } from '@home-saree/domain/rules/gst';
import type { ImportField } from '@home-saree/domain/rules/imports';
import { blouseIn, colourIn, fabricIn, labelled, lengthIn, occasionsIn, weaveIn } from '../reading/from-text';
import { note } from '../reading/listing';
import type { Draft } from '../reading/read-listing';
import type { PlannedRow } from './planned-row';

/** A new saree: what the row states, then what its text says, then the shop's assumptions. Never the price. */
export function planAddition(draft: Draft, importKey: string, freeTag: () => string): PlannedRow {
  const { row, stated, tags = '', fabricWords = '', notes } = draft;
  const { name, pricePaise, description = '', photoNames = [] } = stated;
  const [assumed, fromText]: [ImportField[], ImportField[]] = [[], []];

  function assume<Value>(field: ImportField, value: Value): Value {
    assumed.push(field);
    return value;
  }
  function read<Value>(field: ImportField, reader: (text: string) => Value | undefined, ...texts: string[]) {
    for (const text of texts) {
      const value = text ? reader(text) : undefined;
      if (value === undefined) continue;
      fromText.push(field);
      return value;
    }
    return undefined;
  }

  const shelf = `${stated.category ?? ''}, ${tags.slice(0, 1_000)}`;
  const cloth = [stated.weave ?? '', name, labelled(description, 'fabric|material'), shelf, description];
  const saree = {
    sku: stated.sku ?? assume('sku', freeTag()),
    name,
    pricePaise,
    // Most sarees are one of a kind, and one piece can never be oversold.
    stock: stated.stock ?? assume('stock', 1),
    fabric: stated.fabric ?? read('fabric', fabricIn, ...cloth) ?? assume('fabric', 'other'),
    occasions:
      stated.occasions ??
      read('occasions', occasionsIn, `${name}, ${shelf}`, description) ??
      assume('occasions', []),
    lengthM: stated.lengthM ?? read('lengthM', lengthIn, name, description) ?? assume('lengthM', 5.5),
    category: stated.category ?? assume('category', 'Sarees'),
    weave:
      stated.weave ?? (fabricWords || (draft.hasWeaveColumn ? '' : (read('weave', weaveIn, name) ?? ''))),
    colour:
      stated.colour ??
      read('colour', colourIn, name, labelled(description, 'colou?r')) ??
      assume('colour', 'As pictured'),
    blouseIncluded:
      stated.blouseIncluded ??
      read('blouseIncluded', blouseIn, name, description) ??
      assume('blouseIncluded', false),
    active: stated.active ?? true,
    hsn: stated.hsn ?? null,
    gstRate: stated.gstRate ?? null,
  };
  if (!saree.active) notes.push(note('notOnSale'));
  if (saree.gstRate !== null && saree.gstRate !== usual)
    notes.push(note('unusualGst', { rate: saree.gstRate, usual }));
  const addition = { description, photoNames, importKey, importedStock: stated.stock ?? null };
  return {
    row,
    before: null,
    changed: [],
    outcome: 'created',
    label: name,
    notes,
    saree,
    assumed,
    fromText,
    addition,
  };
}
