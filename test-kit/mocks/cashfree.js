import { createHmac } from 'node:crypto';
import { addCashfreeApi, longId } from './cashfree-api.js';
import { mockService } from './mock-service.js';

const account = { clientId: 'mock-client-id', clientSecret: 'mock-client-secret' };

/** Signed as Cashfree does. The body keeps spacing and zeros that would not survive being parsed. */
function signed(type, data) {
  const body = JSON.stringify({ data, event_time: new Date().toISOString(), type }, null, 1)
    .replace(/(_amount": \d+)(?=[,\n])/g, '$1.00')
    .replace(/("cf_payment_id": )"(\d+)"/, '$1$2');
  const timestamp = String(Date.now());
  const signature = createHmac('sha256', account.clientSecret)
    .update(timestamp + body)
    .digest('base64');
  const headers = {
    'content-type': 'application/json',
    'x-webhook-timestamp': timestamp,
    'x-webhook-signature': signature,
  };
  return { headers, body };
}

const browserScript = (origin) => `
window.Cashfree = () => ({
  async checkout({ paymentSessionId }) {
    const form = Object.assign(document.createElement('form'), { action: '${origin}/checkout/' + paymentSessionId });
    document.body.appendChild(form).submit();
    return { redirect: true };
  },
});`;

const hostedPage = ({ order_id: id, order_amount: amount, order_meta: meta }) => `<!doctype html>
<title>Mock gateway</title><link rel="icon" href="data:,">
<h1>Mock gateway: ${amount} rupees by ${meta.payment_methods}</h1>
<a href="/finish/${id}/SUCCESS">Approve</a> <a href="/finish/${id}/FAILED">Decline</a>`;

/**
 * Cashfree's API, browser script and hosted page. `settings` is for cashfreePayments.
 * `pay` and `settleRefund` play the bank, and each gives its webhook as `{ headers, body }` without sending it.
 */
export async function mockCashfree({ approvedForLinks = true } = {}) {
  const orders = new Map();

  /** A try that began before an order ended can still pay it. */
  function pay(orderId, status = 'SUCCESS') {
    const order = orders.get(orderId);
    const payment = { cf_payment_id: longId(), payment_amount: order.order_amount, payment_status: status };
    order.tries = [...order.tries.filter((each) => /FAILED|DROPPED/.test(each.payment_status)), payment];
    if (status === 'SUCCESS') order.order_status = 'PAID';
    // A success event can carry a payment that is still pending.
    const type = `PAYMENT_${status === 'PENDING' ? 'SUCCESS' : status}_WEBHOOK`;
    return signed(type, { order: { order_id: orderId, order_amount: order.order_amount }, payment });
  }

  /** Ends the order's latest refund. */
  function settleRefund(orderId, status = 'SUCCESS', description = null) {
    const refund = Object.assign(orders.get(orderId).refunds.at(-1), {
      refund_status: status,
      status_description: description,
    });
    return signed('REFUND_STATUS_WEBHOOK', { refund });
  }

  const service = await mockService((app) => {
    const state = { account, orders, options: { approvedForLinks } };
    app.register(async (api) => addCashfreeApi(api, state), { prefix: '/pg' });
    app.get('/js/v3/cashfree.js', (_request, reply) =>
      reply.type('text/javascript').send(browserScript(service.url)),
    );
    app.get('/checkout/:session', ({ params, headers }, reply) => {
      const order = [...orders.values()].find((each) => each.payment_session_id === params.session);
      const isFromShop = order && headers.referer?.startsWith(new URL(order.order_meta.return_url).origin);
      return isFromShop
        ? reply.type('text/html').send(hostedPage(order))
        : reply.code(403).send('Not approved');
    });
    // No webhook is sent here, so coming back has to be enough.
    app.get('/finish/:id/:status', ({ params }, reply) => {
      pay(params.id, params.status);
      return reply.redirect(orders.get(params.id).order_meta.return_url);
    });
  });

  return {
    ...service,
    settings: { ...account, baseUrl: `${service.url}/pg` },
    orders,
    pay,
    settleRefund,
    signed,
  };
}
