// Sends the importer files at and just past its limits, each to a new shop whose heap is capped, and checks that
// the shop answers as it should and then still sells. It takes some minutes. Peak memory is read from Linux's /proc.
// Usage: node scripts/check-import-limits.js [WORDS OF A CASE]
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import supertest from 'supertest';
import { importReaches } from '../test-kit/import-reaches.js';
import { startShop } from '../test-kit/start-shop.js';
import { frameBytes, rowXml, workbookOf } from '../test-kit/workbooks.js';

const megabyte = 2 ** 20;
const [fileBytes, unpackedBytes, rows] = [50 * megabyte, 500 * megabyte, 200_000];
const headings = ['Tag', 'Name', 'Price', 'Description'];
const cellsOf = (serial, description) => [`K-${serial}`, `Red Ikat cotton ${serial}`, 900, description];
const times = (count, make) => Array.from({ length: count }, (_, index) => make(index));

function csv(count, bytes) {
  const description = 'Woven by hand for weddings. '.repeat(bytes ? 8 : 0);
  const text = [headings, ...times(count, (serial) => cellsOf(serial, description))].join('\n');
  return text.padEnd(bytes ?? 0);
}

/** Its size comes from many cells, as a real one's does. */
function xlsx(count, bytes, options) {
  const figures = Array(bytes ? 80 : 0).fill(7);
  const pieces = times(Math.ceil(count / 1_000), (piece) =>
    times(Math.min(1_000, count - piece * 1_000), (index) => {
      const serial = piece * 1_000 + index;
      return rowXml(serial + 2, [...cellsOf(serial, 'Woven'), ...figures]);
    }).join(''),
  );
  pieces.unshift(rowXml(1, [...headings, ...figures.map(() => 'Week')]));
  const length = pieces.reduce((sum, piece) => sum + piece.length, frameBytes);
  return workbookOf([...pieces, ' '.repeat(bytes ? bytes - length : 0)], options);
}

const farCorner = '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>';
/** A file, and how many sarees it gives or what its refusal says. */
const cases = {
  'CSV, 50 MB and 200,000 rows': [() => csv(rows, fileBytes), rows],
  'CSV, a byte more': [() => csv(rows, fileBytes + 1), '50 MB'],
  'CSV, a row more': [() => csv(rows + 1), '2,00,000 rows'],
  'CSV, a million empty rows': [() => csv(1) + '\n,,,'.repeat(1_000_000), 1],
  'CSV, 50 MB of line ends': [() => csv(1).padEnd(fileBytes, '\n'), '2,00,000 rows'],
  'CSV, 50 MB of commas': [() => `${csv(1).padEnd(fileBytes - 1, ',')}x`, '1000 columns'],
  'XLSX, 500 MB and 200,000 rows': [() => xlsx(rows, unpackedBytes), rows],
  'XLSX, a byte more': [() => xlsx(1, unpackedBytes + 1), '500 MB'],
  'XLSX, a byte more, size unstated': [() => xlsx(1, unpackedBytes + 1, { isStreamed: true }), '500 MB'],
  'XLSX, a row more': [() => xlsx(rows + 1), '2,00,000 rows'],
  'XLSX, a cell in the far corner': [() => workbookOf([rowXml(1, headings), farCorner]), 'too large'],
};

async function outcomeOf(shop, content, isApplied) {
  const desk = await shop.operator();
  const reply = await supertest(shop.url)
    .post('/imports')
    .auth(desk.token, { type: 'bearer' })
    .attach('file', Buffer.from(content), 'catalogue');
  const { id, error } = reply.body;
  assert.ok(reply.status < 500);
  if (error) return error.message;
  const { summary } = await importReaches(desk, id, 'ready');
  if (!isApplied) return summary.rows.created;
  await desk.post(`/imports/${id}/apply`);
  return (await importReaches(desk, id, 'done')).summary.rows.created;
}

const heapMegabytes = process.env.HEAP_MB ?? 2_048;
for (const [name, [make, expected]] of Object.entries(cases)) {
  if (!name.includes(process.argv[2] ?? '')) continue;
  const content = make();
  const shop = await startShop({ env: { NODE_OPTIONS: `--max-old-space-size=${heapMegabytes}` } });
  try {
    const started = performance.now();
    // Once a file has been read, its format makes no difference.
    const outcome = await outcomeOf(shop, content, name.startsWith('CSV'));
    const seconds = ((performance.now() - started) / 1_000).toFixed(1);
    assert.ok(outcome === expected || outcome.includes?.(expected), `${name}: ${outcome}`);
    assert.equal((await shop.paidOrder(await shop.shopper())).status, 'paid');
    const [, kilobytes] = /VmHWM:\s*(\d+)/.exec(readFileSync(`/proc/${shop.pid}/status`, 'utf8'));
    const result = typeof outcome === 'number' ? `${outcome} sarees` : 'refused';
    console.log(`${name}: ${result} in ${seconds} s, peak memory ${Math.round(kilobytes / 1_024)} MB`);
  } finally {
    await shop.stop();
  }
}
