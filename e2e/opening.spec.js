import { button, field, group, heading, link, radio } from './support/find.js';
import { plainPhoto } from './support/plain-photo.js';
import { printedPage } from './support/printing.js';
import { askForCode, assignTo, chooseFiles, enterTag, openRow, pay, pickFirstSlot } from './support/steps.js';
import { expect, expectAccessible, shown, test } from './support/test.js';

const sheet = [
  'Tag code,Name,Category,Price,Stock',
  'KJ-1,Maroon Kanjivaram silk,Silks,"42,000",1',
  'KJ-2,Emerald Kanjivaram silk,Silks,"38,000",1',
  'BN-1,Gold Banarasi silk,Silks,"63,000",1',
  'CT-1,Indigo mul cotton,Cottons,"2,100",1',
].join('\n');

async function signIn(open, phone, options) {
  const page = await open('/', options);
  await page.getByLabel('6-digit code').fill(await askForCode(page, phone));
  return page;
}

async function followChecklist(desk, step) {
  await link(desk, 'Today').click();
  await link(desk, new RegExp(`^${step}.`)).click();
}

async function setUp(desk) {
  await expect(shown(desk, '3 of 7 done')).toBeVisible();
  await followChecklist(desk, 'Shop details');
  await field(desk, 'Visit deposit').fill('0');
  await button(desk, 'Save').click();
  await expect(shown(desk, /Type an amount from ₹1/)).toBeVisible();
  await expectAccessible(desk);
  await field(desk, 'Visit deposit').fill('1,000');
  await button(desk, 'Save').click();
  await expect(shown(desk, 'Saved', { exact: true })).toBeVisible();

  await followChecklist(desk, 'Where you go');
  await field(desk, 'PIN codes').fill('400 001');
  await desk.getByRole('switch', { name: 'Every PIN in Mumbai' }).click();
  await button(desk, 'Serve these PINs').click();
  await expect(shown(desk, /\d\d+ PINs are now served/)).toBeVisible();

  await followChecklist(desk, 'Your stylists');
  await field(desk, 'Name').fill('Priya Nair');
  await field(desk, 'Mobile number').fill('+91 98450 54321');
  await expectAccessible(desk);
  await button(desk, 'Save').click();
  await button(desk, 'Confirm').click();
  await expect(button(desk, /Priya Nair.*Stylist/)).toBeVisible();

  await followChecklist(desk, 'Your week');
  await button(desk, 'Save the pattern').click();

  await followChecklist(desk, 'Your sarees');
  await chooseFiles(desk, 'Choose a file', {
    name: 'stock.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(sheet),
  });
  await button(desk, 'Import 4 sarees').click();
  await expect(shown(desk, '4 added, 0 changed, 0 skipped.')).toBeVisible();

  await followChecklist(desk, 'Photos and tags');
  await chooseFiles(desk, 'Choose photos', { ...(await plainPhoto('maroon')), name: 'KJ-1 front.jpg' });
  await expect(shown(desk, '1 of 1 sent')).toBeVisible();
  await link(desk, 'Today').click();
  await expect(shown(desk, '6 of 7 done')).toBeVisible();
  await expectAccessible(desk);
}

async function buy(her) {
  await expect(shown(her, /₹1,000 deposit/)).toBeVisible();
  await expectAccessible(her);
  await link(her, 'Sarees').click();
  await link(her, /Indigo mul cotton/)
    .last()
    .click();
  await button(her, 'Add to cart').click();
  await expectAccessible(her);
  await button(her, 'View cart').click();
  await link(her, 'Checkout').click();

  await link(her, /^Add/).click();
  await field(her, 'Your name').fill('Radha Menon');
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
  await expect(button(her, 'Pay ₹2,199')).toBeVisible();
  await expectAccessible(her);
  await pay(her);
  await expect(heading(her, 'Your order is confirmed')).toBeVisible();
  await expectAccessible(her);
  await button(her, 'View order').click();
}

async function deliver(desk, her) {
  await group(desk, 'Orders to ship').getByRole('link').click();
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
  await expect(link(her, /Order 1001.*Delivered/)).toBeVisible();
  await expect(link(her, 'Cart')).toBeVisible();
}

async function bookAndPack(her, desk) {
  const wishes = ['Maroon Kanjivaram silk', 'Emerald Kanjivaram silk'];
  await link(her, 'Sarees').click();
  for (const name of wishes) await button(her, `Add ${name} to wish list`).last().click();
  await link(her, 'Wish list').click();
  await link(her, 'Book a suitcase').last().click();
  await radio(her, 'Wedding').click();
  await her.getByLabel('Note for your stylist').fill('For my <b>niece’s</b> wedding');
  await pickFirstSlot(her);
  await expectAccessible(her);
  await button(her, 'Continue to deposit').click();
  await pay(her);
  await button(her, 'View visit').click();

  await link(desk, 'Visits').click();
  await openRow(desk, 1002);
  for (const name of wishes) await button(desk, `Pack ${name}`).click();
  await expect(shown(desk, /more than ₹50,000, so it needs an e-way bill/)).toBeVisible();
  await expectAccessible(desk);
  await button(desk, 'Record the e-way bill').click();
  await field(desk, 'E-way bill number').fill('1234 5678 9012');
  await button(desk, 'Confirm').click();
  await button(desk, 'Issue the challan').click();
  await button(desk, /^Open Delivery challan/).click();
  await expect(printedPage(desk)).toContainText(/E-way bill: 123456789012.*80,000\.00/);
  await assignTo(desk, 'Priya Nair');
  await expect(heading(her, 'Priya will bring your suitcase')).toBeVisible();
  await expect(shown(her, 'Packed for you')).toHaveCount(2);
  await expectAccessible(her);
}

