import { randomBytes } from 'node:crypto';
import { cpSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { bytesAt, newFile, runUnder } from '../support/commands';
import { eventually, liveShop, setUp } from '../support/live-shop';
import { outcomeOf } from '../support/test-shop';
import { expectAllAccountedFor, summaryOf } from './ledger';
import { loadSettings, startLoad } from './load';
import { outage } from './outage';
import { canMount, smallDisk } from './small-disk';

const full = outage('disk_full');
const fillings = process.env.CRASH_KILLS ? 10 : 2;

async function shopOnSmallDisk() {
  const [shop, disk] = [await liveShop({ ...loadSettings, BACKUPS_KEPT: 0 }), await smallDisk()];
  cpSync(shop.dir, disk.fromHere, { recursive: true });
  const server = await shop.serve(disk.dir, disk.node);
  const command = (...args) => runUnder(disk.node, ...args, '--data', disk.dir);

  async function upload(path, bytes, name) {
    const body = new FormData();
    body.set('file', new Blob([bytes]), name);
    const headers = { authorization: `Bearer ${(await server.operator()).token}` };
    const reply = await fetch(server.url + path, { method: 'POST', headers, body });
    return { status: reply.status, body: await reply.json() };
  }
  return { shop, disk, server, command, upload };
}

const passed = expect.objectContaining({ status: 0 });

describe.runIf(canMount)('a full disk', () => {
  test(
    'stops orders with a clear error, loses none, and heals with no restart',
    { timeout: fillings * 60_000 },
    async () => {
      const { shop, disk, server } = await shopOnSmallDisk();
      let serving = server;
      const load = await startLoad(shop, () => serving);
      const refusals = () => load.setbacks.disk_full ?? 0;
      const refundsSent = () => shop.cashfree.callsOf('POST /pg/orders/:id/refunds').length;

      for (let round = 0; round < fillings; round += 1) {
        await load.afterWrites(40);
        const refusedBefore = refusals();
        disk.fill();
        await load.during(eventually(refusals).toBeGreaterThan(refusedBefore + 20));
        expect(await server.anyone.try('GET', '/health')).toEqual(full);
        expect(await outcomeOf(load.desk.try('GET', '/orders'))).toBe(200);

        disk.makeRoom();
        expect(await outcomeOf(server.anyone.try('GET', '/health'))).toBe(200);
        await load.during(eventually(refundsSent).toBeGreaterThan(refundsSent()));
      }
      await load.windDown();
      expect(Object.keys(load.setbacks)).toEqual(['disk_full']);

      // What counts is what reached the disk.
      await server.stop('SIGKILL');
      cpSync(disk.fromHere, shop.dir, { recursive: true });
      serving = await shop.serve();
      await expectAllAccountedFor(shop, serving, load);
      if (process.env.CRASH_KILLS) console.log(`${fillings} full disks. ${summaryOf(load)}`);
    },
  );

  test('refuses a photo and a backup, which leave nothing behind and work once there is room', async () => {
    const { disk, server, command, upload } = await shopOnSmallDisk();
    const path = `/sarees/${(await server.saree()).id}/images`;
    const raw = { width: 600, height: 800, channels: 3 };
    const photo = await sharp(randomBytes(600 * 800 * 3), { raw })
      .jpeg()
      .toBuffer();
    const [first] = (await upload(path, photo, 'first.jpg')).body.images;
    const files = () => readdirSync(disk.fromHere, { recursive: true }).filter((name) => name !== 'ballast');
    const [before, backup] = [files(), join(disk.dir, 'shop.tar.gz')];

    // Room for the small sizes of a photo, but not for the large ones.
    disk.fill(100_000);
    expect(await upload(path, photo, 'second.jpg')).toEqual(full);
    expect(await command('backup', backup)).toEqual({
      status: 1,
      stdout: '',
      stderr: expect.stringMatching(/^There is no room on the disk\. .*\n$/),
    });
    expect(files()).toEqual(before);
    await bytesAt(server.url + first);
    disk.fill();
    expect(await command('backup', newFile())).toEqual(passed);

    disk.makeRoom();
    expect((await upload(path, photo, 'second.jpg')).body.images).toHaveLength(2);
    expect(await command('backup', backup)).toEqual(passed);
    expect(await command('audit')).toEqual(passed);
  });

  // An import that was cut off is left alone for 10 s before it is taken up again.
  test(
    'never shows half of an import, and the import goes in once there is room',
    { timeout: 120_000 },
    async () => {
      const { disk, server, command, upload } = await shopOnSmallDisk();
      const desk = await setUp(server);
      const rows = Array.from(
        { length: 2_000 },
        (_, row) => `T${row},Silk saree ${row},4000,1,${'Fine zari. '.repeat(40)}`,
      );
      const file = ['SKU,Name,Price,Stock,Description', ...rows].join('\n');

      disk.fill();
      expect(await upload('/imports', file, 'sarees.csv')).toEqual(full);
      disk.makeRoom();
      const path = `/imports/${(await upload('/imports', file, 'sarees.csv')).body.id}`;
      const status = () => eventually(async () => (await desk.get(path)).status);
      await status().toBe('ready');

      disk.fill(200_000);
      const logged = server.log.length;
      await desk.post(`${path}/apply`);
      await eventually(() => server.log.slice(logged).join()).toContain('disk is full');
      expect((await desk.get('/sarees')).items).toEqual([]);

      // It goes on from where it stopped, unless there was room enough to begin undoing it.
      disk.makeRoom();
      await status().toMatch(/done|failed/);
      const { problem, columns } = await desk.get(path);
      if (problem) {
        expect(problem).toContain('disk filled up');
        expect((await desk.get('/sarees')).items).toEqual([]);
        await desk.patch(path, { columns });
        await status().toBe('ready');
        await desk.post(`${path}/apply`);
        await status().toBe('done');
      }
      const exported = await fetch(`${server.url}/imports/export?format=csv`, {
        headers: { authorization: `Bearer ${desk.token}` },
      });
      expect((await exported.text()).match(/Silk saree \d+/g)).toHaveLength(rows.length);
      expect(await command('audit')).toEqual(passed);
    },
  );
});
