import type { Booking, Order } from '@home-saree/domain/contract';
import { formatMoment, t } from '@home-saree/domain/text';
import type { TimelineStep } from '@/ui/timeline';

/** What has happened, then what usually follows the present status. */
function stepsOf<Status extends string>(
  history: { status: Status; at: string }[],
  usualPath: readonly Status[],
  labelOf: (status: Status, isPast: boolean) => string,
): TimelineStep[] {
  const present = history.at(-1)?.status;
  const ahead = present && usualPath.includes(present) ? usualPath.slice(usualPath.indexOf(present) + 1) : [];
  const past = history.map(({ status, at }, index): TimelineStep => {
    const isPresent = index === history.length - 1;
    const state = status === 'cancelled' ? 'stopped' : isPresent && ahead.length > 0 ? 'current' : 'done';
    return { label: labelOf(status, !isPresent), detail: formatMoment(at), state };
  });
  return [
    ...past,
    ...ahead.map((status): TimelineStep => ({ label: labelOf(status, false), state: 'upcoming' })),
  ];
}

export function orderSteps({ history }: Order): TimelineStep[] {
  return stepsOf(history, ['awaiting_payment', 'paid', 'packed', 'shipped', 'delivered'], (status, isPast) =>
    isPast && status === 'awaiting_payment' ? t('orders.steps.ordered') : t(`words.orderStatus.${status}`),
  );
}

export function bookingSteps({ history, status: present }: Booking): TimelineStep[] {
  // Not every visit leaves a balance, so that step is not promised ahead.
  const balance = present === 'awaiting_balance' ? [present] : [];
  const path = [
    'awaiting_deposit',
    'confirmed',
    'assigned',
    'on_the_way',
    'in_progress',
    ...balance,
    'completed',
  ] as const;
  return stepsOf(history, path, (status, isPast) => {
    if (isPast && status === 'awaiting_deposit') return t('orders.steps.requested');
    if (isPast && status === 'in_progress') return t('orders.steps.arrived');
    if (isPast && status === 'awaiting_balance') return t('orders.steps.chosen');
    return t(`words.bookingStatus.${status}`);
  });
}
