import { InvalidArgumentError, program } from 'commander';
import { availableParallelism } from 'node:os';
import { addTally, deadActions, emptyTally } from '../tally.js';
import { bundleWorker, startWorker } from './workers.js';

const postgresUrl = process.env.TEST_DATABASE_URL;
/** By then even the rarest action has had dozens of chances. */
const stepsToReachAll = 20_000;

const whole = (min, max) => (text) => {
  if (/^\d+$/.test(text) && text >= min && text <= max) return Number(text);
  throw new InvalidArgumentError(`Give a whole number from ${min} to ${max}.`);
};

const options = program
  .name('npm run simulate --')
  .description('Runs random histories against the shop, and checks each against an independent ledger.')
  .option('--steps <count>', 'stop once the histories have taken this many steps', whole(1, 1e10), 1_000_000)
  .option('--seed <number>', 'of the first history; the others count up from it', whole(0, 1e9), 1)
  .option('--processes <count>', 'how many run at once', whole(1, 256), availableParallelism())
  .option(
    '--postgres-share <percent>',
    'of the steps; needs TEST_DATABASE_URL',
    whole(0, 100),
    postgresUrl ? 5 : 0,
  )
  .option('--shrink-seconds <seconds>', 'how long to spend shortening a failure', whole(0, 3600), 60)
  .parse()
  .opts();
if (options.postgresShare > 0 && !postgresUrl) program.error('Set TEST_DATABASE_URL to run on PostgreSQL.');
if (!postgresUrl) console.log('TEST_DATABASE_URL is not set, so every step runs on SQLite.');

const postgresSteps = Math.ceil((options.steps * options.postgresShare) / 100);
const shares = [
  { name: 'PostgreSQL', postgresUrl, steps: postgresSteps, tally: emptyTally() },
  { name: 'SQLite', steps: options.steps - postgresSteps, tally: emptyTally() },
];
const [total, startedAt] = [emptyTally(), performance.now()];
const count = (number) => Math.round(number).toLocaleString('en-US');
const seconds = () => count((performance.now() - startedAt) / 1000);
let [nextSeed, failure] = [options.seed, undefined];
process.once('SIGINT', () => (failure ??= 'Interrupted.'));

async function work(worker) {
  for (let share; !failure && (share = shares.find(({ tally, steps }) => tally.steps < steps));) {
    const { shrinkSeconds } = options;
    const result = await worker.check({ seed: nextSeed++, postgresUrl: share.postgresUrl, shrinkSeconds });
    failure ??= result.failure;
    if (result.tally) for (const tally of [total, share.tally]) addTally(tally, result.tally);
  }
}

const file = await bundleWorker();
const processes = Math.min(options.processes, options.steps);
const workers = await Promise.all(Array.from({ length: processes }, () => startWorker(file)));
const progress = setInterval(() => console.log(`${count(total.steps)} steps after ${seconds()} s`), 30_000);
try {
  await Promise.all(workers.map(work));
} finally {
  clearInterval(progress);
  await Promise.all(workers.map((worker) => worker.stop()));
}
if (failure) program.error(failure);

const { actionNames } = workers[0];
const row = (name, ...cells) =>
  console.log(name.padEnd(34) + cells.map((cell) => cell.padStart(10)).join(''));
row('action', 'done', 'refused');
for (const name of actionNames)
  row(name, count(total.actions[name]?.done ?? 0), count(total.actions[name]?.refused ?? 0));
for (const { name, tally } of shares.filter(({ steps }) => steps > 0))
  console.log(
    `${name}: ${count(tally.steps)} steps in ${count(tally.histories)} histories, ${count(tally.races)} races`,
  );

const done = Object.values(total.actions).reduce((sum, counts) => sum + counts.done, 0);
console.log(
  `${count(total.steps)} steps, ${count((100 * done) / total.steps)}% of them accepted, from seeds ${options.seed} to ` +
    `${nextSeed - 1}, in ${seconds()} s. The ledger and the audit agreed with the shop.`,
);
const dead = deadActions(total, actionNames);
if (total.steps >= stepsToReachAll && dead.length > 0)
  program.error(`These never went through: ${dead.join(', ')}.`);
