import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { testShop } from './support/test-shop';

test.each([
  ['update sarees set stock = stock + 1', 'Stock equals its ledger'],
  ['delete from booking_pieces', 'Every piece received'],
  ['update booking_pieces set kept = 1', 'Only a paid visit has a suitcase'],
  ['update slots set booked = 0', 'A slot counts its paid holders'],
  ['update order_lines set "pricePaise" = 1', 'Totals and balances'],
  ['update orders set "deliveryPaise" = -1', 'Money is whole'],
  ['update payments set applied = 0', 'Every payment that arrived'],
  ['update bookings set "depositPaise" = 1', 'What was billed'],
  ["update orders set status = 'cancelled'", 'A cancelled record refunds'],
  ["update history set event = 'deliver' where event = 'pay'", 'History follows'],
  ['update bookings set "stylistLat" = 12', 'A position exists only'],
  ['update addresses set "isDefault" = 0', 'exactly one default'],
  ["insert into saree_photos select id, id, 0, '' from sarees", 'photos exist'],
])('the audit catches: %s', async (damage, check) => {
  const shop = await testShop({ audited: false });
  const her = await shop.shopper();
  await shop.paidOrder(her);
  await shop.assignedBooking(her);
  expect(await shop.audit()).toEqual([]);
  await sql.raw(damage).execute(shop.database.writes);
  expect(await shop.audit()).toContainEqual({
    check: expect.stringContaining(check),
    ids: expect.arrayContaining([expect.any(String)]),
  });
});
