import { inIndia, type Instant } from './india-time';
import type { Fabric } from './sarees';

/** In percent. Sarees are fabric, at 5% whatever their price; the others are for made-up goods. */
export const gstRates = [0, 5, 12, 18] as const;
export const usualGstRate = 5;
export const hsnPattern = /^\d{4}(\d\d){0,2}$/;

// Georgette, chiffon and organza are weaves, not fibres. Most are man-made; a pure silk one needs 5007.
const hsnOf: Record<Fabric, string> = {
  silk: '5007',
  cotton: '5208',
  linen: '5309',
  georgette: '5407',
  chiffon: '5407',
  organza: '5407',
  other: '5407',
};

/** A saree's own HSN and rate, or else its fabric's. */
export function taxClassOf(saree: { fabric: Fabric; hsn: string | null; gstRate: number | null }) {
  return { hsn: saree.hsn ?? hsnOf[saree.fabric], gstRate: saree.gstRate ?? usualGstRate };
}

export const taxParts = ['taxablePaise', 'cgstPaise', 'sgstPaise', 'igstPaise', 'totalPaise'] as const;
export type Tax = Record<(typeof taxParts)[number], number>;

export function taxBy(amountOf: (part: keyof Tax) => number): Tax {
  return Object.fromEntries(taxParts.map((part) => [part, amountOf(part)])) as Tax;
}

/** Takes the tax out of a price that includes it. The taxable value is what is left, so the parts always add up. */
export function splitTax(totalPaise: number, gstRate: number, isInterState: boolean): Tax {
  const taxPaise = (totalPaise * gstRate) / (100 + gstRate);
  const igstPaise = isInterState ? Math.round(taxPaise) : 0;
  const cgstPaise = isInterState ? 0 : Math.round(taxPaise / 2);
  return {
    taxablePaise: totalPaise - igstPaise - 2 * cgstPaise,
    cgstPaise,
    sgstPaise: cgstPaise,
    igstPaise,
    totalPaise,
  };
}

/** The tax in one more credit against a line. Credited whole, in any steps, a line gives back exactly its tax. */
export function creditTax(earlierPaise: number, paise: number, gstRate: number, isInterState: boolean): Tax {
  const [before, now] = [
    splitTax(earlierPaise, gstRate, isInterState),
    splitTax(earlierPaise + paise, gstRate, isInterState),
  ];
  return taxBy((part) => now[part] - before[part]);
}

/** "2627" from 1 April 2026 to 31 March 2027, in India. */
export function financialYear(instant: Instant): string {
  const start = inIndia(instant).subtract(3, 'month').year();
  return [start, start + 1].map((year) => String(year).slice(2)).join('');
}

export const paperKinds = ['invoice', 'credit_note', 'challan', 'receipt'] as const;
export type PaperKind = (typeof paperKinds)[number];
