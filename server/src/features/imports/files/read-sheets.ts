import { importLimits } from '@home-saree/domain/rules/imports';
import { td } from '@home-saree/domain/text/desk';
import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import pLimit from 'p-limit';
import { Refusal } from '../../../core/refusal';

/** A row of a file that has something in it. */
export interface Line {
  row: number;
  cells: string[];
}

export interface Sheet {
  name: string;
  /** Each is a JSON list of lines. */
  parts: string[];
  count: number;
  /** Whether "1150,50" can be an amount, as it is where commas do not part the cells. */
  decimalComma: boolean;
}

type FileProblem =
  | 'empty'
  | 'notASheet'
  | 'oldExcel'
  | 'damaged'
  | 'openQuote'
  | 'tooManyRows'
  | 'tooManyColumns'
  | 'tooLarge';

export function declined(problem: FileProblem, values?: { row: number }): Refusal {
  const { rows, columns, fileBytes, unpackedBytes } = importLimits;
  const limits = {
    rows: rows.toLocaleString('en-IN'),
    columns,
    megabytes: fileBytes / 2 ** 20,
    unpacked: unpackedBytes / 2 ** 20,
  };
  return new Refusal('file_unreadable', {
    problem: td(`imports.problems.${problem}`, { ...limits, ...values }),
  });
}

// A large file takes several hundred megabytes while it is open.
const oneAtATime = pLimit(1);

/** A CSV file's one sheet, or a workbook's several. What kind it is goes by content, not by name. */
export function readSheets(file: Uint8Array): Promise<Sheet[]> {
  return oneAtATime(async () => {
    const worker = new Worker(new URL('./sheet-worker.js', import.meta.url), {
      workerData: { file, limits: importLimits },
      resourceLimits: { maxOldGenerationSizeMb: 2_048 },
    });
    const [answer] = (await once(worker, 'message').catch((error: NodeJS.ErrnoException) => {
      throw error.code === 'ERR_WORKER_OUT_OF_MEMORY' ? declined('tooLarge') : error;
    })) as [{ sheets: Sheet[] } | { problem: FileProblem; values?: { row: number } }];
    void worker.terminate();
    if ('problem' in answer) throw declined(answer.problem, answer.values);
    return answer.sheets;
  });
}

export const linesOf = (part: string) => JSON.parse(part) as Line[];
