// Runs the whole app on the mocked phone, against a server process of this test file's own.
// The app reads the server's address as it loads, so a test must not import from `@/` at its top.
import { getMockContext } from 'expo-router/testing-library';
import {
  act,
  cleanupAsync,
  configure,
  fireEventAsync,
  render,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import { ExpoRoot, router } from 'expo-router';
import { store as routerStore } from 'expo-router/build/global-state/router-store';
import { forgetEverything } from 'jotai/vanilla';
import { join } from 'node:path';
import { format } from 'node:util';
import { Dimensions } from 'react-native';
import { startShop } from '../../../test-kit/start-shop';
import { setOnline } from '../setup/device';

jest.mock('jotai/vanilla', () => require('./fresh-store'));

configure({ asyncUtilTimeout: 15_000 });

const sizes = { phone: { width: 360, height: 740 }, laptop: { width: 1440, height: 900 } };

const user = userEvent.setup();

/** Call it once, at the top of a file. The answer holds the scenes from the first test on. */
export function withShop(options) {
  const shop = {};
  let logged;

  beforeAll(async () => {
    // Scenes are other people, whose connection does not fail with this phone's.
    Object.assign(shop, await startShop({ request: globalThis.nodeNetworking.fetch, ...options }));
    process.env.EXPO_PUBLIC_SERVER_URL = shop.url;
  });
  beforeEach(() => {
    // A real server answers when it likes, not inside act(). Tests wait for what they expect to see.
    globalThis.IS_REACT_ACT_ENVIRONMENT = false;
    logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  });
  afterEach(async () => {
    await cleanupAsync();
    const errors = logged.mock.calls.map((call) => format(...call));
    logged.mockRestore();
    expect(errors).toEqual([]);
  });
  afterAll(() => shop.stop?.());
  return shop;
}

/**
 * Launches the app at a path, signed in as a person from the scenes if one is given.
 * A second call in one test is a cold start: the phone's storage stays and the app's memory does not.
 */
export async function openApp(path = '/', { as: person, size = 'phone' } = {}) {
  await cleanupAsync();
  // With a cold cache this takes longer to compile than a test waits for a screen.
  require('@/features/signed-in/signed-in-screens');
  if (person) await require('@/lib/session').startSession(person);
  forgetEverything();
  const window = { ...sizes[size], scale: 2, fontScale: 1 };
  Dimensions.set({ window, screen: window });
  render(<ExpoRoot context={getMockContext(join(__dirname, '../../src/app'))} location={path} />);
  await waitFor(() => expect(routerStore.navigationRef.getRootState().routes[0].state?.stale).toBe(false));
}

/** With its query, such as "/catalog?fabric=silk". */
export const currentPath = () => routerStore.getRouteInfo().pathnameWithParams;
export const waitForPath = (path) => waitFor(() => expect(currentPath()).toEqual(path));
export const goTo = (path) => act(async () => router.navigate(path));

export const goOffline = () => act(async () => setOnline(false));
export const goOnline = () => act(async () => setOnline(true));

/** Waits until the control is there and enabled. Of several, the last is the one in a dialog. */
export async function press(name, role = /^(button|link|radio|checkbox|switch|tab)$/) {
  const control = await waitFor(() => screen.getAllByRole(role, { name, disabled: false }).at(-1));
  await user.press(control);
}

/** Replaces what the field holds. In one event, since a full code leaves the screen at once. */
export async function fill(label, text) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}
