import type { Photo } from '@home-saree/domain/contract';
import { photoPath, type PhotoSize } from '@home-saree/domain/rules/sarees';
import { serverUrl } from '@/platform/server-url';

/** The `uri` and `colour` props of a Photo. */
export function photoProps(photo: Photo | null | undefined, size: PhotoSize) {
  return photo ? { uri: `${serverUrl}${photoPath(photo.id, size)}`, colour: photo.placeholder } : {};
}
