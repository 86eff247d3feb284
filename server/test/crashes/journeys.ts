// What shoppers and staff do, from the first request to the last. Each writes in the ledger what it was promised.
import fc from 'fast-check';
import { expect } from 'vitest';

/** Pays at the gateway, and makes sure of it before the shop's own polling could cover up a loss. */
async function payAtGateway({ cashfree, deliver, ledger, her }, path, payment) {
  await deliver(cashfree.pay(payment.id));
  ledger.payments.set(payment.id, payment.amountPaise);
  const { payments } = await her.get(path);
  expect(payments.find(({ id }) => id === payment.id)?.state, path).toMatch(/^(authorised|refunded)$/);
  return payment;
}

const attempt = ({ her }, ownerType, ownerId) => her.post('/payments', { ownerType, ownerId, method: 'upi' });
const refundOwed = ({ ledger }, payment, paise = payment.amountPaise) =>
  ledger.refunds.set(payment.id, paise);
const sold = ({ ledger }, sarees) => ledger.sold.push(...sarees.map(({ id }) => id));

async function placeOrder(lane, sarees) {
  const { id } = await lane.order(lane.her, { sarees, slotId: lane.slots.delivery });
  return { id, path: `/orders/${id}`, payment: await attempt(lane, 'order', id) };
}

async function paidOrder(lane, sarees) {
  const order = await placeOrder(lane, sarees);
  await payAtGateway(lane, order.path, order.payment);
  return order;
}

async function confirmedVisit(lane) {
  const { her, slots } = lane;
  const { id } = await her.post('/bookings', { addressId: her.address.id, slotId: slots.visit });
  const path = `/bookings/${id}`;
  return { id, path, deposit: await payAtGateway(lane, path, await attempt(lane, 'booking_deposit', id)) };
}

async function finishedVisit(lane, sarees, kept) {
  const { desk, stylist, slots } = lane;
  const visit = await confirmedVisit(lane);
  await desk.post(`${visit.path}/move`, { slotId: slots.soon });
  await desk.post(`${visit.path}/pack`, { sareeIds: sarees.map(({ id }) => id) });
  await desk.post(`${visit.path}/assign`, { stylistId: stylist.user.id, confirmClash: true });
  await stylist.post(`${visit.path}/start-trip`);
  await stylist.post(`${visit.path}/arrive`);
  await stylist.post(`${visit.path}/finish`, { keptSareeIds: kept.map(({ id }) => id) });
  lane.ledger.finishes += 1;
  sold(lane, kept);
  return visit;
}

/** Each answers with the status in which its record must end. */
const journeys = {
  async buy(lane, sarees) {
    const { id } = await paidOrder(lane, sarees);
    sold(lane, sarees);
    return [id, 'paid'];
  },

  async cancel(lane, sarees) {
    const { id, path, payment } = await paidOrder(lane, sarees);
    await lane.her.post(`${path}/cancel`);
    refundOwed(lane, payment);
    return [id, 'refunded'];
  },

  async payTwice(lane, sarees) {
    const { id, path, payment } = await placeOrder(lane, sarees);
    const second = await attempt(lane, 'order', id);
    await payAtGateway(lane, path, payment);
    refundOwed(lane, await payAtGateway(lane, path, second));
    sold(lane, sarees);
    return [id, 'paid'];
  },

  async payAfterCancelling(lane, sarees) {
    const { id, path, payment } = await placeOrder(lane, sarees);
    await lane.her.post(`${path}/cancel`);
    refundOwed(lane, await payAtGateway(lane, path, payment));
    return [id, 'refunded'];
  },

  /** The gateway would let this refund through twice, since it is less than half of the payment. */
  async returnOne(lane, sarees) {
    const { id, path, payment } = await paidOrder(lane, sarees);
    await lane.desk.post(`${path}/ship`);
    const [returned, ...kept] = sarees;
    const lines = [{ sareeId: returned.id, qty: 1 }];
    await lane.desk.post(`${path}/return`, { lines, restock: true, reason: 'The colour' });
    refundOwed(lane, payment, returned.pricePaise);
    sold(lane, kept);
    return [id, 'shipped'];
  },

  async cancelVisit(lane) {
    const { id, path, deposit } = await confirmedVisit(lane);
    await lane.her.post(`${path}/cancel`);
    refundOwed(lane, deposit);
    return [id, 'cancelled'];
  },

  async keepAndPayCash(lane, sarees) {
    const { id } = await finishedVisit(lane, sarees, sarees.slice(1));
    const cash = await lane.stylist.post('/payments', {
      ownerType: 'booking_balance',
      ownerId: id,
      method: 'cash',
    });
    lane.ledger.payments.set(cash.id, cash.amountPaise);
    return [id, 'completed'];
  },

  async keepAndPayOnline(lane, sarees) {
    const { id, path } = await finishedVisit(lane, sarees, sarees.slice(2));
    await payAtGateway(lane, path, await attempt(lane, 'booking_balance', id));
    return [id, 'completed'];
  },
};

/** Every journey in each round, in an order of the seed's choosing, and each with three of the sarees. */
export function* planOf(seed: number, sarees) {
  const names = Object.keys(journeys);
  const round = fc.tuple(
    fc.shuffledSubarray(names, { minLength: names.length }),
    fc.shuffledSubarray(sarees, { minLength: 3, maxLength: 3 }),
  );
  const rounds = fc.sample(round, { seed, numRuns: 100, unbiased: true });
  for (;;) for (const [order, chosen] of rounds) yield* order.map((name) => [journeys[name], chosen]);
}
