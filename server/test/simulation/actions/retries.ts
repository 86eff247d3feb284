// A request that went through is sent again with its idempotency key, soon after or long after.

function retry(ledger, dice, { sent }) {
  const isForSomeoneGone = ({ answer }) => ledger.people[answer?.userId]?.isGone;
  const first = dice.pick(dice.oneOf([sent, sent.slice(-3), sent.filter(isForSomeoneGone)]));
  return first && { ...first, note: `of "${first.name}"`, delay: 0 };
}

function reuseKey(_ledger, dice, { sent }) {
  const first = dice.pick(sent.filter(({ route }) => route === 'POST /sarees/:id/stock'));
  return first && { ...first, body: { ...first.body, delta: first.body.delta + 5 }, isForged: true };
}

export const retryActions = {
  'retry a request': { weight: 25, plan: retry },
  'reuse a key': { weight: 1, plan: reuseKey },
};
