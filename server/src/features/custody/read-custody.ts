import type { Custody, Whereabout } from '@home-saree/domain/contract';
import { activeBookingStatuses } from '@home-saree/domain/rules/booking-status';
import { sumOf } from '@home-saree/domain/rules/money';
import { sql } from 'kysely';
import type { Db } from '../../core/db/database';
import { found } from '../../core/refusal';
import { withFirstPhoto } from '../photos';
import { isAbsent } from '../stock';
import { ordersToShip, visitsPackedWith } from './promised-pieces';

function piecesOut(db: Db) {
  return db
    .selectFrom('pieces_out')
    .innerJoin('users', 'users.id', 'pieces_out.stylistId')
    .innerJoin('bookings', 'bookings.id', 'pieces_out.bookingId')
    .selectAll('pieces_out')
    .select(['users.name as stylistName', 'number as visitNumber'])
    .orderBy('pieces_out.id');
}

export async function absentPieces(db: Db): Promise<Custody['pieces']> {
  const rows = await piecesOut(db)
    .innerJoin('sarees', 'sarees.id', 'pieces_out.sareeId')
    .select(['sku', 'sarees.name', 'pricePaise', 'stock'])
    .where(isAbsent)
    .execute();
  return withFirstPhoto(
    db,
    rows.map((row) => ({
      ...row,
      isLast: rows.filter(({ sareeId }) => sareeId === row.sareeId).length >= row.stock,
    })),
  );
}

/** Cash that an operator takes at the desk, for another's visit, is in the till already. */
export function cashInHand(db: Db) {
  return (
    db
      .selectFrom('payments')
      .innerJoin('bookings', (join) =>
        join
          .onRef('bookings.id', '=', 'payments.ownerId')
          .onRef('bookings.carrierId', '=', 'payments.actorId'),
      )
      .innerJoin('users', 'users.id', 'payments.actorId')
      .select([
        'payments.id',
        'users.id as stylistId',
        'users.name as stylistName',
        'number as visitNumber',
        'amountPaise',
      ])
      // As literals, so that the partial index is used.
      .where(sql<boolean>`method = 'cash' and "ownerType" = 'booking_balance' and "closingId" is null`)
      .orderBy('number')
  );
}

/** A visit whose suitcase, pieces or cash she has yet to hand in. */
export async function visitHeldBy(db: Db, stylistId: string): Promise<{ number: number } | undefined> {
  const carried = db.selectFrom('bookings').select('number').where('carrierId', '=', stylistId);
  const pieces = piecesOut(db).where('pieces_out.stylistId', '=', stylistId).where('state', '=', 'out');
  const held =
    (await pieces.executeTakeFirst()) ??
    (await cashInHand(db).where('payments.actorId', '=', stylistId).executeTakeFirst());
  return held
    ? { number: held.visitNumber }
    : carried.where('status', 'in', activeBookingStatuses).executeTakeFirst();
}

/** Where each piece of one saree is. A piece that is promised but absent is listed where it really is. */
export async function whereaboutsOf(db: Db, sareeId: string): Promise<Whereabout[]> {
  const { stock } = found(
    await db.selectFrom('sarees').select('stock').where('id', '=', sareeId).executeTakeFirst(),
  );
  const away = await piecesOut(db).where('sareeId', '=', sareeId).where('state', '!=', 'back').execute();
  const packed = await visitsPackedWith(db, sareeId)
    .leftJoin('users', 'users.id', 'bookings.carrierId')
    .select(['number', 'users.name as stylistName'])
    .execute();
  const unshipped = await ordersToShip(db, sareeId).select(['number', 'qty']).execute();
  const { sold } = await db
    .selectFrom('stock_moves')
    .select(
      sql<number>`coalesce(sum(case when "toPlace" = 'sold' then qty when "fromPlace" = 'sold' then -qty end), 0)`.as(
        'sold',
      ),
    )
    .where('sareeId', '=', sareeId)
    .executeTakeFirstOrThrow();

  let absentCount = away.filter(({ state, ownerId }) => state === 'out' || ownerId).length;
  const present = (qty: number) => {
    const short = Math.min(qty, absentCount);
    absentCount -= short;
    return qty - short;
  };
  const nobody = { stylistName: null, number: null };
  const places: Whereabout[] = [
    { ...nobody, place: 'rack', qty: present(stock) },
    ...packed.map((visit): Whereabout =>
      visit.stylistName === null
        ? { ...visit, place: 'packed', qty: present(1) }
        : { ...visit, place: 'with_stylist', qty: 1 },
    ),
    ...unshipped.map(({ number, qty }): Whereabout => ({
      ...nobody,
      place: 'to_ship',
      number,
      qty: present(qty),
    })),
    ...away.map(({ state, stylistName, visitNumber }): Whereabout => ({
      place: state === 'damaged' || state === 'missing' ? state : 'returning',
      qty: 1,
      stylistName,
      number: visitNumber,
    })),
    { ...nobody, place: 'sold', qty: sold - sumOf(unshipped, ({ qty }) => qty) },
  ];
  return places.filter(({ qty }) => qty > 0);
}
