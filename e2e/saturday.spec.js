import { button, field, group, link, radio } from './support/find.js';
import { plainPhoto } from './support/plain-photo.js';
import { printedPage } from './support/printing.js';
import { assignTo, chooseFiles, enterTag, pickFirstSlot } from './support/steps.js';
import { expect, expectAccessible, shown, test } from './support/test.js';

test('a caller’s visit is booked, packed and assigned from Today, which follows along', async ({
  shop,
  open,
  allow,
}) => {
  allow.refusal(409, '/tags');
  const rare = await shop.saree({ name: 'Rare Paithani', sku: 'PA-1' });
  await shop.saree({ name: 'Green Gadwal', colour: 'Green' });
  const slot = await shop.slot({ inDays: 2 });
  const rival = await shop.confirmedBooking(await shop.shopper(), {
    preferredSareeIds: [rare.id],
    slotId: (await shop.slot({ inDays: 9 })).id,
  });
  const operator = await shop.operator();
  const today = await open('/desk', { as: operator, size: 'laptop' });
  await expect(shown(today, 'Nothing is waiting for you.')).toBeVisible();

  const desk = await open('/desk/book', { as: operator });
  await field(desk, 'Her mobile number').fill('098450 22222');
  await field(desk, 'Her name').fill('Padma Nair');
  await button(desk, 'Add her as a new shopper').click();
  await desk.getByLabel('PIN code').fill('560004');
  await desk.getByLabel(/^House/).fill('3 Temple Street');
  await expect(field(desk, 'City')).not.toBeEmpty();
  await button(desk, 'Save address').click();
  await pickFirstSlot(desk);
  await enterTag(desk, 'PA-9');
  await expect(shown(desk, 'No saree has the tag code PA-9.')).toBeVisible();
  await enterTag(desk, 'pa-1');
  await expect(button(desk, 'Remove Rare Paithani')).toBeVisible();
  await radio(desk, 'Waived').click();
  await expectAccessible(desk);
  await button(desk, 'Book the visit').click();

  await expect(group(today, 'Suitcases to pack')).toContainText('Padma Nair');
  await today.getByRole('radiogroup', { name: 'Day' }).getByRole('radio').nth(2).click();
  await expect(today.getByRole('row', { name: /No stylist yet/ })).toContainText('Padma Nair');
  await expectAccessible(today);

  await expect(shown(desk, `Visit ${rival.number} wants it too`)).toBeVisible();
  await group(desk, 'These fit her brief').getByRole('button', { name: 'Pack Green Gadwal' }).click();
  await enterTag(desk, 'PA-1');
  await expect(button(desk, /^Take out/)).toHaveCount(2);
  await assignTo(desk, 'Meena Iyer');
  await expect(today.getByRole('row', { name: /Meena Iyer/ })).toContainText('2 sarees');
  await expect(shown(today, 'Nothing is waiting for you.')).toBeVisible();
  expect((await operator.get('/slots')).items.find(({ id }) => id === slot.id).booked).toBe(1);
});

test('a phone sale is recorded for a shopper found by name, and its slip is printed', async ({
  shop,
  open,
}) => {
  await shop.shopper({ name: 'Revathi Menon' });
  await shop.saree({ name: 'Blue Chanderi', sku: 'CH-7' });
  await shop.slot({ kind: 'delivery' });
  const desk = await open('/desk/find', { as: await shop.operator(), size: 'laptop' });
  await desk.getByRole('searchbox').fill('menon');
  await button(desk, /^Revathi Menon/).click();
  await link(desk, 'Sell to her').click();
  await desk.getByRole('tab', { name: 'By phone, to deliver' }).click();
  await enterTag(desk, 'CH-7');
  await pickFirstSlot(desk);
  await field(desk, 'Discount').fill('500');
  await radio(desk, 'Paid outside the app').click();
  await desk.getByLabel(/^Reference/).fill('UTR 5521');
  await expectAccessible(desk);
  await button(desk, 'Record the sale').click();

  await expect(shown(desk, /Paid outside the app.*UTR 5521/)).toBeVisible();
  await expect(shown(desk, '₹3,599').first()).toBeVisible();
  await button(desk, 'Packing slip').click();
  await expect(printedPage(desk)).toContainText(/Revathi Menon.*Indiranagar.*CH-7.*Blue Chanderi/);
});

