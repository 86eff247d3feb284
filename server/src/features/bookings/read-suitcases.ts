import type { Booking } from '@home-saree/domain/contract';
import type { Db } from '../../core/db/database';
import { groupBy } from '../../core/group-by';
import { photosOf } from '../photos';

/** A look-up of what each booking asked for and what was packed. */
export async function suitcasesOf(db: Db, bookingIds: string[]) {
  const pieces = await db
    .selectFrom('booking_pieces')
    .selectAll()
    .where('bookingId', 'in', bookingIds)
    .orderBy('sareeId')
    .execute();
  const wishes = await db
    .selectFrom('booking_wishes')
    .innerJoin('sarees', 'sarees.id', 'booking_wishes.sareeId')
    .select(['bookingId', 'sareeId', 'sku', 'name', 'pricePaise', 'stock', 'active'])
    .where('bookingId', 'in', bookingIds)
    .orderBy('position')
    .execute();
  const photos = await photosOf(
    db,
    [...pieces, ...wishes].map((line) => line.sareeId),
  );
  const piecesOf = groupBy(pieces, (piece) => piece.bookingId);
  const wishesOf = groupBy(wishes, (wish) => wish.bookingId);
  const photoOf = (line: { sareeId: string }) => photos(line.sareeId)[0] ?? null;

  return (bookingId: string): Pick<Booking, 'wishes' | 'pieces'> => ({
    pieces: piecesOf(bookingId).map((piece) => ({
      ...piece,
      photo: photoOf(piece),
      kept: piece.kept === 1,
      returned: piece.returned === 1,
    })),
    wishes: wishesOf(bookingId).map((wish) => {
      const packed = piecesOf(bookingId).find((piece) => piece.sareeId === wish.sareeId);
      if (packed) return { ...packed, photo: photoOf(wish), state: 'packed' };
      return {
        ...wish,
        photo: photoOf(wish),
        state: wish.active && wish.stock > 0 ? 'requested' : 'unavailable',
      };
    }),
  });
}
