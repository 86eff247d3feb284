import { waitFor } from '@testing-library/react-native';
import { device, reportNetwork, setOnline } from '../setup/device';
import { launch } from './phones';
import { withTestServer } from './test-server';

const shop = withTestServer();
const network = () => require('@/platform/network');
const until = (check) => waitFor(check, { timeout: 30_000 });

let stop;
function watch() {
  const reports = [];
  stop = network().watchNetwork((online) => reports.push(online));
  return reports;
}
afterEach(() => {
  stop?.();
  jest.useRealTimers();
});

test("netinfo is told to probe the shop's own health check", () => {
  network();
  expect(require('@react-native-community/netinfo').configure).toHaveBeenCalledWith(
    expect.objectContaining({ reachabilityUrl: `${shop.url}/health` }),
  );
});

test('a false "offline" is put to the server, and not passed on', async () => {
  reportNetwork(false);
  const reports = watch();
  await until(() => expect(reports).toEqual([true]));
  expect(await network().confirmOnline()).toBe(true);
  expect(shop.requests.map((request) => request.line)).toEqual(['GET /health', 'GET /health']);
});

test('airplane mode is reported, and so is its end', async () => {
  const reports = watch();
  await until(() => expect(reports).toEqual([true]));
  setOnline(false);
  await until(() => expect(reports).toEqual([true, false]));
  expect(await network().confirmOnline()).toBe(false);
  setOnline(true);
  await until(() => expect(reports).toEqual([true, false, true]));
});

test('a connection that returns without an event is noticed', async () => {
  jest.useFakeTimers();
  setOnline(false);
  const reports = watch();
  await jest.advanceTimersByTimeAsync(0);
  expect(reports).toEqual([false]);
  device.online = true;
  await jest.advanceTimersByTimeAsync(5_000);
  jest.useRealTimers();
  await until(() => expect(reports).toEqual([false, true]));
});

test("with no address set, a development build uses the developer's machine", () => {
  process.env.EXPO_PUBLIC_SERVER_URL = '';
  jest.doMock('expo-constants', () => ({ expoConfig: { hostUri: 'laptop.invalid:8081' } }));
  const { serverUrl } = launch(() => require('@/platform/server-url'));
  process.env.EXPO_PUBLIC_SERVER_URL = shop.url;
  expect(serverUrl).toBe('http://laptop.invalid:4000');
});
