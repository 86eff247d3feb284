import { upcomingStatuses } from '@home-saree/domain/rules/booking-status';
import type { Db } from '../../core/db/database';
import { found } from '../../core/refusal';
import { withFirstPhoto } from '../photos';

export interface Choice {
  name: string;
  sareeIds: string[];
}

async function sareesOf(db: Db, userId: string) {
  const rows = await db
    .selectFrom('shortlist_items as item')
    .innerJoin('sarees', 'sarees.id', 'item.sareeId')
    .select(['item.sareeId', 'name', 'pricePaise', 'stock'])
    .select((eb) => [
      eb
        .selectFrom('voters')
        .innerJoin('votes', 'votes.voterId', 'voters.id')
        .select(eb.fn.countAll<number>().as('count'))
        .where('voters.userId', '=', userId)
        .whereRef('votes.sareeId', '=', 'item.sareeId')
        .as('votes'),
      // A piece in her own suitcase is off the rack, but very much available to her.
      eb
        .selectFrom('bookings')
        .innerJoin('booking_pieces as piece', 'piece.bookingId', 'bookings.id')
        .select('number')
        .where('bookings.userId', '=', userId)
        .where('status', 'in', upcomingStatuses)
        .whereRef('piece.sareeId', '=', 'item.sareeId')
        .limit(1)
        .as('packedFor'),
    ])
    .where('item.userId', '=', userId)
    .where('active', '=', 1)
    .orderBy('position')
    .execute();
  const marked = rows.map((row) => ({ ...row, isGone: row.stock === 0 && !row.packedFor }));
  // Those that can still be chosen come first.
  return withFirstPhoto(
    db,
    marked.toSorted((a, b) => Number(a.isGone) - Number(b.isGone)),
  );
}

export async function earlierChoice(db: Db, voterId = ''): Promise<Choice | undefined> {
  const rows = await db
    .selectFrom('voters')
    .leftJoin('votes', 'votes.voterId', 'voters.id')
    .select(['name', 'sareeId'])
    .where('id', '=', voterId)
    .execute();
  return rows[0] && { name: rows[0].name, sareeIds: rows.flatMap(({ sareeId }) => sareeId ?? []) };
}

/** What a shortlist's link shows. */
export async function ballotPaper(db: Db, token: string) {
  const list = found(
    await db
      .selectFrom('shortlists')
      .innerJoin('users', 'users.id', 'shortlists.userId')
      .select(['userId', 'hidePrices', 'name'])
      .where('token', '=', token)
      .executeTakeFirst(),
  );
  return { ...list, sarees: await sareesOf(db, list.userId) };
}
