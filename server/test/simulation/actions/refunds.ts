// The shop chooses which payment a refund comes from, so the ledger does not predict these verdicts.
// It counts the money instead: a refund that is paid twice, or never, shows at the end.
import { insist } from '../agree';
import { recordOf, recordsOf } from '../model/basics';
import { awaitsRefund } from '../model/records';

const onRefund = (record, { id }, step) => ({
  route: `POST /refunds/:id/${step}`,
  id,
  about: record.id,
  allowed: () => undefined,
});

export const retryRefund = (record, refund) => onRefund(record, refund, 'retry');

export const payByHand = (record, refund) => ({
  ...onRefund(record, refund, 'paid-by-hand'),
  body: { note: 'From the till' },
  effect(ledger) {
    const owner = recordOf(ledger, record.id);
    owner.handedBackPaise += refund.amountPaise;
    owner.repaidPaise += refund.amountPaise;
    insist(owner.repaidPaise <= owner.owedBackPaise, `More has gone back on ${owner.id} than was owed`);
  },
});

export async function refundsOf(world, { id, kind }) {
  return (await world.must(kind === 'order' ? 'GET /orders/:id' : 'GET /bookings/:id', { id })).refunds;
}

const atTheDesk = (moveFor, fits) => async (ledger, dice, world) => {
  const record = dice.pick(recordsOf(ledger).filter(awaitsRefund));
  if (!record) return undefined;
  const refunds = (await refundsOf(world, record)).map((refund, born) => ({ ...refund, born }));
  const refund = dice.chance(0.1) ? dice.pick(refunds) : dice.pick(refunds.filter(fits));
  return refund && moveFor(record, refund);
};

const hasFailed = ({ state }) => state === 'failed';

export const refundActions = {
  'retry a refund': { weight: 10, plan: atTheDesk(retryRefund, hasFailed) },
  'pay a refund by hand': {
    weight: 10,
    plan: atTheDesk(
      payByHand,
      (refund) => hasFailed(refund) || (refund.byHand && refund.state === 'pending'),
    ),
  },
};
