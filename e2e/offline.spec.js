import { link } from './support/find.js';
import { expect, shown, test } from './support/test.js';

test.use({ shopOptions: { empty: false } });

test('with the shop out of reach, a cold start still shows her visit, the catalogue and its pictures', async ({
  shop,
  open,
  allow,
}) => {
  allow.offline();
  const her = await shop.shopper();
  const visit = await shop.confirmedBooking(her);
  const page = await open('/activity', { as: her, serviceWorkers: 'allow' });
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await expect(shown(page, `Visit ${visit.number}`)).toBeVisible();
  await link(page, 'Sarees').click();
  const picture = page.locator('img[src*="-grid"]').first();
  const isDrawn = () => picture.evaluate((image) => image.naturalWidth > 0);
  await expect.poll(isDrawn).toBe(true);
  await page.waitForFunction(
    (id) => localStorage.getItem(`cache:${id}`)?.includes('placeholder'),
    her.user.id,
  );

  await shop.stop();
  await page.reload();
  await expect.poll(isDrawn).toBe(true);
  await link(page, 'Bookings & orders').click();
  await expect(shown(page, `Visit ${visit.number}`)).toBeVisible();
});
