// The steps that `restore` and `move` share.
import { existsSync, mkdirSync, renameSync } from 'node:fs';
import { basename, join, resolve } from 'node:path';
import pLimit from 'p-limit';
import { isSqliteInUse } from '../core/db/sqlite';
import type { ImageStore } from '../core/ports';
import { CommandError } from './command-error';

export const stillRunning = () => new CommandError('The shop is running. Stop every server of it first.');

export function refuseWhileInUse(sqliteFile: string): void {
  if (existsSync(sqliteFile) && isSqliteInUse(sqliteFile)) throw stillRunning();
}

/** It only adds. Each picture has a name of its own, so none is lost. */
export async function copyPhotos(from: ImageStore, to: ImageStore): Promise<void> {
  await pLimit(8).map(await from.names(), async (name) => {
    const bytes = await from.read(name);
    if (bytes) await to.put(name, bytes);
  });
}

export const withJournals = (sqliteFile: string) => ['', '-wal', '-shm'].map((ending) => sqliteFile + ending);

/** Moves what exists of these into a new folder, and answers with it. Nothing is ever deleted. */
export function setAside(paths: string[], dir: string): string | undefined {
  const present = paths.filter((path) => existsSync(path));
  if (present.length === 0) return undefined;
  mkdirSync(dir, { mode: 0o700 });
  for (const path of present) renameSync(path, join(dir, basename(path)));
  return resolve(dir);
}
