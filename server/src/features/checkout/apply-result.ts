import { formatRupees } from '@home-saree/domain/rules/money';
import type { RefundReason } from '@home-saree/domain/rules/payments';
import { homePaths } from '@home-saree/domain/rules/screen-paths';
import { bit, type Row } from '../../core/db/tables';
import type { Tx } from '../../core/db/transact';
import type { Caller } from '../../core/http/handlers';
import type { PaymentResult } from '../../core/ports';
import { notify, type Notice } from '../notifications';
import { changePayment, oweRefund, type Bill } from '../payments';
import { lockPayment } from './bills';

const refundNotices: Partial<Record<RefundReason, Notice>> = {
  out_of_stock: 'orderSoldOut',
  slot_full: 'slotFilled',
};

async function reportMismatch(
  tx: Tx,
  bill: Bill,
  payment: Row<'payments'>,
  mismatchPaise: number,
): Promise<void> {
  if (payment.mismatchPaise === mismatchPaise) return;
  await changePayment(tx, payment.id, { mismatchPaise });
  const operators = await tx.selectFrom('users').select('id').where('role', '=', 'operator').execute();
  await notify(
    tx,
    operators.map(({ id }) => id),
    { ...bill.subject, path: homePaths.operator },
    'amountMismatch',
    {
      number: bill.number,
      reported: formatRupees(mismatchPaise),
      amount: formatRupees(payment.amountPaise),
    },
  );
}

/** Results come late, twice and out of order. A success overrides a refusal, and nothing overrides a success. */
export async function applyResult(
  tx: Tx,
  bill: Bill,
  payment: Row<'payments'>,
  result: PaymentResult,
): Promise<void> {
  if (payment.state === 'authorised' || payment.state === 'refunded') return;

  if (result.outcome === 'failure') {
    if (payment.state === 'refused') return;
    await changePayment(tx, payment.id, { state: 'refused' });
    return bill.changed();
  }
  if (result.amountPaise !== payment.amountPaise)
    return reportMismatch(tx, bill, payment, result.amountPaise);

  const refundReason = await bill.accept(payment);
  await changePayment(tx, payment.id, {
    state: 'authorised',
    applied: bit(!refundReason),
    checkAt: null,
    unansweredSince: null,
  });
  bill.changed();
  if (!refundReason) return;
  await oweRefund(tx, payment, payment.amountPaise, refundReason);
  await bill.tell(refundNotices[refundReason] ?? 'paymentNotDue', {
    amount: formatRupees(payment.amountPaise),
  });
}

/** Only in the demo does a payer report her own result. */
export async function applyPretendResult(
  tx: Tx,
  id: string,
  outcome: PaymentResult['outcome'],
  caller?: Caller,
): Promise<void> {
  const { bill, payment } = await lockPayment(tx, id, caller);
  await applyResult(tx, bill, payment, { outcome, amountPaise: payment.amountPaise });
}
