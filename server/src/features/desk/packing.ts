import type { Booking, SareeLine } from '@home-saree/domain/contract';
import { upcomingStatuses } from '@home-saree/domain/rules/booking-status';
import { sumOf } from '@home-saree/domain/rules/money';
import type { Db } from '../../core/db/database';
import { isPublished, suitsOccasion } from '../catalog';
import { withFirstPhoto } from '../photos';

const suggested = 6;
const candidates = 60;

/** Other visits that have, or wish for, a piece that this one has or wishes for, when there are too few. */
export async function rivalsOf(db: Db, booking: Booking) {
  const sareeIds = [...booking.preferredSareeIds, ...booking.packedSareeIds];
  if (sareeIds.length === 0) return [];
  const claims = (table: 'booking_wishes' | 'booking_pieces') =>
    db
      .selectFrom(db.selectFrom(table).select(['bookingId', 'sareeId']).as('claim'))
      .innerJoin('bookings', 'bookings.id', 'claim.bookingId')
      .innerJoin('slots', 'slots.id', 'bookings.slotId')
      .innerJoin('sarees', 'sarees.id', 'claim.sareeId')
      .select(['claim.sareeId', 'number', 'date', 'start', 'end', 'stock'])
      .where('claim.sareeId', 'in', sareeIds)
      .where('status', 'in', upcomingStatuses)
      .orderBy('bookings.startsAt')
      .execute();
  const packed = await claims('booking_pieces');
  const waiting = (await claims('booking_wishes')).filter(
    (wish) => !packed.some(({ sareeId, number }) => sareeId === wish.sareeId && number === wish.number),
  );
  return [...packed, ...waiting]
    .filter(({ number }) => number !== booking.number)
    .filter(({ sareeId, stock }) => waiting.filter((wish) => wish.sareeId === sareeId).length > stock)
    .map((claim) => ({ ...claim, slot: claim, isPacked: packed.includes(claim) }));
}

/** Pieces on the rack, for her occasion and within her budget, that are most like her wishes. */
export async function suggestionsFor(db: Db, booking: Booking): Promise<SareeLine[]> {
  const { occasion, budgetPaise, preferredSareeIds, packedSareeIds } = booking;
  const sarees = db
    .selectFrom('sarees')
    .select(['id as sareeId', 'sku', 'name', 'pricePaise', 'categoryId', 'fabric', 'colour']);
  const wishes =
    preferredSareeIds.length > 0 ? await sarees.where('id', 'in', preferredSareeIds).execute() : [];

  let fitting = sarees
    .where(isPublished)
    .where('active', '=', 1)
    .where('inStock', '=', 1)
    // Packing what another visit wishes for would only make a clash.
    .where((eb) =>
      eb.not(
        eb.exists(
          eb
            .selectFrom('booking_wishes')
            .innerJoin('bookings', 'bookings.id', 'bookingId')
            .select('bookingId')
            .whereRef('booking_wishes.sareeId', '=', 'sarees.id')
            .where('status', 'in', upcomingStatuses),
        ),
      ),
    );
  if (packedSareeIds.length > 0) fitting = fitting.where('id', 'not in', packedSareeIds);
  if (occasion) fitting = fitting.where(suitsOccasion(occasion));
  const ceilingPaise =
    budgetPaise ?? Math.round(1.25 * Math.max(0, ...wishes.map((wish) => wish.pricePaise)));
  if (ceilingPaise) fitting = fitting.where('pricePaise', '<=', ceilingPaise).orderBy('pricePaise', 'desc');
  const rows = await fitting.orderBy('id', 'desc').limit(candidates).execute();

  const note = booking.note?.toLowerCase().match(/[\p{L}\p{M}]{3,}/gu) ?? [];
  const fit = ({ name, colour, fabric, categoryId }: (typeof rows)[number]) =>
    sumOf(wishes, (wish) => Number(wish.categoryId === categoryId) + Number(wish.fabric === fabric)) /
      (wishes.length || 1) +
    `${name} ${colour} ${fabric}`
      .toLowerCase()
      .split(/\s+/)
      .filter((word) => note.some((noted) => noted === word)).length;
  return withFirstPhoto(db, rows.sort((a, b) => fit(b) - fit(a)).slice(0, suggested));
}
