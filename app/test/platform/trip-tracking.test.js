import { waitFor } from '@testing-library/react-native';
import { currentPosition } from '@/platform/location';
import { forgetAccount, saveAccount } from '@/platform/token-store';
import { device, moveTo } from '../setup/device';
import { launch } from './phones';
import { withTestServer } from './test-server';

const shop = withTestServer();
const launchApp = () => launch(() => require('@/platform/trip-tracking'));
const until = (check) => waitFor(check, { timeout: 30_000 });
const road = { lat: 12.93, lng: 77.62 };

let now, trips;
beforeEach(async () => {
  now = 1_800_000_000_000;
  jest.spyOn(Date, 'now').mockImplementation(() => now);
  await saveAccount({ userId: 'meena', token: 'her-token' });
  trips = launchApp();
});

/** Holds back the first fix, so that the test alone decides when positions arrive. */
async function start(bookingId) {
  device.position = new Promise(() => {});
  expect(await trips.startTripTracking(bookingId)).toBe('tracking');
}

test('starts a foreground service that never pauses, and posts at once', async () => {
  expect(await trips.startTripTracking('b1')).toBe('tracking');
  expect(device.locationUpdates).toMatchObject({
    distanceInterval: 0,
    pausesUpdatesAutomatically: false,
    foregroundService: { notificationTitle: 'Sharing your location' },
  });
  await until(() => expect(shop.requests).toHaveLength(1));
  expect(shop.requests[0]).toMatchObject({
    line: 'POST /bookings/b1/position',
    headers: { authorization: 'Bearer her-token' },
    body: JSON.stringify(device.position),
  });
});

test('posts every 30 s and no sooner, standing still or started again', async () => {
  await start('b1');
  await Promise.all([moveTo(road), moveTo(road)]);
  now += 29_999;
  await start('b1');
  await moveTo(road);
  expect(shop.requests).toHaveLength(1);
  now += 1;
  await moveTo(road);
  expect(shop.requests).toHaveLength(2);
});

test('carries on in a process that the system started without a screen', async () => {
  await start('b1');
  launchApp();
  await moveTo(road);
  expect(shop.requests).toMatchObject([{ line: 'POST /bookings/b1/position' }]);
});

test('outlasts a lost signal and a server error', async () => {
  await start('b1');
  for (const [online, status] of [
    [false, 200],
    [true, 500],
    [true, 200],
  ]) {
    device.online = online;
    shop.status = status;
    await moveTo(road);
    now += 30_000;
  }
  expect(shop.requests).toHaveLength(2);
  expect(device.locationUpdates).not.toBeNull();
});

test.each([401, 403, 404, 409])('stops itself on %i', async (status) => {
  shop.status = status;
  await start('b1');
  await moveTo(road);
  expect(device.locationUpdates).toBeNull();
});

test('stops itself once she has signed out', async () => {
  await start('b1');
  await forgetAccount('meena');
  await moveTo(road);
  expect(shop.requests).toEqual([]);
  expect(device.locationUpdates).toBeNull();
});

test("the last trip's late refusal does not stop the next trip", async () => {
  let answer;
  shop.status = new Promise((resolve) => (answer = resolve));
  await start('b1');
  const slowPost = moveTo(road);
  await until(() => expect(shop.requests).toHaveLength(1));
  await start('b2');
  answer(409);
  await slowPost;
  expect(device.locationUpdates).not.toBeNull();
});

test('a stop straight after a start leaves nothing running', async () => {
  await Promise.all([start('b1'), trips.stopTripTracking(), trips.stopTripTracking()]);
  expect(device.locationUpdates).toBeNull();
});

test.each([
  ['denied', { allowsLocation: false }],
  ['unavailable', { position: null }],
])('answers "%s" and starts nothing', async (answer, phone) => {
  Object.assign(device, phone);
  expect(await trips.startTripTracking('b1')).toBe(answer);
  expect(await currentPosition()).toBe(answer);
  expect(device.locationUpdates).toBeNull();
});

test('a single position starts no service', async () => {
  expect(await currentPosition()).toEqual(device.position);
  expect(device.locationUpdates).toBeNull();
});
