// On SQLite, transactions that wait together share one commit.
import { sql } from 'kysely';
import { join } from 'node:path';
import { setImmediate } from 'node:timers/promises';
import { expect, onTestFinished, test, vi } from 'vitest';
import { prepared } from '../../src/core/db/prepared';
import { openSqlite } from '../../src/core/db/sqlite';
import { outageOf } from '../../src/core/outage';
import { freshFolder } from '../support/places';

async function notebook() {
  // A group closes after some milliseconds, so the clock stands still to keep these in one.
  vi.useFakeTimers({ toFake: ['performance'] });
  onTestFinished(() => void vi.useRealTimers());
  const database = openSqlite(join(freshFolder(), 'notes.sqlite'));
  onTestFinished(database.close);
  await sql`create table notes (name text, body blob)`.execute(database.writes);

  const add =
    (name, bytes = 1) =>
    (tx) =>
      sql`insert into notes values (${name}, zeroblob(${bytes}))`.execute(tx);
  const saved = async () =>
    (await database.reads.selectFrom('notes').select('name').execute()).map(({ name }) => name);
  const together = (...works) =>
    Promise.all(
      works.map((work) =>
        database.transaction(work).then(
          () => 'saved',
          (error) => outageOf(error) ?? error.message,
        ),
      ),
    );
  return { database, add, saved, together };
}

test('one that fails is undone alone, and none is answered before all are on disk', async () => {
  const { database, add, saved, together } = await notebook();
  const seenWithFirstAnswer = database.transaction(add('first')).then(saved);
  const refused = (tx) => add('second')(tx).then(() => Promise.reject(new Error('refused')));
  expect(await together(refused, add('third'))).toEqual(['refused', 'saved']);
  expect(await seenWithFirstAnswer).toEqual(['first', 'third']);
});

test('when the disk fills in the middle of a group, each is told the truth, and the next group goes on', async () => {
  const { database, add, saved, together } = await notebook();
  await sql`pragma max_page_count = 10`.execute(database.writes);
  const outcomes = await together(add('before'), add('too large', 1e6), add('after'));
  expect(outcomes).toEqual(['disk_full', 'disk_full', 'saved']);
  expect(await saved()).toEqual(['after']);
});

const selectNotes = prepared((db) => db.selectFrom('notes').selectAll());

test('while a group waits for latecomers, nobody outside it sees its writes', async () => {
  const { database, add, saved, together } = await notebook();
  let latecomer;
  function addAndCallLatecomer(tx) {
    latecomer = setImmediate().then(() => Promise.all([selectNotes(database.reads), together(add('late'))]));
    return add('second')(tx);
  }
  await together(add('first'), addAndCallLatecomer);
  expect(await saved()).toEqual(['first', 'second', 'late']);
  expect(await latecomer).toEqual([[], ['saved']]);
});

test('a read made while someone else holds a snapshot sees the latest commit', async () => {
  const { database, add } = await notebook();
  let outside;
  const inside = await database.snapshot(async (snapshot) => {
    await selectNotes(snapshot);
    await database.transaction(add('latest'));
    outside = selectNotes(database.reads);
    return selectNotes(snapshot);
  });
  expect(inside).toEqual([]);
  expect(await outside).toMatchObject([{ name: 'latest' }]);
});

test('a statement that ran before a migration gives the new columns after it', async () => {
  const { database, add } = await notebook();
  await database.transaction(add('old'));
  await selectNotes(database.writes);
  await sql`alter table notes drop column body`.execute(database.writes);
  await sql`alter table notes add column pages integer default 3`.execute(database.writes);
  expect(await selectNotes(database.writes)).toEqual([{ name: 'old', pages: 3 }]);
});
