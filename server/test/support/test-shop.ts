import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { join } from 'node:path';
import supertest from 'supertest';
import { expect, onTestFinished } from 'vitest';
import WebSocket from 'ws';
import { scenes } from '../../../test-kit/scenes.js';
import { diskImages } from '../../src/adapters/disk-images';
import { localGeocoder } from '../../src/adapters/local-geocoder';
import { localPayments } from '../../src/adapters/local-payments';
import { localPush } from '../../src/adapters/local-push';
import { localSms } from '../../src/adapters/local-sms';
import { buildApp } from '../../src/app';
import { readConfig } from '../../src/cli/read-config';
import { migrate } from '../../src/core/db/database';
import { openPostgres } from '../../src/core/db/postgres';
import { openSqlite } from '../../src/core/db/sqlite';
import { createLiveHub } from '../../src/core/live/hub';
import { addDemo, demoClock, demoPhones } from '../../src/demo';
import { auditShop } from '../../src/features/audit';
import { freshFolder, freshPostgresUrl } from './places';

/** 9 am in India. The clock stands still until a test moves it. */
const startOfTime = Date.parse('2027-01-11T03:30:00Z');
const geocoder = localGeocoder();

/** SQLite, or with TEST_DATABASE_URL a PostgreSQL database of this test's own. */
async function freshDatabase(dir) {
  return process.env.TEST_DATABASE_URL
    ? openPostgres(await freshPostgresUrl())
    : openSqlite(join(dir, 'shop.sqlite'));
}

/** The demo, in this process. Every test ends with an audit, unless it breaks the data on purpose. */
export async function testShop({
  payments = {},
  sms,
  push = localPush,
  env = {},
  seeding = 'empty',
  audited = true,
  config = {},
  logLevel = 'silent',
  webDir = undefined,
} = {}) {
  const dir = freshFolder();
  const database = await freshDatabase(dir);
  await migrate(database);
  const images = diskImages(join(dir, 'photos'));
  const clock = await demoClock(database.reads, () => startOfTime);
  const live = createLiveHub();
  const [smsLog, refundCalls] = [[], []];
  const provider = { ...localPayments(), ...payments };
  const server = await buildApp({
    database,
    images,
    clock,
    live,
    geocoder,
    logLevel,
    webDir,
    sms: sms ?? localSms((line) => smsLog.push(line)),
    push: push(live),
    payments: {
      ...provider,
      /** A test's provider may answer with the state alone. */
      async refund(paymentId, refund) {
        refundCalls.push({ paymentId, ...refund });
        const result = await provider.refund(paymentId, refund);
        return typeof result === 'string' ? { state: result } : result;
      },
    },
    config: {
      ...readConfig({ REQUESTS_PER_MINUTE: '100000', ...env }),
      secret: randomUUID(),
      demo: { phones: demoPhones },
      ...config,
    },
  });
  await addDemo(server, clock, seeding);
  const url = await server.app.listen({ port: 0, host: '127.0.0.1' });
  const audit = () => auditShop(database, images);

  onTestFinished(async () => {
    await server.app.close();
    const findings = await audit();
    await database.close();
    if (audited) expect(findings).toEqual([]);
  });

  const http = supertest(url);
  const kit = scenes(async (method, path, { token, body, headers }) => {
    const reply = await http[method.toLowerCase()](path)
      .set({ ...(token && { authorization: `Bearer ${token}` }), ...headers })
      .send(body);
    return { status: reply.status, body: reply.body };
  });

  /** Moves the clock on, and does whatever that makes due. */
  async function wait({ hours = 0, minutes = 0, seconds = 0 }) {
    const ms = ((hours * 60 + minutes) * 60 + seconds) * 1000;
    await clock.moveTo(server.shop, new Date(Date.parse(clock.now()) + ms).toISOString());
    await server.catchUp();
  }

  const listen = (token) => listenAt(url, token);
  const stockOf = async ({ id }) => (await (await kit.operator()).get(`/sarees/${id}`)).stock;
  const bookedIn = async (id) =>
    (await (await kit.operator()).get('/slots')).items.find((slot) => slot.id === id).booked;
  const titlesFor = async (person) => (await person.get('/notifications')).items.map(({ title }) => title);

  return {
    ...kit,
    http,
    database,
    images,
    audit,
    wait,
    listen,
    smsLog,
    refundCalls,
    stockOf,
    bookedIn,
    titlesFor,
    url,
    catchUp: server.catchUp,
  };
}

export async function listenAt(url, token) {
  const socket = new WebSocket(`${url.replace('http', 'ws')}/live`);
  const events = [];
  socket.on('message', (message) => events.push(JSON.parse(message)));
  const closed = once(socket, 'close').then(([code]) => code);
  await once(socket, 'open');
  socket.send(JSON.stringify({ token }));
  await Promise.race([once(socket, 'message'), closed]);
  return { socket, events, closed };
}

/** The code of a refusal, or the status if the request was not refused. */
export async function outcomeOf(request) {
  const { status, body } = await request;
  return status >= 400 && status < 500 ? body.error.code : status;
}
