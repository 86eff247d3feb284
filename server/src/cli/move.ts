import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { diskImages } from '../adapters/disk-images';
import { holdsShop, migrate } from '../core/db/database';
import { audit } from './audit';
import { timeStamp } from './backups/backup-folder';
import { CommandError } from './command-error';
import { upgrade } from './data-folder';
import { settingsFile } from './live-settings';
import { readIdentity } from './shop-file';
import { reachPostgres, reachSqlite, storageOf } from './storage';
import { copyPhotos, refuseWhileInUse, setAside, stillRunning, withJournals } from './transfer';

/** Takes the folder's database to DATABASE_URL and its photos to S3_BUCKET_URL, whichever are set. */
export async function move({ data }: { data: string }): Promise<void> {
  const identity = readIdentity(data, 'live');
  const storage = storageOf(data, 'live');
  const { postgresUrl, sqliteFile, photosDir } = storage;
  const onDisk = diskImages(photosDir);
  const movesRows = postgresUrl !== undefined && existsSync(sqliteFile);
  const movesPhotos = storage.hasBucket && existsSync(photosDir);
  if (!movesRows && !movesPhotos) {
    throw new CommandError(
      `There is nothing to move. It moves shop.sqlite once DATABASE_URL is set, and photos/ once S3_BUCKET_URL is, in ${settingsFile(data)}.`,
    );
  }

  refuseWhileInUse(sqliteFile);
  const target = postgresUrl ? await reachPostgres(postgresUrl) : undefined;
  if (await target?.isServed()) throw stillRunning();
  if (target && movesRows && (await holdsShop(target))) {
    throw new CommandError('The database at DATABASE_URL already holds a shop. Give it an empty one.');
  }

  if (movesPhotos) await copyPhotos(onDisk, storage.images);
  if (target && movesRows) {
    const database = await reachSqlite(sqliteFile);
    await upgrade({ ...identity, ...storage, database });
    await database.close();
    await migrate(target);
    await target.replaceWith(sqliteFile);
  }
  await target?.close();

  // Out of the way, so that a server that lacks the new settings cannot go on selling from the old copy.
  const old = [...(movesRows ? withJournals(sqliteFile) : []), ...(movesPhotos ? [photosDir] : [])];
  const kept = setAside(old, join(data, `moved-${timeStamp()}`));
  if (movesRows) console.log('The database is now in PostgreSQL.');
  if (movesPhotos) console.log('The photos are now in the bucket.');
  console.log(`The old copy is kept in ${kept}.`);
  await audit({ data });
}
