// The long run of server/test/crashes. With TEST_DATABASE_URL, it is on PostgreSQL.
import { Command } from 'commander';
import { startVitest } from 'vitest/node';

const { kills, seed } = new Command('npm run crashes --')
  .option('--kills <count>', 'how many times the server is killed', '200')
  .option('--seed <number>', 'decides what the clients do and when each kill comes', '1')
  .parse()
  .opts();

if (![kills, seed].every((typed) => /^[1-9]\d{0,8}$/.test(typed))) {
  console.error('--kills and --seed each take a whole number, from 1 up.');
  process.exit(1);
}

await startVitest('test', ['server/test/crashes/'], {
  run: true,
  fileParallelism: false,
  reporters: ['verbose'],
  env: { CRASH_KILLS: kills, CRASH_SEED: seed },
});
