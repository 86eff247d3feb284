import { randomBytes, randomInt } from 'node:crypto';

const minuteMs = 60_000;
// One pixel stands in for the QR code.
const qrcode =
  'data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNkYPhfDwAChwGA60e6kgAAAABJRU5ErkJggg==';

/** Longer than a JavaScript number can hold, as Cashfree's can be. */
export const longId = () => `${randomInt(1e9, 2e9)}${randomInt(1e8, 1e9)}`;

function need(condition, status, code, type = 'invalid_request_error') {
  if (!condition) throw Object.assign(new Error(code.replaceAll('_', ' ')), { status, code, type });
}
const isRupees = (amount) => typeof amount === 'number' && /^\d+(\.\d\d?)?$/.test(String(amount));

function upiPayload(order, channel) {
  if (channel === 'qrcode') return { qrcode };
  const query = `?pa=mock@invalid&tr=${order.cf_order_id}&am=${order.order_amount.toFixed(2)}&cu=INR&sign=a+b/c==`;
  const prefixes = {
    default: 'upi://pay',
    gpay: 'tez://upi/pay',
    phonepe: 'phonepe://pay',
    paytm: 'paytmmp://pay',
    bhim: 'upi://pay',
  };
  return Object.fromEntries(Object.entries(prefixes).map(([app, prefix]) => [app, prefix + query]));
}

/** The routes under /pg, as version 2025-01-01 documents them. */
export function addCashfreeApi(api, { account, orders, options }) {
  const shown = (order) => ({ ...order, tries: undefined, refunds: undefined });
  function orderOf({ params }) {
    need(orders.has(params.id), 404, 'order_not_found');
    return orders.get(params.id);
  }

  api.setErrorHandler(({ status = 500, message, code, type }, _request, reply) =>
    reply.code(status).send({ message, code, type }),
  );
  api.addHook('preHandler', async ({ headers }) => {
    const isKnown =
      headers['x-client-id'] === account.clientId && headers['x-client-secret'] === account.clientSecret;
    need(isKnown, 401, 'request_failed', 'authentication_error');
    need(headers['x-api-version'] === '2025-01-01', 400, 'version_missing');
  });

  api.post('/orders', async ({ body }) => {
    const { customer_id: customer = '', customer_phone: phone } = body.customer_details;
    need(/^[\w-]{3,45}$/.test(body.order_id), 400, 'order_id_invalid');
    need(isRupees(body.order_amount) && body.order_amount >= 1, 400, 'order_amount_invalid');
    need(body.order_currency === 'INR', 400, 'order_currency_invalid');
    need(/^[a-z\d]{3,50}$/i.test(customer) && /^\d{10}$/.test(phone), 400, 'customer_details_invalid');
    need(Date.parse(body.order_expiry_time) > Date.now() + 15 * minuteMs, 400, 'order_expiry_time_invalid');
    need(!orders.has(body.order_id), 409, 'order_already_exists');
    const made = {
      cf_order_id: longId(),
      payment_session_id: `session_${randomBytes(24).toString('base64url')}`,
    };
    orders.set(body.order_id, { ...body, ...made, order_status: 'ACTIVE', tries: [], refunds: [] });
    return shown(orders.get(body.order_id));
  });

  api.post('/orders/sessions', async ({ body, headers }) => {
    need(options.approvedForLinks, 400, 'request_failed');
    const device = headers['x-client-device'];
    const isDescribed = device && headers['x-client-os'] && headers['x-client-browser'];
    need(isDescribed && (device !== 'mobile' || headers['x-client-rendering-type']), 400, 'request_invalid');
    const order = [...orders.values()].find((each) => each.payment_session_id === body.payment_session_id);
    need(order?.order_status === 'ACTIVE', 404, 'orderpay_not_found');
    const { channel } = body.payment_method.upi;
    const attempt = { cf_payment_id: longId(), payment_amount: order.order_amount };
    order.tries.push({ ...attempt, payment_status: 'NOT_ATTEMPTED' });
    const data = { url: null, payload: upiPayload(order, channel) };
    return { ...attempt, action: 'custom', channel, payment_method: 'upi', data };
  });

  api.get('/orders/:id', async (request) => shown(orderOf(request)));
  api.get('/orders/:id/payments', async (request) => orderOf(request).tries);
  api.patch('/orders/:id', async (request) => {
    const order = orderOf(request);
    need(
      order.order_status === 'ACTIVE' && request.body.order_status === 'TERMINATED',
      400,
      'request_invalid',
    );
    return shown(Object.assign(order, request.body));
  });

  api.post('/orders/:id/refunds', async (request) => {
    const [order, { refund_id: id, refund_amount: amount }] = [orderOf(request), request.body];
    need(/^[a-z\d]{3,40}$/i.test(id), 400, 'refund_id_invalid');
    need(!order.refunds.some((refund) => refund.refund_id === id), 400, 'refund_id_already_exists');
    need(order.order_status === 'PAID', 409, 'refund_not_allowed');
    const standing = order.refunds.filter(
      (refund) => !['FAILED', 'CANCELLED'].includes(refund.refund_status),
    );
    const total = standing.reduce((sum, refund) => sum + refund.refund_amount, amount);
    need(isRupees(amount) && total < order.order_amount + 0.005, 400, 'refund_amount_invalid');
    order.refunds.push({ ...request.body, order_id: order.order_id, refund_status: 'PENDING' });
    return order.refunds.at(-1);
  });
  api.get('/orders/:id/refunds/:refundId', async (request) => {
    const refund = orderOf(request).refunds.find((each) => each.refund_id === request.params.refundId);
    need(refund, 404, 'refund_not_found');
    return refund;
  });
}
