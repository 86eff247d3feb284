import type { Person } from '@home-saree/domain/contract';
import type { Instant } from '@home-saree/domain/rules/india-time';
import { normalisePhone } from '@home-saree/domain/rules/patterns';
import type { Db } from '../../core/db/database';
import { startsWith } from '../../core/db/starts-with';
import type { Caller } from '../../core/http/handlers';
import { nameWords } from '../accounts';
import { toBookings, visibleBookings } from '../bookings';
import { ordersOf, toOrders } from '../orders';

const shown = 20;

function byPhone(db: Db, digits: string): Promise<Person[]> {
  return db
    .selectFrom('users')
    .select(['id', 'name', 'phone'])
    .where(startsWith('phone', digits))
    .orderBy('phone')
    .limit(shown + 1)
    .execute();
}

async function byName(db: Db, typed: string): Promise<Person[]> {
  // The longest word is likely the rarest, so it leads.
  const [first, ...others] = nameWords(typed).sort((a, b) => b.length - a.length);
  if (!first) return [];
  const rows = await db
    .selectFrom('name_words')
    .innerJoin('users', 'users.id', 'name_words.userId')
    .select(['id', 'name', 'phone'])
    .where(startsWith('name_words.word', first))
    // A word has only letters, so nothing in it is a wildcard.
    .where((eb) => eb.and(others.map((word) => eb('allWords', 'like', `% ${word}%`))))
    .orderBy('name_words.word')
    .limit(2 * shown)
    .execute();
  return [...new Map(rows.map((row) => [row.id, row])).values()];
}

export async function find(db: Db, typed: string, caller: Caller, now: Instant) {
  // "Order 1042", "#1042" and "+91 98450" all count by their digits.
  const digits = /\p{Nd}/u.test(typed) ? normalisePhone(typed.replace(/^\s*\+91|[\p{L}#]/gu, '')) : '';
  const isNumber = /^\d{1,15}$/.test(digits);
  const people = await (isNumber ? byPhone(db, digits) : byName(db, typed));
  const number = isNumber ? Number(digits) : 0;
  return {
    people: people.slice(0, shown),
    hasMorePeople: people.length > shown,
    orders: await toOrders(db, await ordersOf(db).where('number', '=', number).execute(), caller),
    bookings: await toBookings(
      db,
      await visibleBookings(db).where('number', '=', number).execute(),
      caller,
      now,
    ),
  };
}
