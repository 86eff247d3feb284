import type { monthCloseRoutes } from '@home-saree/domain/contract';
import type { Database } from '../../core/db/database';
import type { Handlers } from '../../core/http/handlers';
import { writeWorkbook } from '../../core/workbook/write-workbook';
import { readMonth } from './read-month';
import { sheetsOf } from './sheets';

/** From one snapshot, so that a sale made meanwhile cannot put the sheets out of step. */
export const monthCloseHandlers = (
  database: Pick<Database, 'snapshot'>,
): Handlers<typeof monthCloseRoutes> => ({
  'GET /reports/month': async ({ query: { month } }) => ({
    name: `month-close-${month}.xlsx`,
    bytes: await writeWorkbook(sheetsOf(await database.snapshot((db) => readMonth(db, month)))),
  }),
});
