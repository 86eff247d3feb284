import type { PostgresPool, PostgresPoolClient } from 'kysely';
import pg from 'pg';
import { Outage } from '../outage';

// A machine that vanishes then loses its locks in a minute. The usual wait is over two hours.
const noticeDeadPeers =
  'set tcp_keepalives_idle = 30; set tcp_keepalives_interval = 10; set tcp_keepalives_count = 3';
const diskFullState = '53100';
// A lost connection, a shutdown or a crash, and a standby that takes no writes.
const unavailableStates = /^(08|57P0[1-3]|25006)/;
// PostgreSQL does not say how much room it has, so its last complaint stands for a while.
const fullForMs = 15_000;

/** A pool whose failures are outages when the server is away or full, and whose broken connections are replaced. */
export function postgresPool(settings: pg.PoolConfig): PostgresPool & { isFull(): boolean } {
  const broken = new WeakSet<pg.ClientBase>();
  let fullAt = -Infinity;

  const pool = new pg.Pool({
    ...settings,
    // Kysely's own hook would keep a connection that fails here, until the pool had none left.
    onConnect(client) {
      // With no listener, a broken connection would end the process.
      client.on('error', () => broken.add(client));
      return client.query(noticeDeadPeers);
    },
  });
  pool.on('error', () => undefined);

  function explained(error: unknown, client: pg.PoolClient): unknown {
    const state = (error instanceof pg.DatabaseError && error.code) || '';
    if (state === diskFullState) {
      fullAt = performance.now();
      return new Outage('disk_full', error);
    }
    if (unavailableStates.test(state)) broken.add(client);
    return broken.has(client) ? new Outage('database_unavailable', error) : error;
  }

  return {
    async connect() {
      const client = await pool.connect().catch((error: unknown) => {
        throw new Outage('database_unavailable', error);
      });
      const query = (text: string, values: unknown[]) =>
        client.query(text, values).catch((error: unknown) => Promise.reject(explained(error, client)));
      return {
        // Kysely's type also has a form for cursors, which the shop does not use.
        query: query as unknown as PostgresPoolClient['query'],
        release: (discard?: boolean) => client.release(discard || broken.has(client)),
      };
    },
    end: () => pool.end(),
    isFull: () => performance.now() - fullAt < fullForMs,
  };
}
