import fc from 'fast-check';
import { setTimeout } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { liveShop } from '../support/live-shop';
import { expectAllAccountedFor, summaryOf } from './ledger';
import { databaseSettings, loadSettings, seed, startLoad } from './load';

const kills = Number(process.env.CRASH_KILLS ?? 4);

/** The gateway does the work only once the server is dead, so the server never hears that it did. */
const atGateway =
  (route) =>
  (kill, { cashfree }) =>
    new Promise((killed) => cashfree.failNext(route, () => kill().then(killed)));

const moments = [
  // The instant that an answer arrives, when a commit that lagged behind it would be lost.
  (kill) => kill(),
  (kill, { delayMs }) => setTimeout(delayMs).then(kill),
  atGateway('POST /pg/orders/:id/refunds'),
  atGateway('POST /pg/orders'),
];

const round = fc.record({
  writes: fc.integer({ min: 20, max: 120 }),
  delayMs: fc.integer({ min: 1, max: 50 }),
});

test(
  `${kills} kills under load lose nothing that was acknowledged, and repeat no refund`,
  { timeout: 60_000 + kills * 30_000 },
  async () => {
    const shop = await liveShop({ ...loadSettings, ...(await databaseSettings()) });
    let server = await shop.serve();
    let serving = Promise.resolve(server);
    const load = await startLoad(shop, () => serving);

    function kill() {
      const dead = server.stop('SIGKILL');
      serving = dead.then(() => shop.serve());
      return dead;
    }
    const rounds = fc.sample(round, { seed, numRuns: kills, unbiased: true });
    for (const [index, { writes, delayMs }] of rounds.entries()) {
      await load.afterWrites(writes);
      await load.during(moments[index % moments.length](kill, { ...shop, delayMs }));
      expect(server.log.filter((line) => line.includes('"level":"error"'))).toEqual([]);
      server = await serving;
    }

    await expectAllAccountedFor(shop, server, load);
    expect(Object.keys(load.setbacks)).toEqual(['no_answer']);
    if (process.env.CRASH_KILLS) console.log(`Seed ${seed}, ${kills} kills. ${summaryOf(load)}`);
  },
);
