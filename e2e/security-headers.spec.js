import { button } from './support/find.js';
import { plainPhoto } from './support/plain-photo.js';
import { expect, test } from './support/test.js';

test.use({ shopOptions: { env: { MAP_TILE_URL: 'https://{s}.tiles.example/{z}/{x}/{y}.png' } } });

// Every other browser test runs under the same policy, and fails on a violation.
test('the page’s policy lets in the map’s tiles and the service worker, and no other script', async ({
  shop,
  open,
}) => {
  const desk = await open('/desk', { as: await shop.operator(), size: 'laptop', serviceWorkers: 'allow' });
  await desk.waitForFunction(() => navigator.serviceWorker.controller);
  const { buffer: body, mimeType: contentType } = await plainPhoto('#88aa88');
  await desk.context().route('https://*.tiles.example/**', (route) => route.fulfill({ body, contentType }));

  const page = await desk.goto('/app/desk/areas');
  await button(desk, /560001/)
    .first()
    .click();
  await expect(desk.locator('img.leaflet-tile-loaded').first()).toBeVisible();
  expect(page.headers()['content-security-policy']).toMatch(/; script-src 'self' 'sha256-[^' ]+';/);
});
