import { sql } from 'kysely';
import { piecesInShop } from '../stock';
import type { Checks } from './money-and-stock-checks';

export const custodyChecks: Checks = {
  'No more pieces are on their way back, or lost, than the shop counts on': sql`
    select id from sarees where id in (select "sareeId" from pieces_out) and ${piecesInShop} < 0
    union select "sareeId" from pieces_out where "ownerId" is not null and state in ('out', 'back')`,

  'Every piece that a visit did not sell is on its way back, back, damaged or missing': sql`
    select "bookingId" as id from booking_pieces as piece join bookings on bookings.id = "bookingId"
    where "finishedOn" is not null and kept = 0 and not exists (
      select 1 from pieces_out where pieces_out."sareeId" = piece."sareeId" and pieces_out."bookingId" = bookings.id)`,

  'A closing covers exactly the cash that its stylist recorded, and explains any difference': sql`
    select id from closings
    where ("countedPaise" <> "recordedPaise" and note is null) or "recordedPaise" <> (
      select coalesce(sum("amountPaise"), 0) from payments
      where method = 'cash' and "ownerType" = 'booking_balance' and "closingId" = closings.id
        and payments."actorId" = closings."stylistId")`,
};
