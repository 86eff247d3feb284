import { onTestFinished } from 'vitest';
import { mockCashfree } from '../../../test-kit/mocks/cashfree.js';
import { cashfreePayments } from '../../src/adapters/cashfree';
import { testShop } from './test-shop';

export const publicUrl = 'https://shop.invalid';

export async function cashfreeOnMock(settings = {}) {
  const cashfree = await mockCashfree({ approvedForLinks: settings.upiLinks ?? true });
  onTestFinished(cashfree.stop);
  const payments = cashfreePayments({ ...cashfree.settings, publicUrl, upiLinks: true, ...settings });
  return { cashfree, payments };
}

/** An unpaid order of ₹4,099, in a shop that takes its money through this provider. */
export async function orderScene(payments) {
  const shop = await testShop({ payments });
  const [her, saree] = [await shop.shopper(), await shop.saree({ stock: 5 })];
  const { id } = await shop.order(her, { sarees: [saree] });
  const asked = { ownerType: 'order', ownerId: id, method: 'upi', device: 'android', upiApp: 'gpay' };
  return {
    shop,
    her,
    saree,
    id,
    asked,
    attempt: (fields = {}) => her.post('/payments', { ...asked, ...fields }),
    order: () => shop.catchUp().then(() => her.get(`/orders/${id}`)),
    /** Sends a webhook, and gives the status. */
    deliver: async ({ headers, body }) =>
      (await shop.http.post('/payments/webhook').set(headers).send(body)).status,
  };
}

export async function cashfreeScene(settings = {}) {
  const { cashfree, payments } = await cashfreeOnMock(settings);
  return { cashfree, ...(await orderScene(payments)) };
}
