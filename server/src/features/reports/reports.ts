import type { Instant } from '@home-saree/domain/rules/india-time';
import type { Database } from '../../core/db/database';
import { overview } from '../desk';
import { monthWorkbook } from '../month-close';

/** Each reads one snapshot, so that a sale made meanwhile cannot put its figures out of step. */
const reports = {
  month: monthWorkbook,
  overview: (database: Database, { days, now }: { days: number; now: Instant }) =>
    database.snapshot((db) => overview(db, days, now)),
};

type Reports = typeof reports;
export type ReportName = keyof Reports;
export type ReportInput<Name extends ReportName> = Parameters<Reports[Name]>[1];
export type Report<Name extends ReportName> = ReturnType<Reports[Name]>;

export const makeReport = <Name extends ReportName>(
  database: Database,
  name: Name,
  input: ReportInput<Name>,
) => reports[name](database, input as never) as Report<Name>;
