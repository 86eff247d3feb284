import { readFileSync } from 'node:fs';
import { button, link } from './support/find.js';
import { expect, expectAccessible, shown, test } from './support/test.js';

const sheet = [
  'Tag,Saree,Ours,Qty',
  '0042,Maroon Kanjivaram silk for weddings,"₹1,25,000",1',
  'B-7,Indigo mul cotton,1150.10,',
  'B-8,Rust linen,,2',
].join('\n');

async function choose(page, name, buffer) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose a file').click();
  await (await chooser).setFiles({ name, buffer, mimeType: 'application/octet-stream' });
}

test('the owner corrects a column, reads the preview, imports, and brings her export back', async ({
  shop,
  open,
}) => {
  const desk = await open('/desk/import', { as: await shop.operator(), size: 'laptop' });
  await choose(desk, 'stock.csv', Buffer.from(sheet));
  await expect(shown(desk, /No column is recognisably the selling price/)).toBeVisible();
  await button(desk, 'Price: no column').click();
  await desk.getByRole('radio', { name: /Ours/ }).click();

  await expect(shown(desk, '2 to add, 0 to change, 1 to skip.')).toBeVisible();
  await expect(desk.getByRole('listitem').last()).toContainText(/₹1,150\.10.*Assumed: Stock 1/);
  await expectAccessible(desk);
  await desk.getByRole('tab', { name: /Skipped/ }).click();
  await expect(desk.getByRole('listitem')).toContainText(/Rust linen.*Row 4.*no price/);
  await button(desk, 'Import 2 sarees').click();
  await expect(shown(desk, '2 added, 0 changed, 1 skipped.')).toBeVisible();
  await link(desk, 'See the sarees').click();
  await expect(button(desk, /Maroon Kanjivaram/)).toBeVisible();

  const phone = await open('/desk/import', { as: await shop.operator() });
  await expect(button(phone, /stock\.csv.*Imported/)).toBeVisible();
  await expectAccessible(phone);
  const download = phone.waitForEvent('download');
  await button(phone, 'Export for Excel').click();
  await choose(phone, 'sarees.xlsx', readFileSync(await (await download).path()));
  await expect(shown(phone, 'The catalogue already matches this file.')).toBeVisible();
  expect(shop.audit()).toContain('passed');
});
