import { after, type Instant } from './india-time';

export const slotKinds = ['delivery', 'visit'] as const;
export type SlotKind = (typeof slotKinds)[number];

const bookableDays = 14;

interface Places {
  capacity: number;
  booked: number;
  closed: boolean;
}

/** The first and last start that a shopper may choose. */
export function bookableWindow(now: Instant) {
  return { from: after(now, 24, 'hour'), to: after(now, bookableDays, 'day') };
}

export function placesLeft(slot: Places): number {
  return slot.closed ? 0 : slot.capacity - slot.booked;
}

export function whyNoPlace(slot: Places) {
  if (slot.closed) return 'slot_closed';
  return placesLeft(slot) > 0 ? undefined : 'slot_full';
}

export function whyNotBookable(slot: Places & { startsAt: Instant }, now: Instant, by: 'shopper' | 'staff') {
  if (slot.startsAt <= now) return 'slot_past';
  if (by === 'shopper') {
    const window = bookableWindow(now);
    if (slot.startsAt < window.from) return 'slot_too_soon';
    if (slot.startsAt > window.to) return 'slot_too_far';
  }
  return whyNoPlace(slot);
}
