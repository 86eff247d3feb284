import fc from 'fast-check';
import Fastify from 'fastify';
import { once } from 'node:events';
import { setImmediate } from 'node:timers/promises';
import { expect, onTestFinished, test, vi } from 'vitest';
import WebSocket from 'ws';
import { createLiveHub } from '../../src/core/live/hub';
import { serveLive } from '../../src/core/live/serve-live';
import { listenAt } from '../support/test-shop';
import { guardedShop } from './support/guarded-shop';
import { household } from './support/household';
import { anyJunk } from './support/odd-values';
import { openSocket } from './support/open-socket';
import { rolesOf, rules, sampleOf } from './support/rules';

const shopWideTopics = ['categories', 'pins', 'sarees', 'shop', 'slots'];

/** Its answer comes after everything that was sent before. */
async function drain({ socket }) {
  socket.ping();
  await once(socket, 'pong');
}

test(
  'whatever route others use, a shopper and a stylist hear only that the shop’s own lists changed',
  { timeout: 180_000 },
  async () => {
    const shop = await guardedShop();
    const home = household(shop);
    await home.booking();
    const people = [await home.her(), await home.stylist(), await shop.operator()];
    await shop.catchUp();
    for (const person of people) await person.patch('/me', { pushToken: `local:${person.user.id}` });
    const listeners = await Promise.all(people.map(({ token }) => shop.listen(token)));

    for (const rule of rules.filter(({ key }) => !key.startsWith('GET') && !key.includes('/imports')))
      await (await sampleOf(shop, rule, rolesOf(rule)[0])).ask();
    await shop.catchUp();
    await Promise.all(listeners.map(drain));

    const heard = ({ events }) => [...new Set(events.flatMap(({ type, topics }) => topics ?? type))].sort();
    const [hers, stylists, desks] = listeners.map(heard);
    const personal = (topics) => topics.filter((topic) => !shopWideTopics.includes(topic));
    expect([personal(hers), personal(stylists)]).toEqual([['resync'], ['resync']]);
    expect(desks).toEqual(
      expect.arrayContaining(['bookings', 'complaints', 'documents', 'orders', 'shortlist']),
    );
    // An event says what to fetch again, and never what it holds.
    const fields = listeners.flatMap(({ events }) => events.flatMap(Object.keys));
    expect([...new Set(fields)].sort()).toEqual(['now', 'topics', 'type']);
  },
);

test('a visit is heard by its shopper and stylist, and no longer by one who was taken off it', async () => {
  const shop = await guardedShop();
  const home = household(shop);
  const [{ id }, next] = [await home.visit(), await shop.stylist()];
  await home.desk(`/bookings/${id}/assign`, { stylistId: next.user.id });
  const people = [await home.her(), next, await home.stylist()];
  const listeners = await Promise.all(people.map(({ token }) => shop.listen(token)));
  await next.post(`/bookings/${id}/start-trip`);
  await next.post(`/bookings/${id}/position`, { lat: 12.93, lng: 77.58 });
  await Promise.all(listeners.map(drain));
  const hears = ({ events }) => events.some(({ topics }) => topics?.includes('bookings'));
  expect(listeners.map(hears)).toEqual([true, true, false]);
});

test('a socket closes when its owner is dismissed or deletes her account', async () => {
  const shop = await guardedShop();
  const home = household(shop, 'operator');
  const [her, staff] = [await home.her(), await home.stylist()];
  const listeners = [await shop.listen(her.token), await shop.listen(staff.token)];
  await her.delete('/me');
  await (await shop.operator()).delete(`/staff/${staff.user.id}`);
  expect(await Promise.all(listeners.map(({ closed }) => closed))).toEqual([4401, 4401]);
});

const session = { id: 'her', role: 'shopper', sessionId: 'one', expiresAt: '2099' };

