import { parse } from 'csv-parse/sync';
import iconv from 'iconv-lite';
import { chardet } from 'jschardet';
import { Declined } from './declined.js';
import { gatherLines } from './gather-lines.js';

// What spreadsheets and shops in India save. The one accent in a file may be on its last row.
const detection = {
  includeEncodings: ['utf-8', 'utf-16', 'utf-16-le', 'utf-16-be', 'windows-1252'],
  maxBytes: Number.MAX_SAFE_INTEGER,
};
const lenient = { relax_quotes: true, relax_column_count: true, record_delimiter: ['\r\n', '\n', '\r'] };
const startChars = 200_000;
// Excel saves every row that was ever formatted, and this is all that it has.
const spreadsheetRows = 2 ** 20;

/** The delimiter that cuts the most of the first rows to one width. */
function delimiterOf(start) {
  function fit(delimiter) {
    const rows = parse(start, { ...lenient, delimiter, to: 50, skip_records_with_error: true });
    const widths = rows.map((cells) => cells.length).filter((width) => width > 1);
    return Math.max(
      0,
      ...widths.map((width) => widths.filter((other) => other === width).length + width / 1e4),
    );
  }
  return [',', ';', '\t', '|']
    .map((delimiter) => ({ delimiter, fit: fit(delimiter) }))
    .sort((a, b) => b.fit - a.fit)[0].delimiter;
}

export function readCsv(bytes, limits) {
  const text = iconv.decode(bytes, chardet.detect(bytes, detection).encoding ?? 'utf-8');
  if (text.includes('\0')) throw new Declined('notASheet');
  const start = text.slice(0, startChars);
  const delimiter = delimiterOf(start);
  const lines = gatherLines(limits);
  // The parser makes an error, which it never throws, for each row whose width is not the first row's.
  Error.stackTraceLimit = 0;
  try {
    parse(text, {
      ...lenient,
      delimiter,
      // Some programs put a space between the delimiter and the opening quotation mark.
      ltrim: delimiter !== '\t' && start.includes(`${delimiter} "`),
      // Whatever lies past the last allowed column stays in one piece, since millions of cells would take gigabytes.
      ignore_last_delimiters: limits.columns + 1,
      on_record(cells, { records: row }) {
        if (row > spreadsheetRows) throw new Declined('tooManyRows');
        if (cells.length > limits.columns && !/[^\s,;|"]/.test(cells.at(-1))) cells.pop();
        lines.add(row, cells);
      },
    });
  } catch (error) {
    if (error.code === 'CSV_QUOTE_NOT_CLOSED') throw new Declined('openQuote', { row: error.records + 1 });
    throw error.code?.startsWith('CSV_') ? new Declined('notASheet') : error;
  }
  return { name: '', ...lines.finish(), decimalComma: delimiter !== ',' };
}
