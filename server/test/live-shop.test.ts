import { demoRoutes } from '@home-saree/domain/contract';
import { chmodSync, existsSync, readFileSync, renameSync, statSync, utimesSync } from 'node:fs';
import { request } from 'node:http';
import { once } from 'node:events';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { demoPhones } from '../../test-kit/scenes.js';
import { dailyBackups } from '../src/cli/backups/backup-folder';
import { ensureDataFolder } from '../src/cli/data-folder';
import { settingNames } from '../src/cli/live-settings';
import { addSettings, liveFolder, refusal, run, succeeds } from './support/commands';
import { eventually, liveShop, setUp } from './support/live-shop';
import { freshFolder } from './support/places';
import { listenAt } from './support/test-shop';

test('init wants a real number, keeps its secrets private, and never runs twice', async () => {
  const dir = join(freshFolder(), 'shop');
  expect(await refusal('init', '--data', dir, '--phone', '12345')).toBe(
    '--phone must be a 10-digit mobile number.\n',
  );
  expect(existsSync(dir)).toBe(false);
  expect(await succeeds('init', '--data', dir, '--phone', '+91 98450-12345')).toContain(
    'signs in with 9845012345',
  );
  for (const name of ['.', 'shop.json', 'settings.env'])
    expect(statSync(join(dir, name)).mode & 0o077).toBe(0);
  expect(await refusal('init', '--data', dir, '--phone', '9845012345')).toContain('already holds a shop');
});

test('serve names every setting that is missing or wrong, and refuses a demo', async () => {
  const dir = await liveFolder();
  addSettings(dir, { TRUST_PROXY: 'true', S3_BUCKET_URL: 'http://127.0.0.1/bucket', S3_REGION: 'here' });
  const named = (await refusal('serve', '--data', dir)).match(/^[A-Z\d_]+(?= (is missing|must))/gm);
  expect(named.sort()).toEqual([
    'CASHFREE_CLIENT_ID',
    'CASHFREE_CLIENT_SECRET',
    'MSG91_AUTH_KEY',
    'MSG91_TEMPLATE_ID',
    'PUBLIC_URL',
    'S3_ACCESS_KEY_ID',
    'S3_SECRET_ACCESS_KEY',
    'TRUST_PROXY',
  ]);
  addSettings(dir, { PUBLIC_URL: 'http://shop.invalid' });
  expect(await refusal('serve', '--data', dir)).toContain(
    'PUBLIC_URL must be an address that starts with https://',
  );
  addSettings(dir, { DATABSE_URL: 'postgresql:///shop' });
  expect(await refusal('serve', '--data', dir)).toContain('not a setting: DATABSE_URL');

  const demo = freshFolder();
  ensureDataFolder(demo, 'demo');
  expect(await refusal('serve', '--data', demo)).toContain('holds a demo shop');
});

