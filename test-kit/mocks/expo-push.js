import { randomUUID } from 'node:crypto';
import { mockService } from './mock-service.js';

const failure = (error, token) => ({ status: 'error', message: `"${token}": ${error}`, details: { error } });

/**
 * Expo's push service. `settings` is for expoPush, and `accepted` lists the messages that got a ticket.
 * `phones[token]` may hold an error code for its `ticket` or its `receipt`, `receipt: 'not yet'`, or another `project`.
 */
export async function mockExpoPush() {
  const accessToken = 'mock-access-token';
  const [phones, accepted, tokenOfTicket] = [{}, [], new Map()];

  function ticketFor(message) {
    const isTooBig = Buffer.byteLength(JSON.stringify(message)) > 4_096;
    const error = isTooBig ? 'MessageTooBig' : phones[message.to]?.ticket;
    if (error) return failure(error, message.to);
    const id = randomUUID();
    accepted.push(message);
    tokenOfTicket.set(id, message.to);
    return { status: 'ok', id };
  }

  function receiptFor(id) {
    const token = tokenOfTicket.get(id);
    const error = phones[token]?.receipt;
    if (!token || error === 'not yet') return undefined;
    return error ? failure(error, token) : { status: 'ok' };
  }

  const service = await mockService((app) => {
    const refuse = (reply, status, code, details) =>
      reply.code(status).send({ errors: [{ code, message: code, details }] });
    app.addHook('preHandler', async ({ headers }, reply) => {
      if (headers.authorization !== `Bearer ${accessToken}`) return refuse(reply, 401, 'UNAUTHORIZED');
    });
    app.post('/--/api/v2/push/send', async ({ body }, reply) => {
      if (body.length > 100) return refuse(reply, 400, 'PUSH_TOO_MANY_NOTIFICATIONS');
      const projects = {};
      for (const { to } of body) (projects[phones[to]?.project ?? '@shop/home-saree'] ??= []).push(to);
      if (Object.keys(projects).length > 1)
        return refuse(reply, 400, 'PUSH_TOO_MANY_EXPERIENCE_IDS', projects);
      return { data: body.map(ticketFor) };
    });
    app.post('/--/api/v2/push/getReceipts', async ({ body: { ids } }, reply) => {
      if (ids.length > 1_000) return refuse(reply, 400, 'PUSH_TOO_MANY_RECEIPTS');
      return { data: Object.fromEntries(ids.map((id) => [id, receiptFor(id)])) };
    });
  });
  return { ...service, settings: { accessToken, baseUrl: service.url }, phones, accepted };
}
