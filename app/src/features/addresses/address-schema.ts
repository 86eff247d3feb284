import type { Address, User } from '@home-saree/domain/contract';
import { pointOf, type Point } from '@home-saree/domain/rules/eta';
import {
  normalisePhone,
  phonePattern,
  pinPattern,
  withoutSeparators,
} from '@home-saree/domain/rules/patterns';
import { t } from '@home-saree/domain/text';
import { boolean, mixed, object, string, type InferType } from 'yup';
import { shortText } from '@/lib/form-text';

export const addressSchema = object({
  pin: string()
    .defined()
    .transform(withoutSeparators)
    .matches(pinPattern, () => t('addresses.errors.pin')),
  city: shortText.required(() => t('addresses.errors.city')),
  state: shortText,
  line1: shortText.required(() => t('addresses.errors.line1')),
  line2: shortText,
  point: mixed<Point>().nullable().defined(),
  ownName: shortText.required(() => t('account.nameMissing')),
  recipient: shortText.required(() => t('addresses.errors.recipient')),
  phone: string()
    .defined()
    .transform(normalisePhone)
    .matches(phonePattern, () => t('addresses.errors.phone')),
  label: shortText.required(() => t('addresses.errors.label')),
  isDefault: boolean().defined(),
});
export type AddressValues = InferType<typeof addressSchema>;

export function startingValues(
  user: Pick<User, 'name' | 'phone'>,
  address: Address | undefined,
  isFirst: boolean,
): AddressValues {
  return {
    pin: address?.pin ?? '',
    city: address?.city ?? '',
    state: address?.state ?? '',
    line1: address?.line1 ?? '',
    line2: address?.line2 ?? '',
    point: address ? pointOf(address) : null,
    ownName: user.name,
    recipient: address?.recipient ?? user.name,
    phone: address?.phone ?? user.phone,
    label: address?.label ?? (isFirst ? t('addresses.labels.home') : ''),
    isDefault: false,
  };
}
