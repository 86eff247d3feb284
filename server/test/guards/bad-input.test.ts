import { once } from 'node:events';
import { connect } from 'node:net';
import { expect, test } from 'vitest';
import WebSocket from 'ws';
import { fieldsOf, valueAt, withField } from './support/fields';
import { guardedShop, signAsGateway } from './support/guarded-shop';
import { household } from './support/household';
import { ruleFor, rules, sampleOf } from './support/rules';
import { boundary, multipartOf, send, wireOf } from './support/send';

function forbiddenValues({ path, maxChars, min, max, item, maxItems }, request) {
  return [
    ...(maxChars ? ['a\0b', 'a'.repeat(maxChars + 1)] : []),
    // Half of an emoji, which a database would store as something else. A URL cannot carry one.
    ...(maxChars && path[0] === 'body' ? ['a\ud83d'] : []),
    ...(min === undefined ? [] : [min - 1, max + 1]),
    ...(item ? [Array(maxItems + 1).fill(valueAt(request, [...path, 0]))] : []),
    [[{}], [{}]],
  ];
}

test(
  'every field refuses what is past its bounds or of another type, by name',
  { timeout: 180_000 },
  async () => {
    const shop = await guardedShop();
    for (const rule of rules.filter((each) => each.isInTable && fieldsOf(each).length > 0)) {
      const { request, ask } = await sampleOf(shop, rule);
      for (const field of fieldsOf(rule)) {
        for (const value of forbiddenValues(field, request)) {
          const { body } = await ask(withField(request, field, value));
          expect(
            body?.error,
            `${rule.key} ${field.path.join('.')} ${JSON.stringify(value).slice(0, 40)}`,
          ).toMatchObject({
            code: 'invalid',
            message: expect.stringMatching(new RegExp(`^${field.path[1]}\\S* (must|is) `)),
          });
        }
      }
    }
  },
);

test('a body that is not a JSON object is refused, and is never taken for an empty one', async () => {
  const shop = await guardedShop();
  const { request, token, home } = await sampleOf(shop, ruleFor('POST /bookings/:id/cancel'), 'operator');
  const wire = wireOf('POST /bookings/:id/cancel', request, token);
  const codeFor = async (type, content) =>
    (
      await send(shop, {
        ...wire,
        headers: { ...wire.headers, 'content-type': type },
        bytes: Buffer.from(content),
      })
    ).code;

  expect(await codeFor('application/json', '{"byShop": tr')).toBe('unreadable');
  expect(await codeFor('application/json', '[{"byShop": true}]')).toBe('invalid');
  expect(await codeFor('application/x-www-form-urlencoded', 'byShop=true')).toBe('unreadable');
  const form = multipartOf(Buffer.from('true'), 'name="byShop"');
  expect(await codeFor(`multipart/form-data; boundary=${boundary}`, form)).toBe('unreadable');
  expect((await (await home.her()).get(`/bookings/${request.params.id}`)).status).toBe('assigned');
});

test('an upload that is cut short anywhere is refused', async () => {
  const shop = await guardedShop();
  const { request, token, home } = await sampleOf(shop, ruleFor('POST /sarees/:id/images'));
  const wire = wireOf('POST /sarees/:id/images', request, token);
  const fileEnd = wire.bytes.length - `\r\n--${boundary}--\r\n`.length;
  for (let length = 0; length <= fileEnd + boundary.length; length += 7) {
    const { status } = await send(shop, { ...wire, bytes: wire.bytes.subarray(0, length) });
    expect(status, `after ${length} bytes`).toBe(400);
  }
  expect((await (await home.her()).get(`/sarees/${request.params.id}`)).photos).toEqual([]);
});

