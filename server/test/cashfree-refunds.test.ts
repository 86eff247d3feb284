import { expect, test } from 'vitest';
import { newId } from '../src/core/ids';
import { cashfreeOnMock, cashfreeScene } from './support/cashfree-scene';

const [create, fetchOne] = ['POST /pg/orders/:id/refunds', 'GET /pg/orders/:id/refunds/:refundId'];

async function cancelledScene(beforeCancelling = (cashfree) => cashfree) {
  const scene = await cashfreeScene();
  const { shop, her, id, cashfree, attempt, deliver, order } = scene;
  const { id: paymentId } = await attempt();
  await deliver(cashfree.pay(paymentId));
  beforeCancelling(cashfree);
  await her.post(`/orders/${id}/cancel`);
  await shop.catchUp();
  const refundState = async () => (await order()).refunds[0].state;
  const desk = await shop.operator();
  const onDesk = async () => ({
    concerns: (await desk.get('/desk/attention')).groups.map(({ concern }) => concern),
    note: (await desk.get(`/orders/${id}`)).refunds[0].providerNote,
  });
  return { ...scene, paymentId, refundState, onDesk, refunds: cashfree.orders.get(paymentId).refunds };
}

test('a refund is pending through a hold, and polling finds its end when the webhook is lost', async () => {
  const { shop, cashfree, paymentId, deliver, refundState, refunds, order, onDesk } = await cancelledScene();
  await deliver(cashfree.settleRefund(paymentId, 'ONHOLD', 'Insufficient balance'));
  expect(await onDesk()).toEqual({ concerns: ['refund_stuck'], note: 'ONHOLD: Insufficient balance' });
  await shop.wait({ hours: 1 });
  expect([await refundState(), (await order()).refunds[0].providerNote]).toEqual(['pending', null]);
  cashfree.settleRefund(paymentId);
  await shop.wait({ hours: 1 });
  expect([(await order()).status, refunds]).toMatchObject(['refunded', [{ refund_amount: 4099 }]]);
  expect((await onDesk()).concerns).toEqual([]);
});

test('a refund leaves the desk when its error clears, and comes back after a week', async () => {
  const { shop, onDesk } = await cancelledScene((mock) =>
    mock.failNext(create, { status: 403, body: { code: 'request_failed' } }),
  );
  await shop.wait({ hours: 7 * 24 - 1 });
  expect(await onDesk()).toEqual({ concerns: [], note: 'PENDING' });
  await shop.wait({ hours: 2 });
  expect((await onDesk()).concerns).toEqual(['refund_stuck']);
});

test('a refund whose reply was lost is made once, even if Cashfree is slow to list it', async () => {
  const { shop, cashfree, paymentId, deliver, refundState, refunds } = await cancelledScene((mock) =>
    mock.failNext(create, 'lose reply'),
  );
  cashfree.failNext(fetchOne, { status: 404, body: { code: 'refund_not_found' } });
  await shop.wait({ minutes: 1 });
  expect([await refundState(), cashfree.callsOf(create).length]).toEqual(['pending', 2]);
  await deliver(cashfree.settleRefund(paymentId));
  expect([await refundState(), refunds.length]).toEqual(['succeeded', 1]);
});

test('a failed refund is retried under a new id, and the old webhook does not fail it again', async () => {
  const { shop, cashfree, paymentId, deliver, refundState, refunds, order } = await cancelledScene();
  const failed = cashfree.settleRefund(paymentId, 'FAILED');
  await deliver(failed);
  expect(await refundState()).toBe('failed');
  await (await shop.operator()).post(`/refunds/${(await order()).refunds[0].id}/retry`);
  await deliver(failed);
  expect([await refundState(), refunds.length]).toEqual(['pending', 2]);
  await deliver(cashfree.settleRefund(paymentId));
  expect(await refundState()).toBe('succeeded');
});

test.each([
  [{ status: 409, body: { code: 'refund_not_allowed', message: 'Already refunded' } }, 'failed'],
  [{ status: 401, body: { code: 'request_failed' } }, 'pending'],
  [{ status: 404, body: '<h1>Not found</h1>' }, 'pending'],
  [{ status: 500, body: { code: 'internal_error' } }, 'pending'],
])('the answer %j leaves a refund %s', async (fault, state) => {
  const { refundState, onDesk } = await cancelledScene((cashfree) => cashfree.failNext(create, fault));
  expect(await refundState()).toBe(state);
  expect(await onDesk()).toEqual({
    concerns: [state === 'failed' ? 'refund_failed' : 'refund_stuck'],
    note: expect.stringContaining(fault.body.message ?? `HTTP ${fault.status}`),
  });
});

test('part refunds are exact to the paisa, and stop at what was paid', async () => {
  const [{ cashfree, payments }, paymentId] = [await cashfreeOnMock(), newId()];
  const payer = { phone: '9876543210' };
  await payments.start({ paymentId, reference: newId(), amountPaise: 1_100_10, method: 'card', payer });
  cashfree.pay(paymentId);
  expect(await payments.check(paymentId)).toEqual({ outcome: 'success', amountPaise: 1_100_10 });
  const refund = async (amountPaise) =>
    (await payments.refund(paymentId, { refundId: newId(), amountPaise })).state;
  expect([await refund(1_000_03), await refund(100_08), await refund(100_07)]).toEqual([
    'pending',
    'failed',
    'pending',
  ]);
  expect(cashfree.orders.get(paymentId).refunds.map((each) => each.refund_amount)).toEqual([1000.03, 100.07]);
});
