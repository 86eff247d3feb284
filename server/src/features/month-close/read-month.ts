import { upcomingStatuses } from '@home-saree/domain/rules/booking-status';
import { indiaInstant, inIndia } from '@home-saree/domain/rules/india-time';
import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../../core/db/database';
import { isPublished } from '../catalog';

/** Each visit's amount at the start of a day: what it is today, less everything that has changed it since. */
function rolledBack(db: Db, amounts: RawBuilder<unknown>) {
  return db
    .selectFrom(sql<{ id: string; paise: number }>`(${amounts})`.as('amounts'))
    .innerJoin('bookings', 'bookings.id', 'amounts.id')
    .innerJoin('users', 'users.id', 'bookings.userId')
    .select(['number', 'users.name', sql<number>`sum(paise)`.as('paise')])
    .groupBy(['number', 'users.name'])
    .having(sql`sum(paise)`, '<>', 0)
    .orderBy('number')
    .execute();
}

const duesOn = (db: Db, day: string) =>
  rolledBack(
    db,
    sql`select id, "balancePaise" - "balancePaidPaise" as paise from bookings where status = 'awaiting_balance'
      union all select "ownerId", case kind when 'invoice' then -"totalPaise" else "totalPaise" end from documents
        where "issuedOn" >= ${day} and kind in ('invoice', 'credit_note')
      union all select "ownerId", case entry when 'refunded' then -paise else paise end from books
        where day >= ${day} and entry in ('paid', 'deposit_applied', 'written_off', 'refunded')`,
  );

const depositsOn = (db: Db, day: string) =>
  rolledBack(
    db,
    sql`select id, "depositPaise" as paise from bookings where status in (${sql.join(upcomingStatuses)})
      union all select "ownerId", case entry when 'deposit_received' then -paise else paise end from books
        where day >= ${day} and entry like 'deposit%'`,
  );

/** What the shop owned: on the rack or in a suitcase. */
function stockOn(db: Db, day: string) {
  const owned = sql`in ('rack', 'suitcase')`;
  return db
    .selectFrom(
      sql<{ id: string; qty: number }>`(
        select id, stock as qty from sarees where stock > 0
        union all select "sareeId", 1 from booking_pieces join bookings on bookings.id = "bookingId"
          where status in (${sql.join(upcomingStatuses)})
        union all select "sareeId", case when "toPlace" ${owned} then -qty else qty end from stock_moves
          where at >= ${indiaInstant(day)} and ("toPlace" ${owned}) <> ("fromPlace" ${owned}))`.as('counts'),
    )
    .innerJoin('sarees', 'sarees.id', 'counts.id')
    .select(['sku', 'name', 'fabric', 'hsn', 'gstRate', 'pricePaise', sql<number>`sum(qty)`.as('qty')])
    .where(isPublished)
    .groupBy('sarees.id')
    .having(sql`sum(qty)`, '<>', 0)
    .orderBy('skuKey')
    .execute();
}

export async function readMonth(db: Db, month: string) {
  const first = `${month}-01`;
  const next = inIndia(indiaInstant(first)).add(1, 'month').format('YYYY-MM-DD');
  return {
    papers: await db
      .selectFrom('documents')
      .selectAll()
      .where('issuedOn', '>=', first)
      .where('issuedOn', '<', next)
      .orderBy('series')
      .orderBy('serial')
      .execute(),
    entries: await db
      .selectFrom('books')
      .leftJoin('payments', 'payments.id', 'books.paymentId')
      .leftJoin('orders', 'orders.id', 'books.ownerId')
      .leftJoin('bookings', 'bookings.id', 'books.ownerId')
      .select([
        'day',
        'entry',
        'paise',
        'method',
        'providerRef',
        'orders.number as orderNumber',
        'bookings.number as visitNumber',
      ])
      .where('day', '>=', first)
      .where('day', '<', next)
      .orderBy('day')
      .orderBy('books.id')
      .execute(),
    dues: { opening: await duesOn(db, first), closing: await duesOn(db, next) },
    deposits: { opening: await depositsOn(db, first), closing: await depositsOn(db, next) },
    stock: await stockOn(db, next),
  };
}

export type Month = Awaited<ReturnType<typeof readMonth>>;
