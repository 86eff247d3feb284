import type { Instant } from '@home-saree/domain/rules/india-time';
import { insertMany } from '../db/insert-many';
import type { Tx } from '../db/transact';
import { newId } from '../ids';
import type { PushTicket } from '../ports';

export interface Jobs {
  refund: { refundId: string };
  push: { notificationIds: string[] };
  push_receipts: { tickets: PushTicket[]; sentAt: Instant };
  offer: { offerId: string };
  remove_photo: { photoId: string };
  forget_replies: { userId: string; through: Instant };
}

/** Delivery is at least once, so each must be safe to repeat. `again` asks for a later retry, as a throw does. */
export type JobRunners = { [Kind in keyof Jobs]: (payload: Jobs[Kind]) => Promise<'done' | 'again'> };

/** The job commits with its cause and runs afterwards. Bulk jobs wait for all others. */
export async function enqueue<Kind extends keyof Jobs>(
  tx: Tx,
  kind: Kind,
  payload: Jobs[Kind],
  { bulk = false, runAt = tx.now } = {},
): Promise<void> {
  await insertMany(tx, 'outbox', [
    { id: newId(), kind, payload: JSON.stringify(payload), priority: bulk ? 1 : 0, runAt },
  ]);
  tx.hasJobs = true;
}
