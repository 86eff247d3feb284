import type { Checkout } from '@home-saree/domain/contract';
import { isOnline } from '@home-saree/domain/rules/payments';
import type { Row } from '../../core/db/tables';
import type { Payer } from '../../core/ports';
import { Refusal } from '../../core/refusal';
import type { Shop } from '../../core/shop';
import { changePayment, paymentById } from '../payments';
import { applyResult } from './apply-result';
import { lockPayment } from './bills';

/** Only `returnTo` is left once the payment has been withdrawn. */
export interface Started {
  checkout?: Checkout;
  session?: string;
  returnTo: string;
}

export function startedOf({ checkout }: Row<'payments'>): Started | undefined {
  return checkout ? (JSON.parse(checkout) as Started) : undefined;
}

/**
 * The call to the provider, which follows the commit. It is safe to repeat after a lost reply.
 * `returnTo` is where her browser goes from the provider's page: a path of the shop, or a link into the phone app.
 */
export async function startAtProvider(
  shop: Shop,
  id: string,
  payer: Payer,
  returnTo: string,
): Promise<Row<'payments'>> {
  const payment = await paymentById(shop.db, id);
  const { method, amountPaise } = payment;
  if (payment.state !== 'pending' || payment.checkout || !isOnline(method)) return payment;
  const { providerRef, ...started } = await shop.payments
    .start({ paymentId: id, reference: payment.ownerId, amountPaise, method, payer })
    .catch(async (error: unknown) => {
      shop.log.error(error);
      await shop.transact(async (tx) => {
        const locked = await lockPayment(tx, id);
        await applyResult(tx, locked.bill, locked.payment, { outcome: 'failure' });
      });
      throw new Refusal('provider_unavailable');
    });
  const checkout = JSON.stringify({ ...started, returnTo } satisfies Started);
  return shop.transact(async (tx) => {
    await changePayment(tx, id, { providerRef, checkout });
    return paymentById(tx, id);
  });
}
