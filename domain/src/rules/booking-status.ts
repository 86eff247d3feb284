import { hasExpired, isPastCutoff } from './cutoffs';
import type { Instant } from './india-time';
import { limits } from './limits';
import type { Transitions } from './transitions';

export const bookingStatuses = [
  'awaiting_deposit',
  'confirmed',
  'assigned',
  'on_the_way',
  'in_progress',
  'awaiting_balance',
  'completed',
  'cancelled',
] as const;
export type BookingStatus = (typeof bookingStatuses)[number];

export const closedBookingStatuses: readonly BookingStatus[] = ['completed', 'cancelled'];
export const activeBookingStatuses = bookingStatuses.filter(
  (status) => !closedBookingStatuses.includes(status),
);
/** Paid for and not yet finished: the only time that a suitcase holds stock. */
export const upcomingStatuses: readonly BookingStatus[] = [
  'confirmed',
  'assigned',
  'on_the_way',
  'in_progress',
];

export const beforeTripStatuses = ['confirmed', 'assigned'] as const;

export const bookingTransitions = {
  create: { from: [], to: ['awaiting_deposit'] },
  change_slot: { from: ['awaiting_deposit'] },
  pay_deposit: { from: ['awaiting_deposit'], to: ['confirmed'] },
  waive_deposit: { from: ['awaiting_deposit'], to: ['confirmed'] },
  wish: { from: beforeTripStatuses },
  pack: { from: beforeTripStatuses },
  eway_bill: { from: upcomingStatuses },
  assign: { from: beforeTripStatuses, to: ['assigned'] },
  unassign: { from: ['assigned'], to: ['confirmed'] },
  reschedule: { from: beforeTripStatuses, to: ['confirmed'] },
  move: { from: beforeTripStatuses },
  cancel: { from: ['awaiting_deposit', ...beforeTripStatuses], to: ['cancelled'] },
  start_trip: { from: ['assigned'], to: ['on_the_way'] },
  recall: { from: ['on_the_way'], to: ['assigned'] },
  take_over: { from: ['on_the_way', 'in_progress', 'awaiting_balance'] },
  arrive: { from: ['on_the_way'], to: ['in_progress'] },
  finish: { from: ['in_progress'], to: ['awaiting_balance', 'completed'] },
  pay_balance: { from: ['awaiting_balance'], to: ['awaiting_balance', 'completed'] },
  take_back: { from: ['awaiting_balance'], to: ['awaiting_balance', 'completed'] },
  discount: { from: ['awaiting_balance'], to: ['awaiting_balance', 'completed'] },
  write_off: { from: ['awaiting_balance'], to: ['completed'] },
  return: { from: ['completed'] },
} as const satisfies Transitions<BookingStatus>;
export type BookingEvent = keyof typeof bookingTransitions;

export function bookingAllows(status: BookingStatus, event: BookingEvent): boolean {
  const from: readonly BookingStatus[] = bookingTransitions[event].from;
  return from.includes(status);
}

interface Progress {
  status: BookingStatus;
  createdAt: Instant;
  startsAt: Instant;
  rescheduleCount: number;
}

/** Why an event cannot happen now, as a refusal code. The server enforces it and the app explains it. */
export function whyBookingRefuses(booking: Progress, event: BookingEvent, now: Instant) {
  if (!bookingAllows(booking.status, event)) {
    const isUnderWay = booking.status === 'on_the_way' || booking.status === 'in_progress';
    return isUnderWay && (event === 'cancel' || event === 'reschedule') ? 'trip_started' : 'wrong_status';
  }
  if (booking.status === 'awaiting_deposit' && event !== 'cancel' && hasExpired(booking.createdAt, now)) {
    return 'expired';
  }
  if (event === 'reschedule') {
    if (isPastCutoff(booking.startsAt, now)) return 'past_cutoff';
    if (booking.rescheduleCount >= limits.reschedules) return 'reschedule_limit';
  }
  // An earlier tap would take away the shopper's right to a refund.
  if (event === 'start_trip' && !isPastCutoff(booking.startsAt, now)) return 'trip_too_early';
  return undefined;
}

/** The cut-off binds the shopper, not the shop. */
export function whyShopperCannotCancel(booking: Progress, now: Instant) {
  const isLate = booking.status !== 'awaiting_deposit' && isPastCutoff(booking.startsAt, now);
  return whyBookingRefuses(booking, 'cancel', now) ?? (isLate ? 'past_cutoff' : undefined);
}

export function whyTripCannotStart(
  booking: Progress,
  stylist: { packedCount: number; isOnAnotherTrip: boolean },
  now: Instant,
) {
  const refusal = whyBookingRefuses(booking, 'start_trip', now);
  if (refusal) return refusal;
  if (stylist.packedCount === 0) return 'suitcase_empty';
  return stylist.isOnAnotherTrip ? 'another_trip' : undefined;
}
