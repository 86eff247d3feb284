import { compareRecord } from '../compare';
import { all, checkShares, hasRole } from '../model/basics';
import { isLawful, receiveInHand } from '../model/money';
import { addOrder, maySell, priced, subtotalOf } from '../model/orders';
import { accountForAbsent } from '../model/pieces';
import { chooseSlot, mayChoose } from '../model/places';
import { addVisit, hasDebt, payDeposit } from '../model/visits';
import { cartOf, totalSeen } from './orders';

const isShopper = hasRole('shopper');

function recordSale(ledger, sale, reply): void {
  const order = addOrder(ledger, sale);
  const lines = all(order.lines);
  for (const line of lines)
    line.discountPaise = reply.lines.find(({ sareeId }) => sareeId === line.sareeId)?.discountPaise;
  checkShares(
    'A discount',
    sale.discountPaise,
    lines.map((line) => line.pricePaise * line.qty),
    lines.map((line) => line.discountPaise),
  );
  receiveInHand(ledger, {
    ownerType: 'order',
    ownerId: order.id,
    amountPaise: order.totalPaise,
    method: sale.method,
  });
  if (sale.channel === 'counter') for (const { sareeId } of lines) accountForAbsent(ledger, sareeId);
  compareRecord(reply, order);
}

const sell = (channel) => (ledger, dice) => {
  const her = dice.target(ledger.people, isShopper);
  const lines = cartOf(ledger, dice);
  const slotId = channel === 'phone' ? chooseSlot(ledger, dice, 'delivery', 'staff') : undefined;
  if (!her?.addressId || lines.length === 0 || (channel === 'phone' && !slotId)) return undefined;
  const discountPaise = dice.chance(0.5) ? 0 : dice.int(1, subtotalOf(priced(ledger, lines)));
  const body = {
    channel,
    lines,
    discountPaise,
    method: dice.oneOf(['cash', 'external']),
    reference: 'Slip 12',
    ...(slotId
      ? { slotId, addressId: her.addressId, userId: her.id }
      : dice.chance(0.5) && { userId: her.id }),
    expectedTotalPaise: totalSeen(ledger, dice, { lines, slotId, discountPaise }),
  };
  return {
    route: 'POST /desk/sales',
    body,
    allowed: (at) =>
      maySell(at, body) &&
      discountPaise <= subtotalOf(priced(at, lines)) - 1_00 &&
      isLawful(body.method, body.expectedTotalPaise) &&
      (!body.userId || isShopper(at.people[her.id])) &&
      (!slotId || mayChoose(at, slotId, 'delivery', 'staff')),
    effect: (at, reply) => recordSale(at, { ...body, id: reply.id, born: dice.seed }, reply),
  };
};

function bookForCaller(ledger, dice) {
  const her = dice.target(ledger.people, (person) => isShopper(person) && !hasDebt(ledger, person.id));
  const slotId = chooseSlot(ledger, dice, 'visit', 'staff');
  if (!her?.addressId || !slotId) return undefined;
  const method = dice.oneOf(['cash', 'cash', 'external', 'waived']);
  const body = { userId: her.id, addressId: her.addressId, slotId, method, reference: 'Slip 34' };
  return {
    route: 'POST /desk/bookings',
    body,
    allowed: (at) =>
      isShopper(at.people[her.id]) && !hasDebt(at, her.id) && mayChoose(at, slotId, 'visit', 'staff'),
    effect(at, reply) {
      const visit = addVisit(at, { ...body, id: reply.id, born: dice.seed });
      const payment = {
        ownerType: 'booking_deposit',
        ownerId: visit.id,
        amountPaise: visit.depositPaise,
        method,
      };
      if (method === 'waived') payDeposit(at, Object.assign(visit, { depositPaise: 0 }));
      else receiveInHand(at, payment);
      compareRecord(reply, visit);
    },
  };
}

export const counterActions = {
  'sell at the counter': { weight: 5, plan: sell('counter') },
  'sell by phone': { weight: 5, plan: sell('phone') },
  'book for a caller': { weight: 28, plan: bookForCaller },
};
