import { routes } from '@home-saree/domain/contract';
import { createDecoder, createSigner } from 'fast-jwt';
import { expect, test } from 'vitest';
import { guardedShop, tokenSecret } from './support/guarded-shop';
import { rules } from './support/rules';
import { everyRole } from './support/rules/rule';
import { send } from './support/send';

const guarded = rules.filter(({ access }) => access !== 'public');
const sorted = (access) => [access].flat().toSorted();

/** Access is settled before the path or body is looked at, so neither has to be real here. */
const knock = (shop, key, headers, query = '') => {
  const [method, path] = key.split(' ');
  return send(shop, { method, path: path + query, headers });
};
const bearer = (token) => ({ authorization: `Bearer ${token}` });
const withHead = (key) => (key.startsWith('GET') ? [key, key.replace('GET', 'HEAD')] : [key]);

test('every route that the server has is given a rule, and the route table agrees with it', async () => {
  const { served } = await guardedShop();
  // Fastify adds a HEAD for each GET, behind the same check.
  const expected = rules.flatMap(({ key }) => withHead(key));
  expect([...new Set(served)].sort(), 'A new route needs its rule, in support/rules').toEqual(
    expected.sort(),
  );

  const ruled = rules.filter(({ isInTable }) => isInTable).map(({ key, access }) => [key, sorted(access)]);
  const listed = Object.entries(routes).map(([key, { access }]) => [key, sorted(access)]);
  expect(Object.fromEntries(listed)).toEqual(Object.fromEntries(ruled));
});

async function deadTokens(shop) {
  const expired = [await shop.shopper(), await shop.operator()];
  await shop.leapTo('2027-04-11T03:30:00Z');
  const desk = await shop.operator();

  const hire = async (phone) => {
    await desk.post('/staff', { phone, name: 'Padma', role: 'operator' });
    return shop.signIn(phone);
  };
  const [signedOut, dismissed, deleted] = [
    await hire('9700000001'),
    await hire('9700000002'),
    await shop.shopper(),
  ];
  await signedOut.post('/auth/sign-out');
  await desk.delete(`/staff/${dismissed.user.id}`);
  await deleted.delete('/me');

  const claims = createDecoder()(desk.token);
  return {
    'an expired shopper': expired[0].token,
    'an expired operator': expired[1].token,
    'a signed-out operator': signedOut.token,
    'a dismissed operator': dismissed.token,
    'a deleted shopper': deleted.token,
    'another shop’s key': createSigner({ key: 'another shop' })(claims),
    'no signature': createSigner({ algorithm: 'none' })(claims),
  };
}

test('every guarded route refuses a token that is missing, expired, revoked or not the shop’s', async () => {
  const shop = await guardedShop();
  const tokens = Object.entries(await deadTokens(shop));
  const { token } = await shop.operator();
  for (const { key } of guarded) {
    for (const [whose, dead] of tokens)
      expect((await knock(shop, key, bearer(dead))).code, `${key} with ${whose}`).toBe('signed_out');
    // A browser adds a cookie by itself, and proxies log a query, so a good token counts in neither.
    for (const each of withHead(key))
      expect((await knock(shop, each, { cookie: `token=${token}` }, `?token=${token}`)).status, each).toBe(
        401,
      );
  }
  for (const [whose, dead] of tokens) expect(await (await shop.listen(dead)).closed, whose).toBe(4401);
});

test('every guarded route refuses each other role, whatever her token claims', async () => {
  const shop = await guardedShop();
  const people = {
    shopper: await shop.shopper(),
    stylist: await shop.stylist(),
    operator: await shop.operator(),
  };
  for (const { key, access } of guarded) {
    for (const role of everyRole.filter((each) => !access.includes(each))) {
      const { token } = people[role];
      const boast = { ...createDecoder()(token), role: access[0], uid: people[access[0]].user.id };
      for (const each of [token, createSigner({ key: tokenSecret })(boast)])
        expect((await knock(shop, key, bearer(each))).code, `${key} as ${role}`).toBe('forbidden');
    }
  }
});
