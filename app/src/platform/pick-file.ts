import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

/** One file of any kind, as a form to upload. Call it from a tap. Cancelling gives undefined. */
export async function pickFile(): Promise<FormData | undefined> {
  // Phones label CSV files in too many ways to filter by type.
  const asset = (await getDocumentAsync()).assets?.[0];
  if (!asset) return undefined;
  const form = new FormData();
  // Expo's fetch sends a part's own name, and the picker's copy may have another.
  const file = new File(asset.uri);
  form.append('file', Object.defineProperty(file, 'name', { value: asset.name }));
  return form;
}
