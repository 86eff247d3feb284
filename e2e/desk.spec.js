import { button, field, link, radio } from './support/find.js';
import { plainPhoto } from './support/plain-photo.js';
import { assignTo, chooseFiles, openRow } from './support/steps.js';
import { expect, expectAccessible, shown, test } from './support/test.js';

const openDesk = async ({ shop, open }, path, size = 'laptop') =>
  open(`/desk${path}`, { as: await shop.operator(), size });

test('acceptance check 2: the operator’s silk wedding saree appears under those filters', async ({
  shop,
  open,
}) => {
  const desk = await openDesk({ shop, open }, '/sarees');
  await button(desk, 'New saree').click();
  await field(desk, 'Name').fill('Rani Pink Kanjivaram');
  await field(desk, 'Price').fill('1,25,000');
  await field(desk, 'Stock').fill('2');
  await field(desk, 'New category').fill('Bridal');
  await button(desk, 'Add category').click();
  await expect(radio(desk, 'Bridal')).toBeChecked();
  await desk.getByRole('checkbox', { name: 'Wedding' }).click();
  await button(desk, 'Add saree').click();
  await expect(shown(desk, 'Please fill this in.')).toBeVisible();
  await expectAccessible(desk);
  await field(desk, 'Colour').fill('Pink');
  await button(desk, 'Add saree').click();

  await chooseFiles(desk, 'Add photos', [await plainPhoto('pink'), await plainPhoto('gold')]);
  await button(desk, 'Show photo 2 first').click();
  await button(desk, 'Remove photo 2').click();
  await button(desk, 'Confirm').click();
  await expect(button(desk, /^Remove photo/)).toHaveCount(1);
  await expect(shown(desk, '2 in stock').first()).toBeVisible();
  await expectAccessible(desk);

  await shop.saree({ name: 'Office cotton', fabric: 'cotton', occasions: ['office'] });
  const her = await open('/catalog', { as: await shop.shopper(), size: 'laptop' });
  await expect(her.getByRole('link', { name: 'Office cotton' })).toBeVisible();
  for (const filter of ['Silk', 'Wedding'])
    await her
      .getByRole('radio', { name: filter, exact: true })
      .or(her.getByRole('checkbox', { name: filter, exact: true }))
      .click();
  await expect(her).toHaveURL(/fabric=silk/);
  await expect(her.getByRole('link', { name: 'Office cotton' })).toBeHidden();
  await expect(her.getByRole('link', { name: /Rani Pink Kanjivaram.*₹1,25,000/ })).toBeVisible();
  await expectAccessible(her);
});

test('a typo fixed in an editor opened before the sale does not bring the saree back', async ({
  shop,
  open,
}) => {
  const saree = await shop.saree({ name: 'Kanjivram' });
  const desk = await openDesk({ shop, open }, `/sarees?open=${saree.id}`, 'phone');
  await field(desk, 'Name').fill('Kanjivaram');
  await shop.paidOrder(await shop.shopper(), { sarees: [saree] });
  await button(desk, 'Save').click();
  await expect(shown(desk, 'Saved')).toBeVisible();
  expect(await (await shop.operator()).get(`/sarees/${saree.id}`)).toMatchObject({
    name: 'Kanjivaram',
    stock: 0,
  });
});

test('a stylist’s clash is named, and saved only when confirmed', async ({ shop, open, allow }) => {
  allow.refusal(409, '/assign');
  const first = await shop.assignedBooking(await shop.shopper());
  const overlapping = await shop.slot({ start: '11:00', end: '13:00' });
  const second = await shop.confirmedBooking(await shop.shopper(), { slotId: overlapping.id });
  const desk = await openDesk({ shop, open }, '/visits');
  await openRow(desk, second.number);
  await assignTo(desk, 'Meena Iyer');
  await expect(shown(desk, `Meena Iyer already has visit ${first.number}`)).toBeVisible();
  await expectAccessible(desk);
  await button(desk, 'Confirm anyway').click();
  await expect(button(desk, 'Change stylist')).toBeVisible();
});

