import { all, checkShares, is, operatorOf, sum } from '../model/basics';
import { releasePiece, takeReturn } from '../model/pieces';
import { dueOf, keptOf, netOf, rebill } from '../model/visits';
import { partOf, reason, staffFor, stepOn, worksOn } from './moves';

const isOwing = is('awaiting_balance');

/** Takes from the reply how an amount was spread over the kept pieces, and checks that it was fair. */
function spread(visit, field, paise, reply): void {
  const kept = keptOf(visit);
  const shares = kept.map(
    (piece) => reply.pieces.find(({ sareeId }) => sareeId === piece.sareeId)?.[field] - piece[field],
  );
  checkShares(field, paise, kept.map(netOf), shares);
  for (const [index, piece] of kept.entries()) piece[field] += shares[index];
}

function takeBack(ledger, dice) {
  const visit = dice.target(ledger.visits, isOwing);
  const sareeId = visit && dice.target(visit.pieces, (piece) => piece.kept)?.sareeId;
  if (!sareeId) return undefined;
  const by = staffFor(ledger, dice, visit);
  return stepOn(visit, 'take-back', {
    by,
    body: { sareeId },
    allowed: (visit, at) => isOwing(visit) && worksOn(at, by, visit) && visit.pieces[sareeId].kept,
    effect(visit, at) {
      Object.assign(visit.pieces[sareeId], { kept: false, discountPaise: 0 });
      releasePiece(at, visit, sareeId);
      rebill(visit);
    },
  });
}

function discount(ledger, dice) {
  const visit = dice.target(ledger.visits, isOwing);
  if (!visit) return undefined;
  const by = staffFor(ledger, dice, visit);
  const mostFor = (visit, at) => {
    const leftOfCap = at.charges.discountCapPaise - sum(keptOf(visit), (piece) => piece.discountPaise);
    return by === operatorOf(at) ? dueOf(visit) : Math.min(dueOf(visit), leftOfCap);
  };
  const amountPaise = partOf(dice, mostFor(visit, ledger));
  return stepOn(visit, 'discount', {
    by,
    body: { amountPaise, reason },
    allowed: (visit, at) => isOwing(visit) && worksOn(at, by, visit) && amountPaise <= mostFor(visit, at),
    effect(visit, _at, reply) {
      spread(visit, 'discountPaise', amountPaise, reply);
      rebill(visit);
    },
  });
}

const writeOff = (ledger, dice) =>
  stepOn(dice.target(ledger.visits, isOwing), 'write-off', {
    body: { reason },
    allowed: isOwing,
    effect(visit, _at, reply) {
      spread(visit, 'writtenOffPaise', dueOf(visit), reply);
      Object.assign(visit, { status: 'completed', writtenOffPaise: dueOf(visit) });
    },
  });

function returnPieces(ledger, dice) {
  const isHers = (piece) => Boolean(piece?.kept && !piece.returned);
  const visit = dice.target(
    ledger.visits,
    (visit) => visit.status === 'completed' && all(visit.pieces).some(isHers),
  );
  const sareeIds = visit
    ? dice.targets(visit.pieces, 2, (piece) => piece.kept).map((piece) => piece.sareeId)
    : [];
  if (sareeIds.length === 0) return undefined;
  const restock = dice.chance(0.8);
  return stepOn(visit, 'return', {
    body: { sareeIds, restock, reason },
    allowed: (visit) => visit.status === 'completed' && sareeIds.every((id) => isHers(visit.pieces[id])),
    effect(visit, at) {
      for (const piece of sareeIds.map((id) => visit.pieces[id])) {
        piece.returned = true;
        visit.owedBackPaise += netOf(piece) - piece.writtenOffPaise;
        takeReturn(at.sarees[piece.sareeId], 1, restock);
      }
    },
  });
}

export const balanceActions = {
  'take a piece back': { weight: 8, plan: takeBack },
  'give a discount': { weight: 10, plan: discount },
  'write off a balance': { weight: 4, plan: writeOff },
  'return kept pieces': { weight: 10, plan: returnPieces },
};
