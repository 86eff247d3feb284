import { gatewayPaths } from '@home-saree/domain/contract';
import { expiresAt } from '@home-saree/domain/rules/cutoffs';
import * as v from 'valibot';
import type { PaymentProvider, PaymentResult } from '../../core/ports';
import { CashfreeError, toPaise, toRupees, unless, type CashfreeCall } from './client';

const Order = v.object({
  cf_order_id: v.pipe(v.union([v.string(), v.number()]), v.transform(String)),
  order_status: v.string(),
  order_amount: v.number(),
  payment_session_id: v.nullish(v.string()),
});
const Tries = v.array(v.object({ payment_status: v.string() }));

const offeredMethods = { upi: 'upi', card: 'cc,dc,nb' };
const failedStatuses = ['FAILED', 'USER_DROPPED', 'CANCELLED', 'VOID'];

const getOrder = (call: CashfreeCall, id: string) => call('GET /orders/:id', Order, { ids: [id] });

/** Each of our payments is one order at Cashfree, under the same id. */
export function createOrder(
  call: CashfreeCall,
  publicUrl: string,
  { paymentId, reference, amountPaise, method, payer }: Parameters<PaymentProvider['start']>[0],
) {
  const body = {
    order_id: paymentId,
    order_amount: toRupees(amountPaise),
    order_currency: 'INR',
    order_note: reference,
    order_expiry_time: expiresAt(new Date().toISOString()).replace(/\.\d+/, ''),
    customer_details: { customer_id: payer.phone, customer_phone: payer.phone },
    order_meta: {
      return_url: new URL(gatewayPaths.return(paymentId), publicUrl).href,
      notify_url: new URL(gatewayPaths.webhook, publicUrl).href,
      payment_methods: offeredMethods[method],
    },
  };
  return call('POST /orders', Order, { body }).catch((error: unknown) => {
    if (error instanceof CashfreeError && error.code === 'order_already_exists')
      return getOrder(call, paymentId);
    throw error;
  });
}

export async function checkOrder(call: CashfreeCall, id: string): Promise<PaymentResult | undefined> {
  // The app may ask before the order has been made.
  const order = await getOrder(call, id).catch(unless(404));
  if (!order) return undefined;
  const success = { outcome: 'success', amountPaise: toPaise(order.order_amount) } as const;
  if (order.order_status === 'PAID') return success;
  if (order.order_status === 'EXPIRED' || order.order_status === 'TERMINATED') return { outcome: 'failure' };

  // This call has a quarter of the allowance, and a success is found without it.
  const tries = (await call('GET /orders/:id/payments', Tries, { ids: [id] }).catch(unless(429))) ?? [];
  const statuses = tries.map((each) => each.payment_status);
  if (statuses.includes('SUCCESS')) return success;
  const hasFailed = statuses.length > 0 && statuses.every((status) => failedStatuses.includes(status));
  return hasFailed ? { outcome: 'failure' } : undefined;
}

export async function terminateOrder(call: CashfreeCall, id: string): Promise<void> {
  const body = { order_status: 'TERMINATED' };
  // One that has been paid or has lapsed is refused, and needs no closing.
  await call('PATCH /orders/:id', Order, { ids: [id], body }).catch(unless(400, 404, 409));
}
