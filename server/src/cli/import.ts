import { importLimits } from '@home-saree/domain/rules/imports';
import { readFile, stat } from 'node:fs/promises';
import { basename } from 'node:path';
import { declined, readSheets } from '../features/imports/files/read-sheets';
import { CommandError } from './command-error';
import { printJson, printReport } from './import-report';

export interface ImportOptions {
  data: string;
  dryRun?: boolean;
  json?: boolean;
  column?: string[];
}

export async function importFile(path: string, options: ImportOptions): Promise<void> {
  const info = await stat(path);
  if (info.isDirectory()) throw new CommandError(`${path} is a folder. Name a CSV or XLSX file.`);
  const sheets =
    info.size > importLimits.fileBytes
      ? Promise.reject(declined('tooLarge'))
      : readSheets(await readFile(path));
  // The file is read in its own thread while the rest of the program loads. A refusal is met where it is awaited.
  sheets.catch(() => undefined);
  const { runImport } = await import('./run-import');
  const report = await runImport(basename(path), sheets, options);
  if (options.json) printJson(report);
  else printReport(report, Boolean(options.dryRun));
  if (!report.problem) return;
  console.error(`Nothing was imported. ${report.problem}`);
  process.exitCode = 1;
}
