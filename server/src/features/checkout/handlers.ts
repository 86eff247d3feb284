import type { Checkout, PaymentAttempt, paymentRoutes } from '@home-saree/domain/contract';
import type { Row } from '../../core/db/tables';
import type { Handlers } from '../../core/http/handlers';
import { paymentById, refundById, toPayment, toRefund } from '../payments';
import { applyResult } from './apply-result';
import { lockPayment, visiblePayment } from './bills';
import { openPayment, startAtProvider } from './open-payment';
import { askProvider } from './poll-payments';
import { payRefundByHand, retryRefund } from './settle-refund';

function toAttempt(row: Row<'payments'>): PaymentAttempt {
  const checkout = row.state === 'pending' && row.checkout ? (JSON.parse(row.checkout) as Checkout) : null;
  return { ...toPayment(row), checkout };
}

export const checkoutHandlers: Handlers<typeof paymentRoutes> = {
  async 'POST /payments'({ shop, db, write, caller, body }) {
    const id = await write((tx) => openPayment(tx, body, caller));
    return toAttempt(await startAtProvider(shop, await paymentById(db, id)));
  },

  async 'GET /payments/:id'({ shop, db, caller, params: { id } }) {
    const seen = await visiblePayment(db, id, caller);
    const result = seen.state === 'pending' ? await askProvider(shop, id) : undefined;
    if (!result) return toAttempt(seen);
    await shop.transact(async (tx) => {
      const { bill, payment } = await lockPayment(tx, id);
      await applyResult(tx, bill, payment, result);
    });
    return toAttempt(await paymentById(db, id));
  },

  'POST /refunds/:id/retry': ({ write, params }) =>
    write(async (tx) => {
      await retryRefund(tx, params.id);
      return toRefund(await refundById(tx, params.id));
    }),

  'POST /refunds/:id/paid-by-hand': ({ write, params, body }) =>
    write(async (tx) => {
      await payRefundByHand(tx, params.id, body.note);
      return toRefund(await refundById(tx, params.id));
    }),
};
