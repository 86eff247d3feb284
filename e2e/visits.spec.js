import { button, heading, link } from './support/find.js';
import { pickFirstSlot } from './support/steps.js';
import { expect, expectAccessible, shown, test } from './support/test.js';

async function hoursBeforeVisit({ shop, open }, hours) {
  const her = await shop.shopper();
  const visit = await shop.assignedBooking(her);
  await shop.clockTo(visit, hours);
  return { her, visit, page: await open(`/bookings/${visit.id}`, { as: her }) };
}

const reschedule = (page) => button(page, 'Reschedule').or(link(page, 'Reschedule'));

test('acceptance check 7: cancelling 10 hours ahead refunds ₹499', async ({ shop, open }) => {
  const { page } = await hoursBeforeVisit({ shop, open }, 10);
  await button(page, 'Cancel visit').click();
  await expectAccessible(page);
  await button(page, 'Yes, cancel it').click();
  await expect(heading(page, 'This visit is cancelled')).toBeVisible();
  await expect(shown(page, '₹499 refunded')).toBeVisible();
});

test('acceptance check 8: 3 hours ahead, Reschedule and Cancel are disabled with the reason', async ({
  shop,
  open,
}) => {
  const { page } = await hoursBeforeVisit({ shop, open }, 3);
  await expect(reschedule(page)).toBeDisabled();
  await expect(button(page, 'Cancel visit')).toBeDisabled();
  await expect(shown(page, /less than 6 hours away/)).toBeVisible();
  await expect(button(page, 'Call shop')).toBeVisible();
});

test('acceptance check 9: a third reschedule is refused', async ({ shop, open }) => {
  const { page, visit } = await hoursBeforeVisit({ shop, open }, 48);
  await shop.slot({ inDays: 5 });
  for (const left of ['2 times', 'once more']) {
    await reschedule(page).click();
    await expect(shown(page, new RegExp(`change the time ${left}`))).toBeVisible();
    await pickFirstSlot(page);
    await expectAccessible(page);
    await button(page, 'Move my visit').click();
    await expect(heading(page, 'Your visit is confirmed')).toBeVisible();
  }
  await expect(shown(page, /rescheduled only twice/)).toBeVisible();
  await expect(reschedule(page)).toBeDisabled();
  await page.goto(`/app/bookings/${visit.id}/reschedule`);
  await pickFirstSlot(page);
  await expect(button(page, 'Move my visit')).toBeDisabled();
});

test('acceptance check 10: Start trip shows on her open screen, with a push', async ({ shop, open }) => {
  const { page, her } = await hoursBeforeVisit({ shop, open }, 3);
  await expect.poll(async () => (await her.get('/me')).pushToken).toBeTruthy();
  const stylist = await open('/stylist', { as: await shop.stylist() });
  await button(stylist, 'Start trip').click();
  await expect(heading(page, 'Meena is on her way')).toBeVisible({ timeout: 5_000 });
  await expect(shown(page, 'Your suitcase has left the shop.')).toBeVisible();
});

test('acceptance check 11: keeping ₹3,000 of sarees leaves ₹2,501, even if the reply to Finish is lost', async ({
  shop,
  open,
  allow,
}) => {
  allow.offline();
  const her = await shop.shopper();
  const visit = await shop.visitInProgress(her);
  const page = await open(`/bookings/${visit.id}`, { as: her });
  const stylist = await open('/stylist', { as: await shop.stylist() });
  await stylist.route(`${shop.url}/bookings/*/finish`, (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await link(stylist, 'Finish').click();
  await stylist.getByRole('checkbox').click();
  await button(stylist, 'Finish visit').click();
  await button(stylist, 'Send payment request').click();
  await expect(link(page, 'Pay balance of ₹2,501')).toBeVisible();

  await button(stylist, 'Record cash').click();
  await button(stylist, 'I received ₹2,501').click();
  await expect(shown(stylist, 'Paid: hand over')).toBeVisible();
  await expect(heading(page, 'Your visit is complete')).toBeVisible();
  const { items: papers } = await her.get(`/documents?ownerId=${visit.id}`);
  expect(papers.filter(({ kind }) => kind === 'invoice')).toHaveLength(1);
  expect((await (await shop.operator()).get('/desk/custody')).refusedSteps).toEqual([]);
});

test('after her connection returns, she sees what she missed, unprompted', async ({ shop, open, allow }) => {
  allow.offline();
  const { page, visit } = await hoursBeforeVisit({ shop, open }, 3);
  await expect(heading(page, 'Meena will bring your suitcase')).toBeVisible();
  await page.context().setOffline(true);
  for (const step of ['start-trip', 'arrive'])
    await (await shop.stylist()).post(`/bookings/${visit.id}/${step}`);
  await page.context().setOffline(false);
  await expect(heading(page, 'Meena is with you')).toBeVisible();
});

test('with only her socket cut, she sees what she missed once it is back', async ({ shop, open }) => {
  const { page, visit } = await hoursBeforeVisit({ shop, open }, 3);
  let [isCut, greeted] = [false, undefined];
  await page.routeWebSocket(/\/live$/, (socket) => {
    if (isCut) return socket.close();
    socket.connectToServer().onMessage((event) => {
      socket.send(event);
      greeted = socket;
    });
  });
  await page.reload();
  await expect.poll(() => Boolean(greeted)).toBe(true);
  await expect(heading(page, 'Meena will bring your suitcase')).toBeVisible();
  await page.waitForLoadState('networkidle');

  isCut = true;
  await greeted.close();
  for (const step of ['start-trip', 'arrive'])
    await (await shop.stylist()).post(`/bookings/${visit.id}/${step}`);
  await expect(heading(page, 'Meena will bring your suitcase')).toBeVisible();
  isCut = false;
  await expect(heading(page, 'Meena is with you')).toBeVisible({ timeout: 20_000 });
});

test('on a phone in New York, a visit has its Indian time and Today is the Indian day', async ({
  shop,
  open,
}) => {
  // At 3 am in India, it is still the day before both in New York and in UTC.
  const { page } = await hoursBeforeVisit({ shop, open }, 7);
  await expect(shown(page, /10 am to 12 noon/).first()).toBeVisible();
  await expect(button(page, 'Cancel visit')).toBeEnabled();
  const stylist = await open('/stylist', { as: await shop.stylist() });
  await expect(heading(stylist, 'Later today')).toBeVisible();
});

test('when the position stops arriving, she sees its age and no arrival time', async ({ shop, open }) => {
  const { page, visit } = await hoursBeforeVisit({ shop, open }, 3);
  const stylist = await shop.stylist();
  await stylist.post(`/bookings/${visit.id}/start-trip`);
  await stylist.post(`/bookings/${visit.id}/position`, { lat: 12.93, lng: 77.58 });
  await expect(heading(page, /about \d+ min/)).toBeVisible();
  await shop.clockTo(visit, 3 - 12.5 / 60);
  await expect(shown(page, 'Last seen 12 min ago')).toBeVisible();
  await expect(heading(page, /about \d+ min/)).toBeHidden();
});
