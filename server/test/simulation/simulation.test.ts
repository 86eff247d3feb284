import { afterAll, beforeAll, expect, test } from 'vitest';
import { startSimulator } from './simulator';

const postgresUrl = process.env.TEST_DATABASE_URL;
// PostgreSQL is several times slower. `npm run simulate` goes through thousands of seeds on both.
const seeds = postgresUrl ? [1, 2] : [1, 2, 3, 4, 5];

let simulator;
beforeAll(async () => void (simulator = await startSimulator(postgresUrl)));
afterAll(() => simulator.close());

test.each(seeds)(
  'the shop agrees with an independent ledger through the history of seed %i',
  async (seed) => {
    const { failure, tally } = await simulator.check(seed, { shrinkSeconds: 20 });
    if (failure) expect.fail(failure);
    expect(tally.steps).toBeGreaterThan(50);
  },
);
