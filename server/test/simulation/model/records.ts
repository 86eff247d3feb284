import { is, minute, recordsOf } from './basics';

/** What orders and visits have in common. */
export const newRecord = (ledger, { id, born, userId = null, slotId = null }) => ({
  id,
  born,
  userId,
  slotId,
  createdAt: ledger.now,
  // All that the shop has been told it received, how much of that must go back, and how much has.
  takenPaise: 0,
  owedBackPaise: 0,
  repaidPaise: 0,
  returnedPaise: 0,
  // Money that passed through the staff's hands. The gateway keeps its own count.
  handedInPaise: 0,
  handedBackPaise: 0,
  cashPaise: 0,
});

export const isUnpaid = is('awaiting_payment', 'awaiting_deposit');
export const isClosed = is('delivered', 'completed', 'cancelled');
export const hasExpired = (ledger, record) => ledger.now >= record.createdAt + 30 * minute;
export const awaitsMoney = (ledger, record) => isUnpaid(record) && !hasExpired(ledger, record);
export const awaitsRefund = (record) => record.owedBackPaise > record.repaidPaise;

export const mayStartAnother = (ledger, userId) =>
  recordsOf(ledger).filter((record) => record.userId === userId && awaitsMoney(ledger, record)).length < 10;
