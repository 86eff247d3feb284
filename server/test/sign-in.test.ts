import { createDecoder, createSigner } from 'fast-jwt';
import { expect, test, vi } from 'vitest';
import { outcomeOf, testShop } from './support/test-shop';

const phone = '9845012345';

async function signInScene(options) {
  const shop = await testShop(options);
  const send = async () => (await shop.anyone.post('/auth/otp', { phone })).demoCode;
  const trySend = (to = phone) => outcomeOf(shop.anyone.try('POST', '/auth/otp', { phone: to }));
  const verify = (code) => outcomeOf(shop.anyone.try('POST', '/auth/verify', { phone, code }));
  return { shop, send, trySend, verify };
}
const wrong = (code) => (code === '000000' ? '111111' : '000000');

test('a code works once, for 5 minutes, and can be resent after 30 seconds', async () => {
  const { shop, send, trySend, verify } = await signInScene();
  const first = await send();
  await shop.wait({ seconds: 29 });
  expect(await trySend()).toBe('code_too_soon');
  await shop.wait({ minutes: 4, seconds: 31 });
  expect(await verify(first)).toBe('code_expired');
  const second = await send();
  expect([await verify(wrong(second)), await verify(second), await verify(second)]).toEqual([
    'code_incorrect',
    200,
    'code_expired',
  ]);
  expect(await trySend()).toBe(200);
});

test('guesses stop at 5 for a code and 20 for a phone in a day, across resends', async () => {
  const { shop, send, verify } = await signInScene();
  for (let round = 0; round < 4; round += 1) {
    const code = await send();
    const outcomes = await Promise.all(Array.from({ length: 8 }, () => verify(wrong(code))));
    expect(outcomes.filter((outcome) => outcome === 'code_incorrect')).toHaveLength(5);
    expect(await verify(code)).toBe(round < 3 ? 'code_guess_limit' : 'sign_in_locked');
    await shop.wait({ seconds: 30 });
  }
  expect(await verify(await send())).toBe('sign_in_locked');
  await shop.wait({ hours: 24 });
  expect(await verify(await send())).toBe(200);
});

test('sends are capped by phone and by address, but not for the demo’s accounts', async () => {
  const { shop, trySend } = await signInScene({ env: { CODES_PER_PHONE_HOUR: '1', CODES_PER_IP_HOUR: '2' } });
  await trySend();
  await shop.wait({ seconds: 30 });
  expect([await trySend(), await trySend('9845000001'), await trySend('9845000002')]).toEqual([
    'code_send_limit',
    200,
    'code_send_limit',
  ]);
  expect(await trySend('9000000003')).toBe(200);
});

test('an IPv6 network counts as one address', async () => {
  const shop = await testShop({ env: { CODES_PER_IP_HOUR: '1' }, config: { trustedProxies: ['127.0.0.1'] } });
  const outcomes = [];
  for (const ip of [
    '2001:db8:0:1::1',
    '2001:DB8:0:1:a:b:c:d',
    '2001:db8:0:2::1',
    '::ffff:192.0.2.1',
    '192.0.2.1',
    '::ffff:192.0.2.2',
  ])
    outcomes.push(
      (await shop.anyone.try('POST', '/auth/otp', { phone: shop.newPhone() }, { 'x-forwarded-for': ip }))
        .status,
    );
  expect(outcomes).toEqual([200, 429, 200, 200, 429, 200]);
});

test('the last of the day’s codes go only to accounts, and the answers do not say which', async () => {
  const sentTo = [];
  const sms = { sendCode: async (to) => void sentTo.push(to) };
  const { shop, trySend } = await signInScene({ sms, env: { CODES_PER_DAY: '10' } });
  await shop.signIn(phone);
  for (let n = 0; n < 8; n += 1) await trySend(shop.newPhone());
  for (const to of [shop.newPhone(), shop.newPhone(), phone]) {
    expect((await shop.anyone.post('/auth/otp', { phone: to })).onlyToAccounts).toBe(true);
    expect(await trySend(to)).toBe('code_too_soon');
  }
  expect([sentTo.slice(9), await trySend(shop.newPhone())]).toEqual([[phone], 'code_send_limit']);
});

