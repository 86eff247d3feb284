import { limits } from '@home-saree/domain/rules/limits';
import { insertMany } from '../../core/db/insert-many';
import type { Tx } from '../../core/db/transact';
import { newSecret } from '../../core/ids';
import { found, Refusal } from '../../core/refusal';
import { shortlistChanged } from './shortlists';

interface Ballot {
  /** From her cookie, if she has voted before. */
  voterId: string | undefined;
  name: string;
  network: string;
  sareeIds: string[];
}

/** Replaces one voter's votes, and gives her id. */
export async function castVotes(
  tx: Tx,
  token: string,
  { voterId, name, network, sareeIds }: Ballot,
): Promise<string> {
  const { userId } = found(
    await tx
      .selectFrom('shortlists')
      .select('userId')
      .where('token', '=', token)
      .forNoKeyUpdate()
      .executeTakeFirst(),
  );
  const voters = await tx.selectFrom('voters').selectAll().where('userId', '=', userId).execute();
  const neighbours = voters.filter((voter) => voter.network === network);
  // Chat apps' browsers often lose cookies, so the same name from the same home is the same person.
  const known =
    voters.find(({ id }) => id === voterId) ??
    neighbours.find((voter) => voter.name.toLowerCase() === name.toLowerCase());
  if (!known && (voters.length >= limits.voters || neighbours.length >= limits.votersPerNetwork))
    throw new Refusal('voter_limit');

  const id = known?.id ?? newSecret();
  await tx.deleteFrom('voters').where('id', '=', id).execute();
  await tx
    .insertInto('voters')
    .values({ id, userId, name, network: known?.network ?? network })
    .execute();
  const items = await tx
    .selectFrom('shortlist_items')
    .select('sareeId')
    .where('userId', '=', userId)
    .execute();
  const votes = items
    .filter(({ sareeId }) => sareeIds.includes(sareeId))
    .map(({ sareeId }) => ({ voterId: id, sareeId }));
  await insertMany(tx, 'votes', votes);
  shortlistChanged(tx, userId);
  return id;
}
