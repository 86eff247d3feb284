import { gatewayPaths } from '@home-saree/domain/contract';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { validate as isUuid } from 'uuid';
import { done } from '../../core/http/handlers';
import { outageOf } from '../../core/outage';
import { found, Refusal } from '../../core/refusal';
import type { Shop } from '../../core/shop';
import { paymentById } from '../payments';
import { refreshIfAllowed } from './allowance';
import { sendCheckoutPage, sendReturnPage } from './gateway-pages';
import { refreshPayment } from './poll-payments';
import { refundJob } from './settle-refund';
import { startedOf } from './start-at-provider';

const isUnpaid = ({ state }: { state: string }) => state === 'pending' || state === 'refused';

/** A webhook only says what to ask the provider about, so its order, age and repeats do not matter. */
async function followWebhook(shop: Shop, paymentId: string, attemptId?: string): Promise<void> {
  if (attemptId) {
    const refund = await shop.db
      .selectFrom('refunds')
      .select('id')
      .where((eb) => eb.and({ paymentId, attemptId }))
      .executeTakeFirst();
    if (!refund) return;
    await refundJob(shop)({ refundId: refund.id }).catch((error: unknown) => {
      if (outageOf(error)) throw error;
      shop.log.warn({ err: error, paymentId }, 'A refund could not be followed up');
      throw new Refusal('provider_unavailable');
    });
    return;
  }
  const payment = await shop.db
    .selectFrom('payments')
    .select('state')
    .where('id', '=', paymentId)
    .executeTakeFirst();
  // A refusal makes the provider send it again.
  if (payment && isUnpaid(payment) && !(await refreshPayment(shop, paymentId)))
    throw new Refusal('provider_unavailable');
}

/** The webhook, and the pages on either side of the provider's. A payment's id is all that those need. */
export async function serveGateway(app: FastifyInstance, shop: Shop): Promise<void> {
  await app.register(async (raw) => {
    // The signature covers the bytes as they were sent.
    raw.removeAllContentTypeParsers();
    raw.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, next) => next(null, body));
    raw.post<{ Body?: Buffer }>(gatewayPaths.webhook, async ({ body, headers }) => {
      const about = body && shop.payments.readWebhook(body, headers);
      if (!about) throw new Refusal('forbidden');
      if (about.paymentId) await followWebhook(shop, about.paymentId, about.refundId);
      return done;
    });
  });

  const idOf = (request: FastifyRequest) => (request.params as { id: string }).id;
  async function startedPayment(request: FastifyRequest) {
    if (!isUuid(idOf(request))) throw new Refusal('not_found');
    const payment = await paymentById(shop.db, idOf(request));
    return { payment, ...found(startedOf(payment)) };
  }

  app.get(gatewayPaths.checkout(':id'), async (request, reply) => {
    const { payment, session } = await startedPayment(request);
    const { hosted } = shop.payments;
    if (payment.state === 'pending' && session && hosted)
      return sendCheckoutPage(reply, payment, hosted, session);
    return reply.redirect(gatewayPaths.return(payment.id), 303);
  });

  app.get(gatewayPaths.return(':id'), async (request, reply) => {
    const { payment, returnTo } = await startedPayment(request);
    if (isUnpaid(payment)) await refreshIfAllowed(shop, payment);
    // Browsers may ignore a redirect into an app, but never a tap.
    return returnTo.startsWith('/') ? reply.redirect(returnTo, 303) : sendReturnPage(reply, returnTo);
  });
}
