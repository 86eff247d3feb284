import type { ImportedSaree, ImportRow, ImportSummary } from '../../contract';
import { importFields, type ImportField } from '../../rules/imports';
import { formatRupees } from '../../rules/money';
import { t } from '../t';
import { td } from './index';

export const fieldName = (field: ImportField) => td(`imports.fields.${field}`);

/** Undefined for what is too long to show. */
function valueOf(saree: ImportedSaree, field: ImportField): string | undefined {
  switch (field) {
    case 'price':
      return formatRupees(saree.pricePaise);
    case 'fabric':
      return t(`words.fabric.${saree.fabric}`);
    case 'occasions':
      return (
        saree.occasions.map((occasion) => t(`words.occasion.${occasion}`)).join(' and ') || td('imports.none')
      );
    case 'lengthM':
      return td('imports.metres', { metres: saree.lengthM });
    case 'gstRate':
      return saree.gstRate === null ? td('imports.none') : td('imports.percent', { rate: saree.gstRate });
    case 'blouseIncluded':
    case 'active':
      return td(saree[field] ? 'imports.yes' : 'imports.no');
    case 'regularPrice':
    case 'description':
    case 'photos':
      return undefined;
    default:
      return String(saree[field] ?? '') || td('imports.none');
  }
}

/** What a row of a preview has to say, for the desk and the command alike. */
export function describeRow({ saree, before, changed, assumed, fromText }: ImportRow) {
  if (!saree) return { changes: [] };
  const list = (fields: ImportField[]) =>
    fields.map((field) => `${fieldName(field)} ${valueOf(saree, field)}`).join(' · ');
  return {
    changes: changed.map((field) => {
      const values = {
        field: fieldName(field),
        before: (before && valueOf(before, field)) ?? '',
        after: valueOf(saree, field) ?? '',
      };
      return td(values.after ? 'imports.change' : 'imports.replaced', values);
    }),
    assumed: assumed.length > 0 ? td('imports.assumed', { values: list(assumed) }) : undefined,
    fromText: fromText.length > 0 ? td('imports.fromText', { values: list(fromText) }) : undefined,
  };
}

export function describeAssumptions({ assumed }: ImportSummary): string | undefined {
  const fields = importFields.flatMap((field) => {
    const count = assumed[field];
    return count ? td('imports.assumedCount', { field: fieldName(field), count }) : [];
  });
  return fields.length > 0 ? td('imports.assumedSummary', { fields: fields.join(' · ') }) : undefined;
}
