import { randomBytes } from 'node:crypto';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { outcomeOf, testShop } from './support/test-shop';

test.each(['newest', 'price_asc', 'price_desc'])(
  'paging by %s gives each saree once, with sold-out ones last',
  async (sort) => {
    const shop = await testShop({ seeding: 'empty' });
    const made = [];
    for (let index = 0; index < 11; index += 1)
      made.push(await shop.saree({ pricePaise: 100_00 * ((index % 4) + 1), stock: index % 3 }));
    await shop.saree({ active: false });
    const her = await shop.shopper();
    const seen = [];
    for (let cursor = ''; cursor !== null;) {
      const page = await her.get(`/sarees?sort=${sort}&limit=3${cursor && `&cursor=${cursor}`}`);
      seen.push(...page.items);
      cursor = page.nextCursor;
    }
    const rank = {
      newest: (saree) => -made.findIndex(({ id }) => id === saree.id),
      price_asc: (saree) => saree.pricePaise,
      price_desc: (saree) => -saree.pricePaise,
    }[sort];
    const key = (saree) => Number(saree.stock === 0) * 1e9 + rank(saree);
    expect(seen.map(key)).toEqual(made.map(key).sort((a, b) => a - b));
    expect(new Set(seen.map(({ id }) => id)).size).toBe(11);
  },
);

test('a stale editor cannot undo a sale: stock changes only by a delta', async () => {
  const shop = await testShop();
  const [desk, saree] = [await shop.operator(), await shop.saree()];
  await shop.paidOrder(await shop.shopper(), { sarees: [saree] });
  const path = `/sarees/${saree.id}`;
  expect(await desk.patch(path, { ...saree, name: 'Fixed typo' })).toMatchObject({
    name: 'Fixed typo',
    stock: 0,
  });
  expect((await desk.try('PATCH', path, { stock: 1 })).body.error.message).toContain('by a delta');
  expect(await outcomeOf(desk.try('POST', `${path}/stock`, { delta: -1, reason: 'Torn' }))).toBe(
    'stock_short',
  );
  expect(await desk.post(`${path}/stock`, { delta: 2, reason: 'From the weaver' })).toEqual({ stock: 2 });
  expect((await desk.get(`${path}/stock`)).items.map(({ reason }) => reason)).toEqual([
    'From the weaver',
    'Order 1001',
    'Opening stock',
  ]);
});

test('a tag code belongs to one saree, whatever its case, and a used category stays', async () => {
  const shop = await testShop();
  const [desk, saree] = [await shop.operator(), await shop.saree({ sku: 'KJ-0042' })];
  expect(await outcomeOf(desk.try('POST', '/sarees', { ...saree, sku: 'kj-0042' }))).toBe('sku_taken');
  expect(await outcomeOf(desk.try('DELETE', `/categories/${saree.categoryId}`))).toBe('category_in_use');
});

test('alternatives are in stock, and the most alike comes first', async () => {
  const shop = await testShop();
  const sold = await shop.saree({ stock: 0 });
  const [alike, unlike] = [
    await shop.saree({ pricePaise: 4_500_00 }),
    await shop.saree({ fabric: 'linen', colour: 'Grey' }),
  ];
  await shop.saree({ stock: 0 });
  expect(
    (await (await shop.shopper()).get(`/sarees/${sold.id}/alternatives`)).items.map(({ id }) => id),
  ).toEqual([alike.id, unlike.id]);
});

async function photoScene() {
  const shop = await testShop();
  const [desk, saree] = [await shop.operator(), await shop.saree()];
  const upload = (bytes) =>
    shop.http
      .post(`/sarees/${saree.id}/images`)
      .auth(desk.token, { type: 'bearer' })
      .attach('file', bytes, 'photo.jpg');
  return { shop, desk, saree, upload };
}

test('a 12-megapixel photo comes out upright, without its metadata, and small in the grid', async () => {
  const { shop, desk, saree, upload } = await photoScene();
  const noise = sharp(randomBytes(200 * 150 * 3), { raw: { width: 200, height: 150, channels: 3 } }).resize(
    4000,
    3000,
  );
  const taken = await noise
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitude: '12/1 58/1 0/1' } })
    .jpeg()
    .toBuffer();
  const [url] = (await upload(taken)).body.images;

  const page = await shop.http.get(url);
  const { width, height, exif } = await sharp(page.body).metadata();
  expect([width, height, exif, page.headers['cache-control']]).toEqual([
    900,
    1200,
    undefined,
    'public, max-age=31536000, immutable',
  ]);
  expect((await shop.http.get(url.replace('page', 'grid'))).body.length).toBeLessThanOrEqual(30_000);

  const [first, second] = (await upload(taken)).body.photos;
  expect((await desk.patch(`/sarees/${saree.id}`, { firstPhotoId: second.id })).photos).toEqual([
    second,
    first,
  ]);
  expect((await desk.get('/categories')).items).toMatchObject([{ photo: second }]);
  expect((await desk.delete(`/sarees/${saree.id}/images/${first.id}`)).photos).toEqual([second]);
  await shop.catchUp();
  expect((await shop.http.get(url)).status).toBe(404);
});

test('only whole JPEG, PNG and WebP files within the limits are taken', async () => {
  const { upload } = await photoScene();
  const plain = (side) => sharp({ create: { width: side, height: side, channels: 3, background: 'red' } });
  const svg = Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>');
  const cutShort = (await plain(2000).jpeg().toBuffer()).subarray(0, 200);
  for (const bytes of [svg, Buffer.from('text'), cutShort])
    expect(await outcomeOf(upload(bytes))).toBe('photo_unreadable');
  expect(await outcomeOf(upload(await plain(10_500).png().toBuffer()))).toBe('too_large');
  expect(await outcomeOf(upload(await plain(50).greyscale().png().toBuffer()))).toBe(200);
});
