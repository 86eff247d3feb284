export { appendHistory, historyOf } from './history';
export { ownRecord, peopleById, recordIdsOf, recordOrdering, slotsById, slotTime } from './record-rows';
export { checkUnpaidLimit, expiredRecords } from './unpaid';
