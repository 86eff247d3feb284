import { demoPhones } from '../test-kit/scenes.js';
import { button } from './support/find.js';
import { expect, expectAccessible, shown, test } from './support/test.js';

test('three tabs of one browser hold three roles across reloads', async ({ open, shop }) => {
  const shopper = await open('/', { size: 'laptop' });
  await button(shopper, 'Sign in as Shopper').click();
  await expect(shopper.getByRole('link', { name: 'Account' })).toBeVisible();
  const tabs = [[shopper, demoPhones.shopper]];
  for (const [role, home, phone] of [
    ['Stylist', /\/app\/stylist/, demoPhones.stylist],
    ['Operator', /\/app\/desk/, demoPhones.operator],
  ]) {
    const tab = await shopper.context().newPage();
    await tab.goto(`${shop.url}/app/notifications`);
    await button(tab, 'Demo controls').click();
    await button(tab, `Sign in as ${role}`).click();
    await expect(tab).toHaveURL(home);
    tabs.push([tab, phone]);
  }
  for (const [tab, phone] of tabs) {
    await tab.goto('/app/account');
    await tab.reload();
    await expect(shown(tab, `Signed in with +91 ${phone.slice(0, 5)} ${phone.slice(5)}`)).toBeVisible();
  }
});

test('Set up the checks can be repeated, and its links open as the shopper', async ({ open, shop }) => {
  const page = await open('/stylist', { as: await shop.stylist() });
  await button(page, 'Demo controls').click();
  let made;
  for (let round = 0; round < 2; round += 1) {
    const answer = page.waitForResponse('**/demo/checks');
    await button(page, 'Set up the checks').click();
    made = await (await answer).json();
  }
  const link = page.getByRole('button', { name: 'A visit 10 hours away' });
  await expect(link).toContainText(`Visit ${made.visitIn10Hours.number}`);
  await expectAccessible(page);
  await link.click();
  await expect(page).toHaveURL(`/app/bookings/${made.visitIn10Hours.id}`);
  await expect(page.getByRole('button', { name: /^Cancel/ })).toBeEnabled();
});

test('an open screen follows the clock when another browser moves it', async ({ open, shop }) => {
  const her = await shop.shopper();
  const visit = await shop.assignedBooking(her);
  const hers = await open(`/bookings/${visit.id}`, { as: her });
  const cancel = hers.getByRole('button', { name: /^Cancel/ });
  await expect(cancel).toBeEnabled();
  const stylist = await open('/stylist', { as: await shop.stylist() });
  await button(stylist, 'Demo controls').click();
  await button(stylist, `Move the clock to visit ${visit.number}`).click();
  await expect(cancel).toBeDisabled();
});
