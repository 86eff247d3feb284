import { expect, test } from 'vitest';
import { plainPhoto } from '../../e2e/support/plain-photo.js';
import { outcomeOf, testShop } from './support/test-shop';

async function shared(shop, count = 2, fields = {}) {
  const her = await shop.shopper();
  const sarees = [];
  while (sarees.length < count) sarees.push(await shop.saree(fields));
  await her.patch('/shortlist', { sareeIds: sarees.map(({ id }) => id) });
  const { path } = await her.post('/shortlist/link');
  const vote = (name, liked, cookie = '') =>
    shop.http
      .post(path)
      .set('cookie', cookie)
      .type('form')
      .send(new URLSearchParams([['name', name], ...liked.map(({ id }) => ['like', id])]).toString());
  const voters = async () => (await her.get('/shortlist')).sarees.map((saree) => saree.voters);
  return { her, sarees, path, vote, voters };
}

test('a relative votes once, can change her mind, and cannot vote for what is not listed', async () => {
  const shop = await testShop();
  const { her, sarees, vote, voters } = await shared(shop);
  const { events } = await shop.listen(her.token);
  const [cookie] = (await vote('Amma', [...sarees, await shop.saree()])).headers['set-cookie'];
  expect(await voters()).toEqual([['Amma'], ['Amma']]);
  await expect.poll(() => events.flatMap(({ topics }) => topics ?? [])).toContain('shortlist');

  await vote('Ammaa', [sarees[1]], cookie.split(';')[0]);
  await vote('ammaa', [sarees[0]]);
  await vote('சித்தி', [sarees[0]]);
  expect((await voters()).map((names) => names.toSorted())).toEqual([['ammaa', 'சித்தி'], []]);
  expect((await vote(' ', sarees)).status).toBe(400);
});

test('voting is limited', async () => {
  const shop = await testShop();
  const { sarees, vote, voters } = await shared(shop, 1);
  const statuses = [];
  for (let cousin = 0; cousin < 13; cousin++) statuses.push((await vote(`Cousin ${cousin}`, sarees)).status);
  expect(statuses).toEqual([...Array(12).fill(303), 409]);
  expect((await voters())[0]).toHaveLength(12);
});

test('the page shows nothing private, hides prices on request, and dies when withdrawn', async () => {
  const shop = await testShop();
  const { her, sarees, path, vote, voters } = await shared(shop, 1, { name: '"><script>x</script>' });
  const [cookie] = (await vote('<img src=x>', sarees)).headers['set-cookie'];
  const page = await shop.http.get(path).set('cookie', cookie.split(';')[0]);
  expect(path).toMatch(/^\/s\/[\w-]{22}$/);
  expect(page.text).toMatch(/Help Lakshmi choose.*₹4,000/);
  expect(page.text).not.toMatch(
    new RegExp(`Rao|Indiranagar|${her.user.phone}|${her.user.id}|<script|<img src=x`),
  );
  expect(page.headers).toMatchObject({ 'cache-control': 'no-store', 'referrer-policy': 'strict-origin' });

  await her.patch('/shortlist', { hidePrices: true });
  expect((await shop.http.get(path)).text).not.toContain('₹');
  await her.delete('/shortlist/link');
  expect([(await shop.http.get(path)).status, (await vote('Late', sarees)).status]).toEqual([404, 404]);
  expect((await her.post('/shortlist/link')).path).not.toBe(path);
  expect(await voters()).toEqual([['<img src=x>']]);
  expect((await (await shop.shopper()).get('/shortlist')).sarees).toEqual([]);
});

test('a full shortlist and a saree’s page are each under 30 kB, with a JPEG for chat apps', async () => {
  const shop = await testShop();
  const { her, sarees, path } = await shared(shop, 30, {
    name: 'Kanjivaram '.repeat(18),
    description: 'Zari. '.repeat(833),
  });
  const [desk, { buffer }] = [await shop.operator(), await plainPhoto('red')];
  for (const { id } of sarees)
    await shop.http
      .post(`/sarees/${id}/images`)
      .auth(desk.token, { type: 'bearer' })
      .attach('file', buffer, 'a.jpg');

  for (const page of [path, `/p/${sarees[0].id}`]) {
    const { text } = await shop.http.get(page);
    expect(Buffer.byteLength(text)).toBeLessThan(30_000);
    const preview = await shop.http.get(new URL(/og:image" content="([^"]+)/.exec(text)[1]).pathname);
    expect([preview.type, preview.body.readUInt16BE()]).toEqual(['image/jpeg', 0xffd8]);
  }
  const tooMany = [...sarees, await shop.saree()].map(({ id }) => id);
  expect(await outcomeOf(her.try('PATCH', '/shortlist', { sareeIds: tooMany }))).toBe('invalid');
  await desk.patch(`/sarees/${sarees[0].id}`, { active: false });
  expect((await shop.http.get(`/p/${sarees[0].id}`)).status).toBe(404);
});
