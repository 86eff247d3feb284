import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { convertFormDataAsync } from 'expo/src/winter/fetch/convertFormData';
import { pickPhotos } from '@/platform/pick-photos';
import { device } from '../setup/device';

const folder = mkdtempSync(join(tmpdir(), 'photos-'));
afterAll(() => rmSync(folder, { recursive: true }));

function photo(fileName, mimeType) {
  const uri = join(folder, fileName);
  writeFileSync(uri, `bytes of ${fileName}`);
  return { uri, fileName, mimeType };
}

/** The body as the phone's own `fetch` would encode it. */
const encoded = async ({ form }) => Buffer.from((await convertFormDataAsync(form)).body).toString();

test('HEIC is sent as JPEG, other photos as they are, up to the limit', async () => {
  photo('pallu.jpeg', 'image/jpeg');
  device.photos = [
    photo('pallu.heic', 'image/heic'),
    photo('border.png', 'image/png'),
    photo('extra.png', 'image/png'),
  ];
  const picked = await pickPhotos(2);
  expect(picked.map(({ name }) => name)).toEqual(['pallu.heic', 'border.png']);
  expect(await encoded(picked[0])).toMatch(/name="file"; filename="pallu.jpeg".*bytes of pallu.jpeg/s);
  expect(await encoded(picked[1])).toContain('bytes of border.png');
});

test('cancelling, or having no room left, picks nothing', async () => {
  expect(await pickPhotos(3)).toEqual([]);
  device.photos = [photo('border.png', 'image/png')];
  expect(await pickPhotos(0)).toEqual([]);
});
