import { formatRupees, sumOf } from '@home-saree/domain/rules/money';
import { bit, type Row } from '../../core/db/tables';
import type { Tx } from '../../core/db/transact';
import { newId } from '../../core/ids';
import { enqueue, type JobRunners } from '../../core/outbox/jobs';
import type { RefundResult } from '../../core/ports';
import { Refusal } from '../../core/refusal';
import type { Shop } from '../../core/shop';
import { changePayment, refundById } from '../payments';
import { lockPayment } from './bills';

async function lockRefund(tx: Tx, id: string) {
  const locked = await lockPayment(tx, (await refundById(tx, id)).paymentId);
  locked.bill.changed();
  return { ...locked, refund: await refundById(tx, id) };
}

function updateRefund(tx: Tx, id: string, changes: Partial<Row<'refunds'>>) {
  return tx.updateTable('refunds').set(changes).where('id', '=', id).execute();
}

async function markPaid(
  tx: Tx,
  { bill, payment, refund }: Awaited<ReturnType<typeof lockRefund>>,
  byHandNote?: string,
) {
  const byHand =
    byHandNote === undefined ? {} : ({ byHand: 1, note: byHandNote, settledBy: tx.actorId } as const);
  await updateRefund(tx, refund.id, { state: 'succeeded', ...byHand });

  const refunds = await tx.selectFrom('refunds').selectAll().where('ownerId', '=', refund.ownerId).execute();
  const paidBack = refunds.filter((each) => each.paymentId === payment.id && each.state === 'succeeded');
  if (sumOf(paidBack, (each) => each.amountPaise) === payment.amountPaise) {
    await changePayment(tx, payment.id, { state: 'refunded' });
  }
  if (refunds.every((each) => each.state === 'succeeded')) await bill.refundsSettled?.();
  await bill.tell(byHandNote === undefined ? 'refunded' : 'refundedByHand', {
    amount: formatRupees(refund.amountPaise),
  });
}

async function recordResult(shop: Shop, asked: Row<'refunds'>, { state, note }: RefundResult): Promise<void> {
  const word = { providerNote: note ?? null, stuck: bit(state === 'held') };
  const isOver = state === 'succeeded' || state === 'failed';
  if (!isOver && word.providerNote === asked.providerNote && word.stuck === asked.stuck) return;
  await shop.transact(async (tx) => {
    const locked = await lockRefund(tx, asked.id);
    if (locked.refund.state !== 'pending' || locked.refund.attemptId !== asked.attemptId) return;
    await updateRefund(tx, asked.id, { ...word, state: state === 'failed' ? state : 'pending' });
    if (state === 'succeeded') await markPaid(tx, locked);
  });
}

export function refundJob(shop: Shop): JobRunners['refund'] {
  return async ({ refundId }) => {
    const refund = await refundById(shop.db, refundId);
    const { state, byHand, paymentId, attemptId, amountPaise } = refund;
    if (state !== 'pending' || byHand) return 'done';
    const result = await shop.payments
      .refund(paymentId, { refundId: attemptId, amountPaise })
      .catch(async (error: unknown) => {
        await recordResult(shop, refund, {
          state: 'held',
          note: error instanceof Error ? error.message : undefined,
        });
        throw error;
      });
    await recordResult(shop, refund, result);
    return result.state === 'pending' || result.state === 'held' ? 'again' : 'done';
  };
}

export async function retryRefund(tx: Tx, refundId: string): Promise<void> {
  const { refund } = await lockRefund(tx, refundId);
  if (refund.state !== 'failed') throw new Refusal('wrong_status');
  await updateRefund(tx, refundId, { state: 'pending', attemptId: newId(), providerNote: null });
  await enqueue(tx, 'refund', { refundId });
}

export async function payRefundByHand(tx: Tx, refundId: string, note: string): Promise<void> {
  const locked = await lockRefund(tx, refundId);
  const { state, byHand } = locked.refund;
  // One that the provider is still working on would be paid twice.
  if (state === 'succeeded' || (state === 'pending' && !byHand)) throw new Refusal('wrong_status');
  await markPaid(tx, locked, note);
}
