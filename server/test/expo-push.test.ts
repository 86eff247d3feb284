import { expect, onTestFinished, test } from 'vitest';
import { mockExpoPush } from '../../test-kit/mocks/expo-push.js';
import { expoPush } from '../src/adapters/expo-push';
import { createLiveHub } from '../src/core/live/hub';
import { testShop } from './support/test-shop';

const [send, getReceipts] = ['POST /--/api/v2/push/send', 'POST /--/api/v2/push/getReceipts'];
const token = 'ExponentPushToken[hers]';

async function startMock() {
  const expo = await mockExpoPush();
  onTestFinished(expo.stop);
  return expo;
}

async function pushScene(phone = {}, pushToken = token) {
  const expo = await startMock();
  expo.phones[token] = phone;
  const shop = await testShop({ push: (live) => expoPush(expo.settings, live) });
  const her = await shop.shopper();
  await her.patch('/me', { pushToken, offersOptIn: true });
  const buy = () => shop.paidOrder(her).finally(shop.catchUp);
  return { expo, shop, her, buy, herToken: async () => (await her.get('/me')).pushToken };
}

test.each([
  [token, 1],
  ['local:her-browser', 0],
])('with the token %s an open app hears of her order, and Expo is sent %i', async (pushToken, count) => {
  const { expo, shop, her, buy, herToken } = await pushScene({}, pushToken);
  const { events } = await shop.listen(her.token);
  const { id } = await buy();
  await expect
    .poll(() => events.find(({ type }) => type === 'push')?.push.title)
    .toBe('Order 1001 is confirmed');
  const message = { to: token, channelId: 'bookings', priority: 'high', data: { path: `/orders/${id}` } };
  expect(expo.accepted).toMatchObject(Array(count).fill(message));
  expect(await herToken()).toBe(pushToken);
});

test('the web app does not stop pushes to her phones, and no device is told twice', async () => {
  const { expo, shop, her, buy } = await pushScene();
  const tabletToken = 'ExponentPushToken[her-tablet]';
  const [tablet, browser] = [await shop.signIn(her.user.phone), await shop.signIn(her.user.phone)];
  await tablet.patch('/me', { pushToken: tabletToken });
  await browser.patch('/me', { pushToken: 'local:her-browser' });
  const { events } = await shop.listen(browser.token);
  await buy();
  await tablet.post('/auth/sign-out');
  await buy();

  expect(expo.accepted.map(({ to }) => to).sort()).toEqual([tabletToken, token, token]);
  await expect
    .poll(() => events.flatMap(({ push }) => push?.title ?? []))
    .toEqual(['Order 1001 is confirmed', 'Order 1002 is confirmed']);
});

test('the longest offer still fits a push, on the quiet channel', async () => {
  const { expo, shop } = await pushScene();
  await (await shop.operator()).post('/offers', { title: 'प'.repeat(200), body: 'स'.repeat(1_000) });
  await shop.catchUp();
  expect(expo.accepted).toMatchObject([{ channelId: 'offers', priority: 'normal' }]);
});

test.each([
  [{ ticket: 'DeviceNotRegistered' }, [null, null]],
  [{ receipt: 'DeviceNotRegistered' }, [token, null]],
  [{ ticket: 'InvalidCredentials' }, [token, token]],
  [{ receipt: 'InvalidCredentials' }, [token, token]],
])('after %j, her token at 14 and 15 minutes is %j', async (phone, tokens) => {
  const { shop, buy, herToken } = await pushScene(phone);
  await buy();
  const after = (minutes) => shop.wait({ minutes }).then(herToken);
  expect([await after(14), await after(1)]).toEqual(tokens);
});

test('a receipt is asked for until it comes, through a failure', async () => {
  const phone = { receipt: 'not yet' };
  const { expo, shop, buy, herToken } = await pushScene(phone);
  await buy();
  await shop.wait({ minutes: 15 });
  phone.receipt = 'DeviceNotRegistered';
  expo.failNext(getReceipts, { status: 200, body: { errors: [{ code: 'INTERNAL_SERVER_ERROR' }] } });
  const after = (minutes) => shop.wait({ minutes }).then(herToken);
  expect([await after(15), await after(1)]).toEqual([token, null]);
});

test('a receipt that never comes is given up after a day', async () => {
  const { expo, shop, buy } = await pushScene({ receipt: 'not yet' });
  await buy();
  for (const hours of [1, 23, 1]) await shop.wait({ hours });
  expect(expo.callsOf(getReceipts)).toHaveLength(1);
});

test.each([
  ['tried again', { status: 429, body: { errors: [{ code: 'TOO_MANY_REQUESTS' }] } }, 1],
  ['dropped', { status: 200, body: { errors: [{ code: 'UNAUTHORIZED' }] } }, 0],
])('a push is %s after %j, and her token and notification stay', async (_name, fault, count) => {
  const { expo, shop, her, buy, herToken } = await pushScene();
  expo.failNext(send, fault);
  await buy();
  await shop.wait({ minutes: 1 });
  expect([expo.accepted.length, await herToken(), await shop.titlesFor(her)]).toEqual([
    count,
    token,
    ['Order 1001 is confirmed'],
  ]);
});

test('250 pushes go in batches, and another app’s token spoils none of them', async () => {
  const expo = await startMock();
  const tokens = Array.from({ length: 250 }, (_, index) => `ExponentPushToken[${index}]`);
  expo.phones[tokens[7]] = { project: '@stranger/app', ticket: 'InvalidCredentials' };
  expo.phones[tokens[180]] = { ticket: 'DeviceNotRegistered' };
  const push = { notificationId: 'one', kind: 'offer', title: 'Pongal', body: 'Silks', path: '/' };
  const report = await expoPush(expo.settings, createLiveHub()).send(
    tokens.map((each) => ({ userId: each, token: each, push })),
  );
  expect(report).toMatchObject({ invalidTokens: [tokens[180]], problems: ['InvalidCredentials'] });
  expect(report.tickets).toHaveLength(248);
});
