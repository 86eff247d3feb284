import { isOnline, type RefundReason } from '@home-saree/domain/rules/payments';
import { bit, type Row } from '../../core/db/tables';
import type { Tx } from '../../core/db/transact';
import { newId } from '../../core/ids';
import { enqueue } from '../../core/outbox/jobs';
import { enterInBooks } from '../papers';

/** Records what is owed back. The table itself refuses refunds beyond their payment. */
export async function oweRefund(tx: Tx, payment: Row<'payments'>, amountPaise: number, reason: RefundReason) {
  await tx
    .updateTable('payments')
    .set((eb) => ({ refundingPaise: eb('refundingPaise', '+', amountPaise) }))
    .where('id', '=', payment.id)
    .execute();
  const id = newId();
  const byHand = !isOnline(payment.method);
  await tx
    .insertInto('refunds')
    .values({
      id,
      attemptId: id,
      paymentId: payment.id,
      ownerId: payment.ownerId,
      amountPaise,
      reason,
      state: 'pending',
      byHand: bit(byHand),
      createdAt: tx.now,
    })
    .execute();
  const entries = !payment.applied
    ? { stray_received: amountPaise, stray_refunded: amountPaise }
    : payment.ownerType === 'booking_deposit' && reason === 'cancelled'
      ? { deposit_refunded: amountPaise }
      : { refunded: amountPaise };
  await enterInBooks(tx, payment.ownerId, entries, payment.id);
  if (!byHand) await enqueue(tx, 'refund', { refundId: id });
}

/** Gives back up to so much of what a locked order or booking holds, latest payment first. Answers how much. */
export async function refundHeld(tx: Tx, ownerId: string, reason: RefundReason, upToPaise = Infinity) {
  const payments = await tx
    .selectFrom('payments')
    .selectAll()
    .where('ownerId', '=', ownerId)
    .where('applied', '=', 1)
    .orderBy('id', 'desc')
    .execute();
  let refundedPaise = 0;
  for (const payment of payments) {
    const paise = Math.min(payment.amountPaise - payment.refundingPaise, upToPaise - refundedPaise);
    if (paise > 0) await oweRefund(tx, payment, paise, reason);
    refundedPaise += paise;
  }
  return refundedPaise;
}

/** A success may still come for one of these, and is then refunded. */
export async function abandonAttempts(tx: Tx, ownerId: string): Promise<void> {
  await tx
    .updateTable('payments')
    .set({ state: 'refused' })
    .where('ownerId', '=', ownerId)
    .where('state', '=', 'pending')
    .execute();
}
