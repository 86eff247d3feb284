import { insist } from '../agree';
import { amountOf, compareRecord } from '../compare';
import { all, hasRole, is, operatorOf, sum } from '../model/basics';
import { addOrder, cancelOrder, isUndone, maySell, totalOf } from '../model/orders';
import { accountForAbsent, takeReturn } from '../model/pieces';
import { chooseSlot, mayChoose } from '../model/places';
import { awaitsMoney, mayStartAnother } from '../model/records';
import { plainStep, reason, stepOn } from './moves';

export const isOnSale = (saree) => saree.active && saree.stock > 0;

/** It may name a saree twice, and may ask for one more than there is. */
export function cartOf(ledger, dice) {
  const lines = dice.targets(ledger.sarees, 2, isOnSale).map(({ id: sareeId, stock }) => ({
    sareeId,
    qty: dice.chance(0.7) ? 1 : dice.int(1, Math.min(3, stock + 1)),
  }));
  return lines.length > 0 && dice.chance(0.06) ? [...lines, lines[0]] : lines;
}

export const totalSeen = (ledger, dice, asked) => totalOf(ledger, asked) + (dice.chance(0.03) ? 1 : 0);

function placeOrder(ledger, dice) {
  const her = dice.pick(all(ledger.people).filter(hasRole('shopper')));
  const asked = { lines: cartOf(ledger, dice), slotId: chooseSlot(ledger, dice, 'delivery', 'shopper') };
  if (!her || !asked.slotId || asked.lines.length === 0) return undefined;
  const body = { ...asked, addressId: her.addressId, expectedTotalPaise: totalSeen(ledger, dice, asked) };
  return {
    route: 'POST /orders',
    by: her.id,
    body,
    allowed: (at) =>
      maySell(at, body) && mayChoose(at, body.slotId, 'delivery', 'shopper') && mayStartAnother(at, her.id),
    effect: (at, reply) =>
      compareRecord(reply, addOrder(at, { ...body, id: reply.id, born: dice.seed, userId: her.id })),
  };
}

function changeSlot(ledger, dice) {
  const order = dice.target(ledger.orders, is('awaiting_payment'));
  const slotId = chooseSlot(ledger, dice, 'delivery', 'shopper');
  if (!order?.userId || !slotId) return undefined;
  return stepOn(order, 'change-slot', {
    by: order.userId,
    body: { slotId },
    allowed: (order, at) => awaitsMoney(at, order) && mayChoose(at, slotId, 'delivery', 'shopper'),
    effect: (order) => (order.slotId = slotId),
  });
}

function cancel(ledger, dice) {
  const isCancellable = is('awaiting_payment', 'paid', 'packed');
  const order = dice.target(ledger.orders, dice.chance(0.7) ? is('paid', 'packed') : isCancellable);
  return stepOn(order, 'cancel', {
    by: (dice.chance(0.6) && order?.userId) || operatorOf(ledger),
    allowed: isCancellable,
    effect: (order, at) => cancelOrder(at, order),
  });
}

const ship = (ledger, dice) =>
  stepOn(dice.target(ledger.orders, is('paid', 'packed')), 'ship', {
    allowed: is('paid', 'packed'),
    effect(order, at) {
      order.status = 'shipped';
      for (const sareeId in order.lines) accountForAbsent(at, sareeId);
    },
  });

const deliver = (ledger, dice) =>
  stepOn(dice.target(ledger.orders, is('shipped')), 'deliver', {
    // One that has all come back closes whenever its refund happens to arrive.
    allowed: (order) => order.status === 'shipped' && (isUndone(order) ? undefined : true),
    effect: (order) => (order.status = 'delivered'),
  });

/** Part of a line refunds its share to the paisa, and the whole line exactly what was paid for it. */
function refundLines(order, ledger, { lines, restock }, paise): void {
  for (const { sareeId, qty } of lines) {
    order.lines[sareeId].returnedQty += qty;
    takeReturn(ledger.sarees[sareeId], qty, restock);
  }
  order.returnedPaise += paise;
  order.owedBackPaise += paise;
  const fairPaise = sum(
    all(order.lines),
    (line) => ((line.pricePaise * line.qty - line.discountPaise) * line.returnedQty) / line.qty,
  );
  const slack = all(order.lines).filter((line) => line.returnedQty % line.qty > 0).length;
  insist(
    Math.abs(order.returnedPaise - fairPaise) <= slack,
    `Returns worth ${fairPaise} refunded ${order.returnedPaise}`,
  );
}

function returnLines(ledger, dice) {
  const hasLeft = is('shipped', 'delivered');
  const order = dice.target(ledger.orders, (order) => hasLeft(order) && !isUndone(order));
  if (!order) return undefined;
  const bought = all(order.lines).map((line) => ({ ...line, born: ledger.sarees[line.sareeId].born }));
  const lines = dice
    .targets(bought, 2, (line) => line.returnedQty < line.qty)
    .map(({ sareeId, qty }) => ({ sareeId, qty: dice.chance(0.7) ? 1 : qty }));
  if (lines.length === 0) return undefined;
  const body = { lines, restock: dice.chance(0.8), reason };
  return stepOn(order, 'return', {
    body,
    allowed: (order) =>
      hasLeft(order) &&
      lines.every(({ sareeId, qty }) => order.lines[sareeId].returnedQty + qty <= order.lines[sareeId].qty),
    effect: (order, at, reply) => refundLines(order, at, body, amountOf(reply.refunds) - order.owedBackPaise),
  });
}

export const orderActions = {
  'place an order': { weight: 16, plan: placeOrder },
  'change an order’s slot': { weight: 4, plan: changeSlot },
  'cancel an order': { weight: 8, plan: cancel },
  'pack an order': plainStep(5, 'orders', 'pack', is('paid'), { status: 'packed' }),
  'ship an order': { weight: 7, plan: ship },
  'deliver an order': { weight: 5, plan: deliver },
  'return order lines': { weight: 9, plan: returnLines },
};
