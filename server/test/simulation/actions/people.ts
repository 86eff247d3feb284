import { all, hasRole, operatorOf, recordsOf } from '../model/basics';
import { isUndone } from '../model/orders';
import { awaitsRefund, isClosed } from '../model/records';
import { isTravelling } from '../model/visits';

const newPhone = (ledger) => String(98_0000_0000 + all(ledger.people).length);

export async function signIn({ ledger, must, codes, tokens }, phone, born) {
  await must('POST /auth/otp', { by: null, body: { phone } });
  const { token, user } = await must('POST /auth/verify', { by: null, body: { phone, code: codes[phone] } });
  tokens[user.id] = token;
  return (ledger.people[user.id] = { id: user.id, born, role: user.role, cashPaise: 0, isGone: false });
}

/** Every other one lives in another state, where the tax is split differently. */
export async function joinAsShopper(world, born) {
  const phone = newPhone(world.ledger);
  const her = await signIn(world, phone, born);
  const [city, pin] = born % 2 ? ['Bengaluru', '560038'] : ['Chennai', '600017'];
  const body = { label: 'Home', recipient: 'Lakshmi Rao', phone, line1: '14, 4th Cross', city, pin };
  her.addressId = (await world.must('POST /addresses', { by: her.id, body })).id;
}

export async function joinAsStylist(world, born) {
  const phone = newPhone(world.ledger);
  await world.must('POST /staff', { body: { phone, name: 'Meena Iyer', role: 'stylist' } });
  await signIn(world, phone, born);
}

const join = (role, wanted, joinAs) => (ledger, dice) =>
  all(ledger.people).filter(hasRole(role)).length < wanted && {
    by: undefined,
    isSolo: true,
    send: (world) => joinAs(world, dice.seed),
  };

function deleteAccount(ledger, dice) {
  // An order that has all come back, and been refunded, is over even if it never reached her.
  const isOver = (record) => isClosed(record) || (record.kind === 'order' && isUndone(record));
  const recordsAt = (at, id) => recordsOf(at).filter(({ userId }) => userId === id);
  const isFree = (at, id) => recordsAt(at, id).every((record) => isOver(record) && !awaitsRefund(record));
  const isNearlyFree = ({ id }) => recordsAt(ledger, id).length > 0 && recordsAt(ledger, id).every(isOver);
  const her = dice.target(all(ledger.people).filter(hasRole('shopper')), isNearlyFree);
  return (
    her && {
      route: 'DELETE /me',
      by: her.id,
      key: undefined,
      allowed: (at) => isFree(at, her.id),
      effect: (at) => (at.people[her.id].isGone = true),
    }
  );
}

/** Her coming visits lose their stylist, and the others pass to the operator. Cash and pieces stay in her name. */
function removeStylist(ledger, dice) {
  const id = dice.pick(all(ledger.people).filter(hasRole('stylist')))?.id;
  if (!id) return undefined;
  const openVisits = (at) => all(at.visits).filter((visit) => visit.stylistId === id && !isClosed(visit));
  return {
    route: 'DELETE /staff/:id',
    id,
    about: dice.pick(openVisits(ledger))?.id,
    effect(at) {
      at.people[id].isGone = true;
      for (const visit of openVisits(at)) {
        const isSecondTrip = visit.status === 'on_the_way' && isTravelling(at, operatorOf(at));
        if (visit.status === 'assigned' || isSecondTrip)
          Object.assign(visit, { status: 'confirmed', stylistId: null });
        else visit.stylistId = operatorOf(at);
      }
    },
  };
}

export const peopleActions = {
  'a shopper joins': { weight: 8, plan: join('shopper', 4, joinAsShopper) },
  'a stylist joins': { weight: 8, plan: join('stylist', 2, joinAsStylist) },
  'delete her account': { weight: 5, plan: deleteAccount },
  'remove a stylist': { weight: 1, plan: removeStylist },
};