async function visit(stylist, her) {
  await expect(button(stylist, 'Start trip')).toBeDisabled();
  await button(stylist, 'Demo controls').click();
  await button(stylist, 'Move the clock to visit 1002').click();
  await stylist.keyboard.press('Escape');
  await button(stylist, 'Start trip').click();
  await expect(heading(her, /Priya is on her way, about \d+ min/)).toBeVisible();
  await expectAccessible(her);
  await expectAccessible(stylist);
  await button(stylist, 'Arrived').click();
  await expect(heading(her, 'Priya is with you')).toBeVisible();
  await link(stylist, /Visit 1002/).click();
  await expect(shown(stylist, 'For my <b>niece’s</b> wedding')).toBeVisible();
  await link(stylist, 'Finish').click();
  await stylist.getByRole('checkbox', { name: 'Maroon' }).click();
  await expectAccessible(stylist);
  await button(stylist, 'Finish visit').click();
  await button(stylist, 'Send payment request').click();

  await link(her, 'Pay balance of ₹41,000').click();
  await pay(her);
  await expect(heading(her, 'Paid in full')).toBeVisible();
  await expect(shown(stylist, 'Paid: hand over')).toBeVisible();
  await expectAccessible(stylist);
}

async function closeDay(desk) {
  await link(desk, 'Close the day').click();
  await button(desk, /^Priya Nair.*1 piece/).click();
  await button(desk, 'All are back').click();
  await button(desk, 'Close her day').click();
  await expect(shown(desk, 'Nobody has pieces or cash to hand in')).toBeVisible();
}

async function sellAndTakeBack(desk) {
  await link(desk, 'Today').click();
  await link(desk, 'New sale').click();
  await enterTag(desk, 'bn-1');
  await radio(desk, 'Cash').click();
  await expect(shown(desk, 'Give her name and address for the invoice.')).toBeVisible();
  await field(desk, 'Name on the invoice').fill('Saroja Raman');
  await field(desk, 'House, building and street').fill('8, Luz Church Road');
  await field(desk, 'PIN code').fill('600004');
  await expect(field(desk, 'City')).toHaveValue('Chennai');
  await expectAccessible(desk);
  await button(desk, 'Record the sale').click();
  await button(desk, /^Open Invoice/).click();
  await expect(printedPage(desk)).toContainText(/INV\/\d+\/000003.*Saroja Raman.*IGST 5%.*3,000\.00/);

  await button(desk, 'Take a return').click();
  await button(desk, /^Increase pieces of Gold Banarasi/).click();
  await field(desk, 'Reason').fill('Wrong shade');
  await button(desk, 'Confirm').click();
  await link(desk, 'Today').click();
  await group(desk, 'Refunds to pay by hand').getByRole('link', { name: '₹63,000' }).click();
  await button(desk, 'Record it as paid by hand').click();
  await field(desk, 'Reason').fill('From the till');
  await button(desk, 'Confirm').click();
  await expect(button(desk, /^Open Credit note/)).toBeVisible();
  await link(desk, 'Today').click();
  await expect(shown(desk, 'Nothing is waiting for you.')).toBeVisible();
  await expect(shown(desk, 'Open your shop')).toBeHidden();
}

test('from an empty shop to a delivered order, a finished visit, a counter sale and a return', async ({
  shop,
  open,
}) => {
  test.slow();
  const desk = await signIn(open, '90000 00001', { size: 'laptop' });
  await test.step('the owner follows the checklist', () => setUp(desk));
  const her = await signIn(open, '98450 12345');
  await test.step('a new shopper orders', () => buy(her));
  await test.step('the order is delivered', () => deliver(desk, her));
  await test.step('she books a suitcase, which is packed', () => bookAndPack(her, desk));
  const geolocation = { latitude: 12.93, longitude: 77.58 };
  const stylist = await signIn(open, '98450 54321', { geolocation, permissions: ['geolocation'] });
  await test.step('the new stylist visits', () => visit(stylist, her));
  await test.step('her day is closed', () => closeDay(desk));
  await test.step('a counter sale comes back', () => sellAndTakeBack(desk));

  const { items } = await (await shop.operator()).get('/sarees');
  expect(Object.fromEntries(items.map(({ sku, stock }) => [sku, stock]))).toEqual({
    'KJ-1': 0,
    'KJ-2': 1,
    'BN-1': 1,
    'CT-1': 0,
  });
  await link(desk, 'Overview').click();
  await expect(shown(desk, '₹44,199', { exact: true })).toBeVisible();
  await expectAccessible(desk);
  expect(shop.audit()).toContain('Audit passed');
});
