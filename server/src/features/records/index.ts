export { appendHistory, historyOf } from './history';
export { ownRecord, peopleById, recordOrdering, slotsById, slotTime } from './record-rows';
export { checkUnpaidLimit, expiredRecords } from './unpaid';
