import type { ImportColumns } from '@home-saree/domain/contract';
import { after } from '@home-saree/domain/rules/india-time';
import { td } from '@home-saree/domain/text/desk';
import { nextNumber } from '../../core/db/counters';
import type { Db } from '../../core/db/database';
import type { Tx } from '../../core/db/transact';
import { found, Refusal } from '../../core/refusal';
import { importRecord, isWriting, toImport } from './import-records';
import { unclaimed, type Progress } from './import-run';
import type { CatalogFile, Layout } from './reading/open-file';

/** How long after its upload a file can be checked again or applied. */
export const usableHours = 7 * 24;

export async function refuseIfWriting(db: Db): Promise<void> {
  if (await isWriting(db)) throw new Refusal('import_running');
}

/** Whatever starts an import's work takes turns here, so no check ever sees half of another import. */
const takeTurn = (tx: Tx) => nextNumber(tx, 'import', { step: 0 });

async function usableImport(tx: Tx, id: string) {
  await takeTurn(tx);
  const record = await importRecord(tx, id);
  return found(record.createdAt > after(tx.now, -usableHours, 'hour') ? record : undefined);
}

const update = (tx: Tx, id: string, changes: Progress) =>
  tx.updateTable('imports').set(changes).where('id', '=', id).returningAll().executeTakeFirstOrThrow();

export async function createImport(
  tx: Tx,
  id: string,
  fileName: string,
  { layout, columns }: CatalogFile,
  runner: Progress = unclaimed,
) {
  await takeTurn(tx);
  await refuseIfWriting(tx);
  return tx
    .insertInto('imports')
    .values({
      ...runner,
      id,
      fileName: [...fileName.replace(/\p{Cc}/gu, '')].slice(0, 200).join(''),
      status: 'checking',
      layout: JSON.stringify(layout),
      columns: JSON.stringify(columns),
      total: layout.rowCount,
      actorId: tx.actorId,
      createdAt: tx.now,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function checkAgain(tx: Tx, id: string, columns: ImportColumns) {
  const { status, layout } = await usableImport(tx, id);
  await refuseIfWriting(tx);
  if (status === 'done') throw new Refusal('wrong_status');
  const { headings, rowCount } = JSON.parse(layout) as Layout;
  if (Object.values(columns).some((column) => column >= headings.length))
    throw new Refusal('invalid', {
      field: 'columns',
      problem: `must be numbers from 0 to ${headings.length - 1}`,
    });
  const fresh = { ...unclaimed, summary: null, problem: null, done: 0, total: rowCount };
  return update(tx, id, { ...fresh, status: 'checking', columns: JSON.stringify(columns) });
}

export async function startApplying(tx: Tx, id: string, runner: Progress = unclaimed) {
  const record = await usableImport(tx, id);
  if (record.status !== 'ready') throw new Refusal('wrong_status');
  // Every other preview is about to be out of date.
  await tx
    .updateTable('imports')
    .set({ ...unclaimed, status: 'failed', summary: null, problem: td('imports.problems.overtaken') })
    .where('status', 'in', ['checking', 'ready'])
    .where('id', '!=', id)
    .execute();
  const total = toImport(record).summary?.rows.created;
  return update(tx, id, { ...runner, status: 'adding', done: 0, throughRow: 0, total, actorId: tx.actorId });
}
