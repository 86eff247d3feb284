import { recordOf, sum } from './basics';
import { orderCanBePaid, orderStands, payOrder } from './orders';
import { holdsSuitcase } from './pieces';
import { depositCanBePaid, dueOf, isFinished, keptOf, netOf, payBalance, payDeposit } from './visits';

/** For each kind of bill: what a new payment may ask for, which may be nothing, and how money is applied. */
export const bills = {
  order: { due: (ledger, order) => (orderCanBePaid(ledger, order) ? order.totalPaise : 0), pay: payOrder },
  booking_deposit: {
    due: (ledger, visit) => (depositCanBePaid(ledger, visit) ? visit.depositPaise : 0),
    pay: payDeposit,
  },
  booking_balance: { due: (_ledger, visit) => dueOf(visit), pay: payBalance },
};

/** Money that fits what is due is applied. Any other must go back. */
export function receive(ledger, { ownerType, ownerId, amountPaise }): void {
  const record = recordOf(ledger, ownerId);
  record.takenPaise += amountPaise;
  if (!bills[ownerType].pay(ledger, record, amountPaise)) record.owedBackPaise += amountPaise;
}

/** The law bars ₹2 lakh or more in cash on one bill. */
export const isLawful = (method, paise, cashSoFarPaise = 0) =>
  method !== 'cash' || cashSoFarPaise + paise < 2_00_000_00;

export function receiveInHand(ledger, payment): void {
  const record = recordOf(ledger, payment.ownerId);
  record.handedInPaise += payment.amountPaise;
  if (payment.method === 'cash') record.cashPaise += payment.amountPaise;
  receive(ledger, payment);
}

/** The price of what she still has from this record, paid or not. */
export function soldPaise(record): number {
  if (record.kind === 'order') return orderStands(record) ? record.totalPaise - record.returnedPaise : 0;
  return sum(keptOf(record), (piece) => (piece.returned ? 0 : netOf(piece)));
}

/** What the shop is entitled to hold. It follows from how the record ended, not from the refunds on the way. */
export function earnedPaise(record): number {
  if (record.kind === 'order') return soldPaise(record);
  if (!isFinished(record)) return holdsSuitcase(record) || record.isForfeit ? record.depositPaise : 0;
  const unspentDeposit = Math.max(0, record.depositPaise - sum(keptOf(record), netOf));
  const writtenOff = sum(keptOf(record), (piece) => (piece.returned ? 0 : piece.writtenOffPaise));
  return soldPaise(record) + unspentDeposit - writtenOff - dueOf(record);
}
