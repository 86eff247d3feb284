import type { ImportColumns } from '@home-saree/domain/contract';
import type { ImportField } from '@home-saree/domain/rules/imports';
import { td } from '@home-saree/domain/text/desk';
import type { imports } from '@home-saree/domain/text/desk/imports';
import { unguardFormula } from '../files/formula-guard';
import type { Line } from '../files/read-sheets';

export type Texts = Partial<Record<ImportField, string>>;

/** One saree in the seller's own words, whichever kind of file it came from. */
export interface Listing {
  row: number;
  texts: Texts;
  /** More words to read a fabric or an occasion from. */
  tags?: string;
  /** The selling site's own name for it, which outlasts a change of title. */
  siteKey?: string;
}

/** A row that is not a saree of its own. */
export interface LeftOut {
  row: number;
  outcome: 'skipped' | 'joined';
  label: string;
  note: string;
}

export type Listed = Listing | LeftOut;

export const note = (key: keyof typeof imports.notes, values?: Record<string, string | number>) =>
  td(`imports.notes.${key}`, values);

export function leftOut({ row, texts }: Listing, outcome: LeftOut['outcome'], why: string): LeftOut {
  return { row, outcome, label: (texts.name || texts.sku || '').slice(0, 200), note: why };
}

export function listingOf({ row, cells }: Line, columns: ImportColumns): Listing {
  const texts: Texts = {};
  for (const [field, column] of Object.entries(columns)) {
    texts[field as ImportField] = unguardFormula(cells[column] ?? '');
  }
  return { row, texts };
}

/** A variant's own words, and its product's wherever it has none. */
export function inherit(own: Texts, product: Texts, fields: ImportField[]): Texts {
  return { ...own, ...Object.fromEntries(fields.map((field) => [field, own[field] || product[field]])) };
}
