import { all, hour, is } from '../model/basics';
import { accountForAbsent } from '../model/pieces';
import { leadOf } from '../model/places';
import { fillSuitcase, finishVisit, isBeforeTrip, isTravelling } from '../model/visits';
import { plainStep, reason, staffFor, stepOn, worksOn } from './moves';
import { isOnSale } from './orders';

const isPacked = (visit) => all(visit.pieces).length > 0;
const idsOf = (pieces) => pieces.map((piece) => piece.sareeId ?? piece.id);

function pack(ledger, dice) {
  const wantsEmpty = dice.chance(0.8);
  const visit = dice.target(
    ledger.visits,
    (visit) => isBeforeTrip(visit) && !(wantsEmpty && isPacked(visit)),
  );
  if (!visit) return undefined;
  const chosen = idsOf(dice.targets(ledger.sarees, 4, isOnSale));
  const body = dice.chance(0.5)
    ? { sareeIds: chosen }
    : { add: chosen, remove: idsOf(dice.some(all(visit.pieces), 2)) };
  const contents = ({ pieces }) =>
    body.sareeIds ?? [...Object.keys(pieces), ...chosen].filter((id) => !body.remove.includes(id));
  return stepOn(visit, 'pack', {
    body,
    allowed: (visit, at) =>
      isBeforeTrip(visit) &&
      new Set(contents(visit)).size <= 10 &&
      contents(visit).every((id) => visit.pieces[id] || isOnSale(at.sarees[id])),
    // Whoever packs a recalled suitcase has it in hand.
    effect: (visit, at) => fillSuitcase(at, Object.assign(visit, { carrierId: null }), contents(visit)),
  });
}

function issueChallan(ledger, dice) {
  const isReady = (visit) => isBeforeTrip(visit) && isPacked(visit);
  return stepOn(dice.target(ledger.visits, isReady), 'challan', { allowed: isReady });
}

function startTrip(ledger, dice) {
  const isReady = (visit) => visit.status === 'assigned' && isPacked(visit);
  const isRash = dice.chance(0.25);
  const visit = dice.target(
    ledger.visits,
    (visit) =>
      isReady(visit) &&
      leadOf(ledger, visit) <= 6 * hour &&
      (isRash || !isTravelling(ledger, visit.stylistId)),
  );
  if (!visit) return undefined;
  const by = visit.stylistId ?? staffFor(ledger, dice, visit);
  return stepOn(visit, 'start-trip', {
    by,
    allowed: (visit, at) =>
      isReady(visit) && by === visit.stylistId && leadOf(at, visit) < 6 * hour && !isTravelling(at, by),
    effect(visit, at) {
      Object.assign(visit, { status: 'on_the_way', carrierId: by, travellers: [...visit.travellers, by] });
      for (const sareeId in visit.pieces) accountForAbsent(at, sareeId);
    },
  });
}

function reportPosition(ledger, dice) {
  const visit = dice.target(ledger.visits, is('on_the_way'));
  const by = visit && staffFor(ledger, dice, visit);
  return stepOn(visit, 'position', {
    by,
    body: { lat: 12.97, lng: 77.64 },
    allowed: (visit) => visit.status === 'on_the_way' && by === visit.stylistId,
  });
}

function arrive(ledger, dice) {
  const visit = dice.target(ledger.visits, is('on_the_way'));
  const by = visit && staffFor(ledger, dice, visit);
  return stepOn(visit, 'arrive', {
    by,
    allowed: (visit, at) => visit.status === 'on_the_way' && worksOn(at, by, visit),
    effect: (visit) => (visit.status = 'in_progress'),
  });
}

function finish(ledger, dice) {
  const visit = dice.target(ledger.visits, is('in_progress'));
  if (!visit) return undefined;
  const by = staffFor(ledger, dice, visit);
  const keptSareeIds = dice.chance(0.1)
    ? []
    : idsOf(dice.some(all(dice.chance(0.04) ? ledger.sarees : visit.pieces), 4));
  return stepOn(visit, 'finish', {
    by,
    body: { keptSareeIds },
    allowed: (visit, at) =>
      visit.status === 'in_progress' &&
      worksOn(at, by, visit) &&
      keptSareeIds.every((id) => visit.pieces[id]),
    effect(visit, at, { payPath }) {
      finishVisit(at, visit, keptSareeIds);
      visit.payPath = payPath;
    },
  });
}

const markNoShow = (ledger, dice) =>
  stepOn(dice.target(ledger.visits, is('on_the_way', 'in_progress')), 'no-show', {
    allowed: is('on_the_way', 'in_progress'),
    effect: (visit, at) => finishVisit(at, visit, []),
  });

export const tripActions = {
  'pack a suitcase': { weight: 30, plan: pack },
  'issue a challan': { weight: 2, plan: issueChallan },
  'start a trip': { weight: 40, plan: startTrip },
  'report a position': { weight: 8, plan: reportPosition },
  'recall a trip': plainStep(7, 'visits', 'recall', is('on_the_way'), { status: 'assigned' }, { reason }),
  arrive: { weight: 35, plan: arrive },
  'finish a visit': { weight: 35, plan: finish },
  'mark a no-show': { weight: 3, plan: markNoShow },
};
