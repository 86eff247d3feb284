import { gatewayPaths } from '@home-saree/domain/contract';
import type { HostedCheckout, PaymentProvider } from '../../core/ports';
import { payerAllowance, type CallsPerMinute } from './allowance';
import { cashfreeClient, unless, type Account } from './client';
import { checkOrder, createOrder, terminateOrder } from './orders';
import { refunder } from './refunds';
import { startUpi } from './upi';
import { webhookReader } from './webhook';

interface CashfreeSettings extends Account {
  /** The shop's own origin. */
  publicUrl: string;
  /** False sends UPI through the hosted checkout too, until Cashfree has approved the account for links. */
  upiLinks: boolean;
  /** For each payer. */
  callsPerMinute?: CallsPerMinute;
}

/** A stand-in for Cashfree serves the script as well, so that no test loads the real one. */
function hostedCheckout(baseUrl: string): HostedCheckout {
  const { hostname, origin } = new URL(baseUrl);
  const isCashfree = hostname.endsWith('.cashfree.com');
  const mode = hostname === 'api.cashfree.com' ? 'production' : 'sandbox';
  return {
    scriptUrl: `${isCashfree ? 'https://sdk.cashfree.com' : origin}/js/v3/cashfree.js`,
    sources: [isCashfree ? 'https://*.cashfree.com' : origin],
    launcher: `(paymentSessionId) => Cashfree({ mode: '${mode}' }).checkout({ paymentSessionId, redirectTarget: '_self' })`,
  };
}

export function cashfreePayments({
  publicUrl,
  upiLinks,
  callsPerMinute,
  ...account
}: CashfreeSettings): PaymentProvider {
  const call = cashfreeClient(account);
  return {
    async start(payment) {
      const { paymentId, method, payer } = payment;
      const { cf_order_id: providerRef, payment_session_id: session } = await createOrder(
        call,
        publicUrl,
        payment,
      );
      if (!session) throw new Error('Cashfree gave an order no payment session');
      // Past the rate limit for links, the hosted page still takes UPI.
      const direct =
        method === 'upi' && upiLinks && payer.device
          ? await startUpi(call, session, payer.device, payer.upiApp).catch(unless(429))
          : undefined;
      const way = direct ?? { pageUrl: new URL(gatewayPaths.checkout(paymentId), publicUrl).href };
      const checkout = { upiLink: null, upiQr: null, pageUrl: null, simulated: false, ...way };
      return { providerRef, session, checkout };
    },
    check: (paymentId) => checkOrder(call, paymentId),
    close: (paymentId) => terminateOrder(call, paymentId),
    refund: refunder(call),
    readWebhook: webhookReader(account.clientSecret),
    allows: callsPerMinute && payerAllowance(callsPerMinute),
    hosted: hostedCheckout(account.baseUrl),
  };
}
