import { all } from '../model/basics';
import { losePiece } from '../model/pieces';
import { reason } from './moves';

const carries = (ledger, id) =>
  all(ledger.sarees).some(({ out }) => out.some(({ stylistId }) => stylistId === id));

/** Her pieces as the desk lists them, each with the ledger's tag for it. Both keep them oldest first. */
async function piecesWith(world, stylistId) {
  const { pieces } = await world.must('GET /desk/custody');
  return all(world.ledger.sarees).flatMap(({ id: sareeId, out }) => {
    const listed = pieces.filter((piece) => piece.sareeId === sareeId && piece.state === 'out');
    return out
      .map((piece, index) => ({ ...piece, sareeId, id: listed[index]?.id ?? 'not listed' }))
      .filter((piece) => piece.stylistId === stylistId);
  });
}

async function closeDay(ledger, dice, world) {
  const her = dice.target(ledger.people, ({ id, cashPaise }) => cashPaise > 0 || carries(ledger, id));
  if (!her || her.role === 'shopper') return undefined;
  const pieces = (await piecesWith(world, her.id))
    .filter(() => dice.chance(0.8))
    .map((piece) => ({ ...piece, state: dice.oneOf(['back', 'back', 'missing', 'damaged']) }));
  const body = {
    stylistId: her.id,
    pieces: pieces.map(({ id, state }) => ({ id, state })),
    recordedPaise: her.cashPaise + (dice.chance(0.05) ? 1 : 0),
    countedPaise: Math.max(0, her.cashPaise - dice.oneOf([0, 0, 0, 50_00])),
    note: dice.chance(0.8) ? 'Counted twice' : undefined,
  };
  const placeOf = (at, { sareeId, tag }) => at.sarees[sareeId].out.findIndex((piece) => piece.tag === tag);
  return {
    route: 'POST /desk/closings',
    body,
    allowed: (at) =>
      body.recordedPaise === at.people[her.id].cashPaise &&
      (body.countedPaise === body.recordedPaise || Boolean(body.note)) &&
      pieces.every((piece) => piece.state === 'back' || placeOf(at, piece) >= 0),
    effect(at) {
      at.people[her.id].cashPaise = 0;
      for (const piece of pieces.filter((piece) => placeOf(at, piece) >= 0)) {
        at.sarees[piece.sareeId].out.splice(placeOf(at, piece), 1);
        if (piece.state !== 'back') losePiece(at.sarees[piece.sareeId]);
      }
    },
  };
}

/** Cash that she took without signal, and that the shop then refused. It waits for the desk, and moves nothing. */
function reportRefusedStep(ledger, dice) {
  const visit = dice.pick(all(ledger.visits).filter(({ travellers }) => travellers.length > 0));
  if (!visit) return undefined;
  const takenAt = new Date(ledger.now).toISOString();
  return {
    route: 'POST /bookings/:id/refused-steps',
    id: visit.id,
    about: visit.id,
    by: visit.travellers[0],
    body: { kind: 'cash', amountPaise: 500_00, problem: 'Nothing was due', takenAt },
    effect: (at) => at.refusedSteps++,
  };
}

async function settleRefusedStep(ledger, _dice, world) {
  if (ledger.refusedSteps === 0) return undefined;
  const id = (await world.must('GET /desk/custody')).refusedSteps[0]?.id;
  return {
    route: 'POST /desk/refused-steps/:id/settle',
    id,
    body: { note: reason },
    allowed: (at) => !at.settledSteps[id],
    effect(at) {
      at.settledSteps[id] = 1;
      at.refusedSteps--;
    },
  };
}

export const custodyActions = {
  'close a stylist’s day': { weight: 5, plan: closeDay },
  'report a refused step': { weight: 1, plan: reportRefusedStep },
  'settle a refused step': { weight: 2, plan: settleRefusedStep },
};
