import type { Checkout, Place, Push } from '@home-saree/domain/contract';
import type { Point } from '@home-saree/domain/rules/eta';
import type { Instant } from '@home-saree/domain/rules/india-time';
import type { OnlineMethod } from '@home-saree/domain/rules/payments';

export interface Clock {
  now(): Instant;
}

export interface SmsSender {
  sendCode(phone: string, code: string): Promise<void>;
}

export type PaymentResult = { outcome: 'success'; amountPaise: number } | { outcome: 'failure' };

/** `paymentId` and `refundId` are idempotency keys: a repeated call must not charge or refund again. */
export interface PaymentProvider {
  start(payment: {
    paymentId: string;
    /** The order or booking id. */
    reference: string;
    amountPaise: number;
    method: OnlineMethod;
  }): Promise<Checkout & { providerRef: string }>;
  /** Undefined while the provider has no result. */
  check(paymentId: string): Promise<PaymentResult | undefined>;
  /** After `pending` or a throw, it is called again later. */
  refund(
    paymentId: string,
    refund: { refundId: string; amountPaise: number },
  ): Promise<'pending' | 'succeeded' | 'failed'>;
}

export interface PushSender {
  send(messages: { userId: string; token: string; push: Push }[]): Promise<{ invalidTokens: string[] }>;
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
}
