import { sumOf } from '@home-saree/domain/rules/money';
import { isOnline, type RefundReason } from '@home-saree/domain/rules/payments';
import { bit, type Row } from '../../core/db/tables';
import type { Tx } from '../../core/db/transact';
import { newId } from '../../core/ids';
import { enqueue } from '../../core/outbox/jobs';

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
  if (!byHand) await enqueue(tx, 'refund', { refundId: id });
}

/** Returns everything that a locked order or booking still holds, and gives the total. */
export async function refundAll(tx: Tx, ownerId: string): Promise<number> {
  const payments = await tx
    .selectFrom('payments')
    .selectAll()
    .where('ownerId', '=', ownerId)
    .where('applied', '=', 1)
    .whereRef('refundingPaise', '<', 'amountPaise')
    .execute();
  const heldPaise = (payment: Row<'payments'>) => payment.amountPaise - payment.refundingPaise;
  for (const payment of payments) await oweRefund(tx, payment, heldPaise(payment), 'cancelled');
  return sumOf(payments, heldPaise);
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
