import { expect, test } from 'vitest';
import { addSettings, newFile, succeeds } from '../support/commands';
import { liveShop } from '../support/live-shop';
import { freshFolder } from '../support/places';
import { expectNothingLost } from './ledger';
import { databaseSettings, loadSettings, startLoad } from './load';

test('a backup taken under load holds all that was acknowledged before it, and adds up', async () => {
  const shop = await liveShop({ ...loadSettings, ...(await databaseSettings()), BACKUPS_KEPT: 0 });
  const server = await shop.serve();
  const load = await startLoad(shop, () => server);
  await load.afterWrites(200);

  const [before, file] = [structuredClone(load.ledger), newFile()];
  await load.during(succeeds('backup', file, '--data', shop.dir));
  expect(load.ledger.writes).toBeGreaterThan(before.writes);
  await load.windDown();
  expect(load.setbacks).toEqual({});
  await server.stop();

  const dir = addSettings(freshFolder(), {
    ...shop.providers,
    ...(await databaseSettings()),
    BACKUPS_KEPT: 0,
  });
  await succeeds('restore', file, '--data', dir);
  await succeeds('audit', '--data', dir);
  await expectNothingLost(await (await shop.serve(dir)).operator(), before);
});