test('the manual has every setting, and no other', () => {
  const rows = readFileSync('docs/settings.md', 'utf8').match(/^\| `[^|]+/gm);
  expect(
    rows
      .join()
      .match(/[A-Z][A-Z\d_]+/g)
      .sort(),
  ).toEqual([...settingNames].sort());
});

test('a live shop sells through its providers, has nothing of the demo, and logs no secret', async () => {
  const shop = await liveShop({ LOG_LEVEL: 'debug' });
  const server = await shop.serve();
  const desk = await setUp(server);
  expect(desk.user).toMatchObject({ role: 'operator', name: 'Kaveri' });
  const her = await server.shopper({ phone: demoPhones.shopper });
  const order = await server.paidOrder(her);
  expect(order.status).toBe('paid');
  await her.get('/sarees?q=private-search');

  const asked = await server.send('POST', '/auth/otp', { body: { phone: '9845012345' } });
  expect(asked.body).toEqual({ resendInSeconds: 30 });
  for (const key of Object.keys(demoRoutes)) {
    const [method, path] = key.replace(':id', order.payments[0].id).split(' ');
    expect((await server.send(method, path, { token: her.token })).status, key).toBe(404);
  }
  expect((await her.get('/openapi.json')).paths).not.toHaveProperty('/demo');

  const { headers } = await fetch(`${server.url}/health`);
  expect(Object.fromEntries(headers)).toMatchObject({
    'strict-transport-security': 'max-age=31536000',
    'content-security-policy': "default-src 'none';frame-ancestors 'none'",
    'x-content-type-options': 'nosniff',
  });
  await eventually(() => dailyBackups(join(shop.dir, 'backups'))).toHaveLength(1);
  const [owner, targetId] = [await server.operator(), (await server.stylist()).user.id];
  await owner.delete(`/staff/${targetId}`);
  expect(await server.stop()).toBe(0);

  const lines = server.log.map((line) => JSON.parse(line));
  expect(lines.filter((line) => line.targetId)).toMatchObject([
    { userId: owner.user.id, targetId, role: 'stylist' },
    { userId: owner.user.id, targetId, msg: 'Removed a member of staff' },
  ]);
  expect(lines).toContainEqual(
    expect.objectContaining({ reqId: headers.get('x-request-id'), route: '/health' }),
  );
  expect(lines).toContainEqual(
    expect.objectContaining({ route: '/orders/:id', status: 200, userId: her.user.id }),
  );
  const { secret } = JSON.parse(readFileSync(join(shop.dir, 'shop.json'), 'utf8'));
  const { CASHFREE_CLIENT_SECRET, MSG91_AUTH_KEY } = shop.providers;
  const code = `\\b${shop.msg91.codeFor('9845012345')}\\b`;
  const secrets = [
    secret,
    her.token,
    code,
    CASHFREE_CLIENT_SECRET,
    MSG91_AUTH_KEY,
    '9845012345',
    'Indiranagar',
    'private-search',
  ];
  expect(JSON.stringify(lines.map((line) => ({ ...line, pid: 0 })))).not.toMatch(
    new RegExp(secrets.join('|')),
  );
  await succeeds('audit', '--data', shop.dir);
});

test.for([
  { TRUST_PROXY: '', statuses: [200, 200, 429] },
  { TRUST_PROXY: '10.0.0.0/8', statuses: [200, 429, 429] },
])(
  'with TRUST_PROXY $TRUST_PROXY, codes are counted by the right address',
  async ({ TRUST_PROXY, statuses }) => {
    const server = await (await liveShop({ TRUST_PROXY, CODES_PER_IP_HOUR: 1 })).serve();
    const answers = [];
    // A proxy adds the address that it saw after whatever the caller sent.
    for (const forwarded of ['203.0.113.1', '203.0.113.2', '203.0.113.3, 203.0.113.1']) {
      const headers = { 'x-forwarded-for': forwarded };
      answers.push(
        (await server.anyone.try('POST', '/auth/otp', { phone: server.newPhone() }, headers)).status,
      );
    }
    expect(answers).toEqual(statuses);
  },
);

test('a stop lets a request under way finish, and tells sockets to come back', async () => {
  const server = await (await liveShop()).serve();
  const { token } = await server.operator();
  const { closed } = await listenAt(server.url, token);
  const headers = {
    authorization: `Bearer ${token}`,
    'content-type': 'application/json',
    expect: '100-continue',
  };
  const slow = request(`${server.url}/categories`, { method: 'POST', headers });
  await once(slow, 'continue');

  const stopped = server.stop();
  expect(await closed).toBe(1012);
  const [reply] = await once(slow.end('{"name":"Silks"}'), 'response');
  expect(reply.resume()).toMatchObject({ statusCode: 200, headers: { connection: 'close' } });
  expect(await stopped).toBe(0);
});

test('a printed code lets the owner in, whatever a stranger goes on asking and guessing', async () => {
  const shop = await liveShop({ BACKUPS_KEPT: 0 });
  const { anyone, caller } = await shop.serve();
  const phone = '9000000001';
  expect(await refusal('unlock', '--data', shop.dir, '--phone', '9845012345')).toContain('No account');
  const [code] = /\b\d{6}\b/.exec(await succeeds('unlock', '--data', shop.dir, '--phone', phone));

  const asStranger = (path, body) =>
    anyone.try('POST', path, { phone, ...body }, { 'x-forwarded-for': '192.0.2.1' });
  await asStranger('/auth/otp');
  const wrong = ['000000', '111111', '222222'].find(
    (each) => ![code, shop.msg91.codeFor(phone)].includes(each),
  );
  for (let guess = 0; guess < 6; guess += 1) await asStranger('/auth/verify', { code: wrong });
  expect((await asStranger('/auth/verify', { code })).status).toBe(429);

  const { token } = await anyone.post('/auth/verify', { phone, code });
  expect((await caller(token).get('/me')).role).toBe('operator');
  expect((await anyone.try('POST', '/auth/verify', { phone, code })).status).toBe(429);
});

test('the database is private even in an open folder, and doctor names whatever is not', async () => {
  const dir = freshFolder();
  const database = join(dir, 'shop.sqlite');
  chmodSync(dir, 0o755);
  await succeeds('init', '--data', dir, '--phone', '9845012345');
  expect(statSync(database).mode & 0o077).toBe(0);
  chmodSync(database, 0o644);
  expect((await run('doctor', '--data', dir)).stdout).toContain(`chmod go= ${dir} ${database}`);
});

test('doctor passes a sound shop without calling a provider, and names each fault', async () => {
  const shop = await liveShop();
  const { dir } = shop;
  const server = await shop.serve();
  const backups = join(dir, 'backups');
  await eventually(() => dailyBackups(backups)).toHaveLength(1);
  expect((await succeeds('doctor', '--data', dir)).match(/^ok/gm)).toHaveLength(6);
  expect([shop.cashfree, shop.msg91, shop.expo].flatMap((mock) => mock.requests)).toEqual([]);
  await server.stop();

  addSettings(dir, { MSG91_AUTH_KEY: '' });
  chmodSync(join(dir, 'settings.env'), 0o644);
  utimesSync(join(backups, dailyBackups(backups)[0]), 0, 0);
  const { status, stdout } = await run('doctor', '--data', dir);
  expect([status, stdout.match(/(?<=^FAILED +)\w+/gm)]).toEqual([1, ['Settings', 'Secrets', 'Backups']]);

  renameSync(join(dir, 'shop.sqlite'), join(dir, 'lost'));
  expect((await run('doctor', '--data', dir)).stdout).toMatch(/^FAILED +Database: .* holds no shop/m);
});
