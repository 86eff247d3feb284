import { limits } from '@home-saree/domain/rules/limits';
import { photoNameKey } from '@home-saree/domain/rules/photo-names';
import { api } from '@/lib/api';
import type { PickedPhoto } from '@/platform/pick-photos';
import type { Upload } from './upload-queue';

/** "kj-1" before "kj-1 2", and that before "kj-1 10". */
const sortKey = ({ name }: PickedPhoto) =>
  photoNameKey(name).replace(/\d+/g, (digits) => digits.padStart(12, '0'));

/** Pairs each photo with the sarees that its name gives, in the order in which they should show. */
export async function matchPhotos(picked: PickedPhoto[]): Promise<Pick<Upload, 'photo' | 'saree'>[]> {
  const photos = [...picked].sort((a, b) => (sortKey(a) < sortKey(b) ? -1 : 1));
  const pairs = [];
  for (let start = 0; start < photos.length; start += limits.photosAtOnce) {
    const batch = photos.slice(start, start + limits.photosAtOnce);
    const { matches } = await api('POST /tags/match-photos', {
      body: { names: batch.map(({ name }) => name) },
    });
    for (const [index, photo] of batch.entries()) {
      const sarees = matches[index]?.length ? matches[index] : [undefined];
      pairs.push(...sarees.map((saree) => ({ photo, saree })));
    }
  }
  return pairs.sort((a, b) => (a.saree?.position ?? 0) - (b.saree?.position ?? 0));
}
