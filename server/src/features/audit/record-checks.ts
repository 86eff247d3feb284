import { bookingTransitions } from '@home-saree/domain/rules/booking-status';
import { limits } from '@home-saree/domain/rules/limits';
import { orderTransitions } from '@home-saree/domain/rules/order-status';
import { legalSteps, type Transitions } from '@home-saree/domain/rules/transitions';
import { sql } from 'kysely';
import type { Checks } from './money-and-stock-checks';

function brokenHistories(table: 'orders' | 'bookings', transitions: Transitions<string>) {
  const legal = legalSteps(transitions).map(({ from = '', event, to }) => `${from}>${event}>${to}`);
  return sql`
    select id from ${sql.table(table)} as record
    where status <> coalesce((select status from history where "ownerId" = record.id order by seq desc limit 1), '')
    union select step."ownerId" from history as step
    join ${sql.table(table)} as record on record.id = step."ownerId"
    left join history as earlier on earlier."ownerId" = step."ownerId" and earlier.seq = step.seq - 1
    where coalesce(earlier.status, '') || '>' || step.event || '>' || step.status not in (${sql.join(legal)})`;
}

export const recordChecks: Checks = {
  'History follows the allowed steps and ends at the present status': sql`
    ${brokenHistories('orders', orderTransitions)} union ${brokenHistories('bookings', bookingTransitions)}
    union select id from bookings where "rescheduleCount" > ${limits.reschedules}`,

  'A position exists only during a trip, and a stylist has one trip': sql`
    select id from bookings
    where status <> 'on_the_way' and ("stylistLat" is not null or "stylistLng" is not null or "positionAt" is not null)
    union select "stylistId" from bookings where status = 'on_the_way' group by "stylistId" having count(*) > 1`,

  'A shopper with addresses has exactly one default': sql`
    select "userId" as id from addresses group by "userId" having sum("isDefault") <> 1`,
};
