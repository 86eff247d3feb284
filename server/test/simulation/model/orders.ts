import { all, is, sum } from './basics';
import { putOnSale } from './pieces';
import { hasPlace } from './places';
import { awaitsMoney, isUnpaid, newRecord } from './records';

/** One line for each saree, at today's price. */
export function priced(ledger, cart) {
  const lines = {};
  for (const { sareeId, qty } of cart) {
    const { pricePaise } = ledger.sarees[sareeId];
    lines[sareeId] ??= { sareeId, pricePaise, qty: 0, discountPaise: 0, returnedQty: 0 };
    lines[sareeId].qty += qty;
  }
  return lines;
}

export const subtotalOf = (lines) => sum(all(lines), (line) => line.pricePaise * line.qty);
const isInStock = (ledger, lines) =>
  all(lines).every((line) => line.qty <= ledger.sarees[line.sareeId].stock);

export function totalOf(ledger, { lines: cart, slotId, discountPaise = 0 }): number {
  const subtotal = subtotalOf(priced(ledger, cart));
  const isFree = !slotId || subtotal >= ledger.charges.freeDeliveryFromPaise;
  return subtotal - discountPaise + (isFree ? 0 : ledger.charges.deliveryFeePaise);
}

export const maySell = (ledger, asked) =>
  asked.lines.every(({ sareeId }) => ledger.sarees[sareeId].active) &&
  isInStock(ledger, priced(ledger, asked.lines)) &&
  asked.expectedTotalPaise === totalOf(ledger, asked);

export function addOrder(ledger, asked) {
  return (ledger.orders[asked.id] = {
    ...newRecord(ledger, asked),
    kind: 'order',
    status: 'awaiting_payment',
    wasSold: false,
    lines: priced(ledger, asked.lines),
    totalPaise: totalOf(ledger, asked),
  });
}

export const orderCanBePaid = (ledger, order) =>
  awaitsMoney(ledger, order) && isInStock(ledger, order.lines) && hasPlace(ledger.slots[order.slotId]);

/** Says whether the money counts. Stock comes first, then the place. */
export function payOrder(ledger, order): boolean {
  if (!isUnpaid(order)) return false;
  if (!awaitsMoney(ledger, order) || !isInStock(ledger, order.lines)) {
    order.status = 'cancelled';
    return false;
  }
  if (order.slotId) {
    if (!hasPlace(ledger.slots[order.slotId])) return false;
    ledger.slots[order.slotId].booked++;
  }
  for (const { sareeId, qty } of all(order.lines)) ledger.sarees[sareeId].stock -= qty;
  Object.assign(order, { status: order.slotId ? 'paid' : 'delivered', wasSold: true });
  return true;
}

export function cancelOrder(ledger, order): void {
  order.status = 'cancelled';
  if (!order.wasSold) return;
  order.owedBackPaise += order.totalPaise;
  ledger.slots[order.slotId].booked--;
  for (const { sareeId, qty } of all(order.lines)) putOnSale(ledger.sarees[sareeId], qty);
}

export const orderStands = is('paid', 'packed', 'shipped', 'delivered');

/** Such an order reads `refunded` once its money has gone back. */
export const isUndone = (order) =>
  order.status === 'cancelled' || all(order.lines).every((line) => line.returnedQty === line.qty);
