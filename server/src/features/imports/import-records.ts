import type {
  CatalogImport,
  ImportColumns,
  ImportRowQuery,
  ImportSummary,
} from '@home-saree/domain/contract';
import { writingStatuses } from '@home-saree/domain/rules/imports';
import type { Db } from '../../core/db/database';
import { paged } from '../../core/db/paged';
import type { Row } from '../../core/db/tables';
import { found } from '../../core/refusal';
import type { PlannedRow } from './planning/planned-row';
import type { Layout } from './reading/open-file';

export function toImport(record: Row<'imports'>): CatalogImport {
  const { source, headings, samples, warning } = JSON.parse(record.layout) as Layout;
  return {
    ...record,
    source,
    warning,
    headings: headings.map((heading, column) => ({ heading, sample: samples[column] ?? '' })),
    columns: JSON.parse(record.columns) as ImportColumns,
    summary: JSON.parse(record.summary ?? 'null') as ImportSummary | null,
  };
}

export const importRecord = async (db: Db, id: string) =>
  found(await db.selectFrom('imports').selectAll().where('id', '=', id).executeTakeFirst());

export async function listRows(db: Db, id: string, { show, ...request }: ImportRowQuery) {
  let rows = db.selectFrom('import_rows').select(['row', 'planned']).where('importId', '=', id);
  if (show === 'assumed') rows = rows.where('outcome', '=', 'created').where('assumes', '=', 1);
  else if (show) rows = rows.where('outcome', '=', show);
  const page = await paged(rows, { by: { row: 'number' }, direction: 'asc' }, request);
  return { ...page, items: page.items.map(({ planned }) => JSON.parse(planned) as PlannedRow) };
}

export const isWriting = async (db: Db) =>
  Boolean(
    await db.selectFrom('imports').select('id').where('status', 'in', writingStatuses).executeTakeFirst(),
  );
