import { expect, test } from 'vitest';
import { newSecret } from '../../src/core/ids';
import { outcomeOf } from '../support/test-shop';
import { withValue } from './support/fields';
import { guardedShop } from './support/guarded-shop';
import { household } from './support/household';
import { rules, sampleOf } from './support/rules';

const linkRules = rules.filter(({ key }) => key.includes(':token'));
const swapCase = (text) =>
  text.replace(/[a-z]/gi, (letter) => (letter < 'a' ? letter.toLowerCase() : letter.toUpperCase()));

test('a link that is wrong in any way gets the page of one that never existed', async () => {
  const shop = await guardedShop();
  const other = household(shop);
  expect(linkRules.length).toBeGreaterThan(5);
  for (const rule of linkRules) {
    const { home, request, ask } = await sampleOf(shop, rule);
    const { token, id } = request.params;
    expect(Buffer.from(token, 'base64url')).toHaveLength(16);
    const open = (wrong) => ask(withValue(request, ['params', 'token'], wrong));
    const never = await open(newSecret());
    expect(never.status).toBe(404);

    const isBill = rule.key.includes('/b/');
    const wrongs = [
      token.slice(0, -1),
      `${token}A`,
      swapCase(token),
      '%',
      'null',
      (await home.her()).user.id,
      (await other.finished()).id,
      await (isBill ? other.shortlistToken() : other.billToken()),
      // A good link to another bill does not reach this bill's payment.
      ...(id ? [await other.billToken()] : []),
    ];
    for (const wrong of wrongs) {
      const { status, text } = await open(wrong);
      expect([status, text], `${rule.key} ${wrong}`).toEqual([404, never.text]);
    }
    expect((await ask()).status).toBeLessThan(400);
  }
});

test('a secret link’s page is kept from caches, search engines and other sites', async () => {
  const shop = await guardedShop();
  for (const rule of rules.filter(({ key }) => /^GET (.*:token|\/payments\/:id\/checkout)/.test(key))) {
    const { headers, text } = await (await sampleOf(shop, rule)).ask();
    expect(headers, rule.key).toMatchObject({
      'cache-control': 'no-store',
      'referrer-policy': 'strict-origin',
      'content-security-policy': expect.stringContaining("frame-ancestors 'none'"),
    });
    expect(text).toContain('<meta name="robots" content="noindex"');
  }
});

test('a bill’s link shows what is due and nothing of what she kept, and takes no more once it is paid', async () => {
  const shop = await guardedShop();
  const home = household(shop);
  const path = `/b/${await home.billToken()}`;
  const { text } = await shop.http.get(path);
  const { name, sku } = await home.saree();
  expect(text).toContain('₹5,501');
  expect(text).not.toMatch(new RegExp(`${name}|${sku}|Lakshmi|Padma|560038`));

  const { id } = await home.completed();
  const again = await shop.http
    .post(path)
    .type('form')
    .send({ amount: '1', phone: '9845012345', method: 'upi' });
  expect(again.status).toBe(409);
  expect(await (await home.her()).get(`/bookings/${id}`)).toMatchObject({
    payPath: null,
    payments: [{}, {}],
  });
});

test('a voter sees the count of votes, and never who else gave them', async () => {
  const shop = await guardedShop();
  const home = household(shop);
  const path = `/s/${await home.shortlistToken()}`;
  const vote = await shop.http
    .post(path)
    .type('form')
    .send({ name: 'Chithi', like: (await home.saree()).id });
  expect(vote.headers['set-cookie'][0]).toMatch(new RegExp(`Path=${path}; HttpOnly; SameSite=Lax`));
  expect((await shop.http.get(path)).text).toSatisfy(
    (page) => page.includes('1 vote') && !page.includes('Chithi'),
  );
});

