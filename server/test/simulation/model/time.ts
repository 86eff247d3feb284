import { hour, is, recordsOf } from './basics';
import { leadOf } from './places';
import { hasExpired, isUnpaid } from './records';
import { cancelVisit, isBeforeTrip } from './visits';

const isLongPast = (ledger, visit) => leadOf(ledger, visit) <= -24 * hour;
// A trip under way counts, since it may be recalled in the same moment.
const hasNotArrived = is('confirmed', 'assigned', 'on_the_way');

/** The records that the shop's sweeper may end now. */
export const overdueRecords = (ledger) =>
  recordsOf(ledger).filter((record) =>
    isUnpaid(record) ? hasExpired(ledger, record) : hasNotArrived(record) && isLongPast(ledger, record),
  );

/** What time alone does to one record. */
export function lapse(ledger, record): void {
  if (isUnpaid(record) && hasExpired(ledger, record)) record.status = 'cancelled';
  else if (isBeforeTrip(record) && isLongPast(ledger, record)) cancelVisit(ledger, record);
}
