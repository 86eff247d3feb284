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
  return { ...scene, paymentId, refundState, refunds: cashfree.orders.get(paymentId).refunds };
}

test('a refund is pending through a hold, and polling finds its end when the webhook is lost', async () => {
  const { shop, cashfree, paymentId, deliver, refundState, refunds, order } = await cancelledScene();
  await deliver(cashfree.settleRefund(paymentId, 'ONHOLD'));
  await shop.wait({ hours: 1 });
  expect(await refundState()).toBe('pending');
  cashfree.settleRefund(paymentId);
  await shop.wait({ hours: 1 });
  expect([(await order()).status, refunds]).toMatchObject(['refunded', [{ refund_amount: 4099 }]]);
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
  [{ status: 409, body: { code: 'refund_not_allowed' } }, 'failed'],
  [{ status: 401, body: { code: 'request_failed' } }, 'pending'],
  [{ status: 404, body: '<h1>Not found</h1>' }, 'pending'],
  [{ status: 500, body: { code: 'internal_error' } }, 'pending'],
])('the answer %j leaves a refund %s', async (fault, state) => {
  const { refundState } = await cancelledScene((cashfree) => cashfree.failNext(create, fault));
  expect(await refundState()).toBe(state);
});

test('part refunds are exact to the paisa, and stop at what was paid', async () => {
  const [{ cashfree, payments }, paymentId] = [await cashfreeOnMock(), newId()];
  const payer = { phone: '9876543210' };
  await payments.start({ paymentId, reference: newId(), amountPaise: 1_100_10, method: 'card', payer });
  cashfree.pay(paymentId);
  expect(await payments.check(paymentId)).toEqual({ outcome: 'success', amountPaise: 1_100_10 });
  const refund = (amountPaise) => payments.refund(paymentId, { refundId: newId(), amountPaise });
  expect([await refund(1_000_03), await refund(100_08), await refund(100_07)]).toEqual([
    'pending',
    'failed',
    'pending',
  ]);
  expect(cashfree.orders.get(paymentId).refunds.map((each) => each.refund_amount)).toEqual([1000.03, 100.07]);
});
