import { upcomingStatuses } from '@home-saree/domain/rules/booking-status';
import { orderTransitions } from '@home-saree/domain/rules/order-status';
import type { Db } from '../../core/db/database';

export const ordersToShip = (db: Db, sareeId: string) =>
  db
    .selectFrom('orders')
    .innerJoin('order_lines', 'order_lines.orderId', 'orders.id')
    .where('sareeId', '=', sareeId)
    .where('status', 'in', orderTransitions.ship.from);

export const visitsPackedWith = (db: Db, sareeId: string) =>
  db
    .selectFrom('bookings')
    .innerJoin('booking_pieces', 'booking_pieces.bookingId', 'bookings.id')
    .where('sareeId', '=', sareeId)
    .where('status', 'in', upcomingStatuses);
