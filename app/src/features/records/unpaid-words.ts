import type { Payment } from '@home-saree/domain/contract';
import { t } from '@home-saree/domain/text';

/** Even an attempt that was refused can still succeed, so only having made none is certain. */
export function unpaidWords({ payments }: { payments: Payment[] }): string {
  return t(payments.length === 0 ? 'orders.cancel.unpaid' : 'orders.cancel.maybePaid');
}
