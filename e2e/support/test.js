import AxeBuilder from '@axe-core/playwright';
import { test as base, expect } from '@playwright/test';
import { startShop } from '../../test-kit/start-shop.js';
import { watchBrowsers } from './watch-browsers.js';

export { expect };

const sizes = {
  phone: { viewport: { width: 360, height: 740 }, hasTouch: true },
  laptop: { viewport: { width: 1440, height: 900 } },
};

/** What the app keeps in a browser after signing in. */
function signedIn(origin, { token, user }) {
  const kept = {
    'last-account': user.id,
    [`token:${user.id}`]: token,
    [`profile:${user.id}`]: JSON.stringify(user),
  };
  return {
    cookies: [],
    origins: [{ origin, localStorage: Object.entries(kept).map(([name, value]) => ({ name, value })) }],
  };
}

export const test = base.extend({
  /** Options for startShop. `test.use({ shopOptions: { empty: false } })` gives the demo's catalogue and slots. */
  shopOptions: [{}, { option: true }],

  /** A server of this test's own, with the scenes. */
  shop: async ({ shopOptions }, use) => {
    const shop = await startShop(shopOptions);
    await use(shop);
    await shop.stop();
  },

  /** `allow.refusal(409, '/orders')` and `allow.offline()` declare what Chromium is expected to log. */
  allow: async ({ shop }, use) => {
    const watcher = watchBrowsers(shop.url);
    await use(watcher);
    expect(watcher.unexpected(), 'console errors, page errors and requests to other hosts').toEqual([]);
  },

  /** Opens a path of the app in a browser of its own. Further options go to Playwright's newContext. */
  open: async ({ browser, shop, allow }, use) => {
    const contexts = [];
    await use(async (path = '/', { as: person, size = 'phone', ...options } = {}) => {
      const context = await browser.newContext({
        baseURL: shop.url,
        // Far from the shop's, so that a time shown in the device's zone is caught.
        timezoneId: 'America/New_York',
        reducedMotion: 'reduce',
        // A worker's requests cannot be intercepted, so only the tests of offline starts allow one.
        serviceWorkers: 'block',
        storageState: person && signedIn(shop.url, person),
        ...sizes[size],
        ...options,
      });
      contexts.push(context);
      await allow.watch(context);
      const page = await context.newPage();
      await page.goto(`/app${path}`);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

/** Screens behind the present one stay in the page, hidden, and getByText would find them too. */
export const shown = (page, text, options) => page.getByText(text, options).filter({ visible: true });

/** Fails on a serious or critical finding by axe. */
export async function expectAccessible(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  const serious = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.html.slice(0, 200)}\n${node.failureSummary}`),
    );
  expect(serious, `axe on ${page.url()}`).toEqual([]);
}
