import * as v from 'valibot';
import type { PaymentProvider, RefundResult } from '../../core/ports';
import { CashfreeError, toRupees, unless, type CashfreeCall } from './client';

const states: Record<string, RefundResult['state']> = {
  SUCCESS: 'succeeded',
  FAILED: 'failed',
  CANCELLED: 'failed',
  ONHOLD: 'held',
};

const Refund = v.pipe(
  v.object({ refund_status: v.string(), status_description: v.nullish(v.string()) }),
  v.transform(({ refund_status: status, status_description: description }): RefundResult => ({
    state: states[status] ?? 'pending',
    note: description ? `${status}: ${description}` : status,
  })),
);

/** Cashfree asks for letters and digits alone, and ours are UUIDs. */
const toTheirId = (refundId: string) => refundId.replaceAll('-', '');
export const toOurRefundId = (theirs: string) =>
  theirs.replace(/^(\w{8})(\w{4})(\w{4})(\w{4})(\w{12})$/, '$1-$2-$3-$4-$5');

/** Any other error leaves it open whether money moved, and calling that a failure could get it paid twice. */
const isRefusal = (error: unknown): error is CashfreeError =>
  error instanceof CashfreeError &&
  [400, 404, 409].includes(error.status) &&
  !/already_exists|duplicate/.test(error.code);

export function refunder(call: CashfreeCall): PaymentProvider['refund'] {
  return async (paymentId, { refundId, amountPaise }) => {
    const id = toTheirId(refundId);
    const known = await call('GET /orders/:id/refunds/:id', Refund, { ids: [paymentId, id] }).catch(
      unless(404),
    );
    if (known) return known;
    const body = { refund_id: id, refund_amount: toRupees(amountPaise) };
    return call('POST /orders/:id/refunds', Refund, { ids: [paymentId], body }).catch((error: unknown) => {
      if (isRefusal(error)) return { state: 'failed', note: `${error.detail} (${error.code})`.trim() };
      throw error;
    });
  };
}
