import { indiaDate } from '@home-saree/domain/rules/india-time';
import { existsSync, readdirSync } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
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
export const dailyBackups = (dir: string) =>
  namesIn(dir, /^daily-\d{4}-\d\d-\d\d(-photos-missing)?\.tar\.gz$/);
export const lacksPhotos = (name: string) => name.includes('-photos-missing');

/** These are never removed by the shop. */
export async function backUpBefore(event: 'upgrade' | 'restore', shop: Shop): Promise<string> {
  makePrivateDir(shop.backupDir);
  const file = join(shop.backupDir, `before-${event}-${timeStamp()}.tar.gz`);
  const missingPhotos = await writeArchive(file, shop);
  if (missingPhotos) console.error(missingPhotos);
  return file;
}

/** Takes today's backup if there is none yet. Old ones go only after a new one is whole. */
export async function backUpDaily(shop: Shop, stop: AbortSignal) {
  const { backupDir, backupsKept } = shop;
  const today = join(backupDir, `daily-${indiaDate(new Date().toISOString())}`);
  const [whole, partial] = [`${today}.tar.gz`, `${today}-photos-missing.tar.gz`];
  if (existsSync(whole) || existsSync(partial)) return undefined;
  const remove = (names: string[]) =>
    Promise.all(names.map((name) => rm(join(backupDir, name), { recursive: true })));

  makePrivateDir(backupDir);
  // What a process that was killed left half written.
  await remove(namesIn(backupDir, /^\.daily-/));
  const missingPhotos = await writeArchive(whole, shop, stop);
  if (missingPhotos) await rename(whole, partial);

  const names = dailyBackups(backupDir);
  const lastWithPhotos = names.findLast((name) => !lacksPhotos(name));
  await remove(names.slice(0, -backupsKept).filter((name) => name !== lastWithPhotos));
  return { file: missingPhotos ? partial : whole, missingPhotos };
}
