import { indiaDate } from '@home-saree/domain/rules/india-time';
import { existsSync, readdirSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { makePrivateDir } from '../shop-file';
import type { Storage } from '../storage';
import { writeArchive, type BackedUp } from './archive';

type Shop = BackedUp & Pick<Storage, 'backupDir' | 'backupsKept'>;

/** For file names, as 20270120T043000123Z. */
export const timeStamp = () => new Date().toISOString().replace(/[-:.]/g, '');

const namesIn = (dir: string, pattern: RegExp) =>
  (existsSync(dir) ? readdirSync(dir) : []).filter((name) => pattern.test(name)).sort();

/** Oldest first. */
export const dailyBackups = (dir: string) => namesIn(dir, /^daily-\d{4}-\d\d-\d\d\.tar\.gz$/);

/** These are never removed by the shop. */
export async function backUpBefore(event: 'upgrade' | 'restore', shop: Shop): Promise<string> {
  makePrivateDir(shop.backupDir);
  const file = join(shop.backupDir, `before-${event}-${timeStamp()}.tar.gz`);
  await writeArchive(file, shop);
  return file;
}

/** Takes today's backup if there is none yet, and answers with its file. Old ones go only after a new one is whole. */
export async function backUpDaily(shop: Shop, stop: AbortSignal): Promise<string | undefined> {
  const { backupDir, backupsKept } = shop;
  const file = join(backupDir, `daily-${indiaDate(new Date().toISOString())}.tar.gz`);
  if (existsSync(file)) return undefined;
  const remove = (names: string[]) =>
    Promise.all(names.map((name) => rm(join(backupDir, name), { recursive: true })));

  makePrivateDir(backupDir);
  // What a process that was killed left half written.
  await remove(namesIn(backupDir, /^\.daily-/));
  await writeArchive(file, shop, stop);
  await remove(dailyBackups(backupDir).slice(0, -backupsKept));
  return file;
}
