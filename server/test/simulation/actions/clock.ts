import { all, closingTime, hour, minute, recordsOf } from '../model/basics';
import { awaitsRefund, isUnpaid } from '../model/records';
import { overdueRecords } from '../model/time';
import { isBeforeTrip } from '../model/visits';

export const passTime = (instant: number, sweeps: boolean) => ({
  name: 'time passes',
  by: undefined,
  isSolo: true,
  sweeps,
  note: sweeps ? '' : 'with no sweep',
  send(world) {
    world.ledger.now = instant;
    return sweeps ? world.sweep() : undefined;
  },
});

const jump = (instantOf) => (ledger, dice) => {
  const instant = instantOf(ledger, dice);
  return instant > ledger.now && instant < closingTime ? passTime(instant, dice.chance(0.65)) : undefined;
};

/** The next moment of one kind at which a rule changes its answer, or a millisecond to either side. */
function nextDeadline(ledger, dice) {
  const starts = all(ledger.visits)
    .filter(isBeforeTrip)
    .map(({ slotId }) => ledger.slots[slotId].startsAt);
  const cutoffs = starts.map((start) => start - 6 * hour);
  const expiries = recordsOf(ledger)
    .filter(isUnpaid)
    .map(({ createdAt }) => createdAt + 30 * minute);
  const deadlines = dice.oneOf([
    cutoffs,
    cutoffs,
    cutoffs,
    expiries,
    expiries,
    starts.map((start) => start + 24 * hour),
    all(ledger.slots).flatMap(({ startsAt }) => [0, 24, 336].map((hours) => startsAt - hours * hour)),
  ]);
  return Math.min(...deadlines.filter((instant) => instant >= ledger.now)) + dice.int(-1, 1);
}

const sweep = (ledger) => ({
  by: undefined,
  sweeps: true,
  isOnePerRace: true,
  send: (world) => world.sweep(),
  // Each record that it ends doubles the orders in which a race could have gone.
  isSolo: overdueRecords(ledger).length > 3,
  about: overdueRecords(ledger)[0]?.id,
});

/** Nothing runs for over a day, and the gateway still cannot be reached when the shop first comes back. */
function cutOff({ now }, _dice, { gateway }) {
  const isAnyLost = all(gateway.attempts).some((attempt) => attempt.paidPaise && !attempt.isTold);
  if (!isAnyLost || now + 25 * hour >= closingTime) return undefined;
  const { send, ...move } = passTime(now + 25 * hour, true);
  return {
    ...move,
    send(world) {
      gateway.downFor = 1;
      return send(world);
    },
  };
}

function sendRefunds(ledger, dice) {
  const about = dice.pick(recordsOf(ledger).filter(awaitsRefund))?.id;
  return about && { by: undefined, about, send: (world) => world.catchUp() };
}

export const clockActions = {
  'minutes pass': { weight: 8, plan: jump(({ now }, dice) => now + dice.int(1, 10 * minute)) },
  'hours pass': {
    weight: 2,
    plan: jump(({ now }, dice) => now + dice.int(1, dice.oneOf([4, 4, 40]) * hour)),
  },
  'a deadline comes': { weight: 8, plan: jump(nextDeadline) },
  'the shop is cut off for a day': { weight: 1, plan: cutOff },
  'the sweeper runs': { weight: 5, plan: sweep },
  'the outbox sends refunds': { weight: 18, plan: sendRefunds },
};
