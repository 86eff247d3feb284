import type { SareeLine } from '@home-saree/domain/contract';
import { atom } from 'jotai';
import { api } from '@/lib/api';
import { store } from '@/lib/store';
import type { PickedPhoto } from '@/platform/pick-photos';
import { randomId } from '@/platform/random-id';

export interface Upload {
  id: string;
  photo: PickedPhoto;
  /** None when the file's name matched no tag. */
  saree?: Pick<SareeLine, 'sareeId' | 'sku'>;
  state: 'waiting' | 'sending' | 'sent' | 'failed';
  error?: string;
}

/** Outside any screen, so that sending goes on while she works elsewhere on the desk. */
export const uploadsAtom = atom<Upload[]>([]);

// The server decodes two at once.
const atOnce = 2;

function update(ids: string[], changes: Partial<Upload>): void {
  store.set(uploadsAtom, (all) =>
    all.map((upload) => (ids.includes(upload.id) ? { ...upload, ...changes } : upload)),
  );
}

function sendNext(): void {
  const uploads = store.get(uploadsAtom);
  const busyWith = uploads.filter(({ state }) => state === 'sending').map(({ saree }) => saree?.sareeId);
  // One saree's photos go one after another, so that they keep their order.
  const next = uploads.find(({ state, saree }) => state === 'waiting' && !busyWith.includes(saree?.sareeId));
  if (!next?.saree || busyWith.length >= atOnce) return;

  update([next.id], { state: 'sending' });
  void api('POST /sarees/:id/images', { params: { id: next.saree.sareeId }, form: next.photo.form })
    .then(
      () => update([next.id], { state: 'sent' }),
      (error: Error) => update([next.id], { state: 'failed', error: error.message }),
    )
    .then(sendNext);
  sendNext();
}

export function queuePhotos(photos: Pick<Upload, 'photo' | 'saree'>[]): void {
  const added = photos.map((each): Upload => ({
    ...each,
    id: randomId(),
    state: each.saree ? 'waiting' : 'failed',
  }));
  store.set(uploadsAtom, (all) => [...all, ...added]);
  sendNext();
}

export function retry(uploads: Upload[]): void {
  update(
    uploads.map(({ id }) => id),
    { state: 'waiting', error: undefined },
  );
  sendNext();
}
