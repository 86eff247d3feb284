import fc from 'fast-check';
import { existsSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { migrate } from '../../src/core/db/database';
import { postgresDatabases, sqliteDatabases } from './databases';
import { describeFailure } from './describe-failure';
import { diceOf } from './dice';
import { historiesFor } from './histories';
import { emptyLedger } from './model/basics';
import { openShop } from './open-shop';
import { openingDay } from './opening-day';
import { planStep } from './plan-step';
import { takeStep } from './take-step';
import { tallyOf } from './tally.js';
import { windUp } from './wind-up';

const refundFates = ['succeeded', 'succeeded', 'pending', 'failed', 'failed', 'unanswered'];

/** Plays the steps that have something to act on, and notes them in `outcome` as it goes. */
async function play(world, history, outcome): Promise<void> {
  for (const step of history) {
    outcome.ran.push(step);
    const moves = await planStep(world, step);
    if (moves.length === 0) {
      outcome.ran.pop();
      continue;
    }
    world.gateway.refundFate = diceOf(step[0].seed + 2).oneOf(refundFates);
    await takeStep(world, moves);
    world.gateway.downFor--;
  }
  outcome.tally = tallyOf(world.trace);
  await windUp(world);
}

/** Runs histories on SQLite, or on PostgreSQL if it is given a server on which it may create databases. */
export async function startSimulator(postgresUrl?: string) {
  // Every commit is flushed, which costs nothing in memory.
  const folder = mkdtempSync(join(existsSync('/dev/shm') ? '/dev/shm' : tmpdir(), 'home-saree-simulation-'));
  const databases = postgresUrl ? postgresDatabases(postgresUrl) : sqliteDatabases(folder);

  async function inShop(database, state, work) {
    const world = await openShop(database, join(folder, 'photos'), state);
    try {
      await work(world);
    } finally {
      await world.close();
      await database.close();
    }
  }

  const opening = { ledger: emptyLedger(), tokens: {} };
  const template = await databases.create();
  await migrate(template.database);
  await inShop(template.database, opening, openingDay);

  async function run(history, outcome) {
    const { name, database } = await databases.create(template.name);
    await inShop(database, structuredClone(opening), (world) => {
      outcome.trace = world.trace;
      return play(world, history, outcome);
    }).finally(() => databases.drop(name));
  }

  /** Runs the history that this seed gives. It answers a tally of its steps, or the shortest failure it can find. */
  async function check(seed: number, { shrinkSeconds = 60 } = {}) {
    const outcomes = new WeakMap();
    let [latest, giveUpAt] = [undefined, Infinity];
    const property = fc.asyncProperty(
      historiesFor(seed, (history) => outcomes.get(history).ran),
      async (history) => {
        if (performance.now() >= giveUpAt) return;
        outcomes.set(history, (latest = { ran: [], trace: [] }));
        await run(history, latest).catch((error) => {
          giveUpAt = Math.min(giveUpAt, performance.now() + shrinkSeconds * 1000);
          throw error;
        });
      },
    );
    const result = await fc.check(property, { seed, numRuns: 1, unbiased: true, timeout: 300_000 });
    if (!result.failed) return { tally: latest.tally };
    const { trace } = outcomes.get(result.counterexample[0]);
    return { failure: describeFailure({ seed, postgresUrl, trace, error: result.errorInstance }) };
  }

  async function close() {
    await databases.drop(template.name);
    await databases.close();
    rmSync(folder, { recursive: true });
  }

  return { check, close };
}
