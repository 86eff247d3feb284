import { button, heading } from './support/find.js';
import { expect, shown, test } from './support/test.js';

const firstScreenBytes = 330_000;
const deskSentence = 'The shop has no piece of it.';

/** The scripts that the page has fetched, with their sizes as sent. */
const scriptsOf = (page) =>
  page.evaluate(() =>
    performance
      .getEntriesByType('resource')
      .filter(({ name }) => name.endsWith('.js'))
      .map(({ name, encodedBodySize }) => ({ url: name, bytes: encodedBodySize })),
  );

const keptByWorker = (page) =>
  page.evaluate(async () => {
    const kept = await Promise.all(
      (await caches.keys()).map(async (name) => (await caches.open(name)).keys()),
    );
    return kept.flat().map(({ url }) => url);
  });

async function textOf(urls) {
  return (await Promise.all(urls.map(async (url) => (await fetch(url)).text()))).join();
}

test('the first screen stays within its budget, and a shopper never downloads the desk', async ({ open }) => {
  const page = await open('/', { serviceWorkers: 'allow' });
  await expect(button(page, 'Send code')).toBeVisible();
  const bytes = (await scriptsOf(page)).reduce((sum, script) => sum + script.bytes, 0);
  expect(bytes).toBeGreaterThan(0);
  expect(bytes).toBeLessThanOrEqual(firstScreenBytes);

  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await button(page, 'Sign in as Shopper').click();
  await expect(heading(page, 'New arrivals')).toBeVisible();
  const downloaded = async () =>
    textOf([...(await scriptsOf(page)).map(({ url }) => url), ...(await keptByWorker(page))]);
  expect((await downloaded()).includes(deskSentence)).toBe(false);

  await button(page, 'Demo controls').click();
  await button(page, 'Sign in as Operator').click();
  await expect.poll(async () => (await downloaded()).includes(deskSentence)).toBe(true);
});

test('the sign-in screen shows before its script arrives, and gives way to the real one', async ({
  open,
}) => {
  const page = await open('/');
  let release;
  const held = new Promise((resolve) => (release = resolve));
  await page.route('**/index-*.js', (route) => held.then(() => route.continue()));
  await page.reload({ waitUntil: 'commit' });
  const headline = shown(page, 'The showroom comes home to you');
  await expect(headline).toBeVisible();
  await expect(button(page, 'Send code')).toBeHidden();

  release();
  await button(page, 'Send code').click({ trial: true });
  await expect(headline).toHaveCount(1);
});

test('when her screens cannot be downloaded she is told, and can try again', async ({
  shop,
  open,
  allow,
}) => {
  allow.offline();
  const page = await open('/', { as: await shop.shopper() });
  await page.route('**/__common-*.js', (route) => route.abort('internetdisconnected'));
  await page.reload();
  await expect(button(page, 'Try again')).toBeVisible();
  await page.unrouteAll();
  await button(page, 'Try again').click();
  await expect(heading(page, 'New arrivals')).toBeVisible();
});
