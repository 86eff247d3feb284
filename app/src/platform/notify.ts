import { t } from '@home-saree/domain/text';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { showPushAsToast, watchPushToastTaps } from './push-toast';
import { storage } from './storage';
import type { Push, PushTap } from './types';

export { phonePushToken as devicePushToken } from './phone-push-token';
export type { PushTap };

const askedKey = 'asked-to-notify';

// Without a handler, nothing is shown while the app is open.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Android 13 shows no permission prompt until a channel exists, and nothing on an unknown channel. */
async function createChannels() {
  if (Platform.OS !== 'android') return;
  const { HIGH, DEFAULT } = Notifications.AndroidImportance;
  await Notifications.setNotificationChannelAsync('bookings', {
    name: t('platform.bookingsChannel'),
    importance: HIGH,
  });
  await Notifications.setNotificationChannelAsync('offers', {
    name: t('platform.offersChannel'),
    importance: DEFAULT,
  });
}

export async function askToNotify(): Promise<void> {
  try {
    await createChannels();
    if (await storage.getItem(askedKey)) return;
    await storage.setItem(askedKey, 'yes');
    await Notifications.requestPermissionsAsync();
  } catch {
    // Pushes are shown as toasts instead.
  }
}

export async function showPush(push: Push): Promise<void> {
  try {
    if (!(await Notifications.getPermissionsAsync()).granted) return showPushAsToast(push);
    await createChannels();
    const { notificationId, path, title, body } = push;
    const channelId = push.kind === 'offer' ? 'offers' : 'bookings';
    await Notifications.scheduleNotificationAsync({
      // A push that is delivered twice replaces itself.
      identifier: notificationId,
      content: { title, body, data: { notificationId, path } },
      trigger: Platform.OS === 'android' ? { channelId } : null,
    });
  } catch {
    showPushAsToast(push);
  }
}

/** Reports taps on notifications and their toasts, beginning with the tap that launched the app. */
export function watchPushTaps(onTap: (tap: PushTap) => void): () => void {
  function open(response: Notifications.NotificationResponse | null) {
    if (!response) return;
    // Otherwise the next watcher would open the same item again.
    Notifications.clearLastNotificationResponse();
    const { notificationId, path } = response.notification.request.content.data ?? {};
    if (typeof notificationId === 'string' && typeof path === 'string') onTap({ notificationId, path });
  }

  open(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(open);
  const stopWatchingToasts = watchPushToastTaps(onTap);
  return () => {
    subscription.remove();
    stopWatchingToasts();
  };
}

export function setUnreadBadge(count: number): void {
  // Not every Android launcher has badges.
  Notifications.setBadgeCountAsync(count).catch(() => undefined);
}
