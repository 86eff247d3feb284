import { createHmac } from 'node:crypto';
import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished, vi } from 'vitest';
import { webhookReader } from '../../../src/adapters/cashfree/webhook';
import { localPayments } from '../../../src/adapters/local-payments';
import { freshFolder } from '../../support/places';
import { testShop } from '../../support/test-shop';

export const tokenSecret = 'signs-this-test-shop’s-tokens';
const gatewaySecret = 'signs-this-test-shop’s-webhooks';

export const signAsGateway = (bytes) => ({
  'x-webhook-timestamp': '1',
  'x-webhook-signature': createHmac('sha256', gatewaySecret).update('1').update(bytes).digest('base64'),
});

/** Many samples sign in from one address. */
const roomForSignIns = { CODES_PER_IP_HOUR: '1000000', CODES_PER_DAY: '1000000' };

/** The demo's provider, with Cashfree's webhooks and a hosted page. Its refunds fail, so that they can be retried. */
const payments = {
  start: async (payment) => ({ ...(await localPayments().start(payment)), session: 'session' }),
  refund: async () => 'failed',
  readWebhook: webhookReader(gatewaySecret),
  hosted: { scriptUrl: 'https://gateway.invalid/pay.js', sources: [], launcher: '() => ({})' },
};

function webFolder(): string {
  const parent = freshFolder();
  const webDir = join(parent, 'web');
  mkdirSync(webDir);
  writeFileSync(join(webDir, 'index.html'), '<!doctype html><title>The app</title>');
  writeFileSync(join(parent, 'outside.txt'), 'Not to be served');
  return webDir;
}

/**
 * A test shop that serves every kind of route, and fails its test if it logs a warning or an error.
 * `served` is each route that Fastify was really given.
 */
export async function guardedShop() {
  const served: string[] = [];
  let fastify;
  function watch(started) {
    fastify = started.fastify.addHook('onRoute', ({ method, url }) => {
      for (const each of [method].flat()) served.push(`${each} ${url}`);
    });
  }
  const stderr = vi.spyOn(process.stderr, 'write').mockReturnValue(true);
  onTestFinished(() => {
    const logged = stderr.mock.calls.map(([line]) => String(line)).filter((line) => line.includes('"level"'));
    stderr.mockRestore();
    expect(logged.slice(0, 3)).toEqual([]);
  });

  subscribe('fastify.initialization', watch);
  const shop = await testShop({
    payments,
    env: roomForSignIns,
    logLevel: 'warn',
    webDir: webFolder(),
    // As behind a proxy, so that a test can speak for many visitors.
    config: { secret: tokenSecret, trustedProxies: ['127.0.0.1'] },
  }).finally(() => unsubscribe('fastify.initialization', watch));
  return { ...shop, served, fastify };
}
