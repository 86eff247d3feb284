import { indiaDate } from '@home-saree/domain/rules/india-time';
import { insertMany } from '../../core/db/insert-many';
import { bit } from '../../core/db/tables';
import { silentSeconds, type ImportShop, type Run } from './import-run';
import { planImport } from './planning/plan-import';
import type { PlannedRow } from './planning/planned-row';
import type { CatalogFile } from './reading/open-file';
import { removeSome } from './remove-some';

const stored = (importId: string, planned: PlannedRow) => ({
  importId,
  row: planned.row,
  outcome: planned.outcome,
  assumes: bit(planned.assumed.length > 0),
  step: planned.addition ? ('adding' as const) : planned.change ? ('changing' as const) : null,
  planned: JSON.stringify(planned),
});

/** Stores what each row would do, in place of any earlier check. */
export async function checkImport(
  shop: ImportShop,
  run: Run,
  readFile: () => Promise<CatalogFile>,
): Promise<void> {
  const { id } = run.record;
  for (let hadRows = true; hadRows;) {
    await run.step(async (tx) => {
      hadRows = await removeSome(tx, 'import_rows', id);
      return { done: 0 };
    });
  }

  let aliveAt = performance.now();
  const { summary, problem } = await planImport(await readFile(), {
    db: shop.db,
    today: indiaDate(shop.clock.now()),
    take: (rows) =>
      run.step(async (tx, { done }) => {
        await insertMany(
          tx,
          'import_rows',
          rows.map((row) => stored(id, row)),
        );
        return { done: done + rows.length };
      }),
    keepAlive() {
      if (performance.now() - aliveAt < (silentSeconds * 1_000) / 10) return undefined;
      aliveAt = performance.now();
      return run.step(async () => ({}));
    },
  });
  await run.step(async () => ({
    status: problem ? 'failed' : 'ready',
    summary: JSON.stringify(summary),
    problem,
  }));
}
