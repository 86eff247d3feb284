import { getDocumentAsync } from 'expo-document-picker';

/** One file of any kind, as a form to upload. Call it from a tap. Cancelling gives undefined. */
export async function pickFile(): Promise<FormData | undefined> {
  const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
  if (!file) return undefined;
  const form = new FormData();
  form.append('file', file);
  return form;
}
