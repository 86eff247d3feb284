import { link } from './support/find.js';
import { expect, test } from './support/test.js';

/** Oldest first, so the catalogue shows them in the other order. */
async function stock(shop, count) {
  const sarees = [await shop.saree({ name: 'Piece 0.' })];
  const { categoryId } = sarees[0];
  while (sarees.length < count)
    sarees.push(await shop.saree({ name: `Piece ${sarees.length}.`, categoryId }));
  return sarees;
}

const card = (page, saree) => page.getByRole('link', { name: saree.name });

async function scrollTo(page, saree) {
  await page.mouse.move(180, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 500);
    await expect(card(page, saree)).toBeAttached({ timeout: 50 });
  }).toPass({ intervals: [0] });
}

test('far down a long list, and back at its top, prices and stock follow the shop', async ({
  shop,
  open,
}) => {
  const sarees = await stock(shop, 100);
  const [deep, top] = [sarees[2], sarees.at(-1)];
  const [her, other, desk] = [await shop.shopper(), await shop.shopper(), await shop.operator()];
  const page = await open('/catalog', { as: her });
  await expect(card(page, top)).toBeVisible();
  await scrollTo(page, deep);

  const pagesFetched = [];
  page.on('request', (request) => request.url().includes('sort=') && pagesFetched.push(request.url()));
  await shop.paidOrder(other, { sarees: [deep] });
  await expect(card(page, deep)).toContainText('Sold out');
  await desk.patch(`/sarees/${deep.id}`, { pricePaise: 4_321_00 });
  await desk.patch(`/sarees/${top.id}`, { pricePaise: 5_678_00 });
  await expect(card(page, deep)).toContainText('₹4,321');

  await page.mouse.wheel(0, -100_000);
  await expect(card(page, top)).toContainText('₹5,678');
  expect(pagesFetched).toEqual([]);
  await link(page, 'Home').click();
  await expect(card(page, top)).toContainText('₹5,678');
});

test('a sale is fetched only by those who are looking at that saree', async ({ shop, open }) => {
  const sarees = await stock(shop, 26);
  const [unseen, seen] = [sarees[0], sarees.at(-1)];
  const [her, other] = [await shop.shopper(), await shop.shopper()];
  const slotId = (await shop.slot({ kind: 'delivery' })).id;
  const page = await open('/', { as: her });
  const heard = [];
  page.on('websocket', (socket) => socket.on('framereceived', ({ payload }) => heard.push(payload)));
  // What the shop still had to say about the set-up is said within a second.
  await page.waitForTimeout(1_000);
  await page.reload({ waitUntil: 'networkidle' });
  await expect.poll(() => heard.join()).toContain('resync');
  // The Catalogue tab is drawn behind Home a moment later, and would fetch if any sale came before that.
  await expect(page.getByRole('link', { name: seen.name, includeHidden: true })).toHaveCount(2);
  await page.waitForTimeout(500);

  const fetched = [];
  page.on('request', (request) => request.url().includes('/sarees') && fetched.push(request.url()));
  await shop.paidOrder(other, { sarees: [unseen], slotId });
  await expect.poll(() => heard.join()).toContain(unseen.id);
  await shop.paidOrder(other, { sarees: [seen], slotId });
  // Sold out, it goes to the end of the catalogue.
  await expect(card(page, seen)).toBeHidden();
  expect(fetched).toHaveLength(1);
});