test('a printed label, held to the camera, finds its saree', async ({ shop, open }) => {
  const saree = await shop.saree({ name: 'Ivory Kasavu', sku: 'KS-0042' });
  const desk = await open('/desk/photos', { as: await shop.operator() });
  await button(desk, 'Print labels').click();
  await expect(printedPage(desk)).toContainText('KS-0042');
  // The camera is a canvas that shows the label's own code.
  await desk.evaluate(
    async (code) => {
      const picture = new Image();
      picture.src = `data:image/svg+xml,${encodeURIComponent(code)}`;
      await picture.decode();
      const canvas = Object.assign(document.createElement('canvas'), { width: 640, height: 480 });
      setInterval(() => canvas.getContext('2d').drawImage(picture, 170, 90, 300, 300), 50);
      navigator.mediaDevices.getUserMedia = async () => canvas.captureStream();
    },
    await printedPage(desk)
      .locator('svg')
      .evaluate((svg) => new XMLSerializer().serializeToString(svg)),
  );

  await button(desk, 'Scan a tag').click();
  await chooseFiles(desk, 'Pick its photos', await plainPhoto('ivory'));
  await expect(field(desk, 'Tag code')).toBeEmpty();
  await expect(shown(desk, '1 of 1 sent')).toBeVisible();
  expect((await (await shop.operator()).get(`/sarees/${saree.id}`)).photos).toHaveLength(1);
});

test('dropped photos go to their sarees in order, and one that fails can be sent again', async ({
  shop,
  open,
  allow,
}) => {
  allow.offline();
  const [first, second] = [await shop.saree({ sku: 'KJ-1' }), await shop.saree({ sku: 'KJ-12' })];
  const operator = await shop.operator();
  const desk = await open('/desk/photos', { as: operator, size: 'laptop' });
  await desk.route(`**/sarees/${second.id}/images`, (route) => route.abort('internetdisconnected'), {
    times: 1,
  });

  const colours = { 'KJ-1 10.jpg': 'blue', 'kj-1 2.jpg': 'red', 'KJ-12.jpg': 'green', 'IMG_001.jpg': 'gold' };
  const files = await Promise.all(
    Object.entries(colours).map(async ([name, colour]) => [name, [...(await plainPhoto(colour)).buffer]]),
  );
  const dataTransfer = await desk.evaluateHandle((dropped) => {
    const transfer = new DataTransfer();
    for (const [name, bytes] of dropped) transfer.items.add(new File([new Uint8Array(bytes)], name));
    return transfer;
  }, files);
  await desk.getByText('Drop photos here').dispatchEvent('drop', { dataTransfer });

  await expect(shown(desk, '2 of 4 sent')).toBeVisible();
  await expect(shown(desk, 'No single tag code was found in this name.')).toBeVisible();
  await expectAccessible(desk);
  await button(desk, /: KJ-12.jpg$/).click();
  await expect(shown(desk, '3 of 4 sent')).toBeVisible();
  const { photos } = await operator.get(`/sarees/${first.id}`);
  expect(photos.map(({ placeholder }) => (placeholder > '#8' ? 'red' : 'blue'))).toEqual(['red', 'blue']);
});

test('the desk’s dialogs move, recall, take an outside payment, write off and take a return', async ({
  shop,
  open,
}) => {
  const [operator, stylist] = [await shop.operator(), await shop.stylist()];
  const saree = await shop.saree({ name: 'Ruby Banarasi', pricePaise: 10_499_00 });
  const { id } = await shop.assignedBooking(await shop.shopper(), { sarees: [saree] });
  const later = await shop.slot({ start: '15:00', end: '17:00' });
  const desk = await open(`/desk/visits?open=${id}`, { as: operator, size: 'laptop' });
  async function step(name, fill = async () => {}, confirm = 'Confirm') {
    await button(desk, name).click();
    await fill();
    await button(desk, confirm).click();
    await expect(desk.getByRole('dialog')).toBeHidden();
  }
  const reason = (text) => () => field(desk, 'Reason').fill(text);

  await step('Move', () => radio(desk, /3 pm to 5 pm/).click());
  await shop.clockTo(later, 1);
  await stylist.post(`/bookings/${id}/start-trip`);
  await step('Recall the trip', reason('Flat tyre'));
  await stylist.post(`/bookings/${id}/start-trip`);
  await step('Mark arrived');
  await stylist.post(`/bookings/${id}/finish`, { keptSareeIds: [saree.id] });
  await step(
    'Record an outside payment',
    async () => {
      await field(desk, 'Amount received').fill('9,000');
      await desk.getByLabel(/^Reference/).fill('Slip 88');
    },
    'I received ₹9,000',
  );
  await step('Write off the balance', reason('Old customer'));
  await step('Take a return', async () => {
    await button(desk, /^Increase pieces of Ruby Banarasi/).click();
    await expect(shown(desk, 'She is refunded ₹9,499.')).toBeVisible();
    await reason('Zari pulled')();
  });
  await step('Record it as paid by hand', reason('Bank transfer'));

  const { refunds, log } = await operator.get(`/bookings/${id}`);
  expect(refunds.map(({ amountPaise }) => amountPaise)).toEqual([9_000_00, 499_00]);
  expect(log.flatMap(({ note }) => note ?? [])).toEqual(['Flat tyre', 'Old customer', 'Zari pulled']);
  await shop.audit();
});
