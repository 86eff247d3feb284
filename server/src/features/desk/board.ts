import type { AddressSnapshot, BoardVisit } from '@home-saree/domain/contract';
import { indiaInstant } from '@home-saree/domain/rules/india-time';
import type { Db } from '../../core/db/database';

export async function boardOf(db: Db, date: string): Promise<BoardVisit[]> {
  const rows = await db
    .selectFrom('bookings')
    .innerJoin('slots', 'slots.id', 'bookings.slotId')
    .innerJoin('users as shopper', 'shopper.id', 'bookings.userId')
    .leftJoin('users as stylist', 'stylist.id', 'bookings.stylistId')
    .select(['bookings.id', 'number', 'status', 'addressSnapshot', 'stylistId', 'date', 'start', 'end'])
    .select(['shopper.name', 'stylist.name as stylistName'])
    .select((eb) =>
      eb
        .selectFrom('booking_pieces')
        .select(eb.fn.countAll<number>().as('count'))
        .whereRef('bookingId', '=', 'bookings.id')
        .as('packedCount'),
    )
    .where('bookings.startsAt', '>=', indiaInstant(date))
    .where('bookings.startsAt', '<=', indiaInstant(date, '23:59'))
    .where('status', 'not in', ['awaiting_deposit', 'cancelled'])
    .orderBy('bookings.startsAt')
    .orderBy('end')
    .orderBy('number')
    .execute();
  return rows.map((row) => {
    const { pin, recipient } = JSON.parse(row.addressSnapshot) as AddressSnapshot;
    return { ...row, slot: row, pin, name: row.name || recipient, packedCount: row.packedCount ?? 0 };
  });
}
