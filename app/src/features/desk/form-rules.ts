import { td } from '@home-saree/domain/text/desk';
import { number } from 'yup';
import { shortText } from '@/lib/form-text';

export const requiredText = shortText.required(td('shell.required'));

export function wholeNumber(min: number, max: number) {
  const message = td('shell.wholeNumber', { min, max });
  return number().typeError(message).required(message).integer(message).min(min, message).max(max, message);
}
