import { randomUUID } from 'node:crypto';
import { accessSync, constants, existsSync, statfsSync, statSync } from 'node:fs';
import { dirname, join, resolve } from 'node:path';
import { countRows } from '../core/db/count-rows';
import { dailyBackups, lacksPhotos } from './backups/backup-folder';
import { reasonOf } from './command-error';
import { inspectDataFolder, isUpToDate, type DataFolder } from './data-folder';
import { readServingSettings, settingsFile } from './live-settings';
import { readConfig } from './read-config';
import { readIdentity, shopFile, type Mode } from './shop-file';
import { withJournals } from './transfer';

const leastFreeBytes = 2 ** 30;
const staleAfterMs = 48 * 3_600_000;
const gigabytes = (bytes: number) => `${(bytes / 2 ** 30).toFixed(1)} GB`;

// Each check answers with what it found, or throws what is wrong.

function checkSettings(data: string, mode: Mode): string {
  if (mode === 'demo') {
    readConfig(process.env);
    return 'fine for a demo';
  }
  const { CASHFREE_BASE_URL } = readServingSettings(data);
  return `complete, with payments through ${new URL(CASHFREE_BASE_URL).host}. The keys were not tried`;
}

function checkSecrets(data: string): string {
  const isOpen = (file: string) => existsSync(file) && (statSync(file).mode & 0o007) !== 0;
  const paths = [
    resolve(data),
    shopFile(data),
    settingsFile(data),
    ...withJournals(resolve(data, 'shop.sqlite')),
  ];
  const open = process.platform === 'win32' ? [] : paths.filter(isOpen);
  if (open.length > 0)
    throw new Error(`Every user of this machine can reach them. Run chmod go= ${open.join(' ')}`);
  return 'private';
}

async function checkDatabase(folder: DataFolder): Promise<string> {
  const { database, postgresUrl } = folder;
  const problems = await database.integrityProblems();
  if (problems.length > 0)
    throw new Error(`It is damaged, so restore a backup: ${problems.slice(0, 3).join('; ')}`);
  const kind = postgresUrl ? 'PostgreSQL' : 'SQLite';
  if (!(await isUpToDate(folder))) return `${kind}; the next start will back it up and upgrade it`;
  const failing = await countRows(database.reads.selectFrom('outbox').where('lastError', 'is not', null));
  return `${kind}, up to date, with ${failing} failed jobs waiting for another try`;
}

async function checkPhotos({ images, hasBucket, photosDir }: DataFolder): Promise<string> {
  const name = `doctor-${randomUUID()}`;
  await images.put(name, Buffer.from(name));
  const read = await images.read(name);
  const names = await images.names();
  await images.remove(name);
  if (String(read) !== name || !names.includes(name))
    throw new Error('A test file was written but did not come back.');
  return `${names.length - 1} files in ${hasBucket ? 'the bucket' : photosDir}, which can be written`;
}

/** A folder that is yet to be made will be on the disk of its nearest parent. */
function checkRoom(dir: string, neededBytes: number): string {
  if (!existsSync(dir)) return checkRoom(dirname(dir), neededBytes);
  accessSync(dir, constants.W_OK);
  const { bavail, bsize } = statfsSync(dir);
  const free = `${gigabytes(bavail * bsize)} free in ${dir}`;
  if (bavail * bsize < neededBytes) throw new Error(`Only ${free}. Make room for ${gigabytes(neededBytes)}.`);
  return free;
}

function checkBackups({ backupDir, backupsKept }: DataFolder): string {
  if (backupsKept === 0) return 'turned off by BACKUPS_KEPT';
  const newest = dailyBackups(backupDir).at(-1);
  if (!newest) return `none yet, as serve takes the first; ${checkRoom(backupDir, leastFreeBytes)}`;
  const { size, mtimeMs } = statSync(join(backupDir, newest));
  const room = checkRoom(backupDir, leastFreeBytes + size);
  if (Date.now() - mtimeMs > staleAfterMs)
    throw new Error(`The newest is ${newest}. Unless the shop has been stopped since, its log says why.`);
  if (lacksPhotos(newest))
    throw new Error(`The newest, ${newest}, lacks some photos. The shop’s log says why.`);
  return `the newest is ${newest}; ${room}`;
}

/** It calls no provider, and is safe while the shop is selling. */
export async function doctor({ data }: { data: string }): Promise<void> {
  const { mode } = readIdentity(data);
  async function report(name: string, check: () => string | Promise<string>) {
    try {
      console.log(`ok      ${name}: ${await check()}.`);
    } catch (error) {
      console.log(`FAILED  ${name}: ${reasonOf(error).replaceAll('\n', '\n        ')}`);
      process.exitCode = 1;
    }
  }

  await report('Settings', () => checkSettings(data, mode));
  await report('Secrets', () => checkSecrets(data));
  await report('Disk', () => checkRoom(resolve(data), leastFreeBytes));
  const opening = inspectDataFolder(data);
  await report('Database', () => opening.then(checkDatabase));
  const folder = await opening.catch(() => undefined);
  if (!folder) return;
  await report('Photos', () => checkPhotos(folder));
  if (mode === 'live') await report('Backups', () => checkBackups(folder));
  await folder.database.close();
}
