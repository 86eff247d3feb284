import { agree } from '../agree';
import { is, operatorOf, recordOf } from '../model/basics';
import { bills, isLawful, receiveInHand } from '../model/money';
import { partOf, staffFor } from './moves';

const records = {
  order: ['orders', is('awaiting_payment')],
  booking_deposit: ['visits', is('awaiting_deposit')],
  booking_balance: ['visits', is('awaiting_balance')],
};

/** A bill, and what someone offers toward it: all that is due or, of a balance, often a part. */
function offer(ledger, dice, ownerType) {
  const [table, isOpen] = records[ownerType];
  const mayBeStuck = dice.chance(0.15);
  const record = dice.target(
    ledger[table],
    (each) => isOpen(each) && (mayBeStuck || bills[ownerType].due(ledger, each) > 0),
  );
  if (!record?.userId) return {};
  const dueAt = (at) => bills[ownerType].due(at, recordOf(at, record.id));
  const isPart = dice.chance(ownerType === 'booking_balance' ? 0.7 : 0.03);
  const amountPaise = isPart ? partOf(dice, dueAt(ledger)) : undefined;
  return {
    record,
    body: { ownerType, ownerId: record.id, amountPaise },
    amountAt: (at) => amountPaise ?? dueAt(at),
    fits: (at) =>
      dueAt(at) > 0 &&
      (!isPart || amountPaise === dueAt(at) || (ownerType === 'booking_balance' && amountPaise < dueAt(at))),
  };
}

/** Twenty tries on one record is a limit with a test of its own. */
const hasManyTries = ({ trace }, { id }) =>
  trace.filter(({ moves }) => moves.some((move) => move.opensAttempt && move.about === id)).length >= 6;

/** The gateway learns from the shop what to charge. Which bill that is for, only the payer knows. */
function noteAttempt(world, ledger, id, facts, amountPaise): void {
  const attempt = world.gateway.attempts[id];
  if (!attempt) return;
  agree(`payment ${id} at the gateway`, attempt, { amountPaise });
  Object.assign(attempt, facts, { startedAt: ledger.now });
}

const payOnline = (ownerType) => (ledger, dice, world) => {
  const { record, body, amountAt, fits } = offer(ledger, dice, ownerType);
  if (!record || hasManyTries(world, record)) return undefined;
  const facts = { ownerType, born: dice.seed, payerId: record.userId };
  const method = dice.chance(0.5) ? 'upi' : 'card';
  return {
    route: 'POST /payments',
    by: record.userId,
    about: record.id,
    needsGateway: true,
    opensAttempt: true,
    body: { ...body, method },
    allowed: (at) => fits(at) && amountAt(at) >= 1_00,
    effect: (at, reply) => noteAttempt(world, at, reply.id, facts, amountAt(at)),
  };
};

function payByLink(ledger, dice, world) {
  const { record, amountAt } = offer(ledger, dice, 'booking_balance');
  if (!record?.payPath || hasManyTries(world, record)) return undefined;
  const amountPaise = Math.max(1_00, amountAt(ledger));
  const form = { amount: (amountPaise / 100).toFixed(2), phone: '9845012345', method: 'card' };
  return {
    by: undefined,
    about: record.id,
    note: `${record.id} ${amountPaise}`,
    needsGateway: true,
    opensAttempt: true,
    async send() {
      const { status, location } = await world.request({
        route: `POST ${record.payPath}`,
        headers: { 'content-type': 'application/x-www-form-urlencoded' },
        body: String(new URLSearchParams(form)),
      });
      return { status, body: { id: location?.split('/').at(-1) } };
    },
    allowed: (at) => amountPaise <= bills.booking_balance.due(at, at.visits[record.id]),
    effect: (at, { id }) =>
      noteAttempt(world, at, id, { ownerType: 'booking_balance', born: dice.seed }, amountPaise),
  };
}

const payInHand = (ownerType) => (ledger, dice) => {
  const { record, body, amountAt, fits } = offer(ledger, dice, ownerType);
  if (!record) return undefined;
  const by = record.kind === 'visit' ? staffFor(ledger, dice, record) : operatorOf(ledger);
  const isOperator = by === operatorOf(ledger);
  const method = dice.chance(isOperator ? 0.6 : 0.97) ? 'cash' : 'external';
  const isOnHerVisit = (at) =>
    method === 'cash' && ownerType === 'booking_balance' && by === at.visits[record.id].stylistId;
  return {
    route: 'POST /payments',
    by,
    about: record.id,
    body: { ...body, method, reference: 'Slip 56' },
    allowed: (at) =>
      (isOperator || isOnHerVisit(at)) &&
      fits(at) &&
      isLawful(method, amountAt(at), recordOf(at, record.id).cashPaise),
    effect(at, reply) {
      const amountPaise = amountAt(at);
      agree(`payment ${reply.id}`, reply, { amountPaise, applied: true });
      // Cash that the operator takes for a suitcase that another carried is in the till already.
      if (isOnHerVisit(at) && by === at.visits[record.id].carrierId) at.people[by].cashPaise += amountPaise;
      receiveInHand(at, { ...body, method, amountPaise });
    },
  };
};

export const paymentActions = {
  'start paying an order': { weight: 35, plan: payOnline('order') },
  'start paying a deposit': { weight: 35, plan: payOnline('booking_deposit') },
  'start paying a balance': { weight: 18, plan: payOnline('booking_balance') },
  'start paying by the bill’s link': { weight: 8, plan: payByLink },
  'take money for an order': { weight: 2, plan: payInHand('order') },
  'take money for a deposit': { weight: 2, plan: payInHand('booking_deposit') },
  'take money for a balance': { weight: 14, plan: payInHand('booking_balance') },
};
