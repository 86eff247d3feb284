import { open } from 'node:fs/promises';

/** Makes a folder's new names outlast a power cut. Windows cannot flush a folder. */
export async function flushToDisk(dir: string): Promise<void> {
  if (process.platform === 'win32') return;
  const handle = await open(dir, 'r');
  await handle.sync().finally(() => handle.close());
}
