import { once } from 'node:events';
import { setImmediate } from 'node:timers/promises';
import { Worker } from 'node:worker_threads';
import pLimit from 'p-limit';
import { batchesOf } from '../batches-of';

/** Text is always stored as text, so one that starts with "=" is never a formula. */
export type Cell = string | number | { rupees: number } | { date: string };

/** The first row holds the headings. */
export interface Sheet {
  name: string;
  rows: Cell[][];
}

const oneAtATime = pLimit(1);
const partRows = 1_000;

/** Text crosses to a thread far quicker than objects do, and in parts it holds up no request. */
async function inParts({ name, rows }: Sheet) {
  const parts: string[] = [];
  for (const part of batchesOf(rows, partRows)) {
    parts.push(JSON.stringify(part));
    await setImmediate();
  }
  return { name, parts };
}

/** On a thread of its own, so that the shop keeps selling meanwhile. */
export function writeWorkbook(sheets: Sheet[]): Promise<Uint8Array<ArrayBuffer>> {
  return oneAtATime(async () => {
    const worker = new Worker(new URL('./workbook-worker.js', import.meta.url), {
      workerData: await Promise.all(sheets.map(inParts)),
    });
    const [bytes] = (await once(worker, 'message')) as [Uint8Array<ArrayBuffer>];
    return bytes;
  });
}