test('a request whose body stops arriving is given up', async () => {
  const shop = await guardedShop();
  const { server } = shop.fastify;
  expect(server.requestTimeout).toBeGreaterThan(0);
  expect(server.requestTimeout).toBeLessThanOrEqual(15 * 60_000);
  // Node looks for late requests on a timer, which starts with the listening.
  Object.assign(server, { requestTimeout: 100, headersTimeout: 100, connectionsCheckingInterval: 50 });
  server.emit('listening');

  const socket = connect(Number(new URL(shop.url).port), '127.0.0.1');
  socket.write(
    'POST /auth/otp HTTP/1.1\r\nHost: shop\r\nContent-Type: application/json\r\nContent-Length: 99\r\n\r\n{',
  );
  expect(String(await once(socket, 'data'))).toMatch(/^HTTP\/1.1 408 /);
  await once(socket, 'close');
});

test('every address answers a stranger’s HEAD, OPTIONS, PUT and request for a socket, without a 500', async () => {
  const shop = await guardedShop();
  const paths = new Set([...shop.served.map((key) => key.split(' ')[1]), '/nowhere']);
  for (const path of paths) {
    for (const method of ['HEAD', 'OPTIONS', 'PUT'])
      expect((await send(shop, { method, path, headers: {} })).status, `${method} ${path}`).toBeLessThan(500);
    if (path === '/live') continue;
    const socket = new WebSocket(shop.url.replace('http', 'ws') + path);
    const ending = await once(socket, 'close').then(() => 'closed', String);
    expect(ending, path).toMatch(/^closed$|response: 40\d$/);
  }
});

test('no path reaches a file outside the photos or the web app', async () => {
  const shop = await guardedShop();
  for (const path of [
    '/photos/..%2Fshop.sqlite',
    '/photos/..%2Fshop.sqlite/preview.jpg',
    '/app/../outside.txt',
    '/app/..%2Foutside.txt',
    '/app/%2e%2e/outside.txt',
    '/app/..%5Coutside.txt',
  ])
    expect([400, 404], path).toContain((await send(shop, { method: 'GET', path, headers: {} })).status);
});

test('a signed webhook about an id that cannot exist is accepted and does nothing', async () => {
  const shop = await guardedShop();
  for (const data of [{ order: { order_id: '\0' } }, { refund: { order_id: 'a', refund_id: '\0' } }]) {
    const wire = wireOf('POST /payments/webhook', { body: { data }, sign: signAsGateway });
    expect((await send(shop, wire)).status).toBe(200);
  }
});

test('a crowd of requests for previews that do not exist spoils no real one', async () => {
  const shop = await guardedShop();
  const { id } = await household(shop).photo();
  const read = shop.images.read;
  const waiting = [];
  // A slow store, so that all of them are under way together.
  shop.images.read = (name) => new Promise((go) => waiting.push(go)).then(() => read(name));
  const preview = async (photoId) => (await shop.http.get(`/photos/${photoId}/preview.jpg`)).status;

  const statuses = Promise.all([id, ...Array.from({ length: 150 }, () => crypto.randomUUID())].map(preview));
  await expect.poll(() => waiting.length, { timeout: 30_000 }).toBe(151);
  for (const go of waiting) go();
  expect(await statuses).toEqual([200, ...Array(150).fill(404)]);
});

test('a search with as many words as it can hold finds its match', async () => {
  const shop = await guardedShop();
  const words = (count) =>
    Array.from({ length: count }, (_, at) => String.fromCodePoint(0x4e00 + at)).join(' ');
  const [her, saree] = [await shop.shopper({ name: words(100) }), await shop.saree({ name: words(40) })];
  const { token } = await shop.operator();
  const search = async (key, q) => (await send(shop, wireOf(key, { query: { q } }, token))).body;
  expect((await search('GET /sarees', words(40))).items).toMatchObject([{ id: saree.id }]);
  expect((await search('GET /sarees', words(41))).error.message).toBe('q must have at most 40 words.');
  expect((await search('GET /desk/find', words(100))).people).toMatchObject([{ id: her.user.id }]);
});
