import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import pg from 'pg';
import type { Peers } from './database';

const channel = 'home_saree';
/** Only a running server listens, so this name in pg_stat_activity shows that the shop is open. */
export const listenerName = 'home-saree server';
// A notification holds under 8,000 bytes. The parts of one commit arrive together and in order.
const messageParts = /.{1,7000}/g;
const retryAfterMs = 1_000;

export function postgresPeers(settings: pg.ClientConfig): Peers {
  const self = randomUUID();

  async function connect(onMessage: (message: string) => void): Promise<pg.Client> {
    const client = new pg.Client({ ...settings, application_name: listenerName });
    // An `end` follows, and is what the listener acts on.
    client.on('error', () => undefined);
    let parts: string[] = [];
    client.on('notification', ({ payload = '' }) => {
      const [sender, partsLeft, part = ''] = payload.split(' ');
      if (sender === self) return;
      parts.push(part);
      if (partsLeft !== '0') return;
      const message = Buffer.from(parts.join(''), 'base64').toString();
      parts = [];
      onMessage(message);
    });
    await client.connect();
    await client.query(`listen ${channel}`);
    return client;
  }

  return {
    async tell(message, through) {
      const parts = Buffer.from(message).toString('base64').match(messageParts) ?? [];
      const payloads = parts.map((part, index) => `${self} ${parts.length - index - 1} ${part}`);
      await sql`select pg_notify(${channel}, payload) from unnest(${payloads}::text[]) as payload`.execute(
        through,
      );
    },

    async listen(onMessage, onGap) {
      let client = await connect(onMessage);
      let isStopped = false;

      async function reconnect(): Promise<void> {
        if (isStopped) return;
        await setTimeout(retryAfterMs, undefined, { ref: false });
        const next = await connect(onMessage).catch(() => undefined);
        if (!next) return void reconnect();
        if (isStopped) return next.end();
        client = next.once('end', reconnect);
        onGap();
      }
      client.once('end', reconnect);

      return async () => {
        isStopped = true;
        await client.end();
      };
    },
  };
}
