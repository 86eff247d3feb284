import { button, link, radio } from './find.js';

/** From a saree's page to Slot pick. */
export async function startCheckout(page) {
  await button(page, 'Add to cart').click();
  await button(page, 'View cart').click();
  await link(page, 'Checkout').click();
  await link(page, 'Choose a slot').click();
}

export const pickFirstSlot = (page) =>
  radio(page, /places? left/)
    .first()
    .click();

/** From the Payment screen, through the demo's pay sheet. */
export async function pay(page, outcome = 'Succeed') {
  await button(page, /^(Retry: pay|Pay) ₹/).click();
  await button(page, outcome).click();
}

/** On the desk's visits or orders. */
export const openRow = (page, number) => button(page, new RegExp(`^${number}`)).click();

export async function assignTo(page, stylist) {
  await button(page, 'Assign a stylist').click();
  await radio(page, stylist).click();
  await button(page, 'Confirm').click();
}

/** Gives the code that the demo shows. */
export async function askForCode(page, phone) {
  await page.getByLabel('Mobile number').fill(phone);
  await button(page, 'Send code').click();
  return (await page.getByText(/Your code is/).textContent()).slice(-6);
}

/** As a plug-in scanner does. */
export async function enterTag(page, code) {
  const finder = page.getByRole('searchbox', { name: /tag code/i });
  await finder.fill(code);
  await finder.press('Enter');
}

export async function chooseFiles(page, buttonName, files) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, buttonName).click();
  await (await chooser).setFiles(files);
}

/** Gives the file that the button downloads. */
export async function download(page, buttonName) {
  const started = page.waitForEvent('download');
  await button(page, buttonName).click();
  return (await started).path();
}
