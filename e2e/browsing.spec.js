import { button, heading, link, radio } from './support/find.js';
import { plainPhoto } from './support/plain-photo.js';
import { expect, expectAccessible, shown, test } from './support/test.js';

test.use({ shopOptions: { empty: false } });

const cards = (page) => page.locator('a[href*="/sarees/"]').filter({ visible: true });

test('filters live in the URL, and Back returns to them and to the same place in the list', async ({
  shop,
  open,
}) => {
  const page = await open('/catalog', { as: await shop.shopper() });
  await button(page, /^Filters/).click();
  await radio(page, /^Silk$/).click();
  await page.getByRole('switch', { name: 'In stock only' }).click();
  await expectAccessible(page);
  await button(page, 'Show sarees').click();
  await radio(page, 'Highest price').click();
  await expect(page).toHaveURL(/fabric=silk/);
  const url = page.url();
  await page.reload();
  await expect(cards(page).first()).toContainText('₹1,25,000');
  await expectAccessible(page);

  const { items } = await (await shop.operator()).get('/sarees?fabric=silk&sort=price_desc');
  const far = page.getByRole('link', { name: items[12].name });
  await page.mouse.move(180, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 250);
    await expect(far).toBeInViewport({ ratio: 0.5, timeout: 300 });
  }).toPass({ intervals: [0] });
  await far.click();
  await expect(heading(page, items[12].name)).toBeVisible();
  await page.goBack();
  await expect(page).toHaveURL(url);
  await expect(far).toBeInViewport();
});

test('search takes another spelling and another script, and says when nothing matches', async ({
  shop,
  open,
}) => {
  const page = await open('/catalog', { as: await shop.shopper(), size: 'laptop' });
  await page.getByRole('searchbox').fill('नीली kanchipuram');
  await expect(page).toHaveURL(/q=/);
  await expect(cards(page).filter({ hasNotText: /Blue.*Kanjivaram/ })).toHaveCount(0);
  await expect(cards(page).first()).toBeVisible();
  await page.getByRole('searchbox').fill('lehenga');
  await expect(shown(page, 'No sarees match these filters')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Clear filters').last().click();
  await expect(cards(page).first()).toBeVisible();
});

async function sareeWithTwoPhotos(shop, request) {
  const saree = await shop.saree();
  for (const colour of ['red', 'green']) {
    const multipart = { file: await plainPhoto(colour) };
    const headers = { authorization: `Bearer ${(await shop.operator()).token}` };
    await request.post(`${shop.url}/sarees/${saree.id}/images`, { multipart, headers });
  }
  return saree;
}

test('a swipe in the gallery’s very first frame turns the photo', async ({ shop, open, request }) => {
  const saree = await sareeWithTwoPhotos(shop, request);
  const page = await open('/catalog', { as: await shop.shopper() });
  await page.evaluate(() =>
    new MutationObserver((_, observer) => {
      let strip = document.querySelector('[aria-label^="Enlarge photo 1"]');
      if (!strip) return;
      while (getComputedStyle(strip).overflowX !== 'auto') strip = strip.parentElement;
      strip.scrollLeft += strip.clientWidth;
      observer.disconnect();
    }).observe(document.body, { childList: true, subtree: true }),
  );
  await page.getByRole('link', { name: saree.name }).click();
  const second = button(page, /^Enlarge photo 2/);
  await expect(second.locator('img[src$="page.webp"]')).toBeInViewport({ ratio: 0.9 });
});

test('the gallery swipes and zooms, and keeps the small photo when the large one fails', async ({
  shop,
  open,
  request,
}) => {
  const saree = await sareeWithTwoPhotos(shop, request);
  const page = await open(`/sarees/${saree.id}`, { as: await shop.shopper() });
  await expect(button(page, /^Enlarge photo 1/).first()).toBeVisible();
  await page.mouse.move(180, 300);
  await page.mouse.wheel(360, 0);
  await expect(button(page, /^Enlarge photo 2/)).toBeInViewport({ ratio: 0.9 });
  await button(page, /^Enlarge photo 2/)
    .first()
    .click();

  const large = page.getByRole('dialog').getByRole('img', { name: /photo 2 of/ });
  const width = async () => (await large.boundingBox()).width;
  const before = await width();
  await expectAccessible(page);
  await button(page, 'Zoom in').click();
  await expect.poll(width).toBeGreaterThan(before * 1.4);
  await page.mouse.dblclick(180, 300);
  await expect.poll(width).toBe(before);
  await page.mouse.dblclick(180, 300);
  await expect.poll(width).toBeCloseTo(before * 2.5);
  await page.mouse.wheel(0, 200);
  await expect.poll(width).toBeLessThan(before * 2);

  await page.route('**/*page.webp', (route) => route.fulfill({ body: 'cut short' }));
  await page.reload();
  await expect(page.locator('img[src$="grid.webp"]').first()).toBeVisible();
  await expect(page.locator('img[src$="page.webp"]').first()).toHaveCSS('display', 'none');
});

test('a saree that sells while she looks says so, offers others, and blocks her cart', async ({
  shop,
  open,
}) => {
  const her = await shop.shopper();
  const saree = (await her.get('/sarees')).items.find(({ stock }) => stock === 1);
  const page = await open(`/sarees/${saree.id}`, { as: her });
  await button(page, 'Add to suitcase wish list').click();
  await button(page, 'Add to cart').click();
  await shop.paidOrder(await shop.shopper(), { sarees: [saree] });
  await expect(button(page, 'Add to cart')).toBeDisabled();
  await expect(heading(page, 'Close to this one, and in stock')).toBeVisible();
  await expectAccessible(page);
  await link(page, /^Cart/).click();
  await expect(shown(page, `Remove ${saree.name} to continue.`)).toBeVisible();
  await expectAccessible(page);
});

test('in the dark and at 320 wide, her lists pass axe and nothing runs off the side', async ({
  shop,
  open,
}) => {
  const her = await shop.shopper();
  await shop.paidOrder(her);
  const visit = await shop.assignedBooking(her);
  const page = await open('/catalog', {
    as: her,
    colorScheme: 'dark',
    viewport: { width: 320, height: 640 },
  });
  await button(page, /^Add .* to wish list/)
    .first()
    .click();
  const screens = {
    '/': 'New arrivals',
    '/wish-list': '1 of 10',
    '/activity': 'Order 1001',
    '/notifications': 'Mark all read',
    '/addresses': 'Default',
    '/suitcase': 'To pay now',
    [`/bookings/${visit.id}`]: 'Progress',
  };
  for (const [path, text] of Object.entries(screens)) {
    await page.goto(`/app${path}`);
    await expect(shown(page, text).first()).toBeVisible();
    await expectAccessible(page);
    expect(await page.evaluate(() => document.body.scrollWidth), path).toBe(320);
  }
});
