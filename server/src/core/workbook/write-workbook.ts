import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import pLimit from 'p-limit';

/** Text is always stored as text, so one that starts with "=" is never a formula. */
export type Cell = string | number | { rupees: number } | { date: string };

/** The first row holds the headings. */
export interface Sheet {
  name: string;
  rows: Cell[][];
}

const oneAtATime = pLimit(1);

/** On a thread of its own, so that the shop keeps selling meanwhile. */
export function writeWorkbook(sheets: Sheet[]): Promise<Uint8Array<ArrayBuffer>> {
  return oneAtATime(async () => {
    const worker = new Worker(new URL('./workbook-worker.js', import.meta.url), {
      workerData: JSON.stringify(sheets),
    });
    const [bytes] = (await once(worker, 'message')) as [Uint8Array<ArrayBuffer>];
    return bytes;
  });
}