test('a link dies for good when it is withdrawn, when its list is cleared, and with her account', async () => {
  const shop = await guardedShop();
  const statusesAt = async (path) => [
    (await shop.http.get(path)).status,
    (await shop.http.post(path).type('form').send({ name: 'Amma' })).status,
  ];
  for (const ending of ['/shortlist/link', '/shortlist']) {
    const { her, shortlistToken } = household(shop);
    const path = `/s/${await shortlistToken()}`;
    await (await her()).delete(ending);
    await (await her()).post('/shortlist/link');
    expect(await statusesAt(path), ending).toEqual([404, 404]);
  }

  const home = household(shop);
  const paths = [`/s/${await home.shortlistToken()}`, `/b/${await home.billToken()}`];
  await home.completed();
  await (await home.her()).delete('/me');
  for (const path of paths) expect(await statusesAt(path), path).toEqual([404, 404]);
});

test('a withdrawn saree is gone from its page, the collection, a shared shortlist and the app', async () => {
  const shop = await guardedShop();
  const home = household(shop);
  const { id, name } = await home.saree();
  const paths = [`/p/${id}`, '/', `/s/${await home.shortlistToken()}`, `/sarees/${id}`, `/sarees?ids=${id}`];
  const { token } = await home.her();
  const shown = () =>
    Promise.all(
      paths.map(async (path) =>
        (await shop.http.get(path).auth(token, { type: 'bearer' })).text.includes(name),
      ),
    );
  expect(await shown()).toEqual(paths.map(() => true));
  await (await shop.operator()).patch(`/sarees/${id}`, { active: false });
  expect(await shown()).toEqual(paths.map(() => false));
  expect(await outcomeOf((await home.her()).try('GET', '/sarees?includeInactive=true'))).toBe('forbidden');
});

test('each paper opens for its shopper and the desk, and only a challan for the stylist of an open visit', async () => {
  const shop = await guardedShop();
  const [home, other, desk] = [household(shop), household(shop), await shop.operator()];
  const { id } = await home.finished();
  await home.desk(`/bookings/${id}/discount`, { amountPaise: 100_00, reason: 'A loose thread' });
  const { items: papers } = await desk.get(`/documents?ownerId=${id}`);
  async function kindsFor(person) {
    const kinds = [];
    for (const paper of papers) {
      const outcome = await outcomeOf((await person).try('GET', `/documents/${paper.id}`));
      if (outcome !== 'not_found') kinds.push(paper.kind);
    }
    const { body } = await (await person).try('GET', `/documents?ownerId=${id}`);
    expect((body.items ?? []).map(({ kind }) => kind)).toEqual(kinds);
    return kinds;
  }

  const all = ['receipt', 'challan', 'invoice', 'credit_note'];
  expect([await kindsFor(desk), await kindsFor(home.her())]).toEqual([all, all]);
  expect([await kindsFor(other.her()), await kindsFor(other.stylist())]).toEqual([[], []]);
  expect(await kindsFor(home.stylist())).toEqual(['challan']);
  await home.completed();
  expect(await kindsFor(home.stylist())).toEqual([]);
});

test.each(['completed', 'cancelled', 'given to another'])(
  'once a visit is %s, nothing that its stylist can read has the shopper’s address or phone',
  async (ending) => {
    const shop = await guardedShop();
    const home = household(shop);
    const [{ id }, paper, her, stylist] = [
      await home.trip(),
      await home.challan(),
      await home.her(),
      await home.stylist(),
    ];
    const paths = ['/visits', '/bookings', `/bookings/${id}`, `/documents/${paper.id}`, '/notifications'];
    const telling = async () => {
      const bodies = await Promise.all(
        paths.map(async (path) => JSON.stringify((await stylist.try('GET', path)).body)),
      );
      return paths.filter(
        (_, at) => bodies[at].includes(her.user.phone) || bodies[at].includes('Indiranagar'),
      );
    };
    expect(await telling()).toEqual(paths.slice(0, 4));

    if (ending === 'completed') await home.completed();
    else await home.desk(`/bookings/${id}/recall`, { reason: 'Puncture' });
    if (ending === 'cancelled') await home.desk(`/bookings/${id}/cancel`, { byShop: true });
    if (ending === 'given to another')
      await home.desk(`/bookings/${id}/assign`, { stylistId: (await shop.stylist()).user.id });
    expect(await telling()).toEqual([]);
  },
);
