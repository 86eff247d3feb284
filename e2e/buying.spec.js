import { devices } from '@playwright/test';
import { button, heading, link, radio } from './support/find.js';
import { pay, pickFirstSlot, startCheckout } from './support/steps.js';
import { expect, expectAccessible, shown, test } from './support/test.js';

async function atSlotPick({ shop, open }, options) {
  const [her, saree, slot] = [
    await shop.shopper(),
    await shop.saree(),
    await shop.slot({ kind: 'delivery', capacity: 1 }),
  ];
  const page = await open(`/sarees/${saree.id}`, { as: her, ...options });
  await startCheckout(page);
  return { her, saree, slot, page };
}

async function atPayment(fixtures, options) {
  const scene = await atSlotPick(fixtures, options);
  await pickFirstSlot(scene.page);
  await button(scene.page, 'Continue to payment').click();
  return scene;
}

test('acceptance check 4: a ₹4,000 cart totals ₹4,099 at checkout', async ({ shop, open }) => {
  const { page } = await atSlotPick({ shop, open });
  await expect(shown(page, 'Total ₹4,099')).toBeVisible();
  // The browser is in New York.
  await expect(radio(page, '10 am to 12 noon')).toBeVisible();
});

test('acceptance check 5: UPI apps come first, and after paying the order is paid and stock drops', async ({
  shop,
  open,
}) => {
  // A browser cannot see which apps are installed, so a phone's gets the fixed list.
  const { her, saree, page } = await atPayment(
    { shop, open },
    { userAgent: devices['Pixel 7'].userAgent, isMobile: true },
  );
  await expect(page.getByRole('radio').first()).toContainText('Google Pay');
  await expect(page.getByRole('radio').last()).toContainText('Card');
  await pay(page);
  await button(page, 'View order').click();
  await expect(shown(page, '₹4,099 paid')).toBeVisible();
  expect((await her.get('/orders')).items).toMatchObject([{ status: 'paid', payments: [{ method: 'upi' }] }]);
  expect((await her.get(`/sarees/${saree.id}`)).stock).toBe(0);
});

test('acceptance check 6: a full slot is greyed out and cannot be chosen', async ({ shop, open }) => {
  const { page, slot } = await atSlotPick({ shop, open });
  await pickFirstSlot(page);
  await shop.paidOrder(await shop.shopper(), { slotId: slot.id });
  await expect(radio(page, /10 am to 12 noon.*Full/)).toBeDisabled();
  await expect(button(page, 'Continue to payment')).toBeDisabled();
});

for (const way of ['airplane mode', 'the demo’s switch']) {
  test(`acceptance check 12: offline by ${way}, checkout is blocked and the catalogue still shows`, async ({
    shop,
    open,
    allow,
  }) => {
    allow.offline();
    const saree = await shop.saree();
    const page = await open('/catalog', { as: await shop.shopper(), serviceWorkers: 'allow' });
    await page.getByRole('link', { name: saree.name }).click();
    await button(page, 'Add to cart').click();
    if (way === 'airplane mode') {
      await page.waitForFunction(() => navigator.serviceWorker.controller);
      await page.context().setOffline(true);
    } else {
      await button(page, 'Demo controls').click();
      await page.getByRole('switch', { name: 'Go offline' }).click();
      await page.keyboard.press('Escape');
    }
    await button(page, 'View cart').click();
    await expect(shown(page, "You're offline. Connect to the internet to do this.")).toBeVisible();
    await expect(page.getByRole('button', { name: 'Checkout' }).or(link(page, 'Checkout'))).toBeDisabled();
    await page.goBack();
    await page.goBack();
    await expect(page.getByRole('link', { name: saree.name })).toBeVisible();
  });
}

test('a failed payment keeps the order, and a retry pays it', async ({ shop, open }) => {
  const { her, page } = await atPayment({ shop, open }, { size: 'laptop' });
  await button(page, 'Pay ₹4,099').click();
  await expect(page.getByRole('img', { name: 'UPI QR code for ₹4,099' })).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Fail').click();
  await expect(shown(page, 'Payment not completed')).toBeVisible();
  expect((await her.get('/orders')).items).toMatchObject([{ status: 'awaiting_payment' }]);
  await pay(page);
  await expect(heading(page, 'Your order is confirmed')).toBeVisible();
});

