// FUZZ_ROUNDS=20 makes a long run, and FUZZ_SEED another one.
import { importFields } from '@home-saree/domain/rules/imports';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { rowXml, workbookOf } from '../../test-kit/workbooks.js';
import { importingShop } from './support/importing';
import { asCsv, damaged, layouts, oddRows } from './support/odd-sheets';

const { FUZZ_ROUNDS = '1', FUZZ_SEED = '1' } = process.env;
const seeds = Array.from({ length: Number(FUZZ_ROUNDS) }, (_, round) => Number(FUZZ_SEED) + round);
const cases = seeds.flatMap((seed) => Object.keys(layouts).map((kind, index) => ({ kind, seed, index })));

/** A check ends in a preview that accounts for every row, or in a reason that is the file's and not ours. */
function expectSettled({ status, problem, summary, total }) {
  expect(['ready', 'failed']).toContain(status);
  expect(problem ?? '').not.toContain('at our end');
  if (summary) expect(Object.values(summary.rows).reduce((sum, count) => sum + count)).toBe(total);
}

test.for(cases)(
  'odd cells in a $kind file import once, and export as they are (seed $seed)',
  async ({ kind, seed, index }) => {
    const shop = await importingShop();
    const file = asCsv(oddRows(layouts[kind], 200, seed));
    const first = await shop.preview(file);
    expectSettled(first);
    const { created } = first.summary.rows;
    expect([first.source, created > 30]).toEqual([kind, true]);
    expect((await shop.apply(first)).status).toBe('done');

    const again = await shop.preview(file);
    expect(again.summary.rows).toMatchObject({ created: 0, changed: 0, unchanged: created });
    const format = (seed + index) % 2 ? 'xlsx' : 'csv';
    const exported = await shop.preview(await shop.download(`/imports/export?format=${format}`));
    const { items: differing } = await shop.desk.get(`/imports/${exported.id}/rows?show=changed`);
    expect([differing, exported.summary.rows]).toMatchObject([
      [],
      { unchanged: created, created: 0, skipped: 0 },
    ]);

    const anyColumns = fc.dictionary(fc.constantFrom(...importFields), fc.nat(again.headings.length - 1));
    for (const columns of fc.sample(anyColumns, { seed, numRuns: 3 })) {
      await shop.desk.patch(`/imports/${again.id}`, { columns: { ...again.columns, ...columns } });
      const checked = await shop.settled(again.id);
      expectSettled(checked);
      if (checked.status === 'ready') return void expect((await shop.apply(checked)).status).toBe('done');
    }
  },
);

test.for(seeds)('a damaged file is read, or refused with a reason (seed %i)', async (seed) => {
  const shop = await importingShop();
  const sheet = Buffer.from(
    rowXml(1, ['Name', 'Price']) + rowXml(2, ['Ikat', 900]) + rowXml(3, ['Mul', 950]),
  );
  expect((await shop.preview(workbookOf([sheet]))).sarees).toHaveLength(2);
  const files = [
    ...damaged(asCsv(oddRows(layouts.sheet, 5, seed)), 4, seed),
    ...damaged(workbookOf([sheet]), 4, seed),
    ...damaged(sheet, 4, seed).map((xml) => workbookOf([xml])),
  ];
  for (const file of files) {
    const { status, body } = await shop.upload(file);
    if (status === 200) expectSettled(await shop.settled(body.id));
    else expect([status, body.error.code]).toEqual([422, 'file_unreadable']);
  }
});
