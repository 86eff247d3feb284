import type { Booking } from '@home-saree/domain/contract';
import { bookingAllows } from '@home-saree/domain/rules/booking-status';
import { balancePaise, sumOf } from '@home-saree/domain/rules/money';
import { api } from '@/lib/api';

/** What a stylist can do without signal. */
export type Step = { bookingId: string } & (
  | { kind: 'arrive' }
  | { kind: 'finish'; keptSareeIds: string[] }
  | { kind: 'cash'; amountPaise: number; dueBeforePaise: number }
);

/** Sending it again with the same key changes nothing. */
export function sendStep(step: Step, idempotencyKey: string): Promise<unknown> {
  const call = { params: { id: step.bookingId }, idempotencyKey };
  switch (step.kind) {
    case 'arrive':
      return api('POST /bookings/:id/arrive', call);
    case 'finish':
      return api('POST /bookings/:id/finish', { ...call, body: { keptSareeIds: step.keptSareeIds } });
    case 'cash': {
      const { bookingId: ownerId, amountPaise } = step;
      return api('POST /payments', {
        idempotencyKey,
        body: { ownerType: 'booking_balance', ownerId, method: 'cash', amountPaise },
      });
    }
  }
}

const owing = (duePaise: number) =>
  ({ duePaise, status: duePaise > 0 ? 'awaiting_balance' : 'completed' }) as const;

function withStep(visit: Booking, step: Step): Booking {
  if (step.kind === 'arrive')
    return bookingAllows(visit.status, 'arrive') ? { ...visit, status: 'in_progress' } : visit;
  if (step.kind === 'cash') {
    // The shop may have counted it already, with its answer lost, so it is never taken off twice.
    return bookingAllows(visit.status, 'pay_balance')
      ? { ...visit, ...owing(Math.min(visit.duePaise, step.dueBeforePaise - step.amountPaise)) }
      : visit;
  }
  if (!bookingAllows(visit.status, 'finish')) return visit;
  const pieces = visit.pieces.map((piece) => ({ ...piece, kept: step.keptSareeIds.includes(piece.sareeId) }));
  const keptPaise = sumOf(pieces, (piece) => (piece.kept ? piece.pricePaise : 0));
  const balance = balancePaise(keptPaise, visit.depositPaise);
  return {
    ...visit,
    ...owing(balance),
    pieces,
    keptSareeIds: step.keptSareeIds,
    keptPaise,
    balancePaise: balance,
  };
}

/** The visit as it will be once the shop has these steps. */
export function withSteps(visit: Booking, steps: readonly Step[]): Booking {
  return steps.filter((step) => step.bookingId === visit.id).reduce(withStep, visit);
}
