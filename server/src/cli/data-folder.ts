import { existsSync } from 'node:fs';
import { setTimeout } from 'node:timers/promises';
import { diskImages } from '../adapters/disk-images';
import { appliedMigrations, holdsShop, migrate, migrations } from '../core/db/database';
import { backUpBefore } from './backups/backup-folder';
import { CommandError } from './command-error';
import { newIdentity, readIdentity, shopFile, writeIdentity, type Mode } from './shop-file';
import { reachDatabase, storageOf } from './storage';

/** Marks a folder as a shop of this mode, unless it is a shop already. */
export function ensureDataFolder(dir: string, mode: Mode): void {
  if (!existsSync(shopFile(dir))) writeIdentity(dir, newIdentity(mode));
}

const noShop = (place: string) =>
  new CommandError(
    `${place} holds no shop. Check DATABASE_URL, bring a SQLite shop across with home-saree move, or restore a backup.`,
  );

/** The shop as it is, with no migration. A live one is refused if a changed setting has parted it from its data. */
export async function inspectDataFolder(dir: string, onlyMode?: Mode) {
  const identity = readIdentity(dir, onlyMode);
  const storage = storageOf(dir, identity.mode);
  const isLive = identity.mode === 'live';
  if (isLive && !storage.postgresUrl && !existsSync(storage.sqliteFile)) throw noShop(storage.sqliteFile);
  if (storage.hasBucket && (await diskImages(storage.photosDir).names()).length > 0) {
    throw new CommandError(
      `S3_BUCKET_URL is set, but the photos are still in ${storage.photosDir}. Run home-saree move.`,
    );
  }

  const database = await reachDatabase(storage);
  if (isLive && !(await holdsShop(database))) {
    await database.close();
    throw noShop(storage.postgresUrl ? 'The database at DATABASE_URL' : storage.sqliteFile);
  }
  return { ...identity, ...storage, database };
}
export type DataFolder = Awaited<ReturnType<typeof inspectDataFolder>>;

export async function isUpToDate({ database }: Pick<DataFolder, 'database'>): Promise<boolean> {
  return (await appliedMigrations(database.writes)).length === Object.keys(migrations).length;
}

/** Of several processes that start together, one backs up and migrates while the rest wait. */
export async function upgrade(folder: DataFolder): Promise<void> {
  const { database } = folder;
  while (!(await isUpToDate(folder))) {
    await database.unlessBusy('upgrade', async () => {
      if (await isUpToDate(folder)) return;
      if (await holdsShop(database))
        console.error(`Upgrading the database. Its backup is ${await backUpBefore('upgrade', folder)}.`);
      await migrate(database);
    });
    if (!(await isUpToDate(folder))) await setTimeout(500);
  }
}

export async function openDataFolder(dir: string, onlyMode?: Mode): Promise<DataFolder> {
  const folder = await inspectDataFolder(dir, onlyMode);
  await upgrade(folder);
  return folder;
}
