import { field } from './support/find.js';
import { expect, expectAccessible, shown, test } from './support/test.js';

async function openNewAddress(open, her) {
  const page = await open('/addresses', { as: her });
  await page.getByRole('link', { name: 'Add address' }).click();
  await field(page, 'House, building and street').fill('22, Church Street');
  await field(page, 'Save as').fill('Office');
  return page;
}

test('acceptance check 3: PIN 000000 gets "We don\'t deliver here yet"', async ({ shop, open }) => {
  const her = await shop.shopper();
  const page = await openNewAddress(open, her);
  await field(page, 'PIN code').fill('000000');
  await field(page, 'City').fill('Nowhere');
  await expect(page.getByText("We don't deliver here yet")).toBeVisible();
  await page.getByRole('button', { name: 'Save address' }).click();
  await expect(field(page, 'PIN code')).toBeFocused();
  await expectAccessible(page);
  expect((await her.get('/addresses')).items).toHaveLength(1);
});

test('with location denied, she types the address', async ({ shop, open }) => {
  const page = await openNewAddress(open, await shop.shopper());
  await page.context().grantPermissions([]);
  await page.getByRole('button', { name: 'Use my location' }).click();
  await expect(page.getByText(/Location is not allowed/)).toBeVisible();
  await field(page, 'PIN code').fill('560001');
  await expect(field(page, 'State')).toHaveValue('Karnataka');
  await page.getByRole('button', { name: 'Save address' }).click();
  await expect(page.getByRole('heading', { name: 'Office' })).toBeVisible();
  await expectAccessible(page);
});

test("typing outlasts the browser's Back button, and is dropped only when she says so", async ({
  shop,
  open,
}) => {
  const page = await openNewAddress(open, await shop.shopper());
  await page.goBack();
  await page.getByRole('link', { name: 'Add address' }).click();
  await expect(field(page, 'Save as')).toHaveValue('Office');
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await page.getByRole('button', { name: 'Discard' }).click();
  await expect(page.getByRole('heading', { name: 'Addresses' })).toBeVisible();
});

test('the offers switch is saved, and goes back with a toast when it cannot be', async ({
  shop,
  open,
  allow,
}) => {
  allow.offline();
  const her = await shop.shopper();
  await shop.paidOrder(her);
  const page = await open('/notifications', { as: her });
  const offers = page.getByRole('switch', { name: 'Offers' });
  await offers.click();
  await expect.poll(async () => (await her.get('/me')).offersOptIn).toBe(true);
  await expectAccessible(page);
  await page.context().setOffline(true);
  await offers.click();
  await expect(shown(page, /Connect to the internet/)).toBeVisible();
  await expect(offers).toBeChecked();
});

test('a wrong link and the staff’s account screen each offer a way on', async ({ shop, open }) => {
  const page = await open('/no-such-screen', { as: await shop.stylist() });
  await expect(page.getByRole('button', { name: 'Go to the start' })).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Go to the start' }).click();
  await page.getByRole('link', { name: 'Account' }).click();
  await expect(page.getByRole('button', { name: 'Sign out' })).toBeVisible();
  await expectAccessible(page);
});
