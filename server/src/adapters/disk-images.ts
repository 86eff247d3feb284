import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { flushToDisk } from '../core/flush-to-disk';
import { checkDiskRoom } from '../core/outage';
import type { ImageStore } from '../core/ports';

export function diskImages(dir: string): ImageStore {
  return {
    async put(name, bytes) {
      await mkdir(dir, { recursive: true });
      // Whole before it has its name, so that no backup takes half of it, and on disk before its row commits.
      const unfinished = join(dir, `.${randomUUID()}`);
      try {
        await writeFile(unfinished, bytes, { flush: true });
        await rename(unfinished, join(dir, name));
      } catch (error) {
        await rm(unfinished, { force: true });
        throw error;
      }
      await flushToDisk(dir);
    },
    read: (name) =>
      readFile(join(dir, name)).catch((error: NodeJS.ErrnoException) => {
        if (error.code !== 'ENOENT') throw error;
        return undefined;
      }),
    has: async (name) => existsSync(join(dir, name)),
    remove: (name) => rm(join(dir, name), { force: true }),
    names: async () => (existsSync(dir) ? await readdir(dir) : []).filter((name) => !name.startsWith('.')),
    checkRoom: () => checkDiskRoom(dir),
  };
}
