import { beforeTripStatuses } from '@home-saree/domain/rules/booking-status';
import { screenPaths } from '@home-saree/domain/rules/screen-paths';
import type { Db } from '../../core/db/database';
import { prepared } from '../../core/db/prepared';
import type { Tx } from '../../core/db/transact';
import { notify } from '../notifications';

/** Coming visits that asked for one of these sarees and have not had it packed. */
const selectWaiting = prepared((db: Db, sareeIds: string[]) =>
  db
    .selectFrom('booking_wishes as wish')
    .innerJoin('bookings', 'bookings.id', 'wish.bookingId')
    .innerJoin('sarees', 'sarees.id', 'wish.sareeId')
    .leftJoin('booking_pieces as piece', (join) =>
      join.onRef('piece.bookingId', '=', 'wish.bookingId').onRef('piece.sareeId', '=', 'wish.sareeId'),
    )
    .select(['bookings.id', 'bookings.number', 'bookings.userId', 'sarees.name', 'sarees.stock'])
    .where('wish.sareeId', 'in', sareeIds)
    .where('bookings.status', 'in', beforeTripStatuses)
    .where('piece.sareeId', 'is', null),
);

const waitingWishes = async (tx: Tx, sareeIds: string[]) =>
  sareeIds.length === 0 ? [] : selectWaiting(tx, sareeIds);

/** Their availability changed without a sale, as when one goes into another suitcase. */
export async function refreshWishers(tx: Tx, sareeIds: string[]): Promise<void> {
  const wishes = await waitingWishes(tx, sareeIds);
  tx.changed('bookings', { userIds: wishes.map((wish) => wish.userId) });
}

export async function tellWishersOfSale(tx: Tx, sareeIds: string[], buyerId: string | null): Promise<void> {
  for (const { id, number, userId, name, stock } of await waitingWishes(tx, sareeIds)) {
    if (stock > 0) continue;
    tx.changed('bookings', { userIds: [userId], desk: true });
    if (userId === buyerId) continue;
    const subject = { kind: 'booking', targetId: id, path: screenPaths.booking(id) } as const;
    await notify(tx, [userId], subject, 'wishSold', { saree: name, number });
  }
}
