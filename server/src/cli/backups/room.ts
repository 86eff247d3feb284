import { statfs } from 'node:fs/promises';
import type { Database } from '../../core/db/database';
import { Outage } from '../../core/outage';

const megabytes = (bytes: number) => `${Math.ceil(bytes / 2 ** 20)} MB`;

/** Refuses a backup that would leave the shop no room, and answers with a test of whether more photos fit. */
export async function checkRoomForBackup(dir: string, database: Database): Promise<() => Promise<boolean>> {
  const { blocks, bsize } = await statfs(dir);
  const freeBytes = async () => (await statfs(dir)).bavail * bsize;
  const spareBytes = Math.min(256 * 2 ** 20, (blocks * bsize) / 20);
  const databaseBytes = await database.sizeInBytes();

  // The database is copied, and the copy is then packed.
  const neededBytes = 2 * databaseBytes + spareBytes;
  if ((await freeBytes()) < neededBytes)
    throw new Outage('disk_full', new Error(`a backup needs ${megabytes(neededBytes)} free in ${dir}`));
  // Photos leave room for the database in the coming week's backups too.
  return async () => (await freeBytes()) > 10 * databaseBytes + 2 * spareBytes;
}