test('closed during payment, the app reopens on Checking your payment', async ({ shop, open }) => {
  const { page } = await atPayment({ shop, open });
  await button(page, 'Pay ₹4,099').click();
  await expect(button(page, 'Succeed')).toBeVisible();
  await page.goto('/app');
  await expect(shown(page, 'Checking your payment')).toBeVisible();
  await button(page, 'Succeed').click();
  await expect(heading(page, 'Your order is confirmed')).toBeVisible();
});

test('a lost reply to placing the order, and going back and forth, still give one order', async ({
  shop,
  open,
  allow,
}) => {
  allow.offline();
  const { her, page } = await atSlotPick({ shop, open });
  await page.route(`${shop.url}/orders`, (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await pickFirstSlot(page);
  await button(page, 'Continue to payment').click();
  await expect(page.getByRole('alert').filter({ hasText: "can't reach the shop" })).toBeVisible();
  for (let round = 0; round < 2; round += 1) {
    await button(page, 'Continue to payment').click();
    await expect(button(page, 'Pay ₹4,099')).toBeVisible();
    await page.goBack();
  }
  expect((await her.get('/orders')).items).toHaveLength(1);
});

test('when the slot fills during payment, she is refunded and picks another', async ({ shop, open }) => {
  const { page, slot } = await atPayment({ shop, open });
  await button(page, 'Pay ₹4,099').click();
  await expect(button(page, 'Succeed')).toBeVisible();
  await shop.paidOrder(await shop.shopper(), { slotId: slot.id });
  await shop.slot({ kind: 'delivery', inDays: 4 });
  await button(page, 'Succeed').click();
  await expect(shown(page, /It filled while you were paying, so we are refunding ₹4,099/)).toBeVisible();
  await pickFirstSlot(page);
  await button(page, 'Use this slot').click();
  await pay(page);
  await expect(heading(page, 'Your order is confirmed')).toBeVisible();
});

test('when the last piece sells during payment, she is told and refunded', async ({ shop, open }) => {
  const { page, saree } = await atPayment({ shop, open });
  await button(page, 'Pay ₹4,099').click();
  await expect(button(page, 'Succeed')).toBeVisible();
  await shop.paidOrder(await shop.shopper(), { sarees: [saree] });
  await button(page, 'Succeed').click();
  await expect(heading(page, 'Sorry, it sold out')).toBeVisible();
  await expect(shown(page, 'We are refunding your ₹4,099.')).toBeVisible();
});

test('her cart follows a saree that runs short and is then withdrawn, and a removed wish comes back', async ({
  shop,
  open,
  allow,
}) => {
  allow.refusal(404, '/sarees/');
  const saree = await shop.saree({ name: 'Blue Chanderi', stock: 2 });
  const page = await open(`/sarees/${saree.id}`, { as: await shop.shopper() });
  await button(page, 'Add to suitcase wish list').click();
  await button(page, 'Add to cart').click();
  await page.goto('/app/wish-list');
  await button(page, 'Remove Blue Chanderi from wish list').click();
  await expect(shown(page, 'Your suitcase is waiting')).toBeVisible();
  await shown(page, 'Tap here to put it back.').click();
  await expect(link(page, /Blue Chanderi/)).toBeVisible();

  await link(page, /^Cart/).click();
  await button(page, /^Increase quantity/).click();
  await shop.paidOrder(await shop.shopper(), { sarees: [saree] });
  await button(page, 'Change to 1').click();
  await expect(link(page, 'Checkout')).toBeEnabled();

  await (await shop.operator()).patch(`/sarees/${saree.id}`, { active: false });
  await expect(shown(page, 'Remove Blue Chanderi to continue.')).toBeVisible();
  await link(page, /Blue Chanderi/).click();
  await expect(heading(page, 'This saree is no longer on sale')).toBeVisible();
  await page.goBack();
  await button(page, 'Remove Blue Chanderi').click();
  await expect(shown(page, 'Your cart is empty')).toBeVisible();
});

test('cancelling a paid order refunds it', async ({ shop, open }) => {
  const her = await shop.shopper();
  const page = await open(`/orders/${(await shop.paidOrder(her)).id}`, { as: her });
  await button(page, 'Cancel order').click();
  await button(page, 'Yes, cancel it').click();
  await expect(heading(page, 'This order is cancelled and refunded')).toBeVisible();
  await expectAccessible(page);
});
