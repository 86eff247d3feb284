import type { FastifyInstance } from 'fastify';
import type { Database } from '../db/database';
import type { Broadcast, LiveHub } from './hub';
import { closeSockets } from './serve-live';

/** Passes what other processes commit to the sockets of this one. */
export async function hearPeers(app: FastifyInstance, { peers }: Database, live: LiveHub): Promise<void> {
  if (!peers) return;
  function pass(message: string) {
    try {
      live.publish(JSON.parse(message) as Broadcast[]);
    } catch (error) {
      app.log.error(error);
    }
  }
  const stop = await peers.listen(pass, () => {
    app.log.warn('The link to PostgreSQL broke and is back. Open apps will refetch.');
    closeSockets(app);
  });
  app.addHook('onClose', stop);
}

/** For publishing outside a transaction, to the sockets of every process. */
export function sharedHub({ peers, writes }: Database, live: LiveHub): LiveHub {
  return {
    ...live,
    publish(broadcasts) {
      live.publish(broadcasts);
      if (broadcasts.length === 0) return;
      // It fails only when PostgreSQL is away, and every app refetches once that is back.
      peers?.tell(JSON.stringify(broadcasts), writes).catch(() => undefined);
    },
  };
}
