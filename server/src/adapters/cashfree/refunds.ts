import * as v from 'valibot';
import type { PaymentProvider } from '../../core/ports';
import { CashfreeError, toRupees, unless, type CashfreeCall } from './client';

const Refund = v.object({ refund_status: v.string() });

/** Any other error leaves it open whether money moved, and calling that a failure could get it paid twice. */
const isRefusal = (error: unknown) =>
  error instanceof CashfreeError &&
  [400, 404, 409].includes(error.status) &&
  !/already_exists|duplicate/.test(error.code);

export function refunder(call: CashfreeCall): PaymentProvider['refund'] {
  return async (paymentId, { refundId, amountPaise }) => {
    const known = await call('GET /orders/:id/refunds/:id', Refund, { ids: [paymentId, refundId] }).catch(
      unless(404),
    );
    const body = { refund_id: refundId, refund_amount: toRupees(amountPaise) };
    const { refund_status: status } =
      known ??
      (await call('POST /orders/:id/refunds', Refund, { ids: [paymentId], body }).catch((error: unknown) => {
        if (isRefusal(error)) return { refund_status: 'FAILED' };
        throw error;
      }));
    if (status === 'SUCCESS') return 'succeeded';
    return status === 'FAILED' || status === 'CANCELLED' ? 'failed' : 'pending';
  };
}
