import { button, heading, link, radio } from './support/find.js';
import { expect, shown, test } from './support/test.js';

const picture = (page) => page.locator('#first-paint');
const isKept = (page) => page.evaluate(() => 'home-picture' in localStorage);

async function visitHome({ shop, open }, options) {
  await shop.saree();
  const page = await open('/', { as: await shop.shopper(), ...options });
  await expect.poll(() => isKept(page)).toBe(true);
  return page;
}

/** Opens the path with the app's script held back, and answers with the function that lets it through. */
async function startSlowly(page, path = '/') {
  let release;
  const held = new Promise((resolve) => (release = resolve));
  await page.route('**/index-*.js', (route) => held.then(() => route.continue()));
  await page.goto(`/app${path}`, { waitUntil: 'commit' });
  return release;
}

/** The page adds the app's script only once it has shown whatever picture it has. */
const pastThePicture = (page) => page.locator('script[src*="/index-"]').waitFor({ state: 'attached' });

test('Home shows before the script arrives, with no prices, and a tap on it is answered', async ({
  shop,
  open,
}) => {
  const page = await visitHome({ shop, open });
  const release = await startSlowly(page);
  await expect(shown(picture(page), 'Book a suitcase')).toBeVisible();
  await expect(page.getByText('₹')).toHaveCount(0);

  await picture(page).locator('a', { hasText: 'Wish list' }).tap();
  release();
  await expect(heading(page, 'Wish list')).toBeVisible();
  await expect(picture(page)).toHaveCount(0);
  await page.goBack();
  await expect(heading(page, 'New arrivals')).toBeVisible();
});

test('the picture keeps neither her last search nor one that she is typing', async ({ shop, open }) => {
  const page = await visitHome({ shop, open });
  const search = page.getByRole('searchbox', { name: /by weave/ });
  await search.fill('silk');
  await search.press('Enter');
  await expect(page).toHaveURL(/q=silk/);
  await page.evaluate(() => localStorage.removeItem('home-picture'));
  await link(page, 'Home').click();
  await expect.poll(() => isKept(page)).toBe(true);
  await link(page, 'Account').click();
  await link(page, 'Home').click();
  await search.fill('gift for amma');
  await page.waitForTimeout(1_500);

  const release = await startSlowly(page);
  await expect(picture(page).locator('input')).toHaveValue('');
  await picture(page).locator('nav a', { hasText: 'Sarees' }).tap();
  release();
  await expect(page).toHaveURL(/catalog$/);
});

test('the picture of a Tamil Home has its font', async ({ shop, open }) => {
  const page = await visitHome({ shop, open }, { locale: 'ta-IN' });
  const release = await startSlowly(page);
  const loadedFonts = () =>
    page.evaluate(() =>
      [...document.fonts].filter(({ status }) => status === 'loaded').map(({ family }) => family),
    );
  await expect.poll(loadedFonts).toContain('ta-strong');
  release();
  await expect(picture(page)).toHaveCount(0);
});

const changes = {
  'at another address': async () => '/cart',
  'at another width': (page) => page.setViewportSize({ width: 740, height: 360 }),
  'in other colours': (page) => page.emulateMedia({ colorScheme: 'dark' }),
};
for (const [name, change] of Object.entries(changes)) {
  test(`the picture of Home is not shown ${name}`, async ({ shop, open }) => {
    const page = await visitHome({ shop, open });
    await link(page, 'Account').click();
    const release = await startSlowly(page, await change(page));
    await pastThePicture(page);
    await expect(picture(page)).toHaveCount(0);
    release();
    await page.waitForLoadState();
  });
}

test('the picture of Home goes when she changes her language, and when she signs out', async ({
  shop,
  open,
}) => {
  const page = await visitHome({ shop, open });
  await link(page, 'Account').click();
  await radio(page, 'हिन्दी').click();
  await expect.poll(() => isKept(page)).toBe(false);
  await radio(page, 'English').click();
  await link(page, 'Home').click();
  await expect.poll(() => isKept(page)).toBe(true);

  await link(page, 'Account').click();
  await button(page, 'Sign out').click();
  await button(page.getByRole('dialog'), 'Sign out').click();
  await expect(button(page, 'Send code')).toBeVisible();
  expect(await isKept(page)).toBe(false);
});

test('an open app follows the window’s width and the device’s colours', async ({ shop, open }) => {
  const page = await open('/', { as: await shop.shopper() });
  const title = heading(page, 'New arrivals');
  await expect(title).toHaveCSS('color', 'rgb(33, 23, 21)');
  await page.emulateMedia({ colorScheme: 'dark' });
  await expect(title).toHaveCSS('color', 'rgb(246, 237, 223)');
  await expect(page.getByRole('banner')).toHaveCount(0);
  await page.setViewportSize({ width: 1440, height: 900 });
  await expect(page.getByRole('banner')).toBeVisible();
});
