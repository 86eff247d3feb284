import type { NewOffer, Offer } from '@home-saree/domain/contract';
import { indiaDate, indiaInstant } from '@home-saree/domain/rules/india-time';
import { limits } from '@home-saree/domain/rules/limits';
import { screenPaths } from '@home-saree/domain/rules/screen-paths';
import { countRows } from '../../core/db/count-rows';
import { nextNumber } from '../../core/db/counters';
import type { Db } from '../../core/db/database';
import type { Tx } from '../../core/db/transact';
import { newId } from '../../core/ids';
import { enqueue, type JobRunners } from '../../core/outbox/jobs';
import { found, Refusal } from '../../core/refusal';
import type { Shop } from '../../core/shop';
import { sendNotifications } from '../notifications';

// Each batch is one short transaction, so the shop keeps selling during a large offer.
const batchSize = 100;

export const optedIn = (db: Db) =>
  db.selectFrom('users').where('role', '=', 'shopper').where('offersOptIn', '=', 1);

export async function startOffer(tx: Tx, fields: NewOffer): Promise<Offer> {
  await nextNumber(tx, 'offer');
  const sentToday = await countRows(
    tx.selectFrom('offers').where('createdAt', '>=', indiaInstant(indiaDate(tx.now))),
  );
  if (sentToday >= limits.offersPerDay) throw new Refusal('offer_limit', { limit: limits.offersPerDay });
  if (fields.sareeId) {
    const saree = found(
      await tx
        .selectFrom('sarees')
        .select(['name', 'active'])
        .where('id', '=', fields.sareeId)
        .executeTakeFirst(),
    );
    if (!saree.active) throw new Refusal('saree_unavailable', { name: saree.name });
  }
  if (fields.categoryId)
    found(
      await tx.selectFrom('categories').select('id').where('id', '=', fields.categoryId).executeTakeFirst(),
    );

  const offer = await tx
    .insertInto('offers')
    .values({ ...fields, id: newId(), createdAt: tx.now })
    .returningAll()
    .executeTakeFirstOrThrow();
  await enqueue(tx, 'offer', { offerId: offer.id }, { bulk: true });
  return offer;
}

async function sendBatch(tx: Tx, offerId: string): Promise<void> {
  const offer = await tx
    .selectFrom('offers')
    .selectAll()
    .where('id', '=', offerId)
    .forUpdate()
    .executeTakeFirstOrThrow();
  const shoppers = await optedIn(tx)
    .select('id')
    .where('id', '>', offer.sentThrough)
    .orderBy('id')
    .limit(batchSize)
    .execute();
  const userIds = shoppers.map((shopper) => shopper.id);
  const subject = {
    kind: 'offer',
    targetId: offer.sareeId ?? offer.categoryId,
    path: offer.sareeId ? screenPaths.saree(offer.sareeId) : screenPaths.catalog(offer.categoryId),
  } as const;
  await sendNotifications(tx, userIds, subject, { title: offer.title, body: offer.body });
  await tx
    .updateTable('offers')
    .set({ sentCount: offer.sentCount + userIds.length, sentThrough: userIds.at(-1) })
    .where('id', '=', offerId)
    .execute();
  if (userIds.length === batchSize) await enqueue(tx, 'offer', { offerId }, { bulk: true });
  else tx.changed('offers', { desk: true });
}

export function offerJob(shop: Shop): JobRunners['offer'] {
  return async ({ offerId }) => {
    await shop.transact((tx) => sendBatch(tx, offerId));
    return 'done';
  };
}
