import type { Row } from '../../core/db/tables';
import { Refusal } from '../../core/refusal';
import type { Shop } from '../../core/shop';
import { refreshPayment } from './poll-payments';

/** `payerId` is her account's id, or the booking's for whoever pays by the bill's link. */
export function countStart({ payments }: Shop, payerId: string): void {
  if (payments.allows?.('start', payerId) === false) throw new Refusal('too_many_requests');
}

/** For someone who is watching. Past the allowance, the webhook or the poller brings the result. */
export async function refreshIfAllowed(shop: Shop, { id, actorId, ownerId }: Row<'payments'>): Promise<void> {
  if (shop.payments.allows?.('check', actorId ?? ownerId) !== false) await refreshPayment(shop, id);
}
