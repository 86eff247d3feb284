import { existsSync, readFileSync } from 'node:fs';
import { mkdtemp, rename, rm } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { diskImages } from '../adapters/disk-images';
import { holdsShop, migrate } from '../core/db/database';
import { openSqlite } from '../core/db/sqlite';
import { flushToDisk } from '../core/flush-to-disk';
import { listStaff } from '../features/accounts';
import { missingPhotosNote, unpackArchive } from './backups/archive';
import { backUpBefore, timeStamp } from './backups/backup-folder';
import { CommandError } from './command-error';
import { ensureSettingsFile } from './live-settings';
import { makePrivateDir, readIdentity, shopFile, writeIdentity, type Identity } from './shop-file';
import { reach, reachPostgres, storageOf, type Storage } from './storage';
import { copyPhotos, refuseWhileInUse, setAside, stillRunning, withJournals } from './transfer';

interface Restoring {
  data: string;
  replace?: boolean;
  storage: Storage;
  identity: Identity;
  unpacked: { sqliteFile: string; photosDir: string };
}

const taken = (place: string) =>
  new CommandError(
    `${place} already holds a shop. Restore somewhere empty, or add --replace to put the backup in its place.`,
  );

/** Brings the backup's database up to this release, and refuses a damaged one. It answers with the staff. */
async function prepare(sqliteFile: string) {
  const database = await reach('The backup', () => openSqlite(sqliteFile));
  try {
    const [problem] = await database.integrityProblems();
    if (problem) throw new CommandError(`The backup’s database is damaged: ${problem}`);
    await migrate(database);
    // Some of these were ended or used after the backup, and nothing here says which.
    for (const table of ['sessions', 'sign_in_codes'] as const)
      await database.writes.deleteFrom(table).execute();
    return await listStaff(database.reads);
  } finally {
    await database.close();
  }
}

async function intoSqlite({ data, storage, unpacked }: Restoring) {
  refuseWhileInUse(storage.sqliteFile);
  await copyPhotos(diskImages(unpacked.photosDir), storage.images);
  const kept = setAside(withJournals(storage.sqliteFile), join(data, `replaced-${timeStamp()}`));
  await rename(unpacked.sqliteFile, storage.sqliteFile);
  return kept;
}

async function intoPostgres(url: string, { replace, storage, identity, unpacked }: Restoring) {
  const database = await reachPostgres(url);
  try {
    const isTaken = await holdsShop(database);
    if (isTaken && !replace) throw taken('The database at DATABASE_URL');
    if (await database.isServed()) throw stillRunning();
    const kept = isTaken ? await backUpBefore('restore', { ...identity, ...storage, database }) : undefined;
    await copyPhotos(diskImages(unpacked.photosDir), storage.images);
    await migrate(database);
    await database.replaceWith(unpacked.sqliteFile);
    return kept;
  } finally {
    await database.close();
  }
}

export async function restore(
  file: string,
  { data, replace }: { data: string; replace?: boolean },
): Promise<void> {
  if (!existsSync(file)) throw new CommandError(`There is no file ${resolve(file)}.`);
  const hasShop = existsSync(shopFile(data));
  if (!replace && (hasShop || existsSync(join(data, 'shop.sqlite')))) throw taken(resolve(data));

  makePrivateDir(data);
  // In the data folder, so that the database takes its place by one rename.
  const workDir = await mkdtemp(join(data, '.restoring-'));
  try {
    await unpackArchive(file, workDir);
    const identity = readIdentity(workDir);
    // A demo, in which anyone can sign in, never takes the place of a live shop.
    if (hasShop) readIdentity(data, identity.mode);
    const unpacked = storageOf(workDir, 'demo');
    const staff = await prepare(unpacked.sqliteFile);

    const storage = storageOf(data, identity.mode);
    const restoring = { data, replace, storage, identity, unpacked };
    const kept = await (storage.postgresUrl
      ? intoPostgres(storage.postgresUrl, restoring)
      : intoSqlite(restoring));
    writeIdentity(data, identity);
    if (identity.mode === 'live') ensureSettingsFile(data);
    await flushToDisk(data);
    console.log(`Restored the ${identity.mode} shop into ${resolve(data)}.`);
    if (kept) console.log(`The database that it replaced is kept in ${kept}.`);
    const note = join(workDir, missingPhotosNote);
    if (existsSync(note)) console.log(readFileSync(note, 'utf8'));
    console.log('Everyone has to sign in again. Remove any of these staff who have left since the backup:');
    for (const { role, phone, name } of staff) console.log(`  ${role.padEnd(8)}  ${phone}  ${name}`);
  } finally {
    await rm(workDir, { recursive: true, force: true });
  }
}
