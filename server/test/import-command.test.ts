import Sqlite from 'better-sqlite3';
import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { cliPath, startShop } from '../../test-kit/start-shop.js';
import { csv } from './support/importing';

async function shopWithFile(content) {
  const shop = await startShop();
  onTestFinished(shop.stop);
  const file = join(shop.dataDir, 'sarees.csv');
  writeFileSync(file, content);
  const args = [cliPath, 'import', file, '--data', shop.dataDir];
  const run = (...options) => spawnSync(process.execPath, [...args, ...options], { encoding: 'utf8' });
  const listed = async () => (await (await shop.operator()).get('/sarees')).items;
  return { ...shop, args, run, listed };
}

test(
  'the command previews, takes a column and imports beside a running shop',
  { timeout: 60_000 },
  async () => {
    const shop = await shopWithFile(csv('Tag,Name,Ours', '0042,Red wedding silk 6.3 m,1150.10', 'B,Mul,'));
    const declined = shop.run('--json');
    expect([declined.status, JSON.parse(declined.stdout).sarees]).toEqual([1, []]);
    expect(declined.stderr).toContain('selling price');

    expect(JSON.parse(shop.run('--column', 'price=Ours', '--dry-run', '--json').stdout)).toMatchObject({
      sarees: [
        { sku: '0042', pricePaise: 115010, stock: 1, fabric: 'silk', occasions: ['wedding'], lengthM: 6.3 },
      ],
      problems: [{ row: 3, message: expect.stringContaining('no price') }],
    });
    expect(await shop.listed()).toEqual([]);

    expect(shop.run('--column', 'price=Ours')).toMatchObject({
      status: 0,
      stdout: expect.stringContaining('1 created'),
    });
    expect(await shop.listed()).toMatchObject([{ sku: '0042' }]);
    expect(shop.audit()).toContain('passed');
  },
);

test(
  'an import whose process is killed shows nothing, and the server then finishes it',
  { timeout: 120_000 },
  async () => {
    const shop = await shopWithFile(
      csv('Name,Price', ...Array.from({ length: 6_000 }, (_, n) => `Ikat ${n},900`)),
    );
    const database = new Sqlite(join(shop.dataDir, 'shop.sqlite'), { readonly: true });
    onTestFinished(() => void database.close());
    const written = () => database.prepare('select count(*) from sarees').pluck().get();

    const command = spawn(process.execPath, shop.args, { stdio: 'ignore' });
    await expect.poll(written, { interval: 5, timeout: 60_000 }).toBeGreaterThan(0);
    command.kill('SIGKILL');
    await once(command, 'exit');
    expect(written()).toBeLessThan(6_000);
    expect(await shop.listed()).toEqual([]);

    await (
      await shop.operator()
    ).post('/demo/clock', { now: new Date((await shop.now()) + 60_000).toISOString() });
    await expect.poll(shop.listed, { timeout: 60_000 }).toHaveLength(24);
    expect(written()).toBe(6_000);
    expect(shop.audit()).toContain('passed');
  },
);