/** One socket on a server that has nothing else, so that a test can publish what it likes, when it likes. */
async function loneSocket(live, authenticate) {
  const app = Fastify();
  onTestFinished(() => app.close());
  await serveLive(app, { live, clock: { now: () => '2027' } }, authenticate);
  const client = await listenAt(await app.listen({ port: 0, host: '127.0.0.1' }), 'token');
  return { ...client, serverEnd: [...app.websocketServer.clients][0] };
}

test('a session that is revoked while its socket is being let in does not stay', async () => {
  const [live, answers] = [createLiveHub(), [session]];
  const { closed } = await loneSocket(live, async () => {
    const answer = answers.shift();
    if (answer) live.publish([{ type: 'revoke', userId: 'her' }]);
    return answer;
  });
  expect(await closed).toBe(4401);
});

test('a socket that stops reading is dropped once 1 MB waits for it', async () => {
  const live = createLiveHub();
  const { socket, serverEnd } = await loneSocket(live, async () => session);
  socket.pause();
  let backlog = 0;
  while (serverEnd.readyState === WebSocket.OPEN && backlog < 2 ** 21) {
    backlog = serverEnd.bufferedAmount;
    live.publish([{ type: 'push', userId: 'her', push: { body: 'a'.repeat(10_000) } }]);
    await setImmediate();
  }
  expect(backlog).toSatisfy((bytes) => bytes > 2 ** 20 && bytes < 2 ** 20 + 11_000);
  socket.terminate();
});

test('a socket is pinged every 25 s, and dropped when it does not answer or its session has run out', async () => {
  const shop = await guardedShop();
  const { token } = await shop.stylist();
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  onTestFinished(() => void vi.useRealTimers());
  const [awake, silent] = [await openSocket(shop), await openSocket(shop, { autoPong: false })];
  let pings = 0;
  awake.socket.on('ping', () => (pings += 1));
  for (const { socket } of [awake, silent])
    await (socket.send(JSON.stringify({ token })), once(socket, 'message'));
  async function pingsAfter(ms) {
    vi.advanceTimersByTime(ms);
    // Twice, so that the answer to a ping has arrived as well.
    await drain(awake).then(() => drain(awake));
    return pings;
  }

  expect([await pingsAfter(24_999), await pingsAfter(1), await pingsAfter(25_000)]).toEqual([0, 1, 2]);
  expect(await silent.closed).toBe(1006);
  await shop.wait({ hours: 30 * 24 });
  vi.advanceTimersByTime(25_000);
  expect(await awake.closed).toBe(4401);
});

test('a first message that is not a good token closes the socket, and later ones are ignored', async () => {
  const shop = await guardedShop();
  const { token } = await shop.stylist();
  const messages = fc.oneof(
    anyJunk.map((junk) => JSON.stringify(junk) ?? ''),
    anyJunk.map((junk) => JSON.stringify({ token: junk })),
    fc.nat(token.length - 2).map((at) => JSON.stringify({ token: token.slice(0, at) + token.slice(at + 1) })),
    fc.uint8Array({ maxLength: 200 }),
  );
  const { FUZZ_ROUNDS = '1', FUZZ_SEED = '1' } = process.env;
  const signedIn = await shop.listen(token);
  for (const message of fc.sample(messages, { seed: Number(FUZZ_SEED), numRuns: 60 * Number(FUZZ_ROUNDS) })) {
    const { socket, events, closed } = await openSocket(shop);
    socket.send(message);
    expect([await closed, events], String(message)).toEqual([4401, []]);
    signedIn.socket.send(message);
  }
  await drain(signedIn);
  expect(signedIn.events).toHaveLength(1);
});

test('a frame that is too large or is not text closes its socket with the reason, and logs nothing', async () => {
  const shop = await guardedShop();
  const [large, garbled] = [await openSocket(shop), await openSocket(shop)];
  large.socket.send('a'.repeat(5_000));
  garbled.socket.send(Buffer.from([0xff, 0xfe]), { binary: false });
  expect([await large.closed, await garbled.closed]).toEqual([1009, 1007]);
});
