import { readFileSync } from 'node:fs';
import readWorkbook from 'read-excel-file/node';
import { button, field, group, heading, link, radio } from './support/find.js';
import { printedPage } from './support/printing.js';
import { download } from './support/steps.js';
import { expect, expectAccessible, shown, test } from './support/test.js';

test('she opens her invoice, gets help, takes her data and leaves, and the month still closes', async ({
  shop,
  open,
  allow,
}) => {
  allow.refusal(409, '/me');
  const [person, operator] = [await shop.shopper(), await shop.operator()];
  const order = await shop.paidOrder(person);
  const her = await open(`/orders/${order.id}`, { as: person });
  await button(her, /^Open Invoice/).click();
  await expect(printedPage(her)).toContainText(/Tax invoice.*Lakshmi Rao.*4,099\.00/);
  // The app's content security policy reaches into the frame, and must let its styles through.
  await expect(printedPage(her).locator('table')).toHaveCSS('border-collapse', 'collapse');

  await button(her, 'Get help').click();
  await field(her, 'What happened?').fill('Is the blouse piece included?');
  await expectAccessible(her);
  await button(her, 'Send to the shop').click();
  await expect(shown(her, 'Waiting for the shop’s reply')).toBeVisible();
  const desk = await open('/desk', { as: operator });
  await group(desk, 'Complaints to answer').getByRole('link').click();
  await expect(shown(desk, 'Is the blouse piece included?')).toBeVisible();
  await button(desk, 'Reply').click();
  await field(desk, 'Your reply').fill('Yes, it is in the parcel.');
  await button(desk, 'Confirm').click();
  await expect(shown(her, 'Yes, it is in the parcel.')).toBeVisible();
  await expectAccessible(desk);

  await her.goto('/app/account');
  expect(JSON.parse(readFileSync(await download(her, 'Download my data'), 'utf8'))).toMatchObject({
    profile: { name: 'Lakshmi Rao' },
    orders: [{ number: order.number }],
    complaints: [{ reply: 'Yes, it is in the parcel.' }],
  });
  await button(her, 'Delete my account').click();
  await button(her, 'Delete for good').click();
  await expect(shown(her, `once Order ${order.number} is finished`)).toBeVisible();
  for (const step of ['ship', 'deliver']) await operator.post(`/orders/${order.id}/${step}`, {});
  // The refetch that follows a write can leave before the app has signed her out.
  allow.refusal(401, '/me');
  await button(her, 'Delete for good').click();
  await expect(her).toHaveURL('/app/sign-in');
  await expect(shown(her, 'Your account is deleted.')).toBeVisible();
  await expect.poll(() => her.evaluate(() => JSON.stringify(localStorage))).not.toContain(person.user.id);

  await desk.goto('/app/desk/overview');
  await expect(link(desk, 'Overview')).toBeInViewport();
  await button(desk, 'Month close').click();
  await expectAccessible(desk);
  const sheets = await readWorkbook(await download(desk, 'This month so far'));
  const rowsOf = (name) => sheets.find(({ sheet }) => sheet === name).data;
  expect(rowsOf('Summary')).toEqual(
    expect.arrayContaining([
      ['Net sales', 4099],
      ['Difference', 0],
    ]),
  );
  expect(rowsOf('Sales register')[1]).toContain('Lakshmi Rao');
});

test('the public pages show the collection, and follow the owner’s details and wording', async ({
  shop,
  open,
}) => {
  await shop.saree({ name: 'Ivory Kasavu' });
  const desk = await open('/desk/shop', { as: await shop.operator(), size: 'laptop' });
  await field(desk, 'Grievance officer').fill('Uma Shankar, Manager');
  await button(desk, 'Save').click();
  await link(desk, 'Public pages').click();
  await radio(desk, 'Refunds and returns').click();
  await field(desk, 'Wording').fill('# Exchanges\nWithin a week, at {address}.');
  await expectAccessible(desk);
  await button(desk, 'Save').click();
  await expect(button(desk, 'Use the standard wording')).toBeVisible();

  const visitor = await open('/sign-in');
  await visitor.goto('/');
  await expectAccessible(visitor);
  await link(visitor, /Ivory Kasavu.*₹4,000/).click();
  await expect(link(visitor, 'Buy it, or try it at home')).toBeVisible();
  await link(visitor, 'Contact').click();
  await expect(shown(visitor, 'Grievance officer: Uma Shankar, Manager')).toBeVisible();
  await link(visitor, 'Refunds and returns').click();
  await expect(heading(visitor, 'Exchanges')).toBeVisible();
  await expect(shown(visitor, 'Within a week, at 12 Silk Lane')).toBeVisible();
  await expectAccessible(visitor);

  await button(desk, 'Use the standard wording').click();
  await button(desk, 'Confirm').click();
  await expect(field(desk, 'Wording')).toHaveValue(/^# Cancelling an order/);
  await visitor.reload();
  await expect(heading(visitor, 'Cancelling an order')).toBeVisible();
});
