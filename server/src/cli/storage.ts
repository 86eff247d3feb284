import { join, resolve } from 'node:path';
import { diskImages } from '../adapters/disk-images';
import { s3Images } from '../adapters/s3-images';
import { appliedMigrations, migrations, type Database } from '../core/db/database';
import { openPostgres } from '../core/db/postgres';
import { openSqlite } from '../core/db/sqlite';
import { outageOf } from '../core/outage';
import { CommandError, reasonOf } from './command-error';
import { BucketSettings, readEnvironment, StorageSettings } from './live-settings';
import { parseSettings } from './parse-settings';
import type { Mode } from './shop-file';

/** Where a shop keeps things. A demo keeps to its folder, so that no stray variable leads it into a live shop. */
export function storageOf(dir: string, mode: Mode) {
  const env = mode === 'live' ? readEnvironment(dir) : {};
  const { DATABASE_URL, S3_BUCKET_URL, BACKUP_DIR, BACKUPS_KEPT } = parseSettings(StorageSettings, env);
  const photosDir = resolve(join(dir, 'photos'));

  function bucket(url: string) {
    const { S3_REGION, S3_ACCESS_KEY_ID, S3_SECRET_ACCESS_KEY } = parseSettings(BucketSettings, env);
    return s3Images({
      url,
      region: S3_REGION,
      accessKeyId: S3_ACCESS_KEY_ID,
      secretAccessKey: S3_SECRET_ACCESS_KEY,
    });
  }

  return {
    postgresUrl: DATABASE_URL,
    sqliteFile: resolve(join(dir, 'shop.sqlite')),
    hasBucket: S3_BUCKET_URL !== undefined,
    photosDir,
    images: S3_BUCKET_URL ? bucket(S3_BUCKET_URL) : diskImages(photosDir),
    backupDir: resolve(dir, BACKUP_DIR ?? 'backups'),
    backupsKept: BACKUPS_KEPT,
  };
}
export type Storage = ReturnType<typeof storageOf>;

/** Opens a database, and refuses one that cannot be read or that a newer release has changed. */
export async function reach<Opened extends Database>(name: string, open: () => Opened): Promise<Opened> {
  let database: Opened | undefined;
  try {
    database = open();
    const unknown = (await appliedMigrations(database.writes)).filter((applied) => !(applied in migrations));
    if (unknown.length === 0) return database;
    throw new CommandError(
      `${name} was written by a newer release of Home Saree (${unknown.join(', ')}). Install that release.`,
    );
  } catch (error) {
    await database?.close();
    throw error instanceof CommandError || outageOf(error) === 'disk_full'
      ? error
      : new CommandError(`${name} could not be read: ${reasonOf(error)}`);
  }
}

export const reachPostgres = (url: string) => reach('The database at DATABASE_URL', () => openPostgres(url));
export const reachSqlite = (file: string) => reach(file, () => openSqlite(file));

export const reachDatabase = ({ postgresUrl, sqliteFile }: Storage): Promise<Database> =>
  postgresUrl ? reachPostgres(postgresUrl) : reachSqlite(sqliteFile);
