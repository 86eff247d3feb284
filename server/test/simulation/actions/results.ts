// What payers and banks do at the gateway, and the ways in which the shop may or may not get to hear of it.
import { insist } from '../agree';
import { all, day } from '../model/basics';

const postWebhook = (world, body) => world.request({ route: 'POST /payments/webhook', body });

/** The shop must ask the gateway about a payment that a webhook names, or refuse so that it is sent again. */
async function sendWebhook(world, attempt) {
  const wasPaid = attempt.paidPaise > 0;
  const reply = await postWebhook(world, { paymentId: attempt.id });
  insist(
    reply.status !== 200 || !wasPaid || attempt.isTold,
    `The webhook of payment ${attempt.id} was ignored`,
  );
  return reply;
}

const deliveries = {
  once: sendWebhook,
  twice: async (world, attempt) => {
    const replies = await Promise.all([sendWebhook(world, attempt), sendWebhook(world, attempt)]);
    return replies.toSorted((a, b) => b.status - a.status)[0];
  },
  'not at all': () => undefined,
};

const onAttempt = (attempt, move) =>
  attempt && { by: undefined, id: attempt.id, about: attempt.ownerId, needsGateway: true, ...move };

const attemptsOf = ({ gateway }) => all(gateway.attempts).filter(({ startedAt }) => startedAt);

/** One that has failed, or that the shop has given up on, can still succeed for a day. */
const endAttempt = (outcomeOf, fits) => (ledger, dice, world) => {
  const open = attemptsOf(world).filter((each) => !each.paidPaise && ledger.now < each.startedAt + day);
  const attempt = dice.pick(open.filter(fits));
  const delivery = dice.oneOf(['once', 'once', 'once', 'twice', 'not at all', 'not at all']);
  return onAttempt(attempt, {
    note: `webhook sent ${delivery}`,
    send() {
      if (!attempt.paidPaise) Object.assign(attempt, outcomeOf(attempt));
      return deliveries[delivery](world, attempt);
    },
  });
};

const isFresh = (attempt) => !attempt.hasFailed;
const paid = ({ amountPaise }) => ({ paidPaise: amountPaise });

function oldWebhook(_ledger, dice, world) {
  const isNews = dice.chance(0.5);
  const attempt = dice.pick(attemptsOf(world).filter((each) => !isNews || (each.paidPaise && !each.isTold)));
  return onAttempt(attempt, { send: () => sendWebhook(world, attempt) });
}

function askAfterPayment(_ledger, dice, world) {
  const attempt = dice.pick(attemptsOf(world).filter((each) => !each.isTold));
  if (!attempt) return undefined;
  if (attempt.payerId && dice.chance(0.6))
    return onAttempt(attempt, { route: 'GET /payments/:id', by: attempt.payerId, key: undefined });
  return onAttempt(attempt, { route: 'GET /payments/:id/return', key: undefined });
}

function endRefund(_ledger, dice, world) {
  const refund = dice.target(world.gateway.refunds, ({ state }) => state === 'pending');
  if (!refund) return undefined;
  const [state, isLost] = [dice.oneOf(['succeeded', 'succeeded', 'failed']), dice.chance(0.3)];
  return {
    by: undefined,
    id: refund.id,
    about: refund.ownerId,
    needsGateway: true,
    note: `${state}, webhook ${isLost ? 'lost' : 'sent'}`,
    send() {
      if (refund.state === 'pending') refund.state = state;
      return isLost ? undefined : postWebhook(world, { paymentId: refund.paymentId, refundId: refund.id });
    },
  };
}

function goDown(_ledger, dice, { gateway }) {
  const steps = dice.int(1, 12);
  return {
    by: undefined,
    isSolo: true,
    note: `for ${steps} steps`,
    send: () => void (gateway.downFor = steps + 1),
  };
}

export const resultActions = {
  'a payment succeeds': { weight: 45, plan: endAttempt(paid, isFresh) },
  'a payment fails': { weight: 10, plan: endAttempt(() => ({ hasFailed: true }), isFresh) },
  'a failed payment succeeds': { weight: 4, plan: endAttempt(paid, (attempt) => attempt.hasFailed) },
  'a wrong amount is paid': {
    weight: 1,
    plan: endAttempt(({ amountPaise }) => ({ paidPaise: amountPaise - 1 }), isFresh),
  },
  'an old webhook arrives': { weight: 6, plan: oldWebhook },
  'the payer asks after her payment': { weight: 6, plan: askAfterPayment },
  'the bank ends a refund': { weight: 8, plan: endRefund },
  'the gateway goes down': { weight: 2, plan: goDown },
};
