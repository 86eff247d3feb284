import { busyStatuses, writingStatuses } from '@home-saree/domain/rules/imports';
import { td } from '@home-saree/domain/text/desk';
import { newId } from '../../core/ids';
import { outageOf } from '../../core/outage';
import { writeBatch } from './applying/write-batch';
import { checkImport } from './check-import';
import { forgetOldImports } from './forget-old-imports';
import {
  claim,
  claimedBy,
  isUnattended,
  runOf,
  Superseded,
  unclaimed,
  type ImportShop,
  type Run,
  type RunOptions,
} from './import-run';
import { createImport, startApplying } from './import-steps';
import type { CatalogFile } from './reading/open-file';
import { storeCells, storedFile } from './stored-files';

// Each batch is one transaction. In a server it holds up every request; in a command, only the server's writes.
const batchRows = { server: 100, command: 500 };

async function writeAll(run: Run, rows: number): Promise<void> {
  while (writingStatuses.includes(run.record.status))
    await run.step((tx, record) => writeBatch(tx, record, rows));
}

/** After an error, gives up an import that can still be given up, so that it does not hold up every later one. */
async function givingUpOnError(run: Run, work: () => Promise<void>): Promise<void> {
  try {
    await work();
  } catch (error) {
    if (error instanceof Superseded) return;
    const outage = outageOf(error);
    // Its claim lapses, and it is taken up where it stopped.
    if (outage === 'database_unavailable') throw error;
    // Undoing it gives back the room that it took.
    const problem = td(outage === 'disk_full' ? 'imports.problems.noRoom' : 'imports.problems.broke');
    await run.step(async (_tx, { status, done }) => {
      if (status === 'checking') return { status: 'failed', problem };
      return {
        ...unclaimed,
        ...(status === 'adding' && { status: 'undoing', problem, done: 0, total: done }),
      };
    });
    throw error;
  }
}

/** Takes up whatever has been asked for, and whatever a stopped process left half done. */
export async function runImports(shop: ImportShop, stop?: AbortSignal): Promise<void> {
  const waiting = await shop.db
    .selectFrom('imports')
    .select('id')
    .where('status', 'in', busyStatuses)
    .where(isUnattended(shop.clock.now()))
    .orderBy('id', 'desc')
    .execute();
  for (const { id } of waiting) {
    const record = await shop.transact((tx) => claim(tx, id));
    if (!record) continue;
    const run = runOf(shop, record, { stop });
    await givingUpOnError(run, () =>
      record.status === 'checking'
        ? checkImport(shop, run, () => storedFile(shop.db, record))
        : writeAll(run, batchRows.server),
    );
  }
  await forgetOldImports(shop, stop);
}

/** Checks and applies a file in this process, with no pause for a preview. It answers the import's id. */
export async function importNow(
  shop: ImportShop,
  fileName: string,
  file: CatalogFile,
  options: RunOptions,
): Promise<string> {
  const id = newId();
  await storeCells(shop, id, file);
  const checking = runOf(
    shop,
    await shop.transact((tx) => createImport(tx, id, fileName, file, claimedBy(tx))),
    options,
  );
  await givingUpOnError(checking, () => checkImport(shop, checking, async () => file));
  if (checking.record.status !== 'ready') return id;
  const writing = runOf(shop, await shop.transact((tx) => startApplying(tx, id, claimedBy(tx))), options);
  await givingUpOnError(writing, () => writeAll(writing, batchRows.command));
  return id;
}
