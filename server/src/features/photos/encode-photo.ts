import { limits } from '@home-saree/domain/rules/limits';
import { photoWidths, type PhotoSize } from '@home-saree/domain/rules/sarees';
import pLimit from 'p-limit';
import type { Sharp } from 'sharp';
import { Refusal } from '../../core/refusal';

const decodes = pLimit(2);
// A progressive file is held whole before it can be shrunk, which at the limit takes 400 MB or more.
const wholeDecodes = pLimit(1);
const acceptedFormats = ['jpeg', 'png', 'webp'];
// Dense zari compresses badly, so a grid picture gives up quality, then size, until it fits.
const gridMaxBytes = 30_000;
const gridSteps = [
  { quality: 72, width: photoWidths.grid },
  { quality: 55, width: photoWidths.grid },
  { quality: 40, width: 360 },
  { quality: 30, width: 300 },
  { quality: 20, width: 210 },
];

const box = (width: number) => ({ width, height: Math.round((width * 4) / 3), withoutEnlargement: true });

async function decode(bytes: Buffer): Promise<() => Sharp> {
  // Loaded on the first upload, which keeps it out of every start.
  const { default: sharp } = await import('sharp');
  // Its cache would keep the last pictures' decoders, whose memory it does not count.
  sharp.cache(false);
  const unreadable = () => Promise.reject(new Refusal('photo_unreadable'));
  if (bytes.length === 0) return unreadable();

  const { format, width, height, isProgressive } = await sharp(bytes, { limitInputPixels: false })
    .metadata()
    .catch(unreadable);
  if (!acceptedFormats.includes(format)) return unreadable();
  if (width * height > limits.photoPixels) {
    throw new Refusal('too_large', { limit: `${limits.photoPixels / 1e6} megapixels` });
  }

  // Going through raw pixels leaves every piece of metadata behind, the place it was taken above all.
  const shrunk = sharp(bytes, { autoOrient: true, failOn: 'error' })
    .resize({ ...box(photoWidths.zoom), width: box(photoWidths.zoom).height, fit: 'inside' })
    .flatten({ background: '#ffffff' })
    .toColourspace('srgb')
    .raw();
  const read = () => shrunk.toBuffer({ resolveWithObject: true }).catch(unreadable);
  const { data, info } = await (isProgressive ? wholeDecodes(read) : read());
  return () => sharp(data, { raw: { width: info.width, height: info.height, channels: info.channels } });
}

async function encodeGrid(picture: () => Sharp): Promise<Buffer> {
  let encoded: Buffer = Buffer.alloc(0);
  for (const { quality, width } of gridSteps) {
    encoded = await picture().resize(box(width)).webp({ quality }).toBuffer();
    if (encoded.length <= gridMaxBytes) break;
  }
  return encoded;
}

/** Upright WebP files in every size. The two small ones are cropped to 3:4; the others keep the whole picture. */
export function encodePhoto(
  bytes: Buffer,
): Promise<{ files: Record<PhotoSize, Buffer>; placeholder: string }> {
  return decodes(async () => {
    const picture = await decode(bytes);
    // One after another, which leaves threads free to serve the catalogue's photos.
    const thumb = await picture().resize(box(photoWidths.thumb)).webp({ quality: 70 }).toBuffer();
    const grid = await encodeGrid(picture);
    const page = await picture()
      .resize({ ...box(photoWidths.page), fit: 'outside' })
      .webp({ quality: 76, effort: 2 })
      .toBuffer();
    const zoom = await picture().webp({ quality: 80, effort: 1 }).toBuffer();
    const average = await picture().resize(1, 1).raw().toBuffer();
    return { files: { thumb, grid, page, zoom }, placeholder: `#${average.toString('hex', 0, 3)}` };
  });
}

export async function asJpeg(bytes: Buffer): Promise<Buffer> {
  const { default: sharp } = await import('sharp');
  return sharp(bytes).jpeg().toBuffer();
}
