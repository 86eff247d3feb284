import type { PaperKind, Tax } from '@home-saree/domain/rules/gst';
import type { Instant } from '@home-saree/domain/rules/india-time';
import type {
  BookEntry,
  OwnerType,
  PaymentMethod,
  PaymentState,
  RefundReason,
  RefundState,
} from '@home-saree/domain/rules/payments';
import type { Generated } from 'kysely';
import type { Bit, Json } from './columns';

export interface MoneyTables {
  payments: {
    id: string;
    ownerType: OwnerType;
    ownerId: string;
    amountPaise: number;
    method: PaymentMethod;
    providerRef: string;
    checkout: Json | null;
    state: PaymentState;
    applied: Generated<Bit>;
    /** The sum of its refunds, in whatever state. */
    refundingPaise: Generated<number>;
    /** What the provider said it took, if that was not the amount. */
    mismatchPaise: number | null;
    /** When to ask the provider for a result next. */
    checkAt: Instant | null;
    /** The first of the polls that have failed since the provider last answered. */
    unansweredSince: Instant | null;
    /** The closing at which a stylist handed this cash in. */
    closingId: string | null;
    actorId: string | null;
    createdAt: Instant;
  };
  refunds: {
    id: string;
    paymentId: string;
    ownerId: string;
    amountPaise: number;
    reason: RefundReason;
    state: RefundState;
    byHand: Bit;
    /** The provider's idempotency key. Retrying a failed refund needs a new one. */
    attemptId: string;
    /** The provider's last word on it, or why it could not be asked. */
    providerNote: string | null;
    /** It is on hold there, or the last try ended in an error. */
    stuck: Generated<Bit>;
    settledBy: string | null;
    note: string | null;
    createdAt: Instant;
  };
  /** Never changed once written. `content` is everything that the paper says. */
  documents: Tax & {
    id: string;
    kind: PaperKind;
    series: string;
    serial: number;
    number: string;
    ownerId: string;
    userId: string | null;
    issuedOn: string;
    content: Json;
  };
  /** What happened to money, and on which Indian day. An amount is negative where it undoes an earlier one. */
  books: {
    id: string;
    ownerId: string;
    day: string;
    entry: BookEntry;
    paymentId: string | null;
    paise: number;
  };
}
