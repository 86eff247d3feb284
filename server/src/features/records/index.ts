export { appendHistory, historyOf } from './history';
export { listRecords, recordOrdering } from './list-records';
export { ownRecord, peopleById, recordIdsOf, slotsById, slotTime } from './record-rows';
export { checkUnpaidLimit, expiredRecords } from './unpaid';
