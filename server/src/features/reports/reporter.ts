import { Tinypool } from 'tinypool';
import type { Database } from '../../core/db/database';
import type { ReportOrder } from './report-worker';
import { makeReport, type Report, type ReportInput, type ReportName } from './reports';

// A thread cannot start TypeScript, so tests that run from the source make their reports in place.
const isBuilt = import.meta.url.endsWith('.js');

/** Makes reports on another thread, with a connection of its own, so that the shop keeps selling meanwhile. */
export function reporter(database: Database) {
  const threads = new Tinypool({
    filename: new URL('report-worker.js', import.meta.url).href,
    minThreads: 0,
    maxThreads: 2,
    idleTimeout: 60_000,
  });
  return {
    make: <Name extends ReportName>(name: Name, input: ReportInput<Name>) =>
      isBuilt
        ? (threads.run({ address: database.address, name, input } satisfies ReportOrder) as Report<Name>)
        : makeReport(database, name, input),
    stop: () => threads.destroy(),
  };
}
