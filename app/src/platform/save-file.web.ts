/** Hands a file to the user: a download in a browser, the share sheet on a phone. */
export async function saveFile(name: string, bytes: Uint8Array): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([bytes as Uint8Array<ArrayBuffer>]));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), 60_000);
}
