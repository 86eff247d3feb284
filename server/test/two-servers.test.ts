// These need PostgreSQL and an S3-compatible server: .ci/with-services npm run test:server
import { sql } from 'kysely';
import { cpSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, onTestFinished, test } from 'vitest';
import { openPostgres } from '../src/core/db/postgres';
import { bytesAt, photographedSaree, succeeds } from './support/commands';
import { eventually, liveShop, setUp } from './support/live-shop';
import { freshFolder, freshServices, hasServices } from './support/places';
import { listenAt } from './support/test-shop';

const times = (count, make) => Promise.all(Array.from({ length: count }, (_, index) => make(index)));

/** The second has a folder of its own, as it would on another machine. */
async function twoServers(settings = {}) {
  const services = await freshServices();
  const shop = await liveShop({ ...services, BACKUPS_KEPT: 0, ...settings });
  const otherDir = freshFolder();
  for (const name of ['shop.json', 'settings.env']) cpSync(join(shop.dir, name), join(otherDir, name));
  const [a, b] = await Promise.all([shop.serve(), shop.serve(otherDir)]);
  const database = openPostgres(services.DATABASE_URL);
  onTestFinished(database.close);
  const audit = () => succeeds('audit', '--data', otherDir);
  return { ...shop, a, b, desk: await setUp(a), db: database.writes, peers: database.peers, audit };
}

describe.runIf(hasServices)('with two servers', () => {
  test('a shopper on one sees her stylist’s step, a new photo and her own sign-out on the other', async () => {
    const { a, b, desk, expo, audit } = await twoServers();
    const [her, saree] = [await a.shopper(), await photographedSaree(a)];
    expect(await bytesAt(b.url + saree.images[0])).toEqual(await bytesAt(a.url + saree.images[0]));

    const { id } = await a.assignedBooking(her, { sarees: [saree] });
    const [date, hour] = new Date(Date.now() + 7.5 * 3_600_000).toISOString().split(/[T:]/);
    const soon = await a.slot({ date, start: `${hour}:00`, end: `${hour}:59` });
    await desk.post(`/bookings/${id}/move`, { slotId: soon.id });
    await her.patch('/me', { pushToken: 'ExponentPushToken[hers]' });

    const { events, closed } = await listenAt(b.url, her.token);
    await (await a.stylist()).post(`/bookings/${id}/start-trip`);
    await eventually(() => events.flatMap((event) => event.topics ?? [])).toContain('bookings');
    expect((await b.caller(her.token).get(`/bookings/${id}`)).status).toBe('on_the_way');
    const isOnHerWay = ({ title }) => /on (her|the) way/.test(title);
    await eventually(() => events.flatMap((event) => event.push ?? []).filter(isOnHerWay)).toHaveLength(1);
    await eventually(() => expo.accepted.filter(isOnHerWay)).toHaveLength(1);

    await her.post('/auth/sign-out');
    expect(await closed).toBe(4401);
    await audit();
  });

  test('the last piece has one winner, and each loser is refunded once', async () => {
    const { a, b, cashfree, audit } = await twoServers();
    const [saree, slot] = [await a.saree(), await a.slot({ kind: 'delivery', capacity: 50 })];
    const runners = await times(12, async (index) => {
      const server = index % 2 ? a : b;
      const her = await server.shopper();
      const { id } = await server.order(her, { sarees: [saree], slotId: slot.id });
      return {
        her,
        id,
        payment: await her.post('/payments', { ownerType: 'order', ownerId: id, method: 'upi' }),
      };
    });
    const webhooks = runners.map(({ payment }) => cashfree.pay(payment.id));
    await Promise.all(webhooks.flatMap((webhook) => [a.deliver(webhook), b.deliver(webhook)]));

    const orders = await Promise.all(runners.map(({ her, id }) => her.get(`/orders/${id}`)));
    expect(orders.map(({ status, refunds }) => `${status} ${refunds.length}`).sort()).toEqual([
      ...Array(11).fill('cancelled 1'),
      'paid 0',
    ]);
    await eventually(() => [...cashfree.orders.values()].flatMap((order) => order.refunds)).toHaveLength(11);
    expect(cashfree.callsOf('POST /pg/orders/:id/refunds')).toHaveLength(11);
    await audit();
  });

  test('when one is killed, the other finishes its refund and finds its payment', async () => {
    const { a, b, cashfree, db, audit } = await twoServers();
    const her = await a.shopper();
    const [cancelled, unpaid] = [
      await a.paidOrder(her),
      await a.order(her, { slotId: (await a.slot({ kind: 'delivery', inDays: 4 })).id }),
    ];
    const payment = await her.post('/payments', { ownerType: 'order', ownerId: unpaid.id, method: 'upi' });
    cashfree.failNext('POST /pg/orders/:id/refunds', 'hang');
    await her.post(`/orders/${cancelled.id}/cancel`);
    await eventually(() => cashfree.callsOf('POST /pg/orders/:id/refunds')).toHaveLength(1);
    await a.stop('SIGKILL');
    // Its webhook goes to the server that has died.
    cashfree.pay(payment.id);

    // A live shop's clock cannot be moved, so the lease and the wait before a check are cut short.
    const now = new Date().toISOString();
    await db.updateTable('outbox').set({ runAt: now }).where('kind', '=', 'refund').execute();
    await db.updateTable('payments').set({ checkAt: now }).where('id', '=', payment.id).execute();
    const statusOf = async ({ id }) => (await b.caller(her.token).get(`/orders/${id}`)).status;
    await eventually(() => statusOf(unpaid)).toBe('paid');
    const paymentId = cancelled.payments[0].id;
    await eventually(() => cashfree.orders.get(paymentId).refunds).toHaveLength(1);
    await b.deliver(cashfree.settleRefund(paymentId));
    expect(await statusOf(cancelled)).toBe('refunded');
    await audit();
  });

  test('they share the limits on sign-in codes', async () => {
    const { a, b, msg91 } = await twoServers({ CODES_PER_IP_HOUR: 6 });
    const either = (index) => (index % 2 ? a : b).anyone;
    const phone = a.newPhone();
    const accepted = (replies) => replies.filter(({ status }) => status === 200).length;
    expect(accepted(await times(6, (index) => either(index).try('POST', '/auth/otp', { phone })))).toBe(1);
    // The operator's code and that one leave four.
    expect(
      accepted(await times(30, (index) => either(index).try('POST', '/auth/otp', { phone: a.newPhone() }))),
    ).toBe(4);

    const code = msg91.codeFor(phone) === '000000' ? '111111' : '000000';
    const guesses = await times(12, (index) => either(index).try('POST', '/auth/verify', { phone, code }));
    expect(guesses.filter(({ body }) => body.error.code === 'code_incorrect')).toHaveLength(5);
  });

  test('they outlive the loss of their connections, and hear events of any size afterwards', async () => {
    const { a, b, desk, db, peers } = await twoServers();
    const { closed } = await listenAt(b.url, desk.token);
    await sql`
      select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and pid <> pg_backend_pid()
    `.execute(db);
    expect(await closed).toBe(1012);

    const { events } = await listenAt(b.url, desk.token);
    const push = { body: 'பட்டு '.repeat(3_000) };
    await peers.tell(JSON.stringify([{ type: 'push', userId: desk.user.id, push }]), db);
    await a.saree();
    await eventually(() => events.flatMap((event) => event.topics ?? [])).toContain('categories');
    expect(events).toContainEqual({ type: 'push', push });
    expect([await a.stop(), await b.stop()]).toEqual([0, 0]);
  });
});
