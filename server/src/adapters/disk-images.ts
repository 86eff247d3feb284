import { existsSync } from 'node:fs';
import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { ImageStore } from '../core/ports';

export function diskImages(dir: string): ImageStore {
  return {
    async put(name, bytes) {
      await mkdir(dir, { recursive: true });
      // On disk before the row that refers to it commits.
      await writeFile(join(dir, name), bytes, { flush: true });
    },
    read: (name) =>
      readFile(join(dir, name)).catch((error: NodeJS.ErrnoException) => {
        if (error.code !== 'ENOENT') throw error;
        return undefined;
      }),
    has: async (name) => existsSync(join(dir, name)),
    remove: (name) => rm(join(dir, name), { force: true }),
  };
}
