import { concerns, type Concern, type Waiting } from '@home-saree/domain/contract';
import { after, indiaDate, indiaInstant, inIndia, type Instant } from '@home-saree/domain/rules/india-time';
import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../../core/db/database';

const shown = 20;
// What is due later than this can wait, and would bury what cannot.
const daysAhead = 2;

type Fragment = RawBuilder<unknown>;
const noAmount = sql`cast(null as bigint)`;

function records(
  table: 'orders' | 'bookings',
  condition: Fragment,
  amount: Fragment = noAmount,
  join: Fragment = sql``,
) {
  return sql`
    select ${sql.lit(table === 'orders' ? 'order' : 'booking')} as record, owner.id, owner.number, owner."userId",
      owner."startsAt", ${amount} as "amountPaise"
    from ${sql.table(table)} as owner ${join} where ${condition}`;
}

/** The orders and bookings that have a row in another table. */
function owners(table: string, condition: Fragment, amount: Fragment = sql`item."amountPaise"`) {
  const join = sql`join ${sql.table(table)} as item on item."ownerId" = owner.id`;
  return sql`${records('orders', condition, amount, join)} union all ${records('bookings', condition, amount, join)}`;
}

function queries(now: Instant): Record<Concern, Fragment> {
  const today = indiaDate(now);
  const isSoon = sql`owner."startsAt" <= ${indiaInstant(indiaDate(after(now, daysAhead, 'day')), '23:59')}`;
  const hasEnded = sql`owner."startsAt" < ${now} and exists (select 1 from slots where slots.id = owner."slotId"
    and (date < ${today} or "end" <= ${inIndia(now).format('HH:mm')}))`;
  const beforeTrip = sql`status in ('confirmed', 'assigned')`;
  return {
    lost_piece: owners('pieces_out', sql`item."ownerId" is not null`, noAmount),
    refused_step: owners('refused_steps', sql`"settledBy" is null`),
    overdue: sql`${records('bookings', sql`${beforeTrip} and "startsAt" < ${now}`)}
      union all ${records('bookings', sql`status in ('on_the_way', 'in_progress') and ${hasEnded}`)}`,
    complaint: owners('complaints', sql`reply is null`, noAmount),
    unassigned: records('bookings', sql`status = 'confirmed' and ${isSoon}`),
    unpacked: records(
      'bookings',
      sql`${beforeTrip} and ${isSoon} and not exists (select 1 from booking_pieces where "bookingId" = owner.id)`,
    ),
    to_ship: records('orders', sql`status in ('paid', 'packed')`),
    undelivered: records('orders', sql`status = 'shipped' and ${hasEnded}`),
    unpaid: records('bookings', sql`status = 'awaiting_balance'`, sql`"balancePaise" - "balancePaidPaise"`),
    refund_failed: owners('refunds', sql`item.state = 'failed'`),
    refund_stuck: owners(
      'refunds',
      sql`item.state = 'pending' and "byHand" = 0 and (stuck = 1 or item."createdAt" < ${after(now, -7, 'day')})`,
    ),
    unanswered: owners(
      'payments',
      sql`"checkAt" is not null and "unansweredSince" <= ${after(now, -1, 'hour')}`,
    ),
    refund_by_hand: owners('refunds', sql`item.state = 'pending' and "byHand" = 1`),
    mismatch: owners(
      'payments',
      sql`"mismatchPaise" is not null and item.state in ('pending', 'refused') and item."createdAt" > ${after(now, -7, 'day')}`,
      sql`"mismatchPaise"`,
    ),
  };
}

export async function needsAttention(db: Db, now: Instant) {
  const all = queries(now);
  const groups = [];
  for (const concern of concerns) {
    const first = await db
      .selectFrom(sql<Omit<Waiting, 'name'> & { userId: string }>`(${all[concern]})`.as('waiting'))
      .leftJoin('users', 'users.id', 'waiting.userId')
      .selectAll('waiting')
      .select(['users.name', sql<number>`count(*) over ()`.as('count')])
      .orderBy('startsAt')
      .orderBy('number')
      .limit(shown)
      .execute();
    if (first[0]) groups.push({ concern, count: first[0].count, first });
  }
  return groups;
}
