import type { ImportColumns } from '@home-saree/domain/contract';
import { importLimits, type ImportSource } from '@home-saree/domain/rules/imports';
import { td } from '@home-saree/domain/text/desk';
import { declined, linesOf, type Sheet } from '../files/read-sheets';
import { recogniseColumns, sourceOf } from './columns';

/** What is known of a file whatever columns are chosen. */
export interface Layout {
  source: ImportSource;
  headingRow: number;
  headings: string[];
  samples: string[];
  /** Rows beneath the headings. */
  rowCount: number;
  decimalComma: boolean;
  warning: string | null;
}

export interface CatalogFile {
  layout: Layout;
  columns: ImportColumns;
  parts: string[];
}

const headingsWithin = 30;
const shortened = (text: string) => [...text.slice(0, 200).replace(/\s+/g, ' ')].slice(0, 80).join('');

/** The headings are the early line with the most known ones: a title or a date may come above them. */
function findHeadings(sheet: Sheet) {
  const lines = linesOf(sheet.parts[0] ?? '[]');
  const candidates = lines.slice(0, headingsWithin).map(({ row, cells }, index) => {
    const headings = cells.map(shortened);
    const known = Object.keys(recogniseColumns(headings)).length;
    const score = known > 1 ? known : Math.min(cells.filter(Boolean).length, 2) / 2;
    return { sheet, row, headings, score, above: index, below: lines.slice(index + 1) };
  });
  return candidates.sort((a, b) => b.score - a.score)[0] ?? [];
}

/** The sheet that is the catalogue, with its columns as far as they are recognised. */
export function catalogFileOf(sheets: Sheet[]): CatalogFile {
  const tables = sheets.flatMap(findHeadings).filter(({ below }) => below.length > 0);
  const [table, ...others] = tables.sort((a, b) => b.score - a.score);
  if (!table) throw declined('empty');
  const { sheet, row, headings, above, below } = table;
  const rowCount = sheet.count - above - 1;
  if (rowCount > importLimits.rows) throw declined('tooManyRows');

  const samples = headings.map((_, column) =>
    shortened(below.find(({ cells }) => cells[column])?.cells[column] ?? ''),
  );
  const unread = others.filter(({ score }) => score > 1).map((other) => `“${other.sheet.name}”`);
  const warning =
    unread.length > 0
      ? td('imports.problems.otherSheets', { sheet: sheet.name, others: unread.join(', ') })
      : null;
  const { decimalComma, parts } = sheet;
  return {
    layout: {
      source: sourceOf(headings),
      headingRow: row,
      headings,
      samples,
      rowCount,
      decimalComma,
      warning,
    },
    columns: recogniseColumns(headings, (column) => samples[column] !== ''),
    parts,
  };
}
