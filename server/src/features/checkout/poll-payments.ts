import { expiresAt, hasExpired } from '@home-saree/domain/rules/cutoffs';
import { after, secondsBetween, type Instant } from '@home-saree/domain/rules/india-time';
import type { Row } from '../../core/db/tables';
import type { PaymentResult } from '../../core/ports';
import type { Shop } from '../../core/shop';
import { applyResult } from './apply-result';
import { lockPayment } from './bills';

// A refused payment can still succeed, so it is watched for a day as well.
const watchedSeconds = 24 * 60 * 60;

/** The wait grows with the payment's age. */
function nextCheck({ createdAt }: Row<'payments'>, now: Instant): Instant | null {
  const ageSeconds = secondsBetween(createdAt, now);
  if (ageSeconds >= watchedSeconds) return null;
  const next = after(now, Math.max(15, Math.round(ageSeconds / 2)), 'second');
  return hasExpired(createdAt, now) || next < expiresAt(createdAt) ? next : expiresAt(createdAt);
}

export function askProvider(shop: Shop, paymentId: string): Promise<PaymentResult | undefined> {
  return shop.payments.check(paymentId).catch((error: unknown) => {
    shop.log.warn({ err: error, paymentId }, 'The provider did not answer about a payment');
    return undefined;
  });
}

/** Heals a result that never reached us, and gives up on attempts left for 30 minutes. */
export async function pollPayments(shop: Shop): Promise<void> {
  const due = await shop.db
    .selectFrom('payments')
    .select('id')
    .where('checkAt', '<=', shop.clock.now())
    .execute();
  for (const { id } of due) {
    const answer = await askProvider(shop, id);
    await shop.transact(async (tx) => {
      const { bill, payment } = await lockPayment(tx, id);
      if (!payment.checkAt) return;
      await tx
        .updateTable('payments')
        .set({ checkAt: nextCheck(payment, tx.now) })
        .where('id', '=', id)
        .execute();
      const result = answer ?? (hasExpired(payment.createdAt, tx.now) ? { outcome: 'failure' } : undefined);
      if (result) await applyResult(tx, bill, payment, result);
    });
  }
}
