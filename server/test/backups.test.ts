import Sqlite from 'better-sqlite3';
import { randomBytes } from 'node:crypto';
import { mkdirSync, readdirSync, readFileSync, statfsSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { create } from 'tar';
import { expect, onTestFinished, test, vi } from 'vitest';
import { startShop } from '../../test-kit/start-shop.js';
import { writeArchive } from '../src/cli/backups/archive';
import { backUpDaily, dailyBackups } from '../src/cli/backups/backup-folder';
import { openDataFolder } from '../src/cli/data-folder';
import {
  bytesAt,
  liveFolder,
  newFile,
  opened,
  photographedSaree,
  refusal,
  succeeds,
} from './support/commands';
import { freshFolder } from './support/places';

async function demoIn(dataDir) {
  const shop = await startShop({ dataDir });
  onTestFinished(shop.stop);
  return shop;
}

test('a backup taken while the shop sells restores its orders and photos but no session, and adds up', async () => {
  const shop = await demoIn(freshFolder());
  const [her, saree] = [await shop.shopper(), await photographedSaree(shop)];
  const order = await shop.paidOrder(her, { sarees: [saree] });
  const [plenty, slot] = [
    await shop.saree({ stock: 5_000 }),
    await shop.slot({ kind: 'delivery', capacity: 500, inDays: 4 }),
  ];

  const file = newFile();
  let [isBackingUp, sold] = [true, 0];
  const backingUp = succeeds('backup', file, '--data', shop.dataDir).finally(() => (isBackingUp = false));
  for (; isBackingUp && sold < 500; sold += 1)
    await shop.paidOrder(her, { sarees: [plenty], slotId: slot.id });
  await backingUp;
  expect(statSync(file).mode & 0o077).toBe(0);
  expect(await refusal('backup', file, '--data', shop.dataDir)).toContain('exists already');

  const dataDir = join(freshFolder(), 'restored');
  expect(await succeeds('restore', file, '--data', dataDir)).toMatch(
    /stylist +9000000002 .*\n +operator +9000000001/,
  );
  await succeeds('audit', '--data', dataDir);
  const restored = await demoIn(dataDir);
  expect((await restored.caller(her.token).try('GET', '/me')).status).toBe(401);
  expect(await (await restored.signIn(her.user.phone)).get(`/orders/${order.id}`)).toEqual(order);
  expect(await bytesAt(restored.url + saree.images[0])).toEqual(await bytesAt(shop.url + saree.images[0]));
});

test('restore replaces a shop only when asked and stopped, and keeps what it replaced', async () => {
  const shop = await demoIn(freshFolder());
  const { dataDir } = shop;
  const file = newFile();
  await succeeds('backup', file, '--data', dataDir);
  const later = await shop.saree();

  expect(await refusal('restore', file, '--data', dataDir)).toContain('already holds a shop');
  expect(await refusal('restore', file, '--data', dataDir, '--replace')).toContain('The shop is running');
  expect(await refusal('restore', file, '--data', await liveFolder(), '--replace')).toContain(
    'holds a live shop',
  );
  await shop.stop();

  await succeeds('restore', file, '--data', dataDir, '--replace');
  const sareesIn = (dir) =>
    new Sqlite(join(dir, 'shop.sqlite')).prepare('select id from sarees').pluck().all();
  const kept = readdirSync(dataDir).find((name) => name.startsWith('replaced-'));
  expect([sareesIn(dataDir), sareesIn(join(dataDir, kept))]).toEqual([[], [later.id]]);
});

test('a ruined database can be restored over, and a ruined backup changes nothing', async () => {
  const [dir, file] = [await liveFolder(), newFile()];
  mkdirSync(join(dir, 'photos'));
  writeFileSync(join(dir, 'photos', 'large.webp'), randomBytes(200_000));
  await succeeds('backup', file, '--data', dir);
  const whole = readFileSync(file);
  const before = readdirSync(dir);

  const flipped = Buffer.from(whole);
  flipped[100_000] ^= 1;
  const otherArchive = create({ cwd: dir, gzip: true, sync: true }, ['photos']).read();
  for (const bytes of [whole.subarray(0, -20), flipped, otherArchive, 'name,price', '']) {
    const bad = newFile();
    writeFileSync(bad, bytes);
    expect(await refusal('restore', bad, '--data', dir, '--replace')).toContain('is not a whole backup');
  }
  expect(readdirSync(dir)).toEqual(before);

  writeFileSync(join(dir, 'shop.sqlite'), randomBytes(8_192));
  expect(await refusal('audit', '--data', dir)).toContain('could not be read');
  await succeeds('restore', file, '--data', dir, '--replace');
  await succeeds('audit', '--data', dir);
});

test('photos that come or go around the database’s moment are in the backup', async () => {
  const folder = await opened(openDataFolder(await liveFolder()));
  const { database, images } = folder;
  await images.put('removed-just-after.webp', Buffer.from('old'));
  async function copyTo(file) {
    await images.put('added-just-before.webp', Buffer.from('new'));
    await database.copyTo(file);
    await images.remove('removed-just-after.webp');
  }
  const [file, dir] = [newFile(), freshFolder()];
  await writeArchive(file, { ...folder, database: { ...database, copyTo } });
  await succeeds('restore', file, '--data', dir);
  expect(readdirSync(join(dir, 'photos'))).toEqual(['added-just-before.webp', 'removed-just-after.webp']);
});

test('there is one daily backup for each Indian day, and a failed or stopped one costs no older one', async () => {
  const folder = await opened(openDataFolder(await liveFolder({ BACKUPS_KEPT: 2 })));
  const { signal } = new AbortController();
  onTestFinished(() => void vi.useRealTimers());
  const taken = [];
  for (const now of ['2027-01-19T10:00Z', '2027-01-19T18:29Z', '2027-01-19T18:30Z', '2027-01-21T10:00Z']) {
    vi.setSystemTime(now);
    taken.push((await backUpDaily(folder, signal)) !== undefined);
  }
  expect(taken).toEqual([true, false, true, true]);
  const kept = ['daily-2027-01-20.tar.gz', 'daily-2027-01-21.tar.gz'];
  expect(dailyBackups(folder.backupDir)).toEqual(kept);

  vi.setSystemTime('2027-01-22T10:00Z');
  const failing = (changes) =>
    backUpDaily({ ...folder, database: { ...folder.database, ...changes } }, signal);
  await expect(failing({ copyTo: () => Promise.reject(new Error('It is away')) })).rejects.toThrow(
    'It is away',
  );
  await expect(failing({ sizeInBytes: async () => 2 ** 60 })).rejects.toThrow('The disk is full');
  await expect(backUpDaily(folder, AbortSignal.abort())).rejects.toThrow('aborted');
  expect(readdirSync(folder.backupDir)).toEqual(kept);

  const images = { ...folder.images, names: () => Promise.reject(new Error('The bucket is away')) };
  for (const day of [22, 23, 24]) {
    vi.setSystemTime(`2027-01-${day}T10:00Z`);
    expect((await backUpDaily({ ...folder, images }, signal)).missingPhotos).toContain('The bucket is away');
  }
  expect(await backUpDaily(folder, signal)).toBeUndefined();
  expect(dailyBackups(folder.backupDir)).toEqual([
    kept[1],
    'daily-2027-01-23-photos-missing.tar.gz',
    'daily-2027-01-24-photos-missing.tar.gz',
  ]);
});

test('photos that cannot be read or do not fit are left out, and the backup says so', async () => {
  const [dir, file, restored] = [await liveFolder(), newFile(), freshFolder()];
  mkdirSync(join(dir, 'photos', 'unreadable.webp'), { recursive: true });
  writeFileSync(join(dir, 'photos', 'fine.webp'), 'fine');
  expect(await refusal('backup', file, '--data', dir)).toContain('lacks 1 of 2 photo files: EISDIR');
  expect(await succeeds('restore', file, '--data', restored)).toContain('lacks 1 of 2 photo files');
  expect(readdirSync(join(restored, 'photos'))).toEqual(['fine.webp']);

  const folder = await opened(openDataFolder(restored));
  const { bavail, bsize } = statfsSync(restored);
  const database = { ...folder.database, sizeInBytes: async () => (bavail * bsize) / 5 };
  expect(await writeArchive(newFile(), { ...folder, database })).toContain(
    '1 of 1 photo files: the disk has no room',
  );
});
