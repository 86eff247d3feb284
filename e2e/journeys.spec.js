import { button, heading, link, radio } from './support/find.js';
import { askForCode, assignTo, openRow, pay, pickFirstSlot } from './support/steps.js';
import { expect, expectAccessible, shown, test } from './support/test.js';

test.use({ shopOptions: { empty: false } });

async function openAs(open, role, options) {
  const page = await open('/', options);
  await button(page, `Sign in as ${role}`).click();
  return page;
}

test('a purchase, from a new shopper’s sign-in to delivery', async ({ shop, open }) => {
  const [saree] = (await (await shop.operator()).get('/sarees')).items;
  const her = await open();
  await her.getByLabel('6-digit code').fill(await askForCode(her, '98450 12345'));
  await expect(heading(her, 'The showroom comes home')).toBeVisible();
  await expectAccessible(her);
  await link(her, 'Sarees').click();
  await her.getByRole('link', { name: saree.name }).first().click();
  await button(her, 'Add to cart').click();
  await expectAccessible(her);
  await button(her, 'View cart').click();
  await link(her, 'Checkout').click();

  await her.getByRole('link', { name: /^Add/ }).click();
  await her.getByLabel('Your name').fill('Radha Menon');
  await her.getByLabel('PIN code').fill('560038');
  await her.getByLabel('House, building and street').fill('7, Lake View Road');
  await her.getByLabel('Recipient’s name').fill('Radha Menon');
  await expect(her.getByLabel('City')).toHaveValue('Bengaluru');
  await button(her, 'Save address').click();
  await expect(radio(her, /Lake View Road/)).toBeChecked();
  await expectAccessible(her);
  await link(her, 'Choose a slot').click();
  await pickFirstSlot(her);
  await expectAccessible(her);
  await button(her, 'Continue to payment').click();
  await expect(radio(her, /^Card/)).toBeVisible();
  await expectAccessible(her);
  await pay(her);
  await expect(heading(her, 'Your order is confirmed')).toBeVisible();
  await expectAccessible(her);
  await button(her, 'View order').click();
  await expect(heading(her, 'We are getting your order ready')).toBeVisible();

  const desk = await openAs(open, 'Operator', { size: 'laptop' });
  await link(desk, 'Orders').click();
  await openRow(desk, 1001);
  await button(desk, 'Mark packed').click();
  await expect(heading(her, 'Wrapped and ready')).toBeVisible();
  await expectAccessible(desk);
  await button(desk, 'Mark shipped').click();
  await desk.getByLabel('Tracking number').fill('BD123456');
  await button(desk, 'Confirm').click();
  await expect(shown(her, 'BD123456')).toBeVisible();
  await expect(button(her, 'Cancel order')).toBeDisabled();
  await button(desk, 'Mark delivered').click();
  await expect(heading(her, 'Your order has reached you')).toBeVisible();

  await her.goBack();
  await expect(her).not.toHaveURL(/checkout|pay|confirmation/);
  await link(her, 'Bookings & orders').click();
  await her.getByRole('tab', { name: 'History' }).click();
  await expect(her.getByRole('link', { name: /Order 1001.*Delivered/ })).toBeVisible();
  await link(her, 'Cart').click();
  await expect(shown(her, 'Your cart is empty')).toBeVisible();
  expect(shop.audit()).toContain('Audit passed');
});

test('a suitcase, from the wish list to a paid balance', async ({ shop, open }) => {
  const [kept, sentBack] = (await (await shop.operator()).get('/sarees')).items;
  const her = await openAs(open, 'Shopper');
  await link(her, 'Sarees').click();
  for (const { name } of [kept, sentBack]) await button(her, `Add ${name} to wish list`).last().click();
  await link(her, 'Wish list').click();
  await link(her, 'Book a suitcase').last().click();
  await expect(her.getByRole('checkbox', { name: kept.name })).toBeChecked();
  await radio(her, 'Wedding').click();
  await her.getByLabel('Note for your stylist').fill('For my <b>niece’s</b> wedding');
  await pickFirstSlot(her);
  await expectAccessible(her);
  await button(her, 'Continue to deposit').click();
  await pay(her);
  await button(her, 'View visit').click();
  await expect(heading(her, 'Your visit is confirmed')).toBeVisible();

  const desk = await openAs(open, 'Operator', { size: 'laptop' });
  await link(desk, 'Visits').click();
  await openRow(desk, 1001);
  for (const { name } of [kept, sentBack]) await button(desk, `Pack ${name}`).click();
  await expect(shown(desk, '2 of 10')).toBeVisible();
  await expectAccessible(desk);
  await assignTo(desk, 'Meena Iyer');
  await expect(heading(her, 'Meena will bring your suitcase')).toBeVisible();
  await expect(shown(her, 'Packed for you')).toHaveCount(2);
  await expectAccessible(her);

  const geolocation = { latitude: 12.93, longitude: 77.58 };
  const stylist = await openAs(open, 'Stylist', { geolocation, permissions: ['geolocation'] });
  await expect(button(stylist, 'Start trip')).toBeDisabled();
  await button(stylist, 'Demo controls').click();
  await button(stylist, 'Move the clock to visit 1001').click();
  await stylist.keyboard.press('Escape');
  await button(stylist, 'Start trip').click();
  await expect(heading(her, /Meena is on her way, about \d+ min/)).toBeVisible();
  await expectAccessible(her);
  await expectAccessible(stylist);
  await button(stylist, 'Arrived').click();
  await expect(heading(her, 'Meena is with you')).toBeVisible();
  await stylist.getByRole('link', { name: /Visit 1001/ }).click();
  await expect(shown(stylist, 'For my <b>niece’s</b> wedding')).toBeVisible();
  await link(stylist, 'Finish').click();
  await stylist.getByRole('checkbox', { name: kept.name }).click();
  await expectAccessible(stylist);
  await button(stylist, 'Finish visit').click();
  await button(stylist, 'Send payment request').click();

  const balance = (kept.pricePaise / 100 - 499).toLocaleString('en-IN');
  await link(her, `Pay balance of ₹${balance}`).click();
  await pay(her);
  await expect(heading(her, 'Paid in full')).toBeVisible();
  await expect(shown(stylist, 'Paid: hand over')).toBeVisible();
  await expectAccessible(stylist);

  const stockOf = async ({ id }) => (await (await shop.operator()).get(`/sarees/${id}`)).stock;
  expect([await stockOf(kept), await stockOf(sentBack)]).toEqual([kept.stock - 1, sentBack.stock]);
  expect(shop.audit()).toContain('Audit passed');
});
