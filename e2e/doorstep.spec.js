import { button, field, link, radio } from './support/find.js';
import { plainPhoto } from './support/plain-photo.js';
import { pay } from './support/steps.js';
import { expect, expectAccessible, shown, test } from './support/test.js';

/** A browser that has never seen the app. */
async function openPage(open, url) {
  const page = await open('/sign-in');
  await page.goto(url);
  return page;
}

async function recordCash(page, typed) {
  await button(page, 'Record cash').click();
  if (typed) await field(page, 'Amount received').fill(typed);
  await button(page, /^I received/).click();
}

test('three relatives vote while a piece sells, and the favourites reach the packer', async ({
  shop,
  open,
  allow,
}) => {
  allow.refusal(404, '/s/');
  const sarees = {};
  for (const name of ['Ruby', 'Emerald', 'Ivory']) sarees[name] = await shop.saree({ name });
  const person = await shop.shopper();
  const visit = await shop.confirmedBooking(person);
  const her = await open('/catalog', { as: person });
  for (const name of Object.keys(sarees))
    await her.getByRole('button', { name: new RegExp(`${name}.*wish list`) }).click();
  await her.goto('/app/wish-list');
  await link(her, 'Ask the family').click();
  await button(her, 'Add 3 from your wish list').click();
  await button(her, 'Make the link').click();
  const url = await shown(her, /\/s\//).textContent();

  const [amma, akka, paati] = await Promise.all([0, 1, 2].map(() => openPage(open, url)));
  async function vote(page, name, liked) {
    for (const saree of liked)
      await page.getByRole('listitem').filter({ hasText: saree }).getByRole('checkbox').check();
    await page.getByLabel('Your first name').fill(name);
    await button(page, 'Send').click();
    await expect(page.getByRole('status')).toContainText(`Thank you, ${name}`);
  }
  await vote(amma, 'Amma', ['Ruby', 'Emerald']);
  await expect(shown(her, '1 vote: Amma')).toHaveCount(2);
  await shop.paidOrder(await shop.shopper(), { sarees: [sarees.Ruby] });
  await Promise.all([vote(akka, 'Akka', ['Ruby', 'Emerald']), vote(paati, 'Paati', ['Emerald'])]);
  await expect(akka.getByRole('listitem').filter({ hasText: 'Ruby' })).toContainText('No longer available');
  await expectAccessible(akka);

  await expect(shown(her, '3 votes: Akka, Amma, Paati')).toBeVisible();
  await expect(shown(her, 'No longer available')).toBeVisible();
  await expectAccessible(her);
  await button(her, 'Withdraw the link').click();
  await her.getByRole('dialog').getByRole('button', { name: 'Withdraw the link' }).click();
  await expect(button(her, 'Make the link')).toBeVisible();
  await amma.reload();
  await expect(amma.getByRole('heading')).toHaveText('This link does not work any more');

  await button(her, 'Send the favourite to the suitcase').click();
  const desk = await open(`/desk/visits?open=${visit.id}`, { as: await shop.operator(), size: 'laptop' });
  await expect(shown(desk, 'Her wish, not packed')).toBeVisible();
  await expect(shown(desk, '3 votes: Akka, Amma, Paati')).toBeVisible();
});

test('one bill is counted down by the app, a relative’s link and cash, while the stylist watches', async ({
  shop,
  open,
}) => {
  const [person, meena] = [await shop.shopper(), await shop.stylist()];
  await (await shop.operator()).patch('/shop', { discountCapPaise: 2_000_00 });
  const sarees = [
    await shop.saree({ pricePaise: 1_86_000_00 }),
    await shop.saree({ name: 'Second thought' }),
  ];
  const { id } = await shop.visitInProgress(person, { sarees });
  const { payPath } = await meena.post(`/bookings/${id}/finish`, {
    keptSareeIds: sarees.map((saree) => saree.id),
  });
  const stylist = await open(`/stylist/${id}`, { as: meena });
  const due = (amount) => expect(shown(stylist, `${amount} is still due`, { exact: true })).toBeVisible();

  await button(stylist, 'Take a piece back').click();
  await radio(stylist, /Second thought/).click();
  await button(stylist, 'Take it back').click();
  await button(stylist, 'Give a discount').click();
  await field(stylist, 'Discount').fill('1000');
  await field(stylist, 'Reason').fill('Bride');
  await button(stylist, 'Take ₹1,000 off').click();
  await due('₹1,84,501');
  await expect(stylist.getByRole('img', { name: /scan this/ })).toBeVisible();
  await expectAccessible(stylist);

  const her = await open(`/pay/booking_balance/${id}`, { as: person });
  await field(her, 'Amount to pay now').fill('1,00,000');
  await pay(her);
  await due('₹84,501');

  const uncle = await openPage(open, payPath);
  await uncle.getByLabel('Amount in rupees').fill('60,000');
  await uncle.getByLabel('Your mobile number').fill('9845044444');
  await expectAccessible(uncle);
  await button(uncle, 'Pay by UPI').click();
  await button(uncle, 'Succeed').click();
  await expect(uncle.getByRole('status')).toHaveText('We received your ₹60,000. Thank you.');
  await due('₹24,501');

  await recordCash(stylist);
  await expect(shown(stylist, 'Paid: hand over')).toBeVisible();
  await shop.audit();
});

/** On the way, with her day and its pictures on the phone, and then without signal. */
async function loseSignal({ shop, open, allow }) {
  allow.offline();
  const [desk, meena] = [await shop.operator(), await shop.stylist()];
  const sarees = [
    await shop.saree({ name: 'Kept silk', pricePaise: 5_499_00 }),
    await shop.saree({ name: 'Spare silk', sku: 'SP-1' }),
  ];
  const form = new FormData();
  form.append('file', new Blob([(await plainPhoto('red')).buffer]), 'red.jpg');
  await fetch(`${shop.url}/sarees/${sarees[0].id}/images`, {
    method: 'POST',
    headers: { authorization: `Bearer ${desk.token}` },
    body: form,
  });
  const visit = await shop.assignedBooking(await shop.shopper(), { sarees });
  await shop.clockTo(visit, 1);

  const page = await open('/stylist', { as: meena, serviceWorkers: 'allow' });
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await page.reload();
  await button(page, 'Start trip').click();
  await expect(button(page, 'Arrived')).toBeVisible();
  await page.waitForFunction(() =>
    Object.values(localStorage).some((kept) => kept.includes('"status":"on_the_way"')),
  );
  await page.context().setOffline(true);

  await button(page, 'Arrived').click();
  await link(page, 'Finish').click();
  await page.waitForFunction(() =>
    [...document.images].some((image) => image.src.includes('/photos/') && image.naturalWidth > 0),
  );
  await page.getByRole('checkbox', { name: /Kept silk.*₹5,499/ }).click();
  await button(page, 'Finish visit').click();
  await button(page, 'Send payment request').click();
  await recordCash(page);
  await expect(shown(page, 'Paid: hand over')).toBeVisible();
  return { page, desk, visit, sarees };
}

test('offline: Arrived, Finish and cash survive a reload, make one sale, and the day closes', async ({
  shop,
  open,
  allow,
}) => {
  const { page, desk, visit, sarees } = await loseSignal({ shop, open, allow });
  await page.reload();
  await expect(shown(page, 'Not sent yet: Arrived, Finish, ₹5,000 in cash.')).toBeVisible();
  expect((await desk.get(`/bookings/${visit.id}`)).status).toBe('on_the_way');

  // The shop takes the cash, but its answer is lost.
  await page
    .context()
    .route('**/payments', async (route) => (await route.fetch(), route.abort('internetdisconnected')), {
      times: 1,
    });
  await page.context().setOffline(false);
  await expect(shown(page, 'Not sent yet: ₹5,000 in cash.')).toBeVisible();
  await page.reload();
  await expect(shown(page, 'Paid: hand over')).toBeVisible();
  await expect(shown(page, 'Not sent yet')).toBeHidden();
  const { status, payments } = await desk.get(`/bookings/${visit.id}`);
  expect([status, payments.map(({ amountPaise }) => amountPaise)]).toEqual(['completed', [499_00, 5_000_00]]);

  const order = await shop.paidOrder(await shop.shopper(), { sarees: [sarees[1]] });
  const counter = await open(`/desk/orders?open=${order.id}`, { as: desk, size: 'laptop' });
  await expect(
    shown(counter, `Not in the shop yet: Meena Iyer has it, from visit ${visit.number}`),
  ).toBeVisible();
  await link(counter, 'Close the day').click();
  await button(counter, /^Meena Iyer.*1 piece and ₹5,000/).click();
  await field(counter, 'Tag code').fill('sp-1');
  await field(counter, 'Tag code').press('Enter');
  await expect(radio(counter, 'Back')).toBeChecked();
  await radio(counter, 'Missing').click();
  await field(counter, 'Cash counted').fill('5000');
  await expectAccessible(counter);
  await button(counter, 'Close her day').click();
  await expect(shown(counter, 'SP-1: Missing')).toBeVisible();
  await link(counter, 'Today').click();
  await counter.getByRole('group', { name: 'Waiting for a lost piece' }).getByRole('link').click();
  await expect(shown(counter, 'Missing. Last with Meena Iyer')).toBeVisible();
  await shop.audit();
});

test('unsent steps outlast signing out, and those that the shop refuses reach the desk', async ({
  shop,
  open,
  allow,
}) => {
  allow.refusal(409, '/');
  const { page, desk, visit } = await loseSignal({ shop, open, allow });
  await desk.post(`/bookings/${visit.id}/no-show`);
  await page.goto('/app/staff-account');
  await button(page, 'Sign out').click();
  await expect(shown(page, '3 steps have not reached the shop.')).toBeVisible();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByLabel('Mobile number')).toBeVisible();
  await page.context().setOffline(false);
  await page.reload();
  await button(page, /Stylist/).click();

  const counter = await open(`/desk/visits?open=${visit.id}`, { as: desk, size: 'laptop' });
  await expect(shown(counter, /Finish, with these kept: .*Kept silk/)).toBeVisible();
  await expect(shown(counter, '₹5,000 taken in cash.')).toBeVisible();
  await expect(button(counter, 'Mark as dealt with')).toHaveCount(3);
  await button(counter, 'Mark as dealt with').first().click();
  await field(counter, 'Reason').fill('Called her');
  await button(counter, 'Confirm').click();
  await expect(button(counter, 'Mark as dealt with')).toHaveCount(2);
});
