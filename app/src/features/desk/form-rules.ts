import { limits } from '@home-saree/domain/rules/limits';
import { formatRupees, parseRupees } from '@home-saree/domain/rules/money';
import { td } from '@home-saree/domain/text/desk';
import { number } from 'yup';
import { shortText } from '@/lib/form-text';

export const requiredText = shortText.required(td('shell.required'));

export function wholeNumber(min: number, max: number) {
  const message = td('shell.wholeNumber', { min, max });
  return number().typeError(message).required(message).integer(message).min(min, message).max(max, message);
}

/** Takes rupees as they are typed, and gives paise. */
export function rupees(minPaise: number) {
  const message = td('shell.rupees', {
    min: formatRupees(minPaise),
    max: formatRupees(limits.maxPricePaise),
  });
  return number()
    .transform((_, typed: string) => parseRupees(typed))
    .required(message)
    .min(minPaise, message)
    .max(limits.maxPricePaise, message);
}
