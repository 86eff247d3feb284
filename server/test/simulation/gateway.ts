import { sum } from './model/basics';

export class GatewayDown extends Error {}

/**
 * The payment provider, with its own count of every rupee. Actions decide what happens to each attempt and refund.
 * `news` collects what it has told the shop for the first time, which is when the ledger expects the shop to act.
 */
export function simulatedGateway(complain: (fault: string) => void) {
  const gateway = {
    attempts: {},
    refunds: {},
    news: { paid: [], repaid: [] },
    /** For how many more steps every call fails. */
    downFor: 0,
    /** What becomes of refunds asked for now. `unanswered` ones are paid, but the reply is lost. */
    refundFate: 'succeeded',
  };

  function answer() {
    if (gateway.downFor > 0) throw new GatewayDown();
  }

  function tell(kind, item) {
    if (!item.isTold) gateway.news[kind].push(item);
    item.isTold = true;
  }

  const refundsWhere = (fits) => Object.values(gateway.refunds).filter(fits);

  function openRefund(paymentId, id, amountPaise) {
    const attempt = gateway.attempts[paymentId];
    const earlier = refundsWhere((refund) => refund.paymentId === paymentId);
    const promised = sum(earlier, (refund) => (refund.state === 'failed' ? 0 : refund.amountPaise));
    if (promised + amountPaise > (attempt?.paidPaise ?? 0))
      complain(`The gateway was asked to refund more than payment ${paymentId} brought in`);
    const state = gateway.refundFate === 'unanswered' ? 'succeeded' : gateway.refundFate;
    const born = attempt?.born + earlier.length;
    gateway.refunds[id] = { id, born, paymentId, ownerId: attempt?.ownerId, amountPaise, state };
    if (gateway.refundFate === 'unanswered') throw new GatewayDown();
  }

  const provider = {
    async start({ paymentId: id, reference: ownerId, amountPaise }) {
      answer();
      gateway.attempts[id] ??= { id, ownerId, amountPaise, paidPaise: 0 };
      return { providerRef: id, checkout: { upiLink: null, upiQr: null, pageUrl: null, simulated: false } };
    },
    async check(paymentId) {
      answer();
      const attempt = gateway.attempts[paymentId];
      if (!attempt?.paidPaise) return attempt?.hasFailed ? { outcome: 'failure' } : undefined;
      tell('paid', attempt);
      return { outcome: 'success', amountPaise: attempt.paidPaise };
    },
    // A try that is under way can still succeed, so closing changes nothing here.
    close: async () => answer(),
    async refund(paymentId, { refundId, amountPaise }) {
      answer();
      if (!gateway.refunds[refundId]) openRefund(paymentId, refundId, amountPaise);
      const refund = gateway.refunds[refundId];
      if (refund.amountPaise !== amountPaise) complain(`Refund ${refundId} was repeated with another amount`);
      if (refund.state === 'succeeded') tell('repaid', refund);
      return { state: refund.state === 'pending' && refund.born % 2 ? 'held' : refund.state };
    },
    readWebhook: (body) => JSON.parse(body),
  };

  /** What it has taken for one record and not given back. A wrong amount is the operator's to sort out. */
  function heldFor(id) {
    const isHers = ({ ownerId }) => ownerId === id;
    const paid = Object.values(gateway.attempts).filter((each) => isHers(each) && !isWrongAmount(each));
    const repaid = refundsWhere((refund) => isHers(refund) && refund.state === 'succeeded');
    return sum(paid, (attempt) => attempt.paidPaise) - sum(repaid, (refund) => refund.amountPaise);
  }

  return Object.assign(gateway, { provider, heldFor });
}

export const isWrongAmount = ({ paidPaise, amountPaise }) => paidPaise > 0 && paidPaise !== amountPaise;
