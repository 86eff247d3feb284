import { limits } from '@home-saree/domain/rules/limits';
import { t } from '@home-saree/domain/text';
import { string } from 'yup';

/** A form's rule for a name or an address line. Like the server, it counts characters, not UTF-16 units. */
export const shortText = string()
  .defined()
  .trim()
  .test(
    'length',
    () => t('addresses.errors.tooLong', { limit: limits.nameChars }),
    (text) => [...text].length <= limits.nameChars,
  );
