import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync, type ImagePickerAsset } from 'expo-image-picker';
import { photoTypes } from './photo-types';
import type { PickedPhoto } from './types';

export type { PickedPhoto };

async function uploadableUri({ uri, mimeType = '' }: ImagePickerAsset): Promise<string> {
  if (photoTypes.includes(mimeType)) return uri;
  const image = await ImageManipulator.manipulate(uri).renderAsync();
  return (await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.92 })).uri;
}

/** Uses the system's picker, which needs no permission. Cancelling gives an empty list. */
export async function pickPhotos(limit: number): Promise<PickedPhoto[]> {
  // To the picker, a limit of 0 means no limit.
  if (limit < 1) return [];
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: limit > 1,
    selectionLimit: limit,
    orderedSelection: true,
  });
  const photos: PickedPhoto[] = [];
  // One at a time: a decoded photo can take 200 MB.
  for (const asset of assets?.slice(0, limit) ?? []) {
    const file = new File(await uploadableUri(asset));
    const form = new FormData();
    // Expo's fetch refuses React Native's `{ uri }` parts; it takes a File.
    form.append('file', file);
    photos.push({ name: asset.fileName ?? file.name, form });
  }
  return photos;
}
