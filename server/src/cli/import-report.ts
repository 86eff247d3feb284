import type { ImportRow, ImportSummary } from '@home-saree/domain/contract';
import { importFields, importOutcomes } from '@home-saree/domain/rules/imports';
import { formatRupees } from '@home-saree/domain/rules/money';
import { td } from '@home-saree/domain/text/desk';
import { describeAssumptions, describeRow } from '@home-saree/domain/text/desk/import-rows';
import type { CatalogFile } from '../features/imports';

export interface ImportReport {
  /** Missing if it could not be read. */
  file?: CatalogFile;
  rows: ImportRow[];
  summary: ImportSummary | null;
  /** Why nothing is imported. */
  problem: string | null;
}

export function printJson({ file, rows, problem }: ImportReport): void {
  const sarees = rows.flatMap(({ saree, outcome, changed, assumed, fromText, notes }) =>
    saree && !problem ? { ...saree, outcome, changed, assumed, fromText, notes } : [],
  );
  const row = file?.layout.headingRow ?? 1;
  const problems = [
    ...[problem, file?.layout.warning].flatMap((message) => (message ? { row, message } : [])),
    ...rows
      .filter(({ outcome }) => outcome === 'skipped')
      .map(({ row, notes }) => ({ row, message: notes.join(' ') })),
  ];
  console.log(JSON.stringify({ sarees, problems }, null, 2));
}

function linesOfRow(planned: ImportRow): string[] {
  const { row, outcome, label, saree, notes } = planned;
  const { changes, assumed, fromText } = describeRow(planned);
  const facts = saree
    ? [saree.sku, saree.name, formatRupees(saree.pricePaise), `stock ${saree.stock}`]
    : [label];
  const details = [...changes, ...notes, assumed ?? [], fromText ?? []].flat();
  return [`Row ${row}, ${outcome}: ${facts.join(' · ')}`, ...details.map((detail) => `  ${detail}`)];
}

/** A dry run lists every row that would do something. An import lists those that need a look. */
export function printReport({ file, rows, summary, problem }: ImportReport, isDryRun: boolean): void {
  if (!file || !summary) return;
  const { layout, columns } = file;
  const chosen = importFields.flatMap((field) =>
    field in columns ? `${field}=${layout.headings[columns[field] ?? 0]}` : [],
  );
  const isListed = ({ outcome, notes }: ImportRow) =>
    outcome !== 'joined' && (notes.length > 0 || (isDryRun && outcome !== 'unchanged'));
  const counts = importOutcomes.map((outcome) => `${summary.rows[outcome]} ${outcome}`).join(', ');
  const lines = [
    `${td(`imports.sources.${layout.source}`)}. Columns: ${chosen.join(', ')}`,
    ...rows.filter(isListed).flatMap(linesOfRow),
    layout.warning,
    describeAssumptions(summary),
    !problem &&
      (isDryRun ? `Dry run, so nothing was written. Rows: ${counts}.` : `Imported. Rows: ${counts}.`),
  ];
  // A cell must not be able to move the cursor or recolour the terminal.
  console.log(lines.flatMap((line) => (line ? line.replace(/\p{Cc}/gu, ' ') : [])).join('\n'));
}
