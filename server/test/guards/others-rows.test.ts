import { expect, test } from 'vitest';
import { newId } from '../../src/core/ids';
import { fieldsOf, isId, textsIn, valueAt, withValue } from './support/fields';
import { guardedShop } from './support/guarded-shop';
import { household } from './support/household';
import { rolesOf, rules, sampleOf } from './support/rules';

const rulesFor = (role) => rules.filter((rule) => rolesOf(rule).includes(role));

/** A household with one of everything, so that every list has something to give away. */
async function neighbours(shop) {
  const home = household(shop);
  for (const person of [home.her, home.stylist]) await home.notificationFor(person());
  for (const make of [
    'complaint',
    'failedRefund',
    'challan',
    'balancePayment',
    'billToken',
    'shortlistToken',
  ])
    await home[make]();
  return home;
}

/** Puts each of the owner's ids in turn into an outsider's own valid request. */
async function tryAsOutsider(shop, rule, role, owner) {
  const theirs = textsIn(owner.request).filter(({ value }) => isId(value) && !owner.home.shopWide.has(value));
  if (theirs.length === 0) return 0;
  const outsider = await sampleOf(shop, rule, role);
  const herData = async () => (await shop.catchUp(), (await owner.home.her()).get('/me/data'));
  const before = await herData();
  for (const { path, value } of theirs) {
    const about = `${rule.key} as another ${role}, with her ${path.join('.')}`;
    const real = await outsider.ask(withValue(outsider.request, path, value));
    const invented = await outsider.ask(withValue(outsider.request, path, newId()));
    expect([real.status, real.body], about).toEqual([invented.status, invented.body]);
    // A filter finds nothing. Anything else names a row that is not there.
    expect(real.body.items ?? real.status, about).toEqual(path.at(-1) === 'userId' ? [] : 404);
  }
  expect(await herData(), rule.key).toEqual(before);
  return theirs.length;
}

test.each(['shopper', 'stylist'])(
  'every route works for a %s on her own rows, and takes another’s for rows that do not exist',
  { timeout: 180_000 },
  async (role) => {
    const shop = await guardedShop();
    const { secrets } = await neighbours(shop);
    let tried = 0;
    for (const rule of rulesFor(role)) {
      const owner = await sampleOf(shop, rule, role);
      const unfilled = fieldsOf(rule).filter(
        ({ path }) =>
          /(^id|Id)s?$/.test(path.at(-1)) && path.at(-1) !== 'ids' && !valueAt(owner.request, path),
      );
      expect(unfilled, `The sample of ${rule.key} must fill each id`).toEqual([]);
      if (!rule.isOpenDemo) tried += await tryAsOutsider(shop, rule, role, owner);

      const { status, text } = await owner.ask();
      expect(status, `${rule.key} ${text}`).toBe(200);
      if (!rule.isOpenDemo)
        expect(
          [...secrets].filter((secret) => text.includes(secret)),
          rule.key,
        ).toEqual([]);
    }
    expect(tried).toBeGreaterThan(10);
  },
);

test('every route of the desk works for an operator', { timeout: 180_000 }, async () => {
  const shop = await guardedShop();
  for (const rule of rulesFor('operator')) {
    const { status, text } = await (await sampleOf(shop, rule, 'operator')).ask();
    expect(status, `${rule.key} ${text}`).toBe(200);
  }
});

test('what needs no token names no person, address or row beyond those in its own address', async () => {
  const shop = await guardedShop();
  const others = await neighbours(shop);
  for (const rule of rulesFor(undefined)) {
    const { home, request, ask } = await sampleOf(shop, rule);
    const { status, text } = await ask();
    expect(status, `${rule.key} ${text}`).toSatisfy((code) => code === rule.status || code < 400);
    const given = textsIn(request).map(({ value }) => value);
    const secrets = [...others.secrets, ...home.secrets, 'Lakshmi Rao', 'Indiranagar', 'Padma'];
    expect(
      secrets.filter((secret) => text.includes(secret) && !given.includes(secret)),
      rule.key,
    ).toEqual([]);
  }
});
