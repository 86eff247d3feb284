// Plain JavaScript, so that a thread can start it from the source as well as from the build.
import { parentPort, workerData } from 'node:worker_threads';
import writeExcelFile from 'write-excel-file/node';

function toCell(cell, isHeading) {
  if (typeof cell === 'string')
    return { value: cell, type: String, format: '@', ...(isHeading && { fontWeight: 'bold' }) };
  if (typeof cell === 'number') return cell;
  if (cell.date) return { value: new Date(cell.date), type: Date, format: 'dd-mm-yyyy' };
  return { value: cell.rupees, type: Number, format: '#,##0.00' };
}

const widthOf = (rows, column) =>
  Math.min(48, Math.max(14, ...rows.slice(0, 200).map((row) => 2 + (row[column]?.length ?? 0))));

const sheets = JSON.parse(workerData).map(({ name, rows }) => ({
  sheet: name,
  data: rows.map((row, index) => row.map((cell) => toCell(cell, index === 0))),
  stickyRowsCount: 1,
  columns: rows[0].map((_, column) => ({ width: widthOf(rows, column) })),
}));
parentPort.postMessage(await writeExcelFile(sheets).toBuffer());
