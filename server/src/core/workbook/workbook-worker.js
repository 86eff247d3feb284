// Plain JavaScript, so that a thread can start it from the source as well as from the build.
import { parentPort, workerData } from 'node:worker_threads';
import writeExcelFile from 'write-excel-file/node';

// XML has no place for these, so the library would drop them. A workbook spells any character as _x001B_.
const unwritable = /_(?=x[\dA-Fa-f]{4})|(?![\n\t])[\p{Cc}\p{Noncharacter_Code_Point}\ufffd]/gu;
const spelled = (text) =>
  text.replace(/./gs, (unit) => `_x${unit.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}_`);

// The library looks text up in a plain object, so a cell that says "constructor" would break the whole file.
const escaped = (text) => text.replace(text in Object.prototype ? /^./ : unwritable, spelled);

function toCell(cell, isHeading) {
  if (typeof cell === 'string')
    return { value: escaped(cell), type: String, format: '@', ...(isHeading && { fontWeight: 'bold' }) };
  if (typeof cell === 'number') return cell;
  if (cell.date) return { value: new Date(cell.date), type: Date, format: 'dd-mm-yyyy' };
  return { value: cell.rupees, type: Number, format: '#,##0.00' };
}

const widthOf = (rows, column) =>
  Math.min(48, Math.max(14, ...rows.slice(0, 200).map((row) => 2 + (row[column]?.length ?? 0))));

function toSheet({ name, parts }) {
  const rows = parts.flatMap((part) => JSON.parse(part));
  return {
    sheet: name,
    data: rows.map((row, index) => row.map((cell) => toCell(cell, index === 0))),
    stickyRowsCount: 1,
    columns: rows[0].map((_, column) => ({ width: widthOf(rows, column) })),
  };
}

parentPort.postMessage(await writeExcelFile(workerData.map(toSheet)).toBuffer());
