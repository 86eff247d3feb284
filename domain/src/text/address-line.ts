import type { Address } from '../contract';
import { t } from './t';

export function addressLine({ line1, line2, city, state, pin }: Address): string {
  const place = t(state ? 'addresses.place' : 'addresses.placeWithoutState', { city, state, pin });
  return [line1, line2, place].filter(Boolean).join(', ');
}
