// Turns a file into lines of text, in a thread of its own: these libraries work for seconds without a pause.
// Plain JavaScript, because a worker must start from the sources too. Its messages are typed in read-sheets.ts.
import { parentPort, workerData } from 'node:worker_threads';
import { Declined } from './worker/declined.js';

async function read({ file, limits }) {
  const bytes = Buffer.from(file.buffer, file.byteOffset, file.length);
  const signature = bytes.toString('hex', 0, 4);
  if (bytes.length === 0) throw new Declined('empty');
  if (signature === 'd0cf11e0') throw new Declined('oldExcel');
  return signature === '504b0304'
    ? (await import('./worker/read-xlsx.js')).readXlsx(bytes, limits)
    : [(await import('./worker/read-csv.js')).readCsv(bytes, limits)];
}

try {
  parentPort.postMessage({ sheets: await read(workerData) });
} catch (error) {
  if (!(error instanceof Declined)) throw error;
  parentPort.postMessage(error.answer);
}
