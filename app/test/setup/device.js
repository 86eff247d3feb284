// The state behind the mocked native modules. Tests read it, and change it to play the phone's part.

const fresh = () => ({
  /** False is airplane mode: requests fail. Change it with `setOnline`. */
  online: true,
  netInfo: { isConnected: true, isInternetReachable: true },
  languages: ['en-IN'],
  keychain: new Map(),
  /** Link schemes that some installed app opens, such as 'phonepe' or 'upi'. */
  schemes: ['https', 'tel'],
  openedLinks: [],
  /** Whether she agrees when asked. */
  allowsLocation: true,
  allowsNotifications: true,
  /** Null is a phone with location switched off. */
  position: { lat: 12.9716, lng: 77.5946 },
  /** The options of the running location service, or null. */
  locationUpdates: null,
  notificationsGranted: false,
  channels: [],
  notifications: [],
  lastNotificationTap: null,
  badge: 0,
  /** What she picks from the photo library: `{ uri, fileName, mimeType }`, where `uri` is a file on disk. */
  photos: [],
});

// On the global object, so that the phone outlives `jest.resetModules()` as it outlives the app's process.
globalThis.mockedPhone ??= {
  device: fresh(),
  netInfoListeners: new Set(),
  tapListeners: new Set(),
  sockets: new Set(),
  tasks: new Map(),
};
export const { device, netInfoListeners, tapListeners, sockets, tasks } = globalThis.mockedPhone;

export function resetDevice() {
  Object.assign(device, fresh());
}

/** What the phone claims, which need not be true. */
export function reportNetwork(connected) {
  device.netInfo = { isConnected: connected, isInternetReachable: connected };
  netInfoListeners.forEach((listener) => listener(device.netInfo));
}

export function setOnline(online) {
  device.online = online;
  if (!online) sockets.forEach((socket) => socket.terminate());
  reportNetwork(online);
}

export function tapNotification(request) {
  device.lastNotificationTap = { notification: { request } };
  tapListeners.forEach((listener) => listener(device.lastNotificationTap));
}

export const asLocation = ({ lat, lng }) => ({ coords: { latitude: lat, longitude: lng } });

/** Hands a new position to the location service's task, if that is running. */
export async function moveTo(position) {
  device.position = position;
  if (!device.locationUpdates) return;
  await tasks.get(device.locationUpdates.taskName)({ data: { locations: [asLocation(position)] } });
}
