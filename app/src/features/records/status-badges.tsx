import type { BookingStatus } from '@home-saree/domain/rules/booking-status';
import type { OrderStatus } from '@home-saree/domain/rules/order-status';
import { t } from '@home-saree/domain/text';
import { Badge } from '@/ui/badge';
import type { StatusTone } from '@/ui/tokens';

const tones: Record<OrderStatus | BookingStatus, StatusTone> = {
  awaiting_payment: 'warning',
  awaiting_deposit: 'warning',
  awaiting_balance: 'warning',
  paid: 'info',
  packed: 'info',
  confirmed: 'info',
  assigned: 'info',
  shipped: 'primary',
  on_the_way: 'primary',
  in_progress: 'primary',
  delivered: 'success',
  completed: 'success',
  cancelled: 'neutral',
  refunded: 'neutral',
};

export function OrderBadge({ status }: { status: OrderStatus }) {
  return <Badge label={t(`words.orderStatus.${status}`)} tone={tones[status]} />;
}

export function BookingBadge({ status }: { status: BookingStatus }) {
  return <Badge label={t(`words.bookingStatus.${status}`)} tone={tones[status]} />;
}

export function ReturnedBadge({ count = 0 }: { count?: number }) {
  return count > 0 && <Badge label={t('orders.returned', { count })} />;
}
