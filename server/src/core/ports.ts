import type { Checkout, Place, Push } from '@home-saree/domain/contract';
import type { Point } from '@home-saree/domain/rules/eta';
import type { Instant } from '@home-saree/domain/rules/india-time';
import type { OnlineMethod } from '@home-saree/domain/rules/payments';
import type { PayerDevice, UpiTarget } from '@home-saree/domain/rules/upi-apps';
import type { IncomingHttpHeaders } from 'node:http';

export interface Clock {
  now(): Instant;
}

export interface SmsSender {
  sendCode(phone: string, code: string): Promise<void>;
}

export type PaymentResult = { outcome: 'success'; amountPaise: number } | { outcome: 'failure' };

export interface RefundResult {
  /** `held` is pending until somebody acts, as when the shop's balance there is too low. */
  state: 'pending' | 'held' | 'succeeded' | 'failed';
  /** In the provider's words, for the operator. */
  note?: string;
}

export interface Payer {
  phone: string;
  /** Without it, she pays on the provider's own page whatever the method. */
  device?: PayerDevice;
  /** Without it, UPI is paid by QR code. */
  upiApp?: UpiTarget;
}

/** What the shop's page needs to hand a browser over to the provider's. */
export interface HostedCheckout {
  scriptUrl: string;
  /** Where that script may load from and talk to, as Content-Security-Policy sources. */
  sources: string[];
  /** The source of a browser function that takes the session and resolves to `{ error? }`. */
  launcher: string;
}

/** `paymentId` and `refundId` are idempotency keys: a repeated call must not charge or refund again. */
export interface PaymentProvider {
  start(payment: {
    paymentId: string;
    /** The order or booking id. */
    reference: string;
    amountPaise: number;
    method: OnlineMethod;
    payer: Payer;
  }): Promise<{ providerRef: string; checkout: Checkout; session?: string }>;
  /** Undefined while the provider has no result. */
  check(paymentId: string): Promise<PaymentResult | undefined>;
  /** Stops new tries at paying. One that is under way can still succeed. */
  close(paymentId: string): Promise<void>;
  /** After `pending`, `held` or a throw, it is called again later. */
  refund(paymentId: string, refund: { refundId: string; amountPaise: number }): Promise<RefundResult>;
  /** What a webhook is about, or undefined if the provider did not sign it. */
  readWebhook(
    body: Buffer,
    headers: IncomingHttpHeaders,
  ): { paymentId?: string; refundId?: string } | undefined;
  /** Counts one call made for a payer, and says whether she may have it. A provider without rate limits lacks this. */
  allows?(call: 'start' | 'check', payerId: string): boolean;
  hosted?: HostedCheckout;
}

export interface PushTicket {
  id: string;
  token: string;
}

export interface PushReport {
  invalidTokens: string[];
  /** Pushes whose fate is not known yet. */
  tickets: PushTicket[];
  /** For the log, so they hold no tokens. */
  problems: string[];
}

export interface PushSender {
  /** It reports failures and does not throw, or pushes that did go would be sent again. */
  send(messages: { userId: string; token: string; push: Push }[]): Promise<PushReport>;
  receipts(tickets: PushTicket[]): Promise<PushReport>;
}

export interface Geocoder {
  lookUp(pin: string): Promise<Place | undefined>;
  /** Every PIN of the city that this one is in. */
  sameCity(pin: string): Promise<Place[]>;
  /** Nearest first, and none beyond 25 km. */
  nearby(point: Point, count: number): Promise<Place[]>;
}

export interface ImageStore {
  put(name: string, bytes: Buffer): Promise<void>;
  read(name: string): Promise<Buffer | undefined>;
  has(name: string): Promise<boolean>;
  remove(name: string): Promise<void>;
  names(): Promise<string[]>;
  /** Fails if there is none for another photo. A bucket always has room. */
  checkRoom?(): Promise<void>;
}
