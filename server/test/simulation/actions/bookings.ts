import { compareRecord } from '../compare';
import { all, hasRole, hour, is } from '../model/basics';
import { chooseSlot, leadOf, mayChoose } from '../model/places';
import { awaitsMoney, isUnpaid, mayStartAnother } from '../model/records';
import {
  addVisit,
  cancelVisit,
  fillSuitcase,
  hasDebt,
  isBeforeTrip,
  movePlace,
  wouldClash,
} from '../model/visits';
import { plainStep, stepOn } from './moves';

const isInGoodTime = (ledger, visit) => leadOf(ledger, visit) >= 6 * hour;
const isCancellable = is('awaiting_deposit', 'confirmed', 'assigned');
const isStaff = (person) => person.role !== 'shopper' && !person.isGone;

function book(ledger, dice) {
  const her = dice.target(
    ledger.people,
    (person) => hasRole('shopper')(person) && !hasDebt(ledger, person.id),
  );
  const slotId = chooseSlot(ledger, dice, 'visit', 'shopper');
  if (!her?.addressId || !slotId) return undefined;
  const preferredSareeIds = dice.some(all(ledger.sarees), 2).map(({ id }) => id);
  return {
    route: 'POST /bookings',
    by: her.id,
    body: { addressId: her.addressId, slotId, preferredSareeIds },
    allowed: (at) =>
      !hasDebt(at, her.id) && mayChoose(at, slotId, 'visit', 'shopper') && mayStartAnother(at, her.id),
    effect: (at, reply) =>
      compareRecord(reply, addVisit(at, { id: reply.id, born: dice.seed, userId: her.id, slotId })),
  };
}

function reschedule(ledger, dice) {
  const visit = dice.target(
    ledger.visits,
    (visit) => isCancellable(visit) && leadOf(ledger, visit) > 5 * hour,
  );
  const slotId = chooseSlot(ledger, dice, 'visit', 'shopper');
  if (!slotId || (slotId === visit?.slotId && dice.chance(0.9))) return undefined;
  const mayMove = (visit, at) =>
    isBeforeTrip(visit) && isInGoodTime(at, visit) && visit.rescheduleCount < 2 && slotId !== visit.slotId;
  return stepOn(visit, 'reschedule', {
    by: visit?.userId,
    body: { slotId },
    allowed: (visit, at) =>
      (awaitsMoney(at, visit) || mayMove(visit, at)) && mayChoose(at, slotId, 'visit', 'shopper'),
    effect(visit, at) {
      if (isUnpaid(visit)) return void (visit.slotId = slotId);
      movePlace(at, visit, slotId);
      fillSuitcase(at, visit, []);
      Object.assign(visit, {
        status: 'confirmed',
        stylistId: null,
        rescheduleCount: visit.rescheduleCount + 1,
      });
    },
  });
}

function move(ledger, dice) {
  const visit = dice.target(ledger.visits, isBeforeTrip);
  const body = { slotId: chooseSlot(ledger, dice, 'visit', 'staff'), confirmClash: dice.chance(0.7) };
  if (!body.slotId || (body.slotId === visit?.slotId && dice.chance(0.9))) return undefined;
  return stepOn(visit, 'move', {
    body,
    allowed: (visit, at) =>
      isBeforeTrip(visit) &&
      body.slotId !== visit.slotId &&
      mayChoose(at, body.slotId, 'visit', 'staff') &&
      (body.confirmClash || !visit.stylistId || !wouldClash(at, visit, visit.stylistId, body.slotId)),
    effect: (visit, at) => movePlace(at, visit, body.slotId),
  });
}

function cancelAsShopper(ledger, dice) {
  const visit = dice.target(
    ledger.visits,
    (visit) => isCancellable(visit) && leadOf(ledger, visit) > 4 * hour,
  );
  return stepOn(visit, 'cancel', {
    by: visit?.userId,
    // These count only from an operator.
    body: { byShop: dice.chance(0.2), grantRefund: dice.chance(0.2) },
    allowed: (visit, at) => isUnpaid(visit) || (isBeforeTrip(visit) && isInGoodTime(at, visit)),
    effect: (visit, at) => cancelVisit(at, visit),
  });
}

function cancelAtDesk(ledger, dice) {
  const body = { byShop: dice.chance(0.25), grantRefund: dice.chance(0.25) };
  return stepOn(dice.target(ledger.visits, isCancellable), 'cancel', {
    body,
    allowed: isCancellable,
    effect: (visit, at) =>
      cancelVisit(at, visit, { isForfeit: !body.byShop && !body.grantRefund && !isInGoodTime(at, visit) }),
  });
}

function assign(ledger, dice) {
  const visit = dice.target(ledger.visits, dice.chance(0.85) ? is('confirmed') : isBeforeTrip);
  const body = { stylistId: dice.target(ledger.people, isStaff).id, confirmClash: dice.chance(0.7) };
  const { stylistId, confirmClash } = body;
  return stepOn(visit, 'assign', {
    body,
    allowed: (visit, at) =>
      isBeforeTrip(visit) &&
      isStaff(at.people[stylistId]) &&
      (confirmClash || stylistId === visit.stylistId || !wouldClash(at, visit, stylistId, visit.slotId)),
    effect: (visit) => Object.assign(visit, { status: 'assigned', stylistId }),
  });
}

export const bookingActions = {
  'book a visit': { weight: 12, plan: book },
  'reschedule a visit': { weight: 6, plan: reschedule },
  'move a visit': { weight: 5, plan: move },
  'cancel her own visit': { weight: 3, plan: cancelAsShopper },
  'cancel a visit at the desk': { weight: 3, plan: cancelAtDesk },
  'assign a stylist': { weight: 28, plan: assign },
  'unassign a stylist': plainStep(2, 'visits', 'unassign', is('assigned'), {
    status: 'confirmed',
    stylistId: null,
  }),
};
