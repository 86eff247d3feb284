import { importFields, importLimits } from '@home-saree/domain/rules/imports';
import { indiaDate } from '@home-saree/domain/rules/india-time';
import type { CatalogImport, ImportRow } from '@home-saree/domain/contract';
import { td } from '@home-saree/domain/text/desk';
import { existsSync, readdirSync } from 'node:fs';
import { resolve } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import type { Database } from '../core/db/database';
import { outageOf } from '../core/outage';
import { Refusal } from '../core/refusal';
import { demoClock } from '../demo/demo-clock';
import * as imports from '../features/imports';
import { CommandError } from './command-error';
import { commandTransactor } from './command-transactor';
import { openDataFolder } from './data-folder';
import type { ImportOptions } from './import';
import type { ImportReport } from './import-report';

function chooseColumn({ layout: { headings }, columns }: imports.CatalogFile, choice: string): void {
  const [, name, heading = ''] = /^(\w+)=(.*)$/s.exec(choice) ?? [];
  const field = importFields.find((each) => each.toLowerCase() === name?.toLowerCase());
  if (!field)
    throw new CommandError(
      `Write --column FIELD=HEADING, where FIELD is one of: ${importFields.join(', ')}.`,
    );
  const column = headings.findIndex((each) => each.toLowerCase() === heading.trim().toLowerCase());
  if (heading && column < 0)
    throw new CommandError(`No column is headed “${heading}”. The columns are: ${headings.join(', ')}.`);
  if (heading) columns[field] = column;
  else Reflect.deleteProperty(columns, field);
}

async function shopIn(database: Database): Promise<imports.ImportShop> {
  // A live shop's clock has never been moved, so this is right for both kinds.
  const clock = await demoClock(database.reads);
  return {
    db: database.reads,
    clock,
    transact: commandTransactor(database, clock),
  };
}

async function preview(shop: imports.ImportShop | undefined, file: imports.CatalogFile) {
  const rows: ImportRow[] = [];
  const today = indiaDate(shop?.clock.now() ?? new Date().toISOString());
  const plan = await imports.planImport(file, { db: shop?.db, today, take: (some) => rows.push(...some) });
  return { ...plan, rows: rows.sort((a, b) => a.row - b.row) };
}

/** Waits for an import that is being written, and finishes it if its process has stopped. */
async function finishOthers(shop: imports.ImportShop): Promise<void> {
  if (await imports.isWriting(shop.db)) console.error('Waiting for another import to finish.');
  while (await imports.isWriting(shop.db)) {
    await imports.runImports(shop);
    await setTimeout(250);
  }
}

function progressPrinter() {
  let printedAt = performance.now();
  return ({ status, done, total }: Pick<CatalogImport, 'status' | 'done' | 'total'>) => {
    if (performance.now() - printedAt < 1_000) return;
    printedAt = performance.now();
    console.error(`${td(`imports.statuses.${status}`)}: ${td('imports.progress', { done, total })}`);
  };
}

async function apply(shop: imports.ImportShop, name: string, file: imports.CatalogFile) {
  await finishOthers(shop);
  const id = await imports.importNow(shop, name, file, { onStep: progressPrinter() });
  // After a long stall here, a server will have taken it over.
  await finishOthers(shop);
  const { status, summary, problem } = imports.toImport(await imports.importRecord(shop.db, id));
  const { items: rows } = await imports.listRows(shop.db, id, { limit: importLimits.rows });
  return {
    summary,
    rows,
    problem: status === 'done' ? null : (problem ?? 'A server took over the check. Finish it on the desk.'),
  };
}

export async function runImport(
  fileName: string,
  sheets: Promise<imports.Sheet[]>,
  { data, dryRun, column = [] }: ImportOptions,
): Promise<ImportReport> {
  const hasNoShop = dryRun && (!existsSync(data) || readdirSync(data).length === 0);
  if (hasNoShop)
    console.error(`There is no shop in ${resolve(data)}, so the file is checked against an empty one.`);
  const database = hasNoShop ? undefined : (await openDataFolder(data)).database;
  try {
    const file = imports.catalogFileOf(await sheets);
    for (const choice of column) chooseColumn(file, choice);
    const shop = database && (await shopIn(database));
    return { file, ...(await (shop && !dryRun ? apply(shop, fileName, file) : preview(shop, file))) };
  } catch (error) {
    if (error instanceof Refusal) return { rows: [], summary: null, problem: error.message };
    if (!dryRun && outageOf(error))
      console.error('If it had begun to write, the shop or the next import will finish or undo that.');
    throw error;
  } finally {
    await database?.close();
  }
}
