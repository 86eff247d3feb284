// Turns files into lines of text and back, in a thread of its own: these libraries work for seconds without a pause.
// Plain JavaScript, because a worker must start from the sources too. Its messages are typed in sheet-files.ts.
import { parentPort, workerData } from 'node:worker_threads';

const { job, limits } = workerData;
const partChars = 200_000;

class Declined extends Error {
  constructor(problem, values) {
    super(problem);
    this.answer = { problem, values };
  }
}

async function readCsv(bytes) {
  const [{ detect }, { default: iconv }, { parse }] = await Promise.all([
    import('chardet'),
    import('iconv-lite'),
    import('csv-parse/sync'),
  ]);
  const text = iconv.decode(bytes, detect(bytes));
  if (text.includes('\0')) throw new Declined('notASheet');
  const options = { relax_quotes: true, relax_column_count: true, record_delimiter: ['\r\n', '\n', '\r'] };

  /** How many of the first rows a delimiter cuts to one width. */
  function fit(delimiter) {
    const start = parse(text.slice(0, 200_000), {
      ...options,
      delimiter,
      to: 50,
      skip_records_with_error: true,
    });
    const widths = start.map((cells) => cells.length).filter((width) => width > 1);
    return Math.max(
      0,
      ...widths.map((width) => widths.filter((other) => other === width).length + width / 1e4),
    );
  }
  const [{ delimiter }] = [',', ';', '\t', '|']
    .map((delimiter) => ({ delimiter, fit: fit(delimiter) }))
    .sort((a, b) => b.fit - a.fit);

  const read = (more) => parse(text, { ...options, delimiter, to: 2 * limits.rows, ...more });
  try {
    // Some programs put a space between the delimiter and the opening quotation mark.
    const rows = read({ ltrim: text.slice(0, 200_000).includes(`${delimiter} "`) && delimiter !== '\t' });
    if (rows.length === 2 * limits.rows) throw new Declined('tooManyRows');
    return [{ name: '', rows, decimalComma: delimiter !== ',' }];
  } catch (error) {
    if (error.code === 'CSV_QUOTE_NOT_CLOSED') throw new Declined('openQuote', { row: error.records + 1 });
    throw error.code?.startsWith('CSV_') ? new Declined('notASheet') : error;
  }
}

/** Counts what really comes out, since an archive may understate its sizes. */
async function refuseIfHuge(bytes) {
  const { Unzip, UnzipInflate } = await import('fflate');
  let [stated, unpacked] = [0, 0];
  const archive = new Unzip((file) => {
    stated += file.originalSize ?? 0;
    file.ondata = (_error, data) => (unpacked += data?.length ?? 0);
    file.start();
  });
  archive.register(UnzipInflate);
  for (let start = 0; start < bytes.length; start += 16_384) {
    archive.push(bytes.subarray(start, start + 16_384));
    if (Math.max(stated, unpacked) > limits.unpackedBytes) throw new Declined('tooLarge');
  }
}

function cellText(value) {
  if (value instanceof Date) return value.toJSON()?.slice(0, 10) ?? '';
  // Excel keeps 15 digits, and stores 1150.1 as 1150.0999999999999.
  return typeof value === 'number'
    ? String(Number(value.toPrecision(15)))
    : String(value ?? '').replaceAll('\0', '');
}

async function readXlsx(bytes) {
  const { default: readWorkbook } = await import('read-excel-file/node');
  try {
    await refuseIfHuge(bytes);
    const sheets = await readWorkbook(bytes);
    return sheets.map(({ sheet, data }) => ({
      name: sheet,
      rows: data.map((cells) => cells.map(cellText)),
      decimalComma: false,
    }));
  } catch (error) {
    throw error instanceof Declined ? error : new Declined('damaged');
  }
}

/** Lines with something in them, as JSON in parts that are each quick to parse and to store. */
function inParts({ rows, ...sheet }) {
  const parts = [];
  let [lines, chars, count] = [[], 0, 0];
  for (const [index, untrimmed] of rows.entries()) {
    const cells = untrimmed.map((cell) => cell.trim());
    if (!cells.some(Boolean)) continue;
    if (cells.findLastIndex(Boolean) >= limits.columns) throw new Declined('tooManyColumns');
    lines.push(JSON.stringify({ row: index + 1, cells: cells.slice(0, limits.columns) }));
    chars += lines.at(-1).length;
    count += 1;
    if (chars > partChars && count >= 100) {
      parts.push(`[${lines}]`);
      [lines, chars] = [[], 0];
    }
  }
  if (lines.length > 0) parts.push(`[${lines}]`);
  return { ...sheet, parts, count };
}

async function read() {
  const bytes = Buffer.from(job.bytes.buffer, job.bytes.byteOffset, job.bytes.length);
  const signature = bytes.toString('hex', 0, 4);
  if (bytes.length === 0) throw new Declined('empty');
  if (signature === 'd0cf11e0') throw new Declined('oldExcel');
  const sheets = signature === '504b0304' ? await readXlsx(bytes) : await readCsv(bytes);
  return sheets.map(inParts);
}

async function write() {
  const rows = job.parts.flatMap((part) => JSON.parse(part));
  if (job.format === 'csv') {
    const { stringify } = await import('csv-stringify/sync');
    // Without the byte-order mark, Excel misreads Tamil and ₹.
    return Buffer.from(
      stringify(rows, { bom: true, record_delimiter: 'windows', quoted_match: /[\n\r;\t]/ }),
    );
  }
  const { default: writeWorkbook } = await import('write-excel-file/node');
  const toCell = (value, isHeading) =>
    typeof value === 'number'
      ? value
      : { value, type: String, format: '@', ...(isHeading && { fontWeight: 'bold' }) };
  const data = rows.map((cells, index) => cells.map((value) => toCell(value, index === 0)));
  return writeWorkbook(data, {
    stickyRowsCount: 1,
    columns: job.widths.map((width) => ({ width })),
  }).toBuffer();
}

try {
  parentPort.postMessage({ result: await (job.bytes ? read() : write()) });
} catch (error) {
  if (!(error instanceof Declined)) throw error;
  parentPort.postMessage(error.answer);
}
