import { t } from '@home-saree/domain/text';
import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { positionIntervalMs, postPosition } from './post-position';
import { storage } from './storage';
import type { NoPosition } from './types';

const taskName = 'trip-position';
// Stored, because the system may restart the task in a new process.
const bookingKey = 'trip-booking';

let lastPost: { bookingId: string; endedAt: number } | null = null;

async function report({ coords }: Location.LocationObject) {
  const bookingId = await storage.getItem(bookingKey);
  if (!bookingId) return stopTripTracking();
  if (lastPost?.bookingId === bookingId && Date.now() - lastPost.endedAt < positionIntervalMs) return;

  const post = { bookingId, endedAt: Infinity };
  lastPost = post;
  const outcome = await postPosition(bookingId, { lat: coords.latitude, lng: coords.longitude });
  post.endedAt = Date.now();
  // A late refusal must not end the trip that has begun since.
  if (outcome === 'trip-over' && lastPost === post) await stopTripTracking();
}

// The entry file imports this module, so the task exists even when the system starts the app without a screen.
TaskManager.defineTask<{ locations?: Location.LocationObject[] } | null>(taskName, async ({ data }) => {
  const newest = data?.locations?.at(-1);
  if (newest) await report(newest);
});

// Starting waits on a permission prompt. Taking turns keeps a stop from overtaking it.
let turn: Promise<unknown> = Promise.resolve();
function inTurn<T>(step: () => Promise<T>, onFailure: T): Promise<T> {
  const result = turn.then(step).catch(() => onFailure);
  turn = result;
  return result;
}

/** Call it while the app is visible: Android starts no foreground service from the background. */
export function startTripTracking(bookingId: string): Promise<'tracking' | NoPosition> {
  return inTurn<'tracking' | NoPosition>(async () => {
    if (!(await Location.requestForegroundPermissionsAsync()).granted) return 'denied';
    if (!(await Location.hasServicesEnabledAsync())) return 'unavailable';
    if (lastPost?.bookingId !== bookingId) lastPost = null;
    await storage.setItem(bookingKey, bookingId);
    await Location.startLocationUpdatesAsync(taskName, {
      accuracy: Location.Accuracy.High,
      activityType: Location.ActivityType.AutomotiveNavigation,
      timeInterval: 10_000,
      // Standing in traffic must not look like a lost signal.
      distanceInterval: 0,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: {
        notificationTitle: t('platform.tripTitle'),
        notificationBody: t('platform.tripBody'),
      },
    });
    Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Balanced })
      .then(report)
      .catch(() => undefined);
    return 'tracking';
  }, 'unavailable');
}

export function stopTripTracking(): Promise<void> {
  return inTurn(async () => {
    lastPost = null;
    await storage.removeItem(bookingKey);
    if (await Location.hasStartedLocationUpdatesAsync(taskName))
      await Location.stopLocationUpdatesAsync(taskName);
  }, undefined);
}
