import Sqlite from 'better-sqlite3';
import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { demoPhones } from '../../test-kit/scenes.js';
import { cliPath, startShop } from '../../test-kit/start-shop.js';
import { outcomeOf, testShop } from './support/test-shop';

test('Set up the checks makes what they need, at any hour, again and again', async () => {
  const shop = await testShop();
  const her = await shop.signIn(demoPhones.shopper);
  for (const hours of [0, 4.9, 7, 0]) {
    await shop.wait({ hours });
    const made = await her.post('/demo/checks');
    const visit = (name) => her.get(`/bookings/${made[name].id}`);
    const hoursTo = async (name) =>
      Math.round((Date.parse((await visit(name)).startsAt) - (await shop.now())) / 3_600_000);
    expect([await hoursTo('visitIn10Hours'), await hoursTo('visitIn3Hours')]).toEqual([10, 3]);
    expect(await visit('visitIn3Hours')).toMatchObject({
      status: 'assigned',
      pieces: [{ pricePaise: 3_000_00 }],
    });
    expect((await visit('twiceRescheduled')).rescheduleCount).toBe(2);
    expect((await her.get('/slots')).items.find(({ id }) => id === made.fullSlot.id)).toMatchObject({
      capacity: 1,
      booked: 1,
    });
    expect((await her.get(`/sarees/${made.saree.id}`)).pricePaise).toBe(4_000_00);
    expect((await her.get('/bookings?active=true')).items).toHaveLength(3);
  }
});

test('the full demo has 60 sarees, and slots however far its clock moves, which is only forward', async () => {
  const shop = await testShop({ seeding: 'full' });
  const [desk, her] = [await shop.operator(), await shop.shopper()];
  expect((await her.get('/sarees?limit=100')).items).toHaveLength(60);
  expect(await outcomeOf(desk.try('POST', '/demo/clock', { now: '2027-01-01T00:00:00Z' }))).toBe(
    'clock_backwards',
  );
  await desk.post('/demo/clock', { now: '2027-03-01T00:00:00Z' });
  expect(new Set((await her.get('/slots?kind=visit')).items.map(({ date }) => date)).size).toBe(13);
});

function folder() {
  const dir = mkdtempSync(join(tmpdir(), 'home-saree-'));
  onTestFinished(() => rmSync(dir, { recursive: true }));
  return dir;
}
const run = (...args) => spawnSync(process.execPath, [cliPath, ...args], { encoding: 'utf8' });

test('orders, sessions and the clock survive a restart, and audit names what is later broken', async () => {
  const dataDir = folder();
  const first = await startShop({ dataDir });
  const her = await first.shopper();
  const order = await first.paidOrder(her);
  await first.clockTo(await first.slot(), 1);
  const later = await first.now();
  await first.stop();

  const second = await startShop({ dataDir });
  onTestFinished(second.stop);
  expect((await second.caller(her.token).get(`/orders/${order.id}`)).status).toBe('paid');
  expect(await second.now()).toBeGreaterThan(later);
  expect(run('demo', '--data', dataDir, '--port', new URL(second.url).port).stderr).toContain('is in use');
  expect(run('audit', '--data', dataDir).status).toBe(0);

  new Sqlite(join(dataDir, 'shop.sqlite')).exec('update sarees set stock = 7').close();
  expect(run('audit', '--data', dataDir)).toMatchObject({
    status: 1,
    stdout: expect.stringContaining(order.lines[0].sareeId),
  });
});

test('demo refuses a live shop’s folder, and audit one with no shop', () => {
  const dir = folder();
  expect(run('audit', '--data', dir)).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('There is no shop in'),
  });
  writeFileSync(join(dir, 'shop.json'), JSON.stringify({ mode: 'live', secret: 'kept' }));
  expect(run('demo', '--data', dir)).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('holds a live shop'),
  });
});
