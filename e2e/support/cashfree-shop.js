import { fork } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { mockCashfree } from '../../test-kit/mocks/cashfree.js';
import { scenes } from '../../test-kit/scenes.js';

/** The adapter has to know the shop's address before the shop listens. */
async function freePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

/** A `shop` fixture whose payments go to the Cashfree mock, which is `shop.cashfree`. */
export async function cashfreeShop({ playwright }, use) {
  const [cashfree, dir] = [await mockCashfree(), mkdtempSync(join(tmpdir(), 'home-saree-'))];
  const settings = {
    ...cashfree.settings,
    publicUrl: `http://127.0.0.1:${await freePort()}`,
    upiLinks: true,
  };
  const server = fork('e2e/support/cashfree-server.ts', [JSON.stringify({ dir, settings })], {
    execArgv: ['--import', 'tsx'],
    env: { ...process.env, TSX_TSCONFIG_PATH: 'server/tsconfig.json' },
  });
  const [url] = await once(server, 'message');
  const api = await playwright.request.newContext({ baseURL: url });
  const kit = scenes(async (method, path, { token, body, headers }) => {
    const authorization = token && { authorization: `Bearer ${token}` };
    const reply = await api.fetch(path, { method, data: body, headers: { ...authorization, ...headers } });
    return { status: reply.status(), body: await reply.json() };
  });
  const deliver = ({ headers, body }) => api.post('/payments/webhook', { headers, data: Buffer.from(body) });

  await use({ ...kit, url, cashfree, deliver });
  server.kill();
  await Promise.all([once(server, 'exit'), cashfree.stop(), api.dispose()]);
  rmSync(dir, { recursive: true });
}
