import { readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { asLocation, device, netInfoListeners, tapListeners, tasks } from './device';

export const netInfo = {
  configure: jest.fn(),
  fetch: async () => device.netInfo,
  addEventListener(listener) {
    netInfoListeners.add(listener);
    listener(device.netInfo);
    return () => netInfoListeners.delete(listener);
  },
};

export const localization = { getLocales: () => device.languages.map((languageTag) => ({ languageTag })) };

export const secureStore = {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'after first unlock',
  getItemAsync: async (key) => device.keychain.get(key)?.value ?? null,
  setItemAsync: async (key, value, options) => void device.keychain.set(key, { value, ...options }),
  deleteItemAsync: async (key) => void device.keychain.delete(key),
};

export const location = {
  Accuracy: { Balanced: 3, High: 4 },
  ActivityType: { AutomotiveNavigation: 2 },
  requestForegroundPermissionsAsync: async () => ({ granted: device.allowsLocation }),
  hasServicesEnabledAsync: async () => device.position !== null,
  async getCurrentPositionAsync() {
    if (!device.position) throw new Error('Current location is unavailable');
    return asLocation(await device.position);
  },
  async startLocationUpdatesAsync(taskName, options) {
    device.locationUpdates = { taskName, ...options };
  },
  hasStartedLocationUpdatesAsync: async () => device.locationUpdates !== null,
  async stopLocationUpdatesAsync() {
    if (!device.locationUpdates) throw new Error('Task not found');
    device.locationUpdates = null;
  },
};

export const taskManager = { defineTask: (name, task) => tasks.set(name, task) };

export const notifications = {
  AndroidImportance: { DEFAULT: 5, HIGH: 6 },
  setNotificationHandler: jest.fn(),
  async setNotificationChannelAsync(id, channel) {
    device.channels = [...device.channels.filter((other) => other.id !== id), { id, ...channel }];
  },
  getPermissionsAsync: async () => ({ granted: device.notificationsGranted }),
  requestPermissionsAsync: jest.fn(async () => {
    device.notificationsGranted = device.allowsNotifications;
    return { granted: device.notificationsGranted };
  }),
  async scheduleNotificationAsync(request) {
    device.notifications = [
      ...device.notifications.filter((other) => other.identifier !== request.identifier),
      request,
    ];
  },
  getLastNotificationResponse: () => device.lastNotificationTap,
  clearLastNotificationResponse() {
    device.lastNotificationTap = null;
  },
  addNotificationResponseReceivedListener(listener) {
    tapListeners.add(listener);
    return { remove: () => tapListeners.delete(listener) };
  },
  async setBadgeCountAsync(count) {
    device.badge = count;
  },
};

export const imagePicker = {
  launchImageLibraryAsync: async () =>
    device.photos.length > 0 ? { canceled: false, assets: device.photos } : { canceled: true, assets: null },
};

/** Converts nothing: it answers with the file of the same name and the new extension. */
export const imageManipulator = {
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate: (uri) => ({
      renderAsync: async () => ({ saveAsync: async ({ format }) => ({ uri: uri.replace(/\w+$/, format) }) }),
    }),
  },
};

export const fileSystem = {
  File: class extends File {
    constructor(uri) {
      super([readFileSync(uri)], basename(uri));
    }
  },
};
