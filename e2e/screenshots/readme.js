// Retakes the README's pictures.
import { join } from 'node:path';
import sharp from 'sharp';
import { demoPhones } from '../../test-kit/scenes.js';
import { expect, shown, test } from '../support/test.js';

test.use({ shopOptions: { empty: false } });

const file = (name) => join(import.meta.dirname, '../../docs/pictures', `${name}.webp`);

async function picture(page, text) {
  await expect(shown(page, text).first()).toBeVisible();
  await page.waitForLoadState('networkidle');
  return page.screenshot({ animations: 'disabled' });
}

test('the README’s pictures', async ({ shop, open }) => {
  const her = await shop.signIn(demoPhones.shopper);
  const [desk, stylist] = [await shop.operator(), await shop.stylist()];
  const sarees = async () => (await her.get('/sarees?limit=100')).items;
  await expect
    .poll(async () => (await sarees()).every(({ photos }) => photos.length === 3), { timeout: 240_000 })
    .toBe(true);

  const [address] = (await her.get('/addresses')).items;
  const packed = (await sarees()).slice(6, 12);
  const wishes = { preferredSareeIds: packed.slice(0, 2).map(({ id }) => id), occasion: 'wedding' };
  const visit = await shop.assignedBooking({ ...her, address }, { sarees: packed, ...wishes });
  for (const [index, name] of ['Divya Shetty', 'Farah Khan', 'Sunita Joshi'].entries()) {
    await shop.confirmedBooking(await shop.shopper({ name }), {
      slotId: (await shop.slot({ inDays: 4 + index })).id,
    });
  }
  const atDesk = await open(`/desk/visits?open=${visit.id}`, { as: desk, size: 'laptop' });
  await sharp(await picture(atDesk, '6 of 10'))
    .webp({ quality: 85 })
    .toFile(file('desk'));

  await shop.clockTo(visit, 0.5);
  await stylist.post(`/bookings/${visit.id}/start-trip`);
  await stylist.post(`/bookings/${visit.id}/position`, { lat: 12.95, lng: 77.62 });
  const [newest] = await sarees();
  const screens = [
    [her, '/', 'Book a suitcase'],
    [her, '/catalog', newest.name],
    [her, `/bookings/${visit.id}`, /about \d+ min/],
    [stylist, '/stylist', 'Arrived'],
  ];
  const [width, height, gap] = [720, 1480, 48];
  const parts = [];
  for (const [as, path, text] of screens) {
    const page = await open(path, {
      as,
      deviceScaleFactor: 2,
      geolocation: { latitude: 12.95, longitude: 77.62 },
      permissions: ['geolocation'],
    });
    parts.push({ input: await picture(page, text), left: gap + parts.length * (width + gap), top: gap });
  }
  const create = {
    width: gap + parts.length * (width + gap),
    height: height + 2 * gap,
    channels: 3,
    background: '#6E1229',
  };
  await sharp({ create }).composite(parts).webp({ quality: 80 }).toFile(file('phones'));
});
