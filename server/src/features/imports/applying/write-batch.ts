import { td } from '@home-saree/domain/text/desk';
import { countRows } from '../../../core/db/count-rows';
import type { Row } from '../../../core/db/tables';
import type { Tx } from '../../../core/db/transact';
import { publishImport } from '../../catalog';
import type { Progress } from '../import-run';
import type { PlannedRow } from '../planning/planned-row';
import { addHiddenSarees, removeHiddenSarees, takenTag } from './add-sarees';
import { changeSarees } from './change-sarees';

// Removing a saree has the database look for orders of it.
const undoRows = 20;

const rowsOfStep = (tx: Tx, importId: string, step: 'adding' | 'changing') =>
  tx.selectFrom('import_rows').where('importId', '=', importId).where('step', '=', step);

async function nextRows(
  tx: Tx,
  { id, throughRow, done }: Row<'imports'>,
  step: 'adding' | 'changing',
  batchRows: number,
) {
  const stored = await rowsOfStep(tx, id, step)
    .select('planned')
    .where('row', '>', throughRow)
    .orderBy('row')
    .limit(batchRows)
    .execute();
  const rows = stored.map(({ planned }) => JSON.parse(planned) as PlannedRow);
  return { rows, progress: { done: done + rows.length, throughRow: rows.at(-1)?.row } };
}

/** Does the next piece of an import that is being written, and answers where that leaves it. */
export async function writeBatch(tx: Tx, record: Row<'imports'>, batchRows: number): Promise<Progress> {
  const reason = `Import of ${record.fileName}`;
  if (record.status === 'undoing') {
    const removed = await removeHiddenSarees(tx, undoRows);
    return removed > 0 ? { done: record.done + removed } : { status: 'failed' };
  }

  if (record.status === 'adding') {
    const { rows, progress } = await nextRows(tx, record, 'adding', batchRows);
    if (rows.length === 0) {
      await publishImport(tx);
      return {
        status: 'changing',
        done: 0,
        throughRow: 0,
        total: await countRows(rowsOfStep(tx, record.id, 'changing')),
      };
    }
    const sku = await takenTag(
      tx,
      rows.flatMap(({ saree }) => saree?.sku ?? []),
    );
    if (sku)
      return {
        status: 'undoing',
        done: 0,
        total: record.done,
        problem: td('imports.problems.tagTaken', { sku }),
      };
    await addHiddenSarees(tx, rows, reason);
    return progress;
  }

  const { rows, progress } = await nextRows(tx, record, 'changing', batchRows);
  if (rows.length > 0) {
    await changeSarees(
      tx,
      rows.flatMap(({ change }) => change ?? []),
      reason,
    );
    tx.changed('sarees', 'everyone');
    tx.changed('categories', 'everyone');
    return progress;
  }
  return { status: 'done' };
}
