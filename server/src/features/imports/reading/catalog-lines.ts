import { linesOf, type Line } from '../files/read-sheets';
import { exampleSaree } from '../files/sheet-columns';
import { eachPaced } from '../pace';
import { leftOut, listingOf, note, type LeftOut } from './listing';
import type { CatalogFile } from './open-file';

const totalRow =
  /^((grand|sub|net)[\s-]*)?totals?\b[\s:]*(\(.*\)|stock|value|amount|qty|sarees|pieces)?[\s:]*$/i;
const isTotal = (cell: string) => cell.length < 100 && totalRow.test(cell);

/** Sets aside the lines that are part of the sheet and not of the catalogue. */
export async function catalogLines({ layout, columns, parts }: CatalogFile) {
  const { headings, headingRow } = layout;
  const below: Line[] = [];
  await eachPaced(parts, (part) =>
    linesOf(part).forEach((line) => line.row > headingRow && below.push(line)),
  );
  // A comma at the end of every row is harmless. One more in a few rows has pushed their cells along.
  const width = Math.max(
    headings.length,
    below.reduce((least, { cells }) => Math.min(least, cells.length), Infinity),
  );

  function whyNot({ cells }: Line) {
    const at = (column: number | undefined) => cells[column ?? -1] ?? '';
    const [name, price] = [columns.name, columns.price ?? columns.regularPrice];
    if ([name, price].every((column) => at(column) === headings[column ?? -1])) return note('headings');
    if (isTotal(at(name) || (cells.find(Boolean) ?? '')) || isTotal(at(columns.sku))) return note('total');
    if (at(columns.sku) === exampleSaree.sku) return note('example');
    return cells.length > width || cells.slice(headings.length).some(Boolean)
      ? note('extraCells')
      : undefined;
  }

  const [lines, skipped]: [Line[], LeftOut[]] = [[], []];
  await eachPaced(below, (line) => {
    const why = whyNot(line);
    if (why) skipped.push(leftOut(listingOf(line, columns), 'skipped', why));
    else lines.push(line);
  });
  return { lines, skipped };
}
