import type { AddressSnapshot, Booking, Parsed } from '@home-saree/domain/contract';
import {
  activeBookingStatuses,
  closedBookingStatuses,
  type BookingStatus,
} from '@home-saree/domain/rules/booking-status';
import { destinationOf, etaMin, isStale, stylistPoint } from '@home-saree/domain/rules/eta';
import type { Instant } from '@home-saree/domain/rules/india-time';
import { sumOf } from '@home-saree/domain/rules/money';
import { firstName } from '@home-saree/domain/rules/roles';
import { pagePaths } from '@home-saree/domain/rules/screen-paths';
import { placesLeft } from '@home-saree/domain/rules/slots';
import type { Db } from '../../core/db/database';
import type { Row } from '../../core/db/tables';
import type { Viewer } from '../../core/http/handlers';
import { found } from '../../core/refusal';
import { moneyOf } from '../payments';
import { historyOf, listRecords, peopleById, slotsById } from '../records';
import { suitcasesOf } from './read-suitcases';

export type BookingRow = Row<'bookings'>;

/** With no viewer, the shop itself is looking. */
export function visibleBookings(db: Db, viewer?: Viewer) {
  const bookings = db.selectFrom('bookings').selectAll();
  if (!viewer || viewer.role === 'operator') return bookings;
  return bookings.where(viewer.role === 'stylist' ? 'stylistId' : 'userId', '=', viewer.id);
}

export const duePaiseOf = (row: BookingRow) => row.balancePaise - row.balancePaidPaise - row.writtenOffPaise;

function etaOf(row: BookingRow, address: AddressSnapshot, now: Instant): number | null {
  const from = stylistPoint(row);
  const to = destinationOf(address);
  return from && to && row.positionAt && !isStale(row.positionAt, now) ? etaMin(from, to) : null;
}

export async function toBookings(
  db: Db,
  rows: BookingRow[],
  viewer: Viewer,
  now: Instant,
): Promise<Booking[]> {
  if (rows.length === 0) return [];
  const ids = rows.map((row) => row.id);
  const suitcases = await suitcasesOf(db, ids);
  const slots = await slotsById(
    db,
    rows.map((row) => row.slotId),
  );
  const people = await peopleById(
    db,
    rows.flatMap((row) => [row.userId, row.stylistId]),
  );
  const history = await historyOf<BookingStatus>(db, ids, viewer.role);
  const money = await moneyOf(db, ids, viewer.role);

  return rows.map((row) => {
    const slot = found(slots.get(row.slotId));
    const addressSnapshot = JSON.parse(row.addressSnapshot) as AddressSnapshot;
    const { wishes, pieces } = suitcases(row.id);
    const kept = pieces.filter((piece) => piece.kept);
    const stylist = people.get(row.stylistId);
    const shopper = people.get(row.userId);
    const isPrivate = !shopper || (viewer.role === 'stylist' && closedBookingStatuses.includes(row.status));
    return {
      ...row,
      ...history(row.id),
      ...money(row.id),
      ...(isPrivate ? { shopper: null, addressSnapshot: null, note: null } : { shopper, addressSnapshot }),
      slot,
      needsNewSlot: row.status === 'awaiting_deposit' && placesLeft(slot) === 0,
      wishes,
      pieces,
      preferredSareeIds: wishes.map((wish) => wish.sareeId),
      packedSareeIds: pieces.map((piece) => piece.sareeId),
      keptSareeIds: kept.map((piece) => piece.sareeId),
      keptPaise: sumOf(kept, (piece) => piece.pricePaise),
      discountPaise: sumOf(kept, (piece) => piece.discountPaise),
      duePaise: duePaiseOf(row),
      payPath: row.payToken && row.status === 'awaiting_balance' ? pagePaths.bill(row.payToken) : null,
      // The desk may have two stylists of one first name.
      stylistName: stylist ? (viewer.role === 'operator' ? stylist.name : firstName(stylist.name)) : null,
      etaMin: etaOf(row, addressSnapshot, now),
    };
  });
}

export async function bookingById(db: Db, id: string, viewer: Viewer, now: Instant): Promise<Booking> {
  return found(
    (await toBookings(db, await visibleBookings(db, viewer).where('id', '=', id).execute(), viewer, now))[0],
  );
}

export async function listBookings(
  db: Db,
  query: Parsed<'GET /bookings', 'query'>,
  viewer: Viewer,
  now: Instant,
) {
  const kind = { table: 'bookings', activeStatuses: activeBookingStatuses } as const;
  const page = await listRecords(visibleBookings(db, viewer), kind, query, viewer);
  return { ...page, items: await toBookings(db, page.items, viewer, now) };
}
