import { photoTypes } from './photo-types';
import type { PickedPhoto } from './types';

export type { PickedPhoto };

export function toPickedPhoto(file: File): PickedPhoto {
  const form = new FormData();
  form.append('file', file);
  return { name: file.name, form };
}

/** Call it from a tap. Cancelling gives an empty list. */
export async function pickPhotos(limit: number): Promise<PickedPhoto[]> {
  if (limit < 1) return [];
  const input = document.createElement('input');
  // Safari converts HEIC by itself when the list leaves it out.
  Object.assign(input, { type: 'file', accept: photoTypes.join(), multiple: limit > 1, hidden: true });
  document.body.append(input);
  await new Promise((resolve) => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  input.remove();
  return Array.from(input.files ?? [])
    .slice(0, limit)
    .map(toPickedPhoto);
}
