import { button } from './support/find.js';
import { askForCode } from './support/steps.js';
import { expect, expectAccessible, shown, test } from './support/test.js';

test('acceptance check 1: a new shopper signs in to Home, with an empty cart and no addresses', async ({
  open,
}) => {
  const page = await open();
  await expect(page).toHaveTitle('Sign in · Home Saree');
  await expect(button(page, 'Send code')).toBeVisible();
  await expectAccessible(page);
  await page.getByLabel('6-digit code').fill(await askForCode(page, '+91 98450 12345'));
  await expect(page).toHaveURL(/\/app\/?$/);
  await page.getByRole('link', { name: 'Cart', exact: true }).click();
  await expect(shown(page, /cart is empty/i)).toBeVisible();
  await page.goBack();
  await page.getByRole('link', { name: 'Account' }).click();
  await expect(shown(page, 'None saved yet')).toBeVisible();
  await expectAccessible(page);
});

test('a wrong code is refused, and the right one then opens the link that she asked for', async ({
  shop,
  open,
  allow,
}) => {
  const page = await open('/catalog?fabric=silk', { size: 'laptop' });
  const code = await askForCode(page, shop.newPhone());
  const refused = page.waitForResponse('**/auth/verify');
  await page.getByLabel('6-digit code').fill(code === '000000' ? '111111' : '000000');
  allow.refusal((await refused).status(), '/auth/verify');
  await expect(page.getByText('Code incorrect')).toBeVisible();
  await expectAccessible(page);
  await page.getByLabel('6-digit code').fill(code);
  await expect(page).toHaveURL('/app/catalog?fabric=silk');
});

test('with the server gone, she is told and her number is kept', async ({ shop, open, allow }) => {
  allow.offline();
  const page = await open('/sign-in');
  await page.getByLabel('Mobile number').fill('9845012345');
  await shop.stop();
  await button(page, 'Send code').click();
  await expect(page.getByText("Can't sign in right now, retry")).toBeVisible();
  await expect(page.getByLabel('Mobile number')).toHaveValue('9845012345');
});

test('signing out wipes the cart and the cache', async ({ shop, open }) => {
  const her = await shop.shopper();
  const page = await open(`/sarees/${(await shop.saree()).id}`, { as: her, size: 'laptop' });
  const kept = () => page.evaluate(() => Object.keys(localStorage).join());
  await button(page, 'Add to cart').click();
  await expect.poll(kept).toContain(`device:${her.user.id}`);
  await expect.poll(kept).toContain(`cache:${her.user.id}`);
  await page.getByRole('link', { name: 'Account' }).click();
  await button(page, 'Sign out').click();
  await button(page.getByRole('dialog'), 'Sign out').click();
  await expect(page).toHaveURL('/app/sign-in');
  await expect.poll(kept).not.toContain(her.user.id);
});

test('when no code can be sent, one that she has already still signs her in', async ({
  shop,
  open,
  allow,
}) => {
  const phone = shop.newPhone();
  const { demoCode } = await shop.anyone.post('/auth/otp', { phone });
  const page = await open('/sign-in');
  allow.refusal(503, '/auth/otp');
  await page.route('**/auth/otp', (route) =>
    route.fulfill({
      status: 503,
      headers: { 'x-shop-time': new Date().toISOString() },
      json: { error: { code: 'code_not_sent' } },
    }),
  );
  await page.getByLabel('Mobile number').fill(phone);
  await button(page, 'Send code').click();
  await button(page, 'I already have a code').click();
  await page.getByLabel('6-digit code').fill(demoCode);
  await expect(page).not.toHaveURL(/sign-in/);
});
