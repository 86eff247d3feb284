import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';
import { openDataFolder } from '../../src/cli/data-folder';
import { opened, refusal } from '../support/commands';
import { eventually, liveShop, setUp } from '../support/live-shop';
import { listenAt, outcomeOf } from '../support/test-shop';
import { expectAllAccountedFor, summaryOf } from './ledger';
import { databaseSettings, loadSettings, startLoad } from './load';
import { canRunPostgres, ownPostgres } from './own-postgres';
import { outage } from './outage';

const restarts = process.env.CRASH_KILLS ? 20 : 2;

describe.runIf(process.env.TEST_DATABASE_URL)('on PostgreSQL', () => {
  test.runIf(canRunPostgres)(
    `${restarts} restarts under load, fast and immediate, give clear errors, lose nothing and heal`,
    { timeout: 60_000 + restarts * 30_000 },
    async () => {
      const postgres = await ownPostgres();
      const shop = await liveShop({ ...loadSettings, DATABASE_URL: postgres.url, BACKUPS_KEPT: 0 });
      // The second takes no orders, so its sockets hear of them only through PostgreSQL.
      const [busy, quiet] = await Promise.all([shop.serve(), shop.serve()]);
      const load = await startLoad(shop, () => busy);
      const away = outage('database_unavailable');

      async function hearOrders() {
        const { events, closed } = await listenAt(quiet.url, load.desk.token);
        let code;
        void closed.then((closedWith) => (code = closedWith));
        await eventually(() => code ?? events.some(({ topics }) => topics?.includes('orders'))).toBeTruthy();
        return code ? hearOrders() : { closed };
      }

      let socket = await hearOrders();
      for (let round = 0; round < restarts; round += 1) {
        await load.afterWrites(60);
        await postgres.stop(round % 2 ? 'immediate' : 'fast');
        expect(await quiet.anyone.try('GET', '/health')).toEqual(away);
        expect(await load.desk.try('GET', '/orders')).toEqual(away);
        const page = await fetch(quiet.url);
        expect([page.status, await page.text()]).toEqual([
          503,
          expect.stringContaining('<p>The shop cannot reach'),
        ]);
        if (round === 0)
          expect(await refusal('audit', '--data', shop.dir)).toContain('database is unavailable');

        await postgres.start();
        expect(await outcomeOf(quiet.anyone.try('GET', '/health'))).toBe(200);
        // The app takes this as its cue to connect again and refetch.
        expect(await load.during(socket.closed)).toBe(1012);
        socket = await load.during(hearOrders());
      }

      await expectAllAccountedFor(shop, busy, load);
      expect(Object.keys(load.setbacks)).toEqual(['database_unavailable']);
      if (process.env.CRASH_KILLS) console.log(`${restarts} restarts. ${summaryOf(load)}`);
    },
  );

  test('its own full disk is named, by a write and by the health check', async () => {
    const shop = await liveShop({ ...(await databaseSettings()), BACKUPS_KEPT: 0 });
    const server = await shop.serve();
    const desk = await setUp(server);
    const { writes } = (await opened(openDataFolder(shop.dir))).database;
    // A stand-in: it raises the error that PostgreSQL gives when a table's file cannot grow.
    await sql`
      create function no_room() returns trigger language plpgsql as 'begin raise disk_full; end';
      create trigger no_room before insert on categories execute function no_room()
    `.execute(writes);
    expect(await desk.try('POST', '/categories', { name: 'Silks' })).toEqual(outage('disk_full'));
    expect(await desk.try('GET', '/health')).toEqual(outage('disk_full'));

    await sql`drop trigger no_room on categories`.execute(writes);
    await desk.post('/categories', { name: 'Silks' });
  });
});
