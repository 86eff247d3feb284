import type { Booking, Order } from '@home-saree/domain/contract';
import { Timeline } from '@/ui/timeline';
import { bookingSteps, orderSteps } from './timeline-steps';

export function OrderTimeline({ order }: { order: Order }) {
  return <Timeline steps={orderSteps(order)} />;
}

export function BookingTimeline({ booking }: { booking: Booking }) {
  return <Timeline steps={bookingSteps(booking)} />;
}