test('a code that the SMS service refused does not count, and the desk can lift a cap on sends', async () => {
  const sendCode = vi.fn(async () => undefined);
  const { shop, trySend } = await signInScene({ sms: { sendCode }, env: { CODES_PER_PHONE_DAY: '1' } });
  const desk = await shop.operator();
  const { id } = await desk.post('/desk/shoppers', { phone, name: 'Asha' });
  const again = () => shop.wait({ seconds: 30 }).then(() => trySend());
  sendCode.mockRejectedValueOnce(new Error('No balance'));
  expect([await trySend(), await again(), await again()]).toEqual([503, 200, 'code_send_limit']);
  expect((await desk.get(`/desk/shoppers/${id}`)).isLockedOut).toBe(true);
  await desk.post(`/desk/shoppers/${id}/unlock`);
  expect(await trySend()).toBe(200);
});

test('the database and the signing secret together cannot make a token', async () => {
  const secret = 'as a backup holds it';
  const shop = await testShop({ config: { secret } });
  const claims = createDecoder()((await shop.operator()).token);
  const row = await shop.database.reads.selectFrom('sessions').selectAll().executeTakeFirstOrThrow();
  const tryWith = (key) =>
    outcomeOf(shop.caller(createSigner({ key: secret })({ ...claims, sid: row.id, key })).try('GET', '/me'));
  expect(await tryWith(claims.key)).toBe(200);
  for (const key of [undefined, ...Object.values(row)]) expect(await tryWith(key)).toBe('signed_out');
});

test.each([
  ['she', (_desk, her) => her.post('/auth/sign-out', { everywhere: true })],
  ['the desk', (desk, her) => desk.post(`/users/${her.user.id}/sign-out`)],
])('%s can end all her sessions, and nobody else’s', async (_who, signOut) => {
  const shop = await testShop();
  const people = [await shop.operator(), await shop.signIn(phone), await shop.signIn(phone)];
  const { closed } = await shop.listen(people[2].token);
  await signOut(...people);
  expect(await closed).toBe(4401);
  expect(await Promise.all(people.map((each) => outcomeOf(each.try('GET', '/me'))))).toEqual([
    200,
    'signed_out',
    'signed_out',
  ]);
});

test('signing out revokes that session, closes its socket and leaves her other one', async () => {
  const shop = await testShop();
  const [one, other] = [await shop.signIn(phone), await shop.signIn(phone)];
  const { closed } = await shop.listen(one.token);
  await one.post('/auth/sign-out');
  expect(await closed).toBe(4401);
  expect([await outcomeOf(one.try('GET', '/me')), await outcomeOf(other.try('GET', '/me'))]).toEqual([
    'signed_out',
    200,
  ]);
  expect(await (await shop.listen(one.token)).closed).toBe(4401);
});

test('staff sessions last 30 days and shoppers’ 90', async () => {
  const shop = await testShop();
  const people = [await shop.stylist(), await shop.shopper()];
  const states = () => Promise.all(people.map((person) => outcomeOf(person.try('GET', '/me'))));
  await shop.wait({ hours: 30 * 24 });
  expect(await states()).toEqual(['signed_out', 200]);
  await shop.wait({ hours: 60 * 24 });
  expect(await states()).toEqual(['signed_out', 'signed_out']);
});

test('requests past the limit for one person are refused, and others carry on', async () => {
  const shop = await testShop({ env: { REQUESTS_PER_MINUTE: '2' } });
  const [her, other] = [await shop.signIn(phone), await shop.stylist()];
  const ask = (person) => outcomeOf(person.try('GET', '/me'));
  expect([await ask(her), await ask(her), await ask(her), await ask(other)]).toEqual([
    200,
    200,
    'too_many_requests',
    200,
  ]);
});

test('requests with no token are counted by address for each route, with more room for photos', async () => {
  const shop = await testShop({
    env: { REQUESTS_PER_MINUTE: '2' },
    config: { trustedProxies: ['127.0.0.1'] },
  });
  async function answered(key, ipOf = (n) => `2001:db8::${n + 1}`) {
    const [method, path] = key.split(' ');
    let count = 0;
    while (count < 50 && (await shop.http[method](path).set('x-forwarded-for', ipOf(count))).status !== 429)
      count += 1;
    return count;
  }
  const keys = [
    'post /auth/verify',
    'get /',
    'get /openapi.json',
    'get /payments/1/return',
    'get /live',
    'get /photos/a.webp',
  ];
  expect(await Promise.all(keys.map((key) => answered(key)))).toEqual([2, 2, 2, 2, 2, 20]);
  expect(await answered('post /auth/verify', () => '192.0.2.1')).toBe(2);
});
