import { setTimeout } from 'node:timers/promises';
import sharp from 'sharp';
import { expect, test, vi } from 'vitest';
import { encodePhoto } from '../../src/features/photos/encode-photo';
import { guardedShop } from './support/guarded-shop';
import { send, wireOf } from './support/send';

const place = 'Malleswaram';

async function uploader() {
  const shop = await guardedShop();
  const { token } = await shop.operator();
  /** Each file that the shop serves of this upload. */
  return async (file: Buffer) => {
    const sample = { params: await shop.saree(), file };
    const { status, body, text } = await send(shop, wireOf('POST /sarees/:id/images', sample, token));
    expect(status, text).toBe(200);
    const endings = ['-thumb.webp', '-grid.webp', '-page.webp', '-zoom.webp', '/preview.jpg'];
    return Promise.all(
      endings.map(async (ending) => (await shop.http.get(`/photos/${body.photos[0].id}${ending}`)).body),
    );
  };
}

// Red, green, blue and white corners, as a camera stores them under each EXIF orientation.
const colours = { r: [255, 0, 0], g: [0, 255, 0], b: [0, 0, 255], w: [255, 255, 255] };
const storedCorners = {
  1: 'rgbw',
  2: 'grwb',
  3: 'wbgr',
  4: 'bwrg',
  5: 'rbgw',
  6: 'gwrb',
  7: 'wgbr',
  8: 'brwg',
};

function taken(orientation: number, format) {
  const corners = Buffer.from([...storedCorners[orientation]].flatMap((corner) => colours[corner]));
  const size = orientation > 4 ? [80, 60] : [60, 80];
  return sharp(corners, { raw: { width: 2, height: 2, channels: 3 } })
    .resize(...size, { fit: 'fill', kernel: 'nearest' })
    .withMetadata({ orientation })
    .withExifMerge({
      IFD0: { ImageDescription: place },
      IFD3: { GPSLatitude: '12/1 58/1 0/1', GPSLatitudeRef: 'N' },
    })
    .withXmp(`<x:xmpmeta xmlns:x="adobe:ns:meta/">${place}</x:xmpmeta>`)
    .toFormat(format)
    .toBuffer();
}

async function cornersOf(bytes: Buffer): Promise<string> {
  const pixels = await sharp(bytes).resize(2, 2, { fit: 'fill', kernel: 'nearest' }).raw().toBuffer();
  const nameAt = (at) =>
    Object.keys(colours).find((name) =>
      colours[name].every((level, band) => Math.abs(pixels[at + band] - level) < 100),
    );
  return [0, 3, 6, 9].map(nameAt).join('');
}

test.each(['jpeg', 'png', 'webp'])(
  'a %s taken in any of the 8 orientations is served upright in every size, with no place or other metadata',
  async (format) => {
    const upload = await uploader();
    for (const orientation of Object.keys(storedCorners).map(Number)) {
      const original = await taken(orientation, format);
      expect(await sharp(original).metadata()).toMatchObject({
        orientation,
        exif: expect.anything(),
        xmp: expect.anything(),
      });
      for (const served of await upload(Buffer.concat([original, Buffer.from(place)]))) {
        const { width, height, exif, xmp, iptc, icc } = await sharp(served).metadata();
        expect([await cornersOf(served), width, height], `orientation ${orientation}`).toEqual([
          'rgbw',
          60,
          80,
        ]);
        expect([exif, xmp, iptc, icc, served.includes(place)]).toEqual([...Array(4), false]);
      }
    }
  },
);

test('photos of odd shapes and colour spaces are taken', async () => {
  const upload = await uploader();
  const plain = (width, height, channels = 3) =>
    sharp({ create: { width, height, channels, background: '#90203080' } });
  const pictures = [
    plain(1, 1).png(),
    plain(1, 60_000).png(),
    plain(60_000, 1).jpeg(),
    plain(16_000, 2).webp(),
    plain(9, 9).toColourspace('cmyk').jpeg(),
    plain(9, 9, 4).toColourspace('rgb16').png(),
    plain(9, 9, 4).toColourspace('grey16').png(),
    plain(9, 9, 4).png({ palette: true }),
  ];
  for (const picture of pictures) {
    const served = await upload(await picture.toBuffer());
    const formats = await Promise.all(served.map(async (bytes) => (await sharp(bytes).metadata()).format));
    expect(formats).toEqual(['webp', 'webp', 'webp', 'webp', 'jpeg']);
  }
});

test('no more than two photos are decoded at once', async () => {
  const file = await taken(1, 'jpeg');
  const held = [];
  const { metadata } = sharp.prototype;
  const spy = vi.spyOn(sharp.prototype, 'metadata').mockImplementation(function () {
    return new Promise((go) => held.push(go)).then(() => metadata.call(this));
  });
  const photos = Promise.all([file, file, file].map((bytes) => encodePhoto(bytes)));
  await expect.poll(() => held.length).toBe(2);
  await setTimeout(100);
  spy.mockRestore();
  expect(held).toHaveLength(2);
  for (const go of held) go();
  expect(await photos).toHaveLength(3);
});
