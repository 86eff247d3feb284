import { createHmac, timingSafeEqual } from 'node:crypto';
import * as v from 'valibot';
import type { PaymentProvider } from '../../core/ports';
import { toOurRefundId } from './refunds';

// No id of ours has a NUL, and PostgreSQL would fail on one.
const Id = v.pipe(v.string(), v.excludes('\0'));

const Event = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({
    data: v.object({
      order: v.optional(v.object({ order_id: Id })),
      refund: v.optional(v.object({ order_id: Id, refund_id: Id })),
    }),
  }),
);

export function webhookReader(clientSecret: string): PaymentProvider['readWebhook'] {
  return (body, { 'x-webhook-timestamp': timestamp = '', 'x-webhook-signature': signature = '' }) => {
    const expected = createHmac('sha256', clientSecret).update(String(timestamp)).update(body).digest();
    const given = Buffer.from(String(signature), 'base64');
    if (given.length !== expected.length || !timingSafeEqual(given, expected)) return undefined;

    const event = v.safeParse(Event, body.toString());
    // Settlements, disputes and the dashboard's test are signed too, and are about nothing of ours.
    if (!event.success) return {};
    const { order, refund } = event.output.data;
    return { paymentId: (refund ?? order)?.order_id, refundId: refund && toOurRefundId(refund.refund_id) };
  };
}
