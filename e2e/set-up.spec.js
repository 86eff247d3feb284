import { button, link } from './support/find.js';
import { expect, expectAccessible, shown, test } from './support/test.js';

const field = (page, name) => page.getByRole('textbox', { name, exact: true });

test('the owner sets her charges, adds a stylist and serves another city', async ({ shop, open }) => {
  const her = await open('/', { as: await shop.shopper() });
  const desk = await open('/desk/shop', { as: await shop.operator(), size: 'laptop' });
  await field(desk, 'Visit deposit').fill('0');
  await field(desk, 'GSTIN').fill('');
  await button(desk, 'Save').click();
  await expect(shown(desk, /Type an amount from ₹1/)).toBeVisible();
  await expectAccessible(desk);
  await field(desk, 'Visit deposit').fill('1,000');
  await button(desk, 'Save').click();
  await expect(shown(her, /₹1,000 deposit/)).toBeVisible();

  await link(desk, 'Staff').click();
  await button(desk, 'Add staff').click();
  await field(desk, 'Name').fill('Priya Nair');
  await field(desk, 'Mobile number').fill('+91 98450 12345');
  await expectAccessible(desk);
  await button(desk, 'Save').click();
  await button(desk, 'Confirm').click();
  await expect(button(desk, /Priya Nair.*Stylist/)).toBeVisible();
  expect((await shop.signIn('9845012345')).user.role).toBe('stylist');

  await link(desk, 'Served PINs').click();
  await button(desk, 'Add PINs').click();
  await field(desk, 'PIN codes').fill('400 001');
  await desk.getByRole('switch', { name: 'Every PIN in Mumbai' }).click();
  await button(desk, 'Serve these PINs').click();
  await expect(shown(desk, /\d\d+ PINs are now served/)).toBeVisible();
  await expectAccessible(desk);

  const area = async () =>
    (await (await shop.operator()).get('/service-areas')).items.find(({ pin }) => pin === '400002');
  const before = await area();
  await button(desk, /^400002/).click();
  await desk.getByRole('switch', { name: 'Visits' }).click();
  await expect(button(desk, /^400002.*Deliveries$/)).toBeVisible();
  await desk.locator('.leaflet-container').click({ position: { x: 60, y: 60 } });
  await button(desk, 'Save').click();
  await expect.poll(async () => (await area()).lat).toBeGreaterThan(before.lat);
});
