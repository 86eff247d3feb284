import type { Topic } from '@home-saree/domain/contract';
import type { Instant } from '@home-saree/domain/rules/india-time';
import type { Transaction } from 'kysely';
import type { Audience, Broadcast, LiveHub } from '../live/hub';
import type { Clock } from '../ports';
import { raiseCounter } from './counters';
import type { Database } from './database';
import type { Tables } from './tables';

/**
 * Inside a transaction, use only this handle, for one write at a time, and await nothing else.
 * Rows are locked in one order: order or booking, payment, slots by id, sarees by id.
 */
export type Tx = Transaction<Tables> & {
  now: Instant;
  /** Null when the shop acts by itself. */
  actorId: string | null;
  /** Tells open apps what to refetch, once the transaction has committed. */
  changed(topic: Topic, audience: Audience): void;
  publish(broadcast: Broadcast): void;
  hasJobs: boolean;
};

export type Transact = <Result>(work: (tx: Tx) => Promise<Result>, actorId?: string) => Promise<Result>;

const changesCatalog = (broadcast: Broadcast) =>
  broadcast.type === 'changed' && (broadcast.topic === 'sarees' || broadcast.topic === 'categories');

export function transactor(database: Database, clock: Clock, live: LiveHub, onJobs: () => void): Transact {
  return async (work, actorId) => {
    const broadcasts: Broadcast[] = [];
    let hasJobs = false;
    const result = await database.transaction(async (transaction) => {
      const tx: Tx = Object.assign(transaction, {
        now: clock.now(),
        actorId: actorId ?? null,
        changed: (topic: Topic, audience: Audience) =>
          void broadcasts.push({ type: 'changed', topic, audience }),
        publish: (broadcast: Broadcast) => void broadcasts.push(broadcast),
        hasJobs: false,
      });
      const outcome = await work(tx);
      hasJobs = tx.hasJobs;
      if (broadcasts.some(changesCatalog)) await raiseCounter(tx, 'catalog', 1);
      // Part of the commit, so that other servers hear of it even if this one dies a moment later.
      if (broadcasts.length > 0) await database.peers?.tell(JSON.stringify(broadcasts), transaction);
      return outcome;
    });
    live.publish(broadcasts);
    if (hasJobs) onJobs();
    return result;
  };
}
