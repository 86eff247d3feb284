import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { requestPermissionsAsync } from 'expo-notifications';
import { askToNotify, devicePushToken, setUnreadBadge, showPush, watchPushTaps } from '@/platform/notify';
import { ToastRoot } from '@/platform/toast';
import { device, tapNotification } from '../setup/device';
import { runOn } from './phones';

const tap = { notificationId: 'n1', path: '/bookings/b1' };
const push = { ...tap, kind: 'booking', title: 'Meena is on her way', body: 'About 12 min' };

test('Android has its channels before she is asked, and she is asked once', async () => {
  runOn('android');
  let channelsWhenAsked;
  requestPermissionsAsync.mockImplementationOnce(async () => {
    channelsWhenAsked = device.channels.map((channel) => channel.id);
  });
  await askToNotify();
  await askToNotify();
  expect(channelsWhenAsked).toEqual(['bookings', 'offers']);
  expect(requestPermissionsAsync).toHaveBeenCalledTimes(1);
});

test.each([
  ['android', [{ channelId: 'bookings' }, { channelId: 'bookings' }, { channelId: 'offers' }]],
  ['ios', [null, null, null]],
])('%s shows each push once, on the right channel', async (os, triggers) => {
  runOn(os);
  await askToNotify();
  for (const kind of ['booking', 'booking', 'order', 'offer'])
    await showPush({ ...push, notificationId: kind, kind });
  expect(device.notifications.map((shown) => shown.trigger)).toEqual(triggers);
  expect(device.notifications[0].content).toMatchObject({ title: push.title, body: push.body });
});

test('a tap opens the item once, from a cold start and while running', async () => {
  await askToNotify();
  await showPush(push);
  tapNotification(device.notifications[0]);
  const onTap = jest.fn();
  watchPushTaps(onTap)();
  const stop = watchPushTaps(onTap);
  expect(onTap.mock.calls).toEqual([[tap]]);
  tapNotification(device.notifications[0]);
  tapNotification({ content: { data: {} } });
  stop();
  expect(onTap.mock.calls).toEqual([[tap], [tap]]);
});

test('without permission a push is a toast, which opens the item', async () => {
  device.allowsNotifications = false;
  await askToNotify();
  render(<ToastRoot colours={{}} />);
  const onTap = jest.fn();
  const stop = watchPushTaps(onTap);
  await act(() => showPush(push));
  fireEvent.press(screen.getByText(push.title));
  stop();
  expect(onTap.mock.calls).toEqual([[tap]]);
  expect(screen.queryByText(push.title)).toBeNull();
  expect(device.notifications).toEqual([]);
});

test('an install keeps its push token', async () => {
  const token = await devicePushToken();
  expect(token).toMatch(/^local:[0-9a-f]{32}$/);
  expect(await devicePushToken()).toBe(token);
});

test('the badge shows the unread count', () => {
  setUnreadBadge(3);
  expect(device.badge).toBe(3);
});
