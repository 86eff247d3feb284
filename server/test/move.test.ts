// These need PostgreSQL and an S3-compatible server: .ci/with-services npm run test:server
import Sqlite from 'better-sqlite3';
import { existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import pLimit from 'p-limit';
import { describe, expect, test } from 'vitest';
import { storageOf } from '../src/cli/storage';
import {
  addSettings,
  bytesAt,
  liveFolder,
  photographedSaree,
  refusal,
  run,
  succeeds,
} from './support/commands';
import { liveShop, setUp } from './support/live-shop';
import { freshFolder, freshServices, hasServices } from './support/places';

function rowsIn(dir) {
  const file = new Sqlite(join(dir, 'shop.sqlite'));
  const tables = file.prepare(
    `select name from sqlite_schema where type = 'table' and name not like 'kysely%'`,
  );
  const rowsOf = (table) =>
    file
      .prepare(`select * from "${table}"`)
      .all()
      .map((row) => JSON.stringify(row));
  const rows = tables
    .pluck()
    .all()
    .map((table) => [table, rowsOf(table).sort()]);
  file.close();
  return Object.fromEntries(rows);
}

describe.runIf(hasServices)('on PostgreSQL and a bucket', () => {
  test('a moved shop keeps every row and photo, sells on, and backs up to a file that SQLite can restore', async () => {
    const shop = await liveShop({ BACKUPS_KEPT: 0 });
    const { dir } = shop;
    const before = await shop.serve();
    const desk = await setUp(before);
    // More rows than one batch holds.
    await desk.post('/service-areas', {
      pins: Array.from({ length: 700 }, (_, n) => `${110_001 + n}`),
      delivers: true,
      visits: false,
    });
    const [her, saree] = [await before.shopper({ name: 'லட்சுமி "O’Rao"' }), await photographedSaree(before)];
    const order = await before.paidOrder(her, { sarees: [saree] });
    await before.assignedBooking(her);
    const photo = await bytesAt(before.url + saree.images[0]);

    expect(await refusal('move', '--data', dir)).toContain('nothing to move');
    const services = await freshServices();
    addSettings(dir, services);
    expect(await refusal('move', '--data', dir)).toContain('The shop is running');
    await before.stop();
    expect(await refusal('serve', '--data', dir)).toContain('home-saree move');
    const rows = rowsIn(dir);
    expect(await succeeds('move', '--data', dir)).toContain('Audit passed');
    expect(existsSync(join(dir, 'shop.sqlite'))).toBe(false);

    const [file, back] = [join(freshFolder(), 'shop.tar.gz'), freshFolder()];
    await succeeds('backup', file, '--data', dir);
    await succeeds('restore', file, '--data', back);
    expect(rowsIn(back)).toEqual({ ...rows, sessions: [] });
    await succeeds('audit', '--data', back);

    const after = await shop.serve();
    expect(await after.caller(her.token).get(`/orders/${order.id}`)).toEqual(order);
    expect(await bytesAt(after.url + saree.images[0])).toEqual(photo);
    expect((await after.paidOrder(await after.shopper(), { slotId: order.slot.id })).number).toBeGreaterThan(
      order.number,
    );
    await succeeds('doctor', '--data', dir);

    const elsewhere = addSettings(freshFolder(), services);
    expect(await refusal('init', '--data', elsewhere, '--phone', '9845012345')).toContain(
      'already holds a shop',
    );
    expect(await refusal('move', '--data', addSettings(back, services))).toContain('The shop is running');
    expect(await refusal('restore', file, '--data', elsewhere)).toContain('already holds a shop');
    expect(await refusal('restore', file, '--data', dir, '--replace')).toContain('The shop is running');
    await after.stop();
    expect(await refusal('move', '--data', back)).toContain('already holds a shop');
    await succeeds('restore', file, '--data', dir, '--replace');
    expect(readdirSync(join(dir, 'backups'))).toEqual([expect.stringMatching(/^before-restore-/)]);
    expect((await (await (await shop.serve()).operator()).get('/orders')).items).toHaveLength(1);
  });

  test('a bucket is listed past its first page, and a wrong key is not taken for a missing photo', async () => {
    const dir = await liveFolder(await freshServices());
    const { images } = storageOf(dir, 'live');
    const names = Array.from({ length: 1_010 }, (_, n) => `${1_000 + n}.webp`);
    await pLimit(16).map(names, (name) => images.put(name, Buffer.from(name)));
    await images.remove(names.shift());
    expect(await images.names()).toEqual(names);
    expect([await images.read('1000.webp'), await images.has('1000.webp')]).toEqual([undefined, false]);

    addSettings(dir, { S3_SECRET_ACCESS_KEY: 'mistyped' });
    await expect(storageOf(dir, 'live').images.has('1001.webp')).rejects.toThrow('403');
    expect((await run('doctor', '--data', dir)).stdout).toMatch(
      /^FAILED +Photos: .*403 SignatureDoesNotMatch/m,
    );
  });
});
