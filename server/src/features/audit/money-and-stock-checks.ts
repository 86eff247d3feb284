import { upcomingStatuses } from '@home-saree/domain/rules/booking-status';
import { limits } from '@home-saree/domain/rules/limits';
import { sql, type RawBuilder } from 'kysely';

// Each query gives the ids that break its rule. It is SQL that both databases accept.
export type Checks = Record<string, RawBuilder<{ id: string }>>;

const ledger = (place: string) => sql`(
  select coalesce(sum(case when "toPlace" = ${place} then qty when "fromPlace" = ${place} then -qty else 0 end), 0)
  from stock_moves where "sareeId" = sarees.id)`;

const applied = (ownerType: string, table: string) => sql`(
  select coalesce(sum("amountPaise"), 0) from payments
  where "ownerId" = ${sql.ref(`${table}.id`)} and "ownerType" = ${ownerType} and applied = 1)`;

const pieces = sql`from booking_pieces join bookings on bookings.id = "bookingId"`;
const isUpcoming = sql`bookings.status in (${sql.join(upcomingStatuses)})`;
const isFinished = sql`bookings.status in ('awaiting_balance', 'completed')`;
// One that was wholly returned still stands: it was sold, and its place in the slot was used.
const isCancelled = sql`(orders.status = 'cancelled' or orders."cancelReason" is not null)`;
const orderStands = sql`orders.status <> 'awaiting_payment' and not ${isCancelled}`;
const bookingStands = sql`bookings.status not in ('awaiting_deposit', 'cancelled')`;
const keptPaise = sql`(select coalesce(sum("pricePaise" - "discountPaise"), 0) from booking_pieces where "bookingId" = bookings.id and kept = 1)`;
const refunded = (reason: string, table: string) => sql`(
  select coalesce(sum("amountPaise"), 0) from refunds where "ownerId" = ${sql.ref(`${table}.id`)} and reason = ${reason})`;
const duePaise = sql`("balancePaise" - "balancePaidPaise" - "writtenOffPaise")`;

const moneyColumns = {
  sarees: ['pricePaise'],
  orders: ['subtotalPaise', 'deliveryPaise', 'discountPaise', 'totalPaise', 'returnedPaise'],
  bookings: ['depositPaise', 'balancePaise', 'balancePaidPaise', 'writtenOffPaise'],
  payments: ['amountPaise', 'refundingPaise'],
  refunds: ['amountPaise'],
};
const badAmounts = Object.entries(moneyColumns).flatMap(([table, columns]) =>
  columns.map((name) => {
    const column = sql.ref(name);
    return sql`select id from ${sql.table(table)} where ${column} < 0 or ${column} <> cast(${column} as bigint)`;
  }),
);

export const moneyAndStockChecks: Checks = {
  'Money is whole and not negative': sql`${sql.join(badAmounts, sql` union `)}`,

  'Stock equals its ledger': sql`select id from sarees where stock < 0 or stock <> ${ledger('rack')}`,

  'Every piece received is in stock, in a suitcase, sold or written off': sql`
    select id from sarees
    left join (select "sareeId", sum(qty) as qty from (
      select "sareeId", qty - "returnedQty" as qty from order_lines join orders on orders.id = "orderId" where ${orderStands}
      union all select "sareeId", 1 ${pieces} where kept = 1 and returned = 0
    ) as sales group by "sareeId") as sold on sold."sareeId" = sarees.id
    where ${ledger('sold')} <> coalesce(sold.qty, 0) or ${ledger('written_off')} < 0
      or ${ledger('suitcase')} <> (select count(*) ${pieces} where "sareeId" = sarees.id and ${isUpcoming})`,

  'Only a paid visit has a suitcase, within its size, and only a finished one has kept pieces': sql`
    select bookings.id ${pieces} group by bookings.id, bookings.status
    having count(*) > ${limits.suitcasePieces} or not (${bookingStands}) or (sum(kept) > 0 and not (${isFinished}))`,

  'A slot counts its paid holders and is not over capacity': sql`
    select id from slots where booked > capacity or booked <>
      (select count(*) from orders where "slotId" = slots.id and ${orderStands}) +
      (select count(*) from bookings where "slotId" = slots.id and ${bookingStands})`,

  'Totals and balances follow from their lines': sql`
    select id from orders where "totalPaise" <> "subtotalPaise" - "discountPaise" + "deliveryPaise"
      or "discountPaise" <> (select coalesce(sum("discountPaise"), 0) from order_lines where "orderId" = orders.id)
      or "subtotalPaise" <> (select coalesce(sum("pricePaise" * qty), 0) from order_lines where "orderId" = orders.id)
    union select id from bookings
    where "balancePaise" <> case when ${keptPaise} > "depositPaise" then ${keptPaise} - "depositPaise" else 0 end`,

  'Every payment that arrived is applied or refunded, and never refunded beyond itself': sql`
    select id from (
      select payments.*,
        (select coalesce(sum("amountPaise"), 0) from refunds
          where "ownerId" = payments."ownerId" and "paymentId" = payments.id) as owed,
        (select coalesce(sum("amountPaise"), 0) from refunds
          where "ownerId" = payments."ownerId" and "paymentId" = payments.id and state = 'succeeded') as repaid
      from payments) as totals
    where owed <> "refundingPaise" or owed > "amountPaise" or (state = 'refunded') <> (repaid = "amountPaise")
      or (state in ('pending', 'refused') and (applied = 1 or owed > 0))
      or (state in ('authorised', 'refunded') and applied = 0 and owed <> "amountPaise")`,

  'What was billed is paid, still due or written off': sql`
    select id from orders
    where (${orderStands} and ${applied('order', 'orders')} <> "totalPaise")
      or (status = 'awaiting_payment' and ${applied('order', 'orders')} > 0)
    union select id from bookings
    where (${bookingStands} and ${applied('booking_deposit', 'bookings')} <> "depositPaise")
      or (status = 'awaiting_deposit' and ${applied('booking_deposit', 'bookings')} > 0)
      or ${applied('booking_balance', 'bookings')} - ${refunded('taken_back', 'bookings')} <> "balancePaidPaise"
      or ${duePaise} < 0 or (${duePaise} > 0) <> (status = 'awaiting_balance')`,

  'A return refunds what was paid for its pieces': sql`
    select id from orders where "returnedPaise" <> ${refunded('returned', 'orders')}
    union select "orderId" from order_lines where "returnedQty" not between 0 and qty
    union select id from bookings where ${refunded('returned', 'bookings')} <> (
      select coalesce(sum("pricePaise" - "discountPaise" - "writtenOffPaise"), 0) from booking_pieces
      where "bookingId" = bookings.id and returned = 1)`,

  'A cancelled record refunds all that it took, unless it was cancelled late': sql`
    select "ownerId" as id from payments where applied = 1 and "refundingPaise" < "amountPaise" and "ownerId" in (
      select id from orders where ${isCancelled}
      union all select id from bookings where status = 'cancelled' and "cancelReason" <> 'late_request')`,
};
