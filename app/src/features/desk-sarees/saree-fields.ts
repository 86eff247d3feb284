import type { Saree } from '@home-saree/domain/contract';
import { hsnPattern, type gstRates } from '@home-saree/domain/rules/gst';
import { limits } from '@home-saree/domain/rules/limits';
import { typedRupees } from '@home-saree/domain/rules/money';
import { fabrics, occasions } from '@home-saree/domain/rules/sarees';
import { td } from '@home-saree/domain/text/desk';
import { array, boolean, mixed, number, object, string } from 'yup';
import { requiredText, rupees, wholeNumber } from '@/features/desk';
import { shortText } from '@/lib/form-text';

const lengthMessage = td('sarees.badLength');

export const sareeSchema = object({
  name: requiredText,
  sku: shortText,
  categoryId: string().required(td('sarees.needCategory')),
  fabric: string().required().oneOf(fabrics),
  weave: shortText,
  occasions: array(string().required().oneOf(occasions)).required(),
  colour: requiredText,
  lengthM: number()
    .typeError(lengthMessage)
    .required(lengthMessage)
    .min(0.5, lengthMessage)
    .max(20, lengthMessage),
  pricePaise: rupees(limits.minPricePaise),
  stock: wholeNumber(0, limits.stock),
  hsn: string()
    .transform((typed: string) => typed.trim() || null)
    .nullable()
    .defined()
    .matches(hsnPattern, td('sarees.badHsn')),
  gstRate: mixed<(typeof gstRates)[number]>().nullable().defined(),
  blouseIncluded: boolean().required(),
  description: string()
    .defined()
    .max(limits.descriptionChars, td('sarees.longDescription', { limit: limits.descriptionChars })),
});

/** The editor's fields as they are typed: numbers are text, and the price is in rupees. */
export function typedFields(saree?: Saree) {
  return {
    name: saree?.name ?? '',
    sku: saree?.sku ?? '',
    categoryId: saree?.categoryId ?? '',
    fabric: saree?.fabric ?? 'silk',
    weave: saree?.weave ?? '',
    occasions: saree?.occasions ?? [],
    colour: saree?.colour ?? '',
    lengthM: String(saree?.lengthM ?? 5.5),
    pricePaise: saree ? typedRupees(saree.pricePaise) : '',
    stock: '1',
    hsn: saree?.hsn ?? '',
    gstRate: saree?.gstRate ?? null,
    blouseIncluded: saree?.blouseIncluded ?? false,
    description: saree?.description ?? '',
  };
}

export type TypedFields = ReturnType<typeof typedFields>;
