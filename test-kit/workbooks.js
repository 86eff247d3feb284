// XLSX files of hundreds of megabytes, made in milliseconds: a piece that repeats is compressed only once.
import { constants, crc32, deflateRawSync } from 'node:zlib';

const sheetPath = 'xl/worksheets/sheet1.xml';
const relations = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
const frame = {
  'xl/workbook.xml': `<workbook xmlns:r="${relations}"><sheets><sheet name="Stock" sheetId="1" r:id="a"/></sheets></workbook>`,
  'xl/_rels/workbook.xml.rels': `<Relationships><Relationship Id="a" Type="${relations}/worksheet" Target="worksheets/sheet1.xml"/></Relationships>`,
};
const [opening, closing] = ['<worksheet><sheetData>', '</sheetData></worksheet>'];
/** What a workbook holds besides its rows, unpacked. */
export const frameBytes = [...Object.values(frame), opening, closing].join('').length;

const words = (...values) => Buffer.from(Uint32Array.from(values).buffer);

function entry(name, pieces, statesSizes) {
  const packed = new Map();
  let [sum, size] = [0, 0];
  for (const piece of pieces) {
    if (!packed.has(piece)) packed.set(piece, deflateRawSync(piece, { finishFlush: constants.Z_FULL_FLUSH }));
    sum = crc32(piece, sum);
    size += Buffer.byteLength(piece);
  }
  const data = Buffer.concat([...pieces.map((piece) => packed.get(piece)), deflateRawSync('')]);
  const sizes = words(sum, data.length, size);
  const start = Buffer.from(`504b03041400${statesSizes ? '00' : '08'}00080000000000`, 'hex');
  const header = [start, statesSizes ? sizes : words(0, 0, 0), words(name.length), Buffer.from(name)];
  return Buffer.concat([...header, data, ...(statesSizes ? [] : [words(0x08074b50), sizes])]);
}

/** A workbook whose sheet is these pieces of XML. One that was streamed gives its sizes only after its data. */
export function workbookOf(pieces, { isStreamed = false } = {}) {
  return Buffer.concat([
    ...Object.entries(frame).map(([name, xml]) => entry(name, [xml], true)),
    entry(sheetPath, [opening, ...pieces, closing], !isStreamed),
    // Readers that go from front to back need no directory, only its end.
    words(0x06054b50, 0, 0, 0, 0),
    Buffer.alloc(2),
  ]);
}

export function rowXml(row, cells) {
  const letters = (column) =>
    column < 0 ? '' : letters(Math.floor(column / 26) - 1) + String.fromCharCode(65 + (column % 26));
  const cellXml = (value, column) =>
    typeof value === 'number'
      ? `<c r="${letters(column)}${row}"><v>${value}</v></c>`
      : `<c r="${letters(column)}${row}" t="inlineStr"><is><t>${value}</t></is></c>`;
  return `<row r="${row}">${cells.map(cellXml).join('')}</row>`;
}
