import type { ImportedSaree } from '@home-saree/domain/contract';
import type { ImportField } from '@home-saree/domain/rules/imports';
import { limits } from '@home-saree/domain/rules/limits';
import { formatRupees } from '@home-saree/domain/rules/money';
import { fabrics } from '@home-saree/domain/rules/sarees';
import { td } from '@home-saree/domain/text/desk';
import {
  countIn,
  flagIn,
  gstRateIn,
  hsnIn,
  isBlank,
  metresIn,
  paiseIn,
  photoNamesIn,
  spelledOut,
} from './cell-values';
import { fabricIn, occasionsIn } from './from-text';
import { leftOut, note, type LeftOut, type Listing } from './listing';
import { withoutHtml } from './without-html';

export type SareeFacts = ImportedSaree & { description: string; photoNames: string[] };

/** What a row states outright. Nothing here is assumed or read from running text. */
export interface Draft extends Omit<Listing, 'texts'> {
  stated: Partial<SareeFacts> & Pick<SareeFacts, 'name' | 'pricePaise'>;
  /** The fabric cell as typed, such as "Art silk". */
  fabricWords?: string;
  hasWeaveColumn: boolean;
  notes: string[];
}

interface ReadingRules {
  decimalComma: boolean;
  lengthHeading?: string;
  hasSalePrices: boolean;
  /** The shop's own export, whose text is taken letter for letter. */
  isVerbatim: boolean;
}

const longest: Partial<Record<ImportField, number>> = { sku: 64, description: limits.descriptionChars };

class Skipped extends Error {}
const skip = (...why: Parameters<typeof note>): never => {
  throw new Skipped(note(...why));
};
const about = (field: ImportField, value: string) => ({
  field: td(`imports.fields.${field}`),
  value: value.slice(0, 60),
});

function draftOf({ texts, ...listing }: Listing, rules: ReadingRules): Draft {
  const notes: string[] = [];

  function cell(field: ImportField): string | undefined {
    const typed = texts[field]?.trim() ?? '';
    if (/^#(REF!|N\/A|VALUE!|NAME\?|DIV\/0!|NUM!)$/.test(typed)) skip('sheetError', about(field, typed));
    return (rules.isVerbatim ? typed === '' : isBlank(typed)) ? undefined : typed;
  }
  /** A number or a keyword, in which full-width digits, odd spaces and exponents mean the plain ones. */
  function short(field: ImportField, chars = 60): string | undefined {
    const typed = cell(field);
    return typed && spelledOut(typed.slice(0, chars).normalize('NFKC'));
  }
  function words(field: ImportField): string | undefined {
    const typed = cell(field)?.replace(/\r\n?/g, '\n');
    const limit = longest[field] ?? limits.nameChars;
    const isMarkup = typed && !rules.isVerbatim && field !== 'sku' && typed.length < 20 * limit;
    let text = isMarkup ? withoutHtml(typed) : typed;
    if (field !== 'description' && !rules.isVerbatim)
      text = text
        ?.replace(/[\s\p{Cc}]+/gu, ' ')
        .replace(/[\u200b\ufeff]/g, '')
        .trim();
    if (text && text.length > limit && [...text.slice(0, 2 * limit + 2)].length > limit)
      skip('tooLong', { ...about(field, ''), limit });
    return text || undefined;
  }
  /** A detail that cannot be read is noted and passed over, since the saree can be sold without it. */
  function detail<Value>(field: ImportField, read: (text: string) => Value | undefined): Value | undefined {
    const typed = short(field, limits.noteChars);
    const value = typed === undefined ? undefined : read(typed);
    if (typed !== undefined && value === undefined) notes.push(note('unread', about(field, typed)));
    return value;
  }

  function price(): number {
    const typed = short('price') ?? short('regularPrice') ?? skip('noPrice');
    if (rules.hasSalePrices && !cell('price')) notes.push(note('regularPrice'));
    const paise = paiseIn(typed, rules.decimalComma) ?? skip('badPrice', { value: typed });
    const { minPricePaise: min, maxPricePaise: max } = limits;
    if (paise < min || paise > max)
      skip('priceRange', { value: typed, min: formatRupees(min), max: formatRupees(max) });
    return paise;
  }
  function stock(): number | undefined {
    const typed = short('stock');
    if (typed === undefined) return undefined;
    const count = countIn(typed);
    // "In stock" gives no number.
    if (count === undefined && flagIn(typed)) return undefined;
    return count !== undefined && count <= limits.stock
      ? count
      : skip('badStock', { value: typed, max: limits.stock });
  }

  const [sku, onSale, fabricWords] = [words('sku'), short('active'), words('fabric')];
  if (sku && !rules.isVerbatim && /^\d([.,]\d+)?E\+\d+$/i.test(sku)) skip('roundedTag', { value: sku });
  const fabric = fabrics.find((each) => each === fabricWords?.toLowerCase());
  const photoNames = photoNamesIn(cell('photos')?.slice(0, 20_000) ?? '').slice(0, limits.photosPerSaree);
  const stated = {
    sku,
    name: words('name') ?? skip('noName'),
    pricePaise: price(),
    stock: stock(),
    category: words('category'),
    fabric: fabric ?? (fabricWords ? (fabricIn(fabricWords) ?? 'other') : undefined),
    weave: words('weave'),
    colour: words('colour'),
    occasions: detail('occasions', (typed) => (/^none$/i.test(typed) ? [] : occasionsIn(typed))),
    lengthM: detail('lengthM', (typed) => metresIn(typed, rules.lengthHeading)),
    blouseIncluded: detail('blouseIncluded', flagIn),
    active: onSale === undefined ? undefined : (flagIn(onSale) ?? skip('badFlag', about('active', onSale))),
    hsn: detail('hsn', hsnIn),
    gstRate: detail('gstRate', gstRateIn),
    description: words('description'),
    photoNames: photoNames.length > 0 ? photoNames : undefined,
  };
  return {
    ...listing,
    stated,
    fabricWords: fabric ? undefined : fabricWords,
    hasWeaveColumn: texts.weave !== undefined,
    notes,
  };
}

export function readListing(listing: Listing, rules: ReadingRules): Draft | LeftOut {
  try {
    return draftOf(listing, rules);
  } catch (error) {
    if (error instanceof Skipped) return leftOut(listing, 'skipped', error.message);
    throw error;
  }
}
