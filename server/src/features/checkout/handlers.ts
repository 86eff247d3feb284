import type { PaymentAttempt, paymentRoutes } from '@home-saree/domain/contract';
import { isOnline } from '@home-saree/domain/rules/payments';
import { screenPaths } from '@home-saree/domain/rules/screen-paths';
import { isPhoneApp } from '@home-saree/domain/rules/upi-apps';
import type { Row } from '../../core/db/tables';
import type { Handlers } from '../../core/http/handlers';
import { userById } from '../accounts';
import { paymentById, refundById, toPayment, toRefund } from '../payments';
import { countStart, refreshIfAllowed } from './allowance';
import { visiblePayment } from './bills';
import { openPayment } from './open-payment';
import { payRefundByHand, retryRefund } from './settle-refund';
import { startAtProvider, startedOf } from './start-at-provider';

function toAttempt(row: Row<'payments'>): PaymentAttempt {
  return { ...toPayment(row), checkout: (row.state === 'pending' && startedOf(row)?.checkout) || null };
}

export const checkoutHandlers: Handlers<typeof paymentRoutes> = {
  async 'POST /payments'({ shop, db, write, caller, body }) {
    if (isOnline(body.method)) countStart(shop, caller.id);
    const id = await write((tx) => openPayment(tx, body, caller));
    const { ownerType, ownerId, device, upiApp } = body;
    const { phone } = await userById(db, caller.id);
    const returnTo = (isPhoneApp(device) ? 'homesaree:/' : '/app') + screenPaths.pay(ownerType, ownerId);
    return toAttempt(await startAtProvider(shop, id, { phone, device, upiApp }, returnTo));
  },

  async 'GET /payments/:id'({ shop, db, caller, params: { id } }) {
    const seen = await visiblePayment(db, id, caller);
    if (seen.state !== 'pending') return toAttempt(seen);
    await refreshIfAllowed(shop, seen);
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
