// Shows that the simulation can fail. Each guard is left out of a bundle in turn; the checkout is never changed.
import { readFileSync } from 'node:fs';
import { extname, resolve } from 'node:path';
import { guards } from './guard-list.js';
import { bundleWorker, startWorker } from './workers.js';

const { TEST_DATABASE_URL } = process.env;
const mostHistories = 200;
const firstLine = (text) => text.split('\n')[0].slice(0, 160);

function sourceWithout({ name, file, text, without = '' }) {
  const path = resolve('server/src', file);
  const parts = readFileSync(path, 'utf8').split(text);
  if (parts.length !== 2)
    throw new Error(`"${name}" is in ${file} ${parts.length - 1} times, not once: ${text}`);
  return { path, contents: parts.join(without) };
}

const replacing = ({ path, contents }) => ({
  name: 'remove-guard',
  setup: (build) =>
    build.onLoad({ filter: /\.tsx?$/ }, (file) =>
      file.path === path ? { contents, loader: extname(path).slice(1) } : undefined,
    ),
});

async function firstFailure(worker, postgresUrl) {
  for (let seed = 1; seed <= mostHistories; seed++) {
    const history = { seed, postgresUrl, shrinkSeconds: 0 };
    const { failure } = await worker.check(history);
    if (failure) return { history, failure };
  }
  return undefined;
}

const cases = guards.map((guard) => ({ ...guard, source: sourceWithout(guard) }));
const intact = await startWorker(await bundleWorker());
const counts = { caught: 0, missed: 0, skipped: 0 };
let isInterrupted = false;
process.once('SIGINT', () => (isInterrupted = true));

async function tryWithout({ source, needsPostgres }) {
  if (needsPostgres && !TEST_DATABASE_URL) return ['skipped', 'It needs TEST_DATABASE_URL.'];
  const worker = await startWorker(await bundleWorker([replacing(source)]));
  const found = await firstFailure(worker, needsPostgres ? TEST_DATABASE_URL : undefined).finally(
    worker.stop,
  );
  if (!found) return ['missed', `${mostHistories} histories passed without it.`];
  // A history that fails anyway shows nothing about the guard.
  const { failure } = await intact.check(found.history);
  if (failure) return ['missed', `The history fails with the guard in place too: ${firstLine(failure)}`];
  return ['caught', `Seed ${found.history.seed}: ${firstLine(found.failure)}`];
}

try {
  for (const guard of cases) {
    if (isInterrupted) break;
    const [verdict, detail] = await tryWithout(guard);
    counts[verdict]++;
    console.log(`${verdict.padEnd(8)}${guard.name}\n        ${detail}`);
  }
} finally {
  await intact.stop();
}
console.log(
  `Of ${guards.length} guards: ${counts.caught} caught, ${counts.missed} missed, ${counts.skipped} skipped.`,
);
if (counts.missed > 0 || isInterrupted) process.exitCode = 1;
