import { all, is, sum } from './basics';

export const newSaree = ({ id, born, sku, name, pricePaise, stock }) => ({
  id,
  born,
  sku,
  name,
  pricePaise,
  stock,
  received: stock,
  writtenOff: 0,
  active: true,
  /** On sale again, though a stylist still has them. Oldest first. */
  out: [],
  /** Found missing after they were promised again. The next pieces to arrive make up for them. */
  lost: 0,
});

export const holdsSuitcase = is('confirmed', 'assigned', 'on_the_way', 'in_progress');
const awaitsShipping = is('paid', 'packed');

export function putOnSale(saree, qty = 1): void {
  const madeGood = Math.min(qty, saree.lost);
  saree.lost -= madeGood;
  saree.writtenOff += madeGood;
  saree.stock += qty - madeGood;
}

/** A piece that leaves a visit is on sale at once, wherever the suitcase is. */
export function releasePiece(ledger, visit, sareeId): void {
  const saree = ledger.sarees[sareeId];
  putOnSale(saree);
  if (visit.carrierId) saree.out.push({ tag: `${visit.id} ${visit.released++}`, stylistId: visit.carrierId });
}

export function takeReturn(saree, qty, restock): void {
  if (restock) putOnSale(saree, qty);
  else saree.writtenOff += qty;
}

export function losePiece(saree): void {
  if (saree.stock === 0) return void saree.lost++;
  saree.stock--;
  saree.writtenOff++;
}

/** The shop cannot part with more pieces than it had, so any beyond that were among the absent ones. */
export function accountForAbsent(ledger, sareeId): void {
  const saree = ledger.sarees[sareeId];
  const countedOn =
    saree.stock +
    sum(all(ledger.orders).filter(awaitsShipping), (order) => order.lines[sareeId]?.qty ?? 0) +
    sum(all(ledger.visits).filter(holdsSuitcase), (visit) =>
      visit.pieces[sareeId] && !visit.carrierId ? 1 : 0,
    );
  while (saree.out.length + saree.lost > countedOn) {
    if (!saree.out.shift()) saree.lost--;
  }
}

/** A file's count may be older than any sale, so it never brings back a piece that has gone. */
export function importCount(ledger, saree, count): void {
  if (count === saree.importedCount) return;
  saree.importedCount = count;
  const change = count <= saree.stock ? count - saree.stock : Math.max(0, count - saree.received);
  saree.received += change;
  if (change > 0) putOnSale(saree, change);
  else saree.stock += change;
  accountForAbsent(ledger, saree.id);
}
