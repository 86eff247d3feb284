import { cashfreeShop } from './support/cashfree-shop.js';
import { button, heading, link, radio } from './support/find.js';
import { expect, expectAccessible, shown, test as base } from './support/test.js';

const test = base.extend({ shop: cashfreeShop });

const reachMock = (page, shop) =>
  page.context().route(`${shop.cashfree.url}/**`, (route) => route.continue());
const lastOrderId = ({ cashfree }) => [...cashfree.orders.keys()].at(-1);

async function atPayment({ shop, open }, { pricePaise = 4_000_00, ...browser } = {}) {
  const her = await shop.shopper();
  const { id } = await shop.order(her, { sarees: [await shop.saree({ pricePaise })] });
  const page = await open(`/pay/order/${id}`, { as: her, ...browser });
  await reachMock(page, shop);
  return page;
}

test('a card is declined on the hosted page, and a retry pays', async ({ shop, open }) => {
  const page = await atPayment({ shop, open });
  await radio(page, /^Card/).click();
  await button(page, 'Pay ₹4,099').click();
  await link(page, 'Decline').click();
  await expect(shown(page, 'Payment not completed')).toBeVisible();
  await radio(page, /^Card/).click();
  await button(page, 'Retry: pay ₹4,099').click();
  await expect(heading(page, 'Mock gateway: 4099 rupees by cc,dc,nb')).toBeVisible();
  await link(page, 'Approve').click();
  await expect(heading(page, 'Your order is confirmed')).toBeVisible();
});

test('above ₹1 lakh there is no UPI, and she can leave the hosted page and go on later', async ({
  shop,
  open,
}) => {
  const page = await atPayment({ shop, open }, { pricePaise: 1_00_001_00 });
  await expect(shown(page, 'UPI takes at most ₹1 lakh')).toBeVisible();
  await expect(page.getByRole('radio')).toHaveText([/^Card/]);
  await button(page, 'Pay ₹1,00,001').click();
  await expect(link(page, 'Approve')).toBeVisible();
  await page.goBack();
  await expect(shown(page, 'Checking your payment')).toBeVisible();
  await button(page, 'Continue to the payment page').click();
  await link(page, 'Approve').click();
  await expect(heading(page, 'Your order is confirmed')).toBeVisible();
});

test('a laptop shows Cashfree’s QR, and the webhook confirms the order', async ({ shop, open }) => {
  const page = await atPayment({ shop, open }, { size: 'laptop' });
  await button(page, 'Pay ₹4,099').click();
  await expect(page.getByRole('img', { name: 'UPI QR code for ₹4,099' })).toBeVisible();
  await expect(button(page, 'Demo pay sheet')).toBeHidden();
  await expectAccessible(page);
  await expect(await shop.deliver(shop.cashfree.pay(lastOrderId(shop)))).toBeOK();
  await expect(heading(page, 'Your order is confirmed')).toBeVisible();
});

test('a phone’s browser opens her UPI app, and finds the result with no webhook', async ({ shop, open }) => {
  const page = await atPayment(
    { shop, open },
    { userAgent: 'Mozilla/5.0 (Linux; Android 15) Chrome/140 Mobile' },
  );
  const opened = page.waitForRequest(/^phonepe:/);
  await radio(page, /^PhonePe/).click();
  await button(page, 'Pay ₹4,099').click();
  expect((await opened).url()).toContain('am=4099.00');
  await expect(button(page, 'Open the UPI app')).toBeVisible();
  shop.cashfree.pay(lastOrderId(shop));
  await expect(heading(page, 'Your order is confirmed')).toBeVisible();
});

test('the hosted page works signed out, and says so when Cashfree’s script does not load', async ({
  shop,
  open,
  allow,
}) => {
  const her = await shop.shopper();
  const { id } = await shop.order(her);
  const asked = { ownerType: 'order', ownerId: id, method: 'card', device: 'android' };
  const { checkout } = await her.post('/payments', asked);
  const page = await open('/sign-in');
  await reachMock(page, shop);
  allow.refusal(503, 'cashfree.js');
  shop.cashfree.failNext('GET /js/v3/cashfree.js', { status: 503 });
  await page.goto(checkout.pageUrl);
  await expect(page.getByRole('alert')).toContainText('The payment page did not open');
  await expectAccessible(page);
  await page.reload({ waitUntil: 'commit' });
  await link(page, 'Approve').click();
  await expect(link(page, 'Open the app')).toHaveAttribute('href', `homesaree://pay/order/${id}`);
  expect((await her.get(`/orders/${id}`)).status).toBe('paid');
});

test('the desk lists a refund that is on hold, and shows why it then failed', async ({ shop, open }) => {
  const her = await shop.shopper();
  const { id } = await shop.order(her);
  const payment = await her.post('/payments', { ownerType: 'order', ownerId: id, method: 'card' });
  await shop.deliver(shop.cashfree.pay(payment.id));
  await her.post(`/orders/${id}/cancel`);
  await expect.poll(() => shop.cashfree.orders.get(payment.id).refunds).toHaveLength(1);
  await shop.deliver(shop.cashfree.settleRefund(payment.id, 'ONHOLD', 'Insufficient balance'));

  const desk = await open('/desk', { as: await shop.operator(), size: 'laptop' });
  await desk.getByRole('group', { name: 'Refunds that are held up' }).getByRole('link').click();
  await expect(shown(desk, 'ONHOLD: Insufficient balance')).toBeVisible();
  await expect(button(desk, 'Record it as paid by hand')).toBeHidden();
  await shop.deliver(shop.cashfree.settleRefund(payment.id, 'CANCELLED', 'Refunded already'));
  await expect(shown(desk, 'CANCELLED: Refunded already')).toBeVisible();
  await expect(shown(desk, `Look for order ${payment.id}`)).toBeVisible();
  await expect(button(desk, 'Record it as paid by hand')).toBeVisible();
});
