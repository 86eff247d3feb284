import { hasExpired } from './cutoffs';
import type { Instant } from './india-time';
import type { Transitions } from './transitions';

export const orderStatuses = [
  'awaiting_payment',
  'paid',
  'packed',
  'shipped',
  'delivered',
  'cancelled',
  'refunded',
] as const;
export type OrderStatus = (typeof orderStatuses)[number];

export const channels = ['app', 'phone', 'counter'] as const;
export type Channel = (typeof channels)[number];

export const activeOrderStatuses: readonly OrderStatus[] = ['awaiting_payment', 'paid', 'packed', 'shipped'];

export const orderTransitions = {
  create: { from: [], to: ['awaiting_payment'] },
  change_slot: { from: ['awaiting_payment'] },
  pay: { from: ['awaiting_payment'], to: ['paid'] },
  pack: { from: ['paid'], to: ['packed'] },
  ship: { from: ['paid', 'packed'], to: ['shipped'] },
  deliver: { from: ['shipped'], to: ['delivered'] },
  hand_over: { from: ['paid'], to: ['delivered'] },
  return: { from: ['shipped', 'delivered'] },
  cancel: { from: ['awaiting_payment', 'paid', 'packed'], to: ['cancelled'] },
  refund: { from: ['cancelled', 'shipped', 'delivered'], to: ['refunded'] },
} as const satisfies Transitions<OrderStatus>;
export type OrderEvent = keyof typeof orderTransitions;

export function orderAllows(status: OrderStatus, event: OrderEvent): boolean {
  const from: readonly OrderStatus[] = orderTransitions[event].from;
  return from.includes(status);
}

/** Why an event cannot happen now, as a refusal code. The server enforces it and the app explains it. */
export function whyOrderRefuses(
  order: { status: OrderStatus; createdAt: Instant },
  event: OrderEvent,
  now: Instant,
) {
  if (!orderAllows(order.status, event)) {
    const isOut = order.status === 'shipped' || order.status === 'delivered';
    return event === 'cancel' && isOut ? 'order_shipped' : 'wrong_status';
  }
  if (order.status === 'awaiting_payment' && event !== 'cancel' && hasExpired(order.createdAt, now)) {
    return 'expired';
  }
  return undefined;
}
