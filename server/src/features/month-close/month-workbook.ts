import type { Database } from '../../core/db/database';
import { writeWorkbook } from '../../core/workbook/write-workbook';
import { readMonth } from './read-month';
import { sheetsOf } from './sheets';

export async function monthWorkbook(database: Database, month: string) {
  return writeWorkbook(sheetsOf(await database.snapshot((db) => readMonth(db, month))));
}
