export const ownerTypes = ['order', 'booking_deposit', 'booking_balance'] as const;
export type OwnerType = (typeof ownerTypes)[number];

/** Money that goes through the provider. */
export const onlineMethods = ['upi', 'card'] as const;
export type OnlineMethod = (typeof onlineMethods)[number];

/** Staff record `cash` and `external` (paid outside the app), and pay their refunds by hand. */
export const paymentMethods = [...onlineMethods, 'cash', 'external'] as const;
export type PaymentMethod = (typeof paymentMethods)[number];

export function isOnline(method: PaymentMethod): method is OnlineMethod {
  return onlineMethods.some((online) => online === method);
}

/** The most that an ordinary merchant can take in one UPI payment. */
export const upiLimitPaise = 1_00_000_00;

export const paymentStates = ['pending', 'authorised', 'refused', 'refunded'] as const;
export type PaymentState = (typeof paymentStates)[number];

export const refundStates = ['pending', 'succeeded', 'failed'] as const;
export type RefundState = (typeof refundStates)[number];

/** `not_due` is money that arrived late or twice. */
export const refundReasons = [
  'cancelled',
  'out_of_stock',
  'slot_full',
  'not_due',
  'taken_back',
  'returned',
] as const;
export type RefundReason = (typeof refundReasons)[number];

/** `stray` is money that arrived when it was not due, and went straight back. */
export type BookEntry =
  | 'paid'
  | 'refunded'
  | 'written_off'
  | `deposit_${'received' | 'refunded' | 'applied' | 'forfeited'}`
  | `stray_${'received' | 'refunded'}`;
