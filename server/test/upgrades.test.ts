import { sql } from 'kysely';
import { existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished, test, vi } from 'vitest';
import { writeArchive } from '../src/cli/backups/archive';
import { inspectDataFolder, isUpToDate, openDataFolder } from '../src/cli/data-folder';
import { migrations } from '../src/core/db/database';
import { addSettings, liveFolder, newFile, opened, refusal, succeeds } from './support/commands';
import { freshFolder, freshServices, hasServices } from './support/places';

const storage = async () => (hasServices ? freshServices() : {});
// A SQLite shop has one server.
const starters = hasServices ? 3 : 1;

/** This process becomes a newer release than the built command. */
function addMigration(after = async () => undefined) {
  const up = vi.fn(async (db) => {
    await sql`create table ribbons (id text primary key)`.execute(db);
    await after();
  });
  migrations['9999-ribbons'] = { up };
  onTestFinished(() => void delete migrations['9999-ribbons']);
  return up;
}

test('an upgrade runs once, after a backup that the older release can go back to', async () => {
  const dir = await liveFolder(await storage());
  const up = addMigration();
  await Promise.all(Array.from({ length: starters }, () => opened(openDataFolder(dir))));
  await opened(openDataFolder(dir));
  expect(up).toHaveBeenCalledOnce();
  const backups = readdirSync(join(dir, 'backups'));
  expect(backups).toEqual([expect.stringMatching(/^before-upgrade-/)]);

  expect(await refusal('audit', '--data', dir)).toContain('newer release of Home Saree (9999-ribbons)');
  const older = addSettings(freshFolder(), await storage());
  await succeeds('restore', join(dir, 'backups', backups[0]), '--data', older);
  await succeeds('audit', '--data', older);

  const newerBackup = newFile();
  await writeArchive(newerBackup, await opened(openDataFolder(dir)));
  const empty = freshFolder();
  expect(await refusal('restore', newerBackup, '--data', empty)).toContain('newer release');
  expect(existsSync(join(empty, 'shop.json'))).toBe(false);
});

test('an upgrade changes nothing if its backup or its own work fails', async () => {
  const dir = await liveFolder({ ...(await storage()), BACKUP_DIR: 'shop.json/backups' });
  const up = addMigration(() => Promise.reject(new Error('Half way')));
  await expect(openDataFolder(dir)).rejects.toThrow('ENOTDIR');
  expect(up).not.toHaveBeenCalled();

  addSettings(dir, { BACKUP_DIR: 'backups' });
  await expect(openDataFolder(dir)).rejects.toThrow('Half way');
  const folder = await opened(inspectDataFolder(dir));
  expect(await isUpToDate(folder)).toBe(false);
  await expect(sql`select id from ribbons`.execute(folder.database.writes)).rejects.toThrow('ribbons');
});
