import { all, is, sum } from './basics';
import { holdsSuitcase, releasePiece } from './pieces';
import { hasPlace } from './places';
import { awaitsMoney, isUnpaid, newRecord } from './records';

export const isBeforeTrip = is('confirmed', 'assigned');
export const isFinished = is('awaiting_balance', 'completed');
export const keptOf = (visit) => all(visit.pieces).filter((piece) => piece.kept);
export const netOf = (piece) => piece.pricePaise - piece.discountPaise;
const balanceOf = (visit) => Math.max(0, sum(keptOf(visit), netOf) - visit.depositPaise);
export const dueOf = (visit) => balanceOf(visit) - visit.balancePaidPaise - visit.writtenOffPaise;

export const hasDebt = (ledger, userId) =>
  all(ledger.visits).some((visit) => visit.userId === userId && visit.status === 'awaiting_balance');

export const isTravelling = (ledger, id) =>
  all(ledger.visits).some((visit) => visit.stylistId === id && visit.status === 'on_the_way');

export function addVisit(ledger, asked) {
  return (ledger.visits[asked.id] = {
    ...newRecord(ledger, asked),
    kind: 'visit',
    status: 'awaiting_deposit',
    rescheduleCount: 0,
    stylistId: null,
    pieces: {},
    // Who has the suitcase, who has ever set out with it, and how many pieces have left it.
    carrierId: null,
    travellers: [],
    released: 0,
    depositPaise: ledger.charges.depositPaise,
    balancePaidPaise: 0,
    writtenOffPaise: 0,
    isForfeit: false,
  });
}

export const depositCanBePaid = (ledger, visit) =>
  awaitsMoney(ledger, visit) && hasPlace(ledger.slots[visit.slotId]);

/** Says whether the money counts. */
export function payDeposit(ledger, visit): boolean {
  if (isUnpaid(visit) && !awaitsMoney(ledger, visit)) visit.status = 'cancelled';
  if (!depositCanBePaid(ledger, visit)) return false;
  ledger.slots[visit.slotId].booked++;
  visit.status = 'confirmed';
  return true;
}

/** Says whether the money counts. */
export function payBalance(_ledger, visit, paise): boolean {
  if (paise > dueOf(visit)) return false;
  visit.balancePaidPaise += paise;
  rebill(visit);
  return true;
}

/** Whatever was paid beyond the bill as it now stands goes back. */
export function rebill(visit): void {
  const excess = Math.max(0, -dueOf(visit));
  visit.balancePaidPaise -= excess;
  visit.owedBackPaise += excess;
  visit.status = dueOf(visit) > 0 ? 'awaiting_balance' : 'completed';
}

/** Pieces that stay keep the price at which they were packed. */
export function fillSuitcase(ledger, visit, sareeIds): void {
  const before = visit.pieces;
  visit.pieces = {};
  for (const sareeId of new Set(sareeIds)) {
    const saree = ledger.sarees[sareeId];
    if (!before[sareeId]) saree.stock--;
    visit.pieces[sareeId] = before[sareeId] ?? {
      sareeId,
      born: saree.born,
      pricePaise: saree.pricePaise,
      kept: false,
      returned: false,
      discountPaise: 0,
      writtenOffPaise: 0,
    };
  }
  for (const sareeId in before) if (!visit.pieces[sareeId]) releasePiece(ledger, visit, sareeId);
  visit.carrierId = null;
}

export function finishVisit(ledger, visit, keptIds): void {
  for (const piece of all(visit.pieces)) {
    piece.kept = keptIds.includes(piece.sareeId);
    if (!piece.kept) releasePiece(ledger, visit, piece.sareeId);
  }
  rebill(visit);
}

export function movePlace(ledger, visit, slotId): void {
  ledger.slots[visit.slotId].booked--;
  ledger.slots[slotId].booked++;
  visit.slotId = slotId;
}

export function cancelVisit(ledger, visit, { isForfeit = false } = {}): void {
  if (!isUnpaid(visit)) {
    ledger.slots[visit.slotId].booked--;
    fillSuitcase(ledger, visit, []);
    visit.isForfeit = isForfeit;
    if (!isForfeit) visit.owedBackPaise += visit.depositPaise;
  }
  visit.status = 'cancelled';
}

export function wouldClash(ledger, visit, stylistId, slotId): boolean {
  const { startsAt, endsAt } = ledger.slots[slotId];
  return all(ledger.visits)
    .filter((other) => other.id !== visit.id && other.stylistId === stylistId && holdsSuitcase(other))
    .some(({ slotId }) => ledger.slots[slotId].startsAt < endsAt && ledger.slots[slotId].endsAt > startsAt);
}
