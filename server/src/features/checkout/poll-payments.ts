import { expiresAt, hasExpired } from '@home-saree/domain/rules/cutoffs';
import { after, secondsBetween, type Instant } from '@home-saree/domain/rules/india-time';
import pLimit from 'p-limit';
import type { Row } from '../../core/db/tables';
import type { Tx } from '../../core/db/transact';
import type { PaymentResult } from '../../core/ports';
import { Refusal } from '../../core/refusal';
import type { Shop } from '../../core/shop';
import { changePayment, paymentById, type Bill } from '../payments';
import { applyResult } from './apply-result';
import { lockPayment } from './bills';
import { startedOf, type Started } from './start-at-provider';

// A refused payment can still succeed, so it is watched for a day as well.
const watchedSeconds = 24 * 60 * 60;
const unansweredWaitSeconds = 60 * 60;
// Expiry waits for the polls, so a slow provider must not be asked one payment at a time.
const pollsAtOnce = 8;

/** The wait grows with the payment's age. Only an answer ends the watch, since the money may have come. */
function nextCheck({ createdAt }: Row<'payments'>, isAnswered: boolean, now: Instant): Instant | null {
  const ageSeconds = secondsBetween(createdAt, now);
  if (isAnswered && ageSeconds >= watchedSeconds) return null;
  const seconds = Math.max(15, Math.round(ageSeconds / 2));
  const next = after(now, isAnswered ? seconds : Math.min(seconds, unansweredWaitSeconds), 'second');
  return hasExpired(createdAt, now) || next < expiresAt(createdAt) ? next : expiresAt(createdAt);
}

function askProvider(shop: Shop, paymentId: string): Promise<PaymentResult | undefined | 'no_answer'> {
  return shop.payments.check(paymentId).catch((error: unknown) => {
    shop.log.warn({ err: error, paymentId }, 'The provider did not answer about a payment');
    return 'no_answer';
  });
}

/** Applies whatever the provider now knows of a payment, and says whether it answered. */
export async function refreshPayment(shop: Shop, id: string): Promise<boolean> {
  const answer = await askProvider(shop, id);
  if (answer === 'no_answer') return false;
  if (answer) {
    await shop.transact(async (tx) => {
      const { bill, payment } = await lockPayment(tx, id);
      await applyResult(tx, bill, payment, answer);
    });
  }
  return true;
}

async function isWanted(tx: Tx, bill: Bill, payment: Row<'payments'>): Promise<boolean> {
  if (hasExpired(payment.createdAt, tx.now)) return false;
  const duePaise = await bill.duePaise().catch((error: unknown) => {
    if (error instanceof Refusal) return 0;
    throw error;
  });
  return duePaise >= payment.amountPaise;
}

/** Gives up on a payment whose money would only be refunded, and says whether the provider has to be told. */
async function withdrawIfUnwanted(tx: Tx, bill: Bill, payment: Row<'payments'>): Promise<boolean> {
  if (await isWanted(tx, bill, payment)) return false;
  await applyResult(tx, bill, payment, { outcome: 'failure' });
  const started = startedOf(payment);
  if (!started?.checkout) return false;
  await changePayment(tx, payment.id, {
    checkout: JSON.stringify({ returnTo: started.returnTo } satisfies Started),
  });
  return true;
}

async function poll(shop: Shop, id: string): Promise<void> {
  const answer = await askProvider(shop, id);
  const isWithdrawn = await shop.transact(async (tx) => {
    const { bill, payment } = await lockPayment(tx, id);
    if (!payment.checkAt) return false;
    const isAnswered = answer !== 'no_answer';
    await changePayment(tx, id, {
      checkAt: nextCheck(payment, isAnswered, tx.now),
      // She cannot have paid one that never started.
      unansweredSince: isAnswered || !startedOf(payment) ? null : (payment.unansweredSince ?? tx.now),
    });
    const known = isAnswered ? answer : undefined;
    if (known) await applyResult(tx, bill, payment, known);
    return known?.outcome !== 'success' && withdrawIfUnwanted(tx, bill, await paymentById(tx, id));
  });
  if (!isWithdrawn) return;
  // Not retried: the provider lets it lapse by itself, and money that still comes is refunded.
  await shop.payments.close(id).catch((error: unknown) => {
    shop.log.warn({ err: error, paymentId: id }, 'The provider did not close a payment');
  });
}

/** Heals a result that never reached us, and gives up on attempts left for 30 minutes. */
export async function pollPayments(shop: Shop): Promise<void> {
  const due = await shop.db
    .selectFrom('payments')
    .select('id')
    .where('checkAt', '<=', shop.clock.now())
    .orderBy('checkAt')
    .orderBy('id')
    .execute();
  await pLimit(pollsAtOnce).map(due, ({ id }) => poll(shop, id));
}
