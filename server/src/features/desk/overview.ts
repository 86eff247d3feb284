import type { Overview } from '@home-saree/domain/contract';
import { after, indiaDate, type Instant } from '@home-saree/domain/rules/india-time';
import { sumOf } from '@home-saree/domain/rules/money';
import { sql } from 'kysely';
import type { Db } from '../../core/db/database';
import { groupBy } from '../../core/group-by';
import { withFirstPhoto } from '../photos';

const oftenFrom = 2;
const shown = 10;

function visitsByDayAndStylist(db: Db, from: string) {
  const visits = db
    .selectFrom('bookings')
    .leftJoin('booking_pieces as piece', (join) =>
      join.onRef('piece.bookingId', '=', 'bookings.id').on('kept', '=', 1).on('returned', '=', 0),
    )
    .select([
      'finishedOn',
      'carrierId',
      sql<number>`coalesce(sum("pricePaise" - "discountPaise"), 0)`.as('paise'),
    ])
    .where('finishedOn', '>=', from)
    .groupBy(['finishedOn', 'bookings.id']);
  return db
    .selectFrom(visits.as('visits'))
    .innerJoin('users', 'users.id', 'visits.carrierId')
    .select(['finishedOn', 'users.id', 'users.name'])
    .select([
      sql<number>`count(*)`.as('visits'),
      sql<number>`count(nullif(paise, 0))`.as('sales'),
      sql<number>`sum(paise)`.as('paise'),
    ])
    .groupBy(['finishedOn', 'users.id'])
    .execute();
}

function neverKept(db: Db, from: string, to: string) {
  const carried = db
    .selectFrom('bookings')
    .innerJoin('booking_pieces', 'booking_pieces.bookingId', 'bookings.id')
    .select(['sareeId', sql<number>`count(*)`.as('carried')])
    .where('finishedOn', '>=', from)
    // With both ends, SQLite starts from these days rather than from every piece ever carried.
    .where('finishedOn', '<=', to)
    .groupBy('sareeId')
    .having(sql`count(*)`, '>=', oftenFrom)
    .having(sql`sum(kept)`, '=', 0);
  return db
    .selectFrom(carried.as('pieces'))
    .innerJoin('sarees', 'sarees.id', 'pieces.sareeId')
    .select(['sareeId', 'sku', 'name', 'pricePaise', 'carried'])
    .orderBy('carried', 'desc')
    .orderBy('sareeId')
    .limit(shown)
    .execute();
}

export async function overview(db: Db, dayCount: number, now: Instant): Promise<Overview> {
  const dates = Array.from({ length: dayCount }, (_, day) =>
    indiaDate(after(now, day + 1 - dayCount, 'day')),
  );
  const [from = ''] = dates;
  const orders = await db
    .selectFrom('orders')
    .select(['soldOn', 'channel', sql<number>`sum("totalPaise" - "returnedPaise")`.as('paise')])
    .where('soldOn', '>=', from)
    .groupBy(['soldOn', 'channel'])
    .execute();
  const visits = await visitsByDayAndStylist(db, from);

  const sold = groupBy(
    [...orders, ...visits.map(({ finishedOn, paise }) => ({ soldOn: finishedOn, channel: 'visit', paise }))],
    ({ soldOn, channel }) => `${soldOn} ${channel}`,
  );
  const visitsOf = groupBy(visits, ({ id }) => id);
  return {
    days: dates.map((date) => {
      const by = (channel: string) => sumOf(sold(`${date} ${channel}`), (row) => row.paise);
      return { date, app: by('app'), phone: by('phone'), counter: by('counter'), visit: by('visit') };
    }),
    stylists: [...new Map(visits.map(({ id, name }) => [id, name]))]
      .map(([id, name]) => {
        const total = (column: 'visits' | 'sales' | 'paise') => sumOf(visitsOf(id), (row) => row[column]);
        return { id, name, visits: total('visits'), sales: total('sales'), keptPaise: total('paise') };
      })
      .sort((a, b) => b.keptPaise - a.keptPaise),
    neverKept: await withFirstPhoto(db, await neverKept(db, from, indiaDate(now))),
  };
}
