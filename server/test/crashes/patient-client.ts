import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';

const retryAfterMs = 50;

/**
 * Clients that do as the app does: a request that gets no answer, or a 503, goes again under the same key.
 * Any other failure is a fault. `server` gives the one to ask, and may make them wait for it.
 */
export function patientClient(server, signal: AbortSignal, onAcknowledged) {
  /** How often each kind of failure was met. */
  const setbacks: Record<string, number> = {};

  async function persist(what: string, attempt) {
    for (; ; await setTimeout(retryAfterMs, undefined, { signal })) {
      const reply = await attempt(await server()).catch((error) => {
        // This is how fetch reports a connection that was refused or cut.
        if (!(error instanceof TypeError && error.cause)) throw error;
      });
      if (reply?.status === 200) return reply.body;
      if (reply && reply.status !== 503) throw new Error(`${what}: ${JSON.stringify(reply)}`);
      const kind = reply ? reply.body.error.code : 'no_answer';
      setbacks[kind] = (setbacks[kind] ?? 0) + 1;
    }
  }

  async function write(what: string, attempt) {
    const answer = await persist(what, attempt);
    onAcknowledged(answer);
    return answer;
  }

  return {
    setbacks,
    as: ({ token, user, address }) => ({
      user,
      address,
      get: (path) => persist(`GET ${path}`, ({ send }) => send('GET', path, { token })),
      post(path, body) {
        const request = { token, body, headers: { 'idempotency-key': randomUUID() } };
        return write(`POST ${path}`, ({ send }) => send('POST', path, request));
      },
    }),
    deliver: (webhook) =>
      write('A webhook', async ({ url }) => {
        const reply = await fetch(`${url}/payments/webhook`, { method: 'POST', ...webhook });
        return { status: reply.status, body: await reply.json() };
      }),
  };
}
