import { upcomingStatuses } from '@home-saree/domain/rules/booking-status';
import { sql } from 'kysely';
import type { Checks } from './money-and-stock-checks';

/** The records whose amounts, from all of these queries of `id, paise`, do not come to nothing. */
const unbalanced = (...amounts: unknown[]) =>
  sql<{
    id: string;
  }>`select id from (${sql.join(amounts, sql` union all `)}) as amounts group by id having sum(paise) <> 0`;

const books = (sign: 1 | -1, ...entries: string[]) =>
  sql`select "ownerId" as id, ${sql.lit(sign)} * paise as paise from books where entry in (${sql.join(entries)})`;

const papers = (sign: 1 | -1, kind: string) =>
  sql`select "ownerId" as id, ${sql.lit(sign)} * "totalPaise" as paise from documents where kind = ${kind}`;

export const paperChecks: Checks = {
  'Invoices less credit notes equal money applied, plus dues and write-offs': unbalanced(
    papers(1, 'invoice'),
    papers(-1, 'credit_note'),
    books(-1, 'paid', 'deposit_applied', 'written_off'),
    books(1, 'refunded'),
    sql`select id, "balancePaidPaise" + "writtenOffPaise" - "balancePaise" from bookings`,
  ),

  'The books hold every payment and every refund': sql`
    ${unbalanced(
      books(1, 'paid', 'deposit_received', 'stray_received'),
      sql`select "ownerId", -"amountPaise" from payments where state in ('authorised', 'refunded')`,
    )} union ${unbalanced(books(1, 'refunded', 'deposit_refunded', 'stray_refunded'), sql`select "ownerId", -"amountPaise" from refunds`)}`,

  'Every deposit has a receipt, and is held, applied, forfeited or refunded': unbalanced(
    papers(1, 'receipt'),
    books(-1, 'deposit_applied', 'deposit_forfeited', 'deposit_refunded'),
    sql`select id, -"depositPaise" from bookings where status in (${sql.join(upcomingStatuses)})`,
  ),

  'Every paper adds up, and every trip has a challan': sql`
    select id from documents
    where "totalPaise" <> "taxablePaise" + "cgstPaise" + "sgstPaise" + "igstPaise" or "cgstPaise" <> "sgstPaise"
      or ("igstPaise" <> 0 and "cgstPaise" <> 0)
    union select "ownerId" from history where event = 'start_trip' group by "ownerId"
    having count(*) > (select count(*) from documents where documents."ownerId" = history."ownerId" and kind = 'challan')`,

  'Each series of papers runs from 1 with no gap or repeat': sql`
    select name as id from counters
    left join (select series, count(distinct serial) as count, max(serial) as last from documents group by series) as issued
      on series = name
    where name like '%/%' and (coalesce(issued.count, 0) <> value or coalesce(issued.last, 0) <> value)`,
};
