import { diskImages } from '../../src/adapters/disk-images';
import { localGeocoder } from '../../src/adapters/local-geocoder';
import { localPush } from '../../src/adapters/local-push';
import { buildApp } from '../../src/app';
import { readConfig } from '../../src/cli/read-config';
import { createLiveHub } from '../../src/core/live/hub';
import { auditShop } from '../../src/features/audit';
import { insist } from './agree';
import { GatewayDown, simulatedGateway } from './gateway';
import { operatorOf } from './model/basics';

const geocoder = localGeocoder();
const config = { ...readConfig({ REQUESTS_PER_MINUTE: '100000' }), secret: 'a secret for simulations only' };

/** A live shop in this process, with its ledger and gateway. Its clock is the ledger's, and chores run only when asked. */
export async function openShop(database, photoFolder, { ledger, tokens }) {
  const [faults, codes, live, images] = [[], {}, createLiveHub(), diskImages(photoFolder)];
  const gateway = simulatedGateway((fault) => faults.push(fault));
  const world = { ledger, tokens, gateway, faults, codes, sent: [], trace: [] };
  let sweeps = 0;

  const { app, shop, catchUp } = await buildApp({
    config,
    geocoder,
    images,
    live,
    logLevel: 'silent',
    payments: gateway.provider,
    push: localPush(live),
    // Between sweeps the sweeper is told to stand down, so that requests meet records that are overdue.
    database: {
      ...database,
      unlessBusy: async (name, work) => sweeps > 0 && database.unlessBusy(name, work),
    },
    clock: { now: () => new Date(world.ledger.now).toISOString() },
    sms: { sendCode: async (phone, code) => void (codes[phone] = code) },
  });
  // Work in the background has no reply to fail, so its errors show only in the log.
  app.log.error = app.log.warn = (logged) => {
    const error = logged?.err ?? logged;
    if (!(error instanceof GatewayDown)) faults.push(`The shop logged ${error?.stack ?? error}`);
  };

  async function request({ by, route, id, query, body, key, headers, ...rest }) {
    const [method, path] = route.split(' ');
    const reply = await app.inject({
      method,
      url: path.replace(':id', id),
      query,
      payload: body,
      remoteAddress: rest.remoteAddress,
      headers: {
        ...headers,
        ...(by && { authorization: `Bearer ${tokens[by]}` }),
        ...(key && { 'idempotency-key': key }),
      },
    });
    const isJson = reply.headers['content-type']?.includes('json');
    return {
      status: reply.statusCode,
      body: isJson ? reply.json() : undefined,
      location: reply.headers.location,
    };
  }

  /** For what is not itself being tried: it answers the body, and fails on a refusal. */
  async function must(route, { by = operatorOf(world.ledger), ...rest } = {}) {
    const { status, body } = await request({ route, by, ...rest });
    insist(status === 200, `${route} answered ${status} ${JSON.stringify(body?.error)}`);
    return body;
  }

  async function list(route, query = {}) {
    const { items, nextCursor: cursor } = await must(route, { query: { ...query, limit: '100' } });
    return cursor ? [...items, ...(await list(route, { ...query, cursor }))] : items;
  }

  async function sweep() {
    sweeps++;
    await catchUp();
    sweeps--;
  }

  return Object.assign(world, {
    request,
    must,
    list,
    sweep,
    catchUp,
    transact: shop.transact,
    audit: () => auditShop(database, images),
    close: () => app.close(),
  });
}
