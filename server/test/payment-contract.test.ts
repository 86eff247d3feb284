import { describe, expect, test } from 'vitest';
import { localPayments } from '../src/adapters/local-payments';
import { newId } from '../src/core/ids';
import { cashfreeOnMock, cashfreeScene, orderScene } from './support/cashfree-scene';

// `finish` is the payer's bank answering, and `settle` is a refund reaching her.
const providers = {
  local: {
    adapter: async () => localPayments(),
    async scene() {
      const scene = await orderScene(localPayments());
      const finish = ({ id }, outcome) => scene.her.post(`/payments/${id}/result`, { outcome });
      return { ...scene, finish, settle: () => scene.shop.catchUp() };
    },
  },
  Cashfree: {
    adapter: async () => (await cashfreeOnMock()).payments,
    async scene() {
      const scene = await cashfreeScene();
      const { shop, cashfree, deliver } = scene;
      const finish = ({ id }, outcome) =>
        deliver(cashfree.pay(id, outcome === 'success' ? 'SUCCESS' : 'FAILED'));
      const settle = ({ id }) => shop.catchUp().then(() => deliver(cashfree.settleRefund(id)));
      return { ...scene, finish, settle };
    },
  },
};

describe.each(Object.entries(providers))('the %s provider', (_name, { adapter, scene }) => {
  const newPayment = (fields = {}) => ({
    paymentId: newId(),
    reference: newId(),
    amountPaise: 1_234_57,
    method: 'upi',
    payer: { phone: '9876543210', device: 'ios', upiApp: 'phonepe' },
    ...fields,
  });

  test('gives a link to her UPI app for the exact amount, and none for a card', async () => {
    const provider = await adapter();
    const { checkout } = await provider.start(newPayment());
    expect(checkout.upiLink).toMatch(/^phonepe:\/\/pay\?.*&am=1234\.57&/);
    expect((await provider.start(newPayment({ method: 'card' }))).checkout.upiLink).toBeNull();
  });

  test('makes one payment of a repeated start, and two of two', async () => {
    const [provider, payment] = [await adapter(), newPayment()];
    const first = await provider.start(payment);
    expect(await provider.start(payment)).toEqual(first);
    expect((await provider.start(newPayment())).providerRef).not.toBe(first.providerRef);
  });

  test('has no result before she pays, and closing twice is no success', async () => {
    const [provider, payment] = [await adapter(), newPayment()];
    expect(await provider.check(payment.paymentId)).toBeUndefined();
    await provider.start(payment);
    expect(await provider.check(payment.paymentId)).toBeUndefined();
    await provider.close(payment.paymentId);
    await provider.close(payment.paymentId);
    expect((await provider.check(payment.paymentId))?.outcome).not.toBe('success');
  });

  test('refuses an unsigned webhook', async () => {
    const { attempt, deliver } = await scene();
    const body = JSON.stringify({ data: { order: { order_id: (await attempt()).id } } });
    expect(await deliver({ headers: { 'content-type': 'application/json' }, body })).toBe(403);
  });

  test('three successes and then an old failure pay once', async () => {
    const { shop, her, saree, id, attempt, finish, order } = await scene();
    const payment = await attempt();
    for (const outcome of ['success', 'success', 'success', 'failure']) await finish(payment, outcome);
    expect(await order()).toMatchObject({ status: 'paid', payments: [{ state: 'authorised' }], refunds: [] });
    expect([await shop.stockOf(saree), await shop.titlesFor(her)]).toEqual([4, ['Order 1001 is confirmed']]);
    expect(await shop.bookedIn((await order()).slotId)).toBe(1);
    expect((await her.get(`/documents?ownerId=${id}`)).items).toMatchObject([{ kind: 'invoice' }]);
  });

  test('a success after a refusal counts, and a second attempt’s success is refunded', async () => {
    const { shop, her, attempt, finish, settle, order } = await scene();
    const first = await attempt();
    await finish(first, 'failure');
    expect((await order()).payments).toMatchObject([{ state: 'refused' }]);
    const second = await attempt();
    await finish(first, 'success');
    await finish(second, 'success');
    await settle(second);
    expect(await order()).toMatchObject({
      status: 'paid',
      payments: [{ state: 'authorised' }, { state: 'refunded' }],
      refunds: [{ reason: 'not_due' }],
    });
    expect(await shop.titlesFor(her)).toEqual(
      expect.arrayContaining(['Order 1001 is confirmed', 'We are refunding ₹4,099']),
    );
  });

  test('a success at minute 31 is refunded, revives nothing, and she is told', async () => {
    const { shop, her, saree, attempt, finish, settle, order } = await scene();
    const payment = await attempt();
    await shop.wait({ minutes: 31 });
    await finish(payment, 'success');
    await settle(payment);
    expect(await order()).toMatchObject({
      status: 'refunded',
      cancelReason: 'expired',
      refunds: [{ amountPaise: 409900 }],
    });
    expect(await shop.stockOf(saree)).toBe(5);
    expect(await shop.titlesFor(her)).toContain('We are refunding ₹4,099');
  });
});
