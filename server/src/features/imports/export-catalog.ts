import type { Db } from '../../core/db/database';
import { guardFormula } from './files/formula-guard';
import { exampleSaree, sheetColumns } from './files/sheet-columns';
import { writeSheet, type SheetFormat, type SheetRow } from './files/write-sheet';
import type { SareeFacts } from './reading/read-listing';
import { catalogPages, sareeFacts } from './saree-facts';

const headings = sheetColumns.map(({ heading }) => heading);

const cellsOf = (saree: SareeFacts) =>
  sheetColumns
    .map(({ cell }) => cell(saree))
    .map((value) => (typeof value === 'string' ? guardFormula(value) : value));

export async function exportCatalog(db: Db, format: SheetFormat, today: string) {
  const rows: SheetRow[] = [headings];
  for await (const page of catalogPages(db)) {
    const ids = page.map(({ id }) => id);
    rows.push(...(await sareeFacts(db, ids)).map(cellsOf));
  }
  return { name: `sarees-${today}.${format}`, bytes: await writeSheet(format, rows) };
}

export async function catalogTemplate(format: SheetFormat) {
  const rows = [
    [...headings, 'Photos'],
    [...cellsOf(exampleSaree), 'IMG_0412.jpg, IMG_0413.jpg'],
  ];
  return { name: `saree-template.${format}`, bytes: await writeSheet(format, rows) };
}
