import sharp from 'sharp';

/** A file for Playwright to upload. */
export async function plainPhoto(background) {
  const buffer = await sharp({ create: { width: 600, height: 800, channels: 3, background } })
    .jpeg()
    .toBuffer();
  return { name: `${background}.jpg`, mimeType: 'image/jpeg', buffer };
}
