import { Booking, Order, User } from '@home-saree/domain/contract';
import type { Instant } from '@home-saree/domain/rules/india-time';
import { limits } from '@home-saree/domain/rules/limits';
import * as v from 'valibot';
import type { Db } from '../../core/db/database';
import type { PageRequest } from '../../core/db/paged';
import type { Caller } from '../../core/http/handlers';
import { toUser, userById } from '../accounts';
import { addressesOf } from '../addresses';
import { listBookings } from '../bookings';
import { wordingOf } from '../notifications';
import { listOrders } from '../orders';
import { contentOf } from '../papers';
import { recordIdsOf } from '../records';
import { shortlistOf } from '../shortlist';

async function everyPage<Item>(
  read: (request: PageRequest & { sort: 'newest' }) => Promise<{ items: Item[]; nextCursor: string | null }>,
) {
  const items: Item[] = [];
  let cursor: string | undefined;
  do {
    const page = await read({ sort: 'newest', limit: limits.pageRows, cursor });
    items.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return items;
}

export async function dataOf(db: Db, caller: Caller, now: Instant) {
  const userId = caller.id;
  // Through the routes' own schemas, so that she gets what the app shows her and nothing internal.
  const orders = v.parse(v.array(Order), await everyPage((request) => listOrders(db, request, caller)));
  const visits = v.parse(
    v.array(Booking),
    await everyPage((request) => listBookings(db, request, caller, now)),
  );

  const papers = await db
    .selectFrom('documents')
    .selectAll()
    .where('ownerId', 'in', recordIdsOf(db, userId))
    .orderBy('id')
    .execute();
  const profile = v.parse(User, toUser(await userById(db, userId)));
  const notifications = await db
    .selectFrom('notifications')
    .select(['content', 'at'])
    .where('userId', '=', userId)
    .orderBy('id')
    .execute();
  return {
    takenAt: now,
    profile,
    addresses: await addressesOf(db, userId),
    orders,
    visits,
    papers: papers.map((paper) => ({
      kind: paper.kind,
      number: paper.number,
      issuedOn: paper.issuedOn,
      ...contentOf(paper),
    })),
    shortlist: await shortlistOf(db, userId),
    complaints: await db.selectFrom('complaints').selectAll().where('userId', '=', userId).execute(),
    notifications: notifications.map(({ content, at }) => ({ ...wordingOf(content, profile.language), at })),
  };
}
