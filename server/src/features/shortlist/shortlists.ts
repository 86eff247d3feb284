import type { Parsed, Shortlist } from '@home-saree/domain/contract';
import { pagePaths } from '@home-saree/domain/rules/screen-paths';
import type { Db } from '../../core/db/database';
import { insertMany } from '../../core/db/insert-many';
import { bit, type Row } from '../../core/db/tables';
import type { Tx } from '../../core/db/transact';
import { groupBy } from '../../core/group-by';
import { requireSarees } from '../catalog';
import { withFirstPhoto } from '../photos';

export async function shortlistOf(db: Db, userId: string): Promise<Shortlist> {
  const list = await db.selectFrom('shortlists').selectAll().where('userId', '=', userId).executeTakeFirst();
  const items = await db
    .selectFrom('shortlist_items')
    .select('sareeId')
    .where('userId', '=', userId)
    .orderBy('position')
    .execute();
  const votesFor = groupBy(
    await db
      .selectFrom('voters')
      .innerJoin('votes', 'votes.voterId', 'voters.id')
      .select(['sareeId', 'name'])
      .where('userId', '=', userId)
      .orderBy('name')
      .execute(),
    (vote) => vote.sareeId,
  );
  return {
    path: list?.token ? pagePaths.shortlist(list.token) : null,
    hidePrices: list?.hidePrices === 1,
    sarees: items.map(({ sareeId }) => ({ sareeId, voters: votesFor(sareeId).map((vote) => vote.name) })),
  };
}

/** The sarees that have votes, best liked first. */
export async function favouritesOf(db: Db, userId: string) {
  const liked = (await shortlistOf(db, userId)).sarees.filter(({ voters }) => voters.length > 0);
  if (liked.length === 0) return [];
  const sarees = await db
    .selectFrom('sarees')
    .select(['id as sareeId', 'sku', 'name', 'pricePaise', 'stock'])
    .where(
      'id',
      'in',
      liked.map(({ sareeId }) => sareeId),
    )
    .where('active', '=', 1)
    .execute();
  const lines = liked.flatMap((item) =>
    sarees.filter(({ sareeId }) => sareeId === item.sareeId).map((saree) => ({ ...saree, ...item })),
  );
  return withFirstPhoto(
    db,
    lines.sort((a, b) => b.voters.length - a.voters.length),
  );
}

export function shortlistChanged(tx: Tx, userId: string): void {
  tx.changed('shortlist', { userIds: [userId], desk: true });
}

/** Her shortlist, made if need be. Its votes change only under this lock. */
export function lockShortlist(tx: Tx, userId: string): Promise<Row<'shortlists'>> {
  shortlistChanged(tx, userId);
  return tx
    .insertInto('shortlists')
    .values({ userId, hidePrices: 0 })
    .onConflict((conflict) =>
      conflict.column('userId').doUpdateSet((eb) => ({ hidePrices: eb.ref('shortlists.hidePrices') })),
    )
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function setToken(tx: Tx, userId: string, token: string | null): Promise<void> {
  await tx.updateTable('shortlists').set({ token }).where('userId', '=', userId).execute();
}

async function setSarees(tx: Tx, userId: string, ids: string[]): Promise<void> {
  await tx.deleteFrom('shortlist_items').where('userId', '=', userId).execute();
  await requireSarees(tx, ids);
  const rows = ids.map((sareeId, position) => ({ userId, sareeId, position }));
  await insertMany(tx, 'shortlist_items', rows);
  await tx
    .deleteFrom('votes')
    .where('voterId', 'in', tx.selectFrom('voters').select('id').where('userId', '=', userId))
    .where(
      'sareeId',
      'not in',
      tx.selectFrom('shortlist_items').select('sareeId').where('userId', '=', userId),
    )
    .execute();
}

export async function editShortlist(
  tx: Tx,
  userId: string,
  { sareeIds, hidePrices }: Parsed<'PATCH /shortlist', 'body'>,
) {
  if (sareeIds) await setSarees(tx, userId, [...new Set(sareeIds)]);
  if (hidePrices !== undefined)
    await tx
      .updateTable('shortlists')
      .set({ hidePrices: bit(hidePrices) })
      .where('userId', '=', userId)
      .execute();
}

export async function forgetShortlist(tx: Tx, userId: string): Promise<void> {
  for (const table of ['voters', 'shortlist_items', 'shortlists'] as const)
    await tx.deleteFrom(table).where('userId', '=', userId).execute();
}
