import { gstRates, hsnPattern } from '@home-saree/domain/rules/gst';
import { parseRupees } from '@home-saree/domain/rules/money';
import { photoNameKey } from '@home-saree/domain/rules/photo-names';

// Each of these gives undefined for text that it cannot be sure of.

/** 1.9005E+03 is 1900.5. A spreadsheet that shows 1.25E+05 may have dropped digits, so that stays as it is. */
export function spelledOut(text: string): string {
  const [, decimals = '', exponent] = /^\d\.?(\d*)e\+?(\d+)$/i.exec(text) ?? [];
  return decimals.length >= Number(exponent) ? String(Number(text)) : text;
}

export function paiseIn(text: string, decimalComma: boolean): number | undefined {
  const amount = text
    .replace(/^(?:₹|rs\.?|inr)\s*|\s*(?:₹|rs\.?|inr|rupees|\/[-=]?)$/gi, '')
    .replace(/(?<=\d)[\s'’](?=\d{2,3}\b)/g, ',')
    .replace(/(?<=\d{4}\.\d\d)0+$|(?<=\.\d\d)00+$/, '');
  const [, rupees, paise] = (decimalComma && /^(\d+|\d{1,3}(?:[.,]\d{3})+),(\d{1,2})$/.exec(amount)) || [];
  return parseRupees(rupees ? `${rupees.replace(/[.,]/g, '')}.${paise}` : amount);
}

export function countIn(text: string): number | undefined {
  if (/^(nil|sold|sold out|out of stock|no|false)$/i.test(text)) return 0;
  const digits =
    /^(\d+|\d{1,3}(?:[,\s]\d{2,3})*[,\s]\d{3})(?:[.,]00?)?\s*(?:pcs?|pieces?|nos?|units?)?\.?$/i.exec(
      text,
    )?.[1];
  return digits === undefined ? undefined : Number(digits.replace(/\D/g, ''));
}

/** As spreadsheets write it: -6, −6, (6) or 6-. */
export const isNegative = (text = '') => /^([-−]\d[\d.,]*|\(\d[\d.,]*\)|\d[\d.,]*-)$/.test(text);

export function flagIn(text: string): boolean | undefined {
  if (/^(yes|y|true|1|1\.0+|active|included|with blouse|in stock|available)$/i.test(text)) return true;
  return /^(no|n|false|0|0\.0+|inactive|draft|not included|without blouse)$/i.test(text) ? false : undefined;
}

/** Also as the tariff prints it, 5007 20 10 or 5007.20.10, and as a number column shows it, 5,007.00. */
export function hsnIn(text: string): string | undefined {
  const digits = text.replace(/^([\d,\s]+)\.0+$/, '$1').replace(/[\s.,'’]/g, '');
  return hsnPattern.test(digits) ? digits : undefined;
}

/** A cell that shows 5% holds 0.05, and no rate is so small that the two could be confused. */
export function gstRateIn(text: string): number | undefined {
  if (/^(nil|exempt(ed)?)$/i.test(text)) return 0;
  const [, number, percent] = /^(?:i?gst[\s@]*)?(\d+(?:[.,]\d+)?) ?(%?)$/i.exec(text) ?? [];
  const typed = Number(number?.replace(',', '.'));
  return gstRates.find((rate) => typed === rate || (!percent && typed === rate / 100));
}

/** What people type in a cell that they have nothing for. */
export const isBlank = (text: string) => /^(|[-–—?]|n\/?a|null|nan)$/i.test(text);

const metresPer: [RegExp, number][] = [
  [/(?<![a-z])(cms?|centimet(re|er)s?)\b/i, 0.01],
  [/(?<![a-z])(yards?|yds?)\b/i, 0.9144],
  [/(?<![a-z])(inch(es)?\b|in\))/i, 0.0254],
  [/(?<![a-z])(ft|feet)\b/i, 0.3048],
];

/** The unit is in the cell or else in its heading. Metres are taken where neither names one. */
export function metresIn(text: string, heading = ''): number | undefined {
  // The start of “5 1/2” is not the length.
  if (/\d \d[/⁄]\d/.test(text)) return undefined;
  const [, number, unit] = /^[^\d-]*(\d+(?:[.,]\d+)?(?:e[+-]?\d+)?)\s*([a-z]*)/i.exec(text) ?? [];
  const factor = metresPer.find(([pattern]) => pattern.test(unit || heading))?.[1];
  const typed = Number(number?.replace(',', '.'));
  const metres = factor ? Math.round(typed * factor * 100) / 100 : typed;
  return metres >= 0.5 && metres <= 20 ? metres : undefined;
}

export function photoNamesIn(text: string): string[] {
  // A link may have commas of its own, so one parts links only before a space, another link or a file's name.
  const links = text.split(/[\n|;]|,\s+|,(?=https?:)|(?<=\.\w{3,4}),|\s(?=https?:)/);
  return [...new Set(links.map(photoNameKey))].filter((name) => name && name.length <= 255);
}
