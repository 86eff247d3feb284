import type { ImportedSaree, ImportRow } from '@home-saree/domain/contract';
import type { SareeFacts } from '../reading/read-listing';

export interface Addition extends Pick<SareeFacts, 'description' | 'photoNames'> {
  importKey: string;
  importedStock: number | null;
}

export interface Change {
  sareeId: string;
  /** Only what differs, so that an edit at the desk to anything else stands. */
  fields: Partial<Omit<SareeFacts, 'stock'>>;
  /** The stock that follows from it is worked out again when it is written. */
  stockInFile?: number;
}

/** What the preview shows of a row, and what applying it writes. */
export interface PlannedRow extends ImportRow {
  addition?: Addition;
  change?: Change;
}

export const plainRow = { saree: null, before: null, changed: [], assumed: [], fromText: [] };

export function shownOf(saree: ImportedSaree): ImportedSaree {
  const { sku, name, pricePaise, stock, fabric, occasions, lengthM } = saree;
  const { category, weave, colour, blouseIncluded, active, hsn, gstRate } = saree;
  return {
    sku,
    name,
    pricePaise,
    stock,
    fabric,
    occasions,
    lengthM,
    category,
    weave,
    colour,
    blouseIncluded,
    active,
    hsn,
    gstRate,
  };
}