test('the operator adds a slot, changes its capacity and closes it', async ({ shop, open }) => {
  const desk = await openDesk({ shop, open }, '/slots');
  await button(desk, 'New slot').click();
  await expectAccessible(desk);
  await button(desk, 'Add slot').click();
  await button(desk, /0 of 2 taken/).click();
  await field(desk, 'Capacity').fill('5');
  await button(desk, 'Save').click();
  await button(desk, 'Close to new bookings').click();
  await expect(button(desk, /0 of 5 taken.*Closed/)).toBeVisible();
});

test('a PIN is served for deliveries only, and its centre is corrected on the map', async ({
  shop,
  open,
}) => {
  const area = async () => (await (await shop.operator()).get('/service-areas')).items[0];
  const before = await area();
  const desk = await openDesk({ shop, open }, '/areas');
  await button(desk, /^560001/).click();
  await desk.getByRole('switch', { name: 'Visits' }).click();
  await expect(button(desk, /^560001.*Deliveries$/)).toBeVisible();
  await expectAccessible(desk);
  await desk.locator('.leaflet-container').click({ position: { x: 60, y: 60 } });
  await button(desk, 'Save').click();
  await expect.poll(async () => (await area()).lat).toBeGreaterThan(before.lat);
});

test('categories are added, reordered and deleted', async ({ shop, open }) => {
  const desk = await openDesk({ shop, open }, '/categories');
  for (const name of ['Cottons', 'Bridal', 'Typo']) {
    await field(desk, 'New category').fill(name);
    await button(desk, 'Add category').click();
    await button(desk, name).click();
  }
  await button(desk, 'Delete category').click();
  await button(desk, 'Confirm').click();
  await expect(button(desk, 'Typo')).toBeHidden();
  await button(desk, 'Bridal').click();
  await expectAccessible(desk);
  await button(desk, 'Move up').click();
  const names = async () => (await (await shop.operator()).get('/categories')).items.map(({ name }) => name);
  await expect.poll(names).toEqual(['Bridal', 'Cottons']);
});

test('an offer reaches only those who opted in, and opens its saree', async ({ shop, open }) => {
  const [keen, quiet, saree] = [
    await shop.shopper(),
    await shop.shopper(),
    await shop.saree({ name: 'Pongal silk' }),
  ];
  await keen.patch('/me', { offersOptIn: true });
  const desk = await openDesk({ shop, open }, '/offers');
  await button(desk, 'New offer').click();
  await field(desk, 'Title').fill('New for Pongal');
  await field(desk, 'Message').fill('Fresh from the loom.');
  await desk.getByRole('searchbox').fill('pongal');
  await button(desk, 'Link Pongal silk').click();
  await expect(shown(desk, 'It will reach the 1 shopper who has offers on.')).toBeVisible();
  await expectAccessible(desk);
  await button(desk, 'Send offer').click();
  await button(desk, 'Confirm').click();
  await expect(button(desk, /New for Pongal.*1 shopper/)).toBeVisible();

  const her = await open('/notifications', { as: keen });
  await button(her, /New for Pongal/)
    .or(link(her, /New for Pongal/))
    .click();
  await expect(her).toHaveURL(`/app/sarees/${saree.id}`);
  expect((await quiet.get('/notifications')).items).toEqual([]);
});

test('the owner signs a stylist out, and then removes her in spite of her visit', async ({ shop, open }) => {
  const stylist = await shop.stylist();
  await shop.assignedBooking(await shop.shopper());
  const desk = await open('/desk/staff', { as: await shop.operator(), size: 'laptop' });
  await button(desk, /Meena.*Stylist/).click();
  await button(desk, 'Sign out everywhere').click();
  await button(desk, 'Confirm').click();
  await expect(button(desk, 'Confirm')).toBeHidden();
  expect((await stylist.try('GET', '/me')).status).toBe(401);
  await button(desk, 'Remove from staff').click();
  await button(desk, 'Confirm').click();
  await expect(button(desk, /Meena.*Stylist/)).toBeHidden();
  expect((await (await shop.operator()).get('/bookings')).items).toMatchObject([{ status: 'confirmed' }]);
});
