import { td } from '@home-saree/domain/text/desk';
import { batchesOf } from '../../../core/batches-of';
import { writeWorkbook } from '../../../core/workbook/write-workbook';
import { eachPaced } from '../pace';

export type SheetFormat = 'csv' | 'xlsx';
export type SheetRow = (string | number)[];

const csvOptions = { record_delimiter: 'windows', quoted_match: /[\n\r;\t]/ };

export async function writeSheet(format: SheetFormat, rows: SheetRow[]): Promise<Uint8Array<ArrayBuffer>> {
  if (format === 'xlsx') return writeWorkbook([{ name: td('imports.sheetName'), rows }]);
  const { stringify } = await import('csv-stringify/sync');
  // Without the byte-order mark, Excel misreads Tamil and ₹.
  const parts = [Buffer.from('\ufeff')];
  await eachPaced(batchesOf(rows, 200), (some) => parts.push(Buffer.from(stringify(some, csvOptions))));
  return Buffer.concat(parts);
}
