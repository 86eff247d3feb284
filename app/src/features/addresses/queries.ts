import type { Reply } from '@home-saree/domain/contract';
import type { Point } from '@home-saree/domain/rules/eta';
import { t } from '@home-saree/domain/text';
import { apiList, apiQuery } from '@/lib/queries';

export type Purpose = 'delivery' | 'visit';

export const addressesQuery = apiList('GET /addresses');
export const pinQuery = (pin: string) => apiQuery('GET /pins/:pin', { params: { pin } });
export const placesQuery = ({ lat, lng }: Point) => apiQuery('GET /places', { query: { lat, lng } });

/** Why a PIN cannot be used, if it is known that it cannot. With no purpose, either service will do. */
export function whyNotServed(area: Reply<'GET /pins/:pin'> | undefined, purpose?: Purpose) {
  if (!area) return undefined;
  if (!area.delivers && !area.visits) return t('refusals.pin_not_served');
  if (purpose === 'delivery' && !area.delivers) return t('refusals.pin_no_deliveries');
  if (purpose === 'visit' && !area.visits) return t('refusals.pin_no_visits');
  return undefined;
}
