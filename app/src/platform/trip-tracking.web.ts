import { currentPosition } from './location';
import { positionIntervalMs, postPosition } from './post-position';
import type { NoPosition } from './types';

type Trip = {
  bookingId: string;
  started?: Promise<'tracking' | NoPosition>;
  timer?: ReturnType<typeof setTimeout>;
};

let current: Trip | null = null;

// It asks each time instead of watching, because a browser's watcher falls silent while she stands still.
async function report(trip: Trip): Promise<'tracking' | NoPosition> {
  const position = await currentPosition();
  if (trip !== current) return 'unavailable';
  if (position === 'denied') {
    await stopTripTracking();
    return position;
  }
  const posted = position === 'unavailable' ? null : postPosition(trip.bookingId, position);
  void Promise.resolve(posted).then((outcome) => {
    if (trip !== current) return;
    if (outcome === 'trip-over') return stopTripTracking();
    trip.timer = setTimeout(() => void report(trip), positionIntervalMs);
  });
  return position === 'unavailable' ? position : 'tracking';
}

/** A browser gives positions only while the page is in front. */
export async function startTripTracking(bookingId: string): Promise<'tracking' | NoPosition> {
  const running = current?.bookingId === bookingId ? current : null;
  if (running && (await running.started) === 'tracking') return 'tracking';
  if (running && running !== current) return running.started ?? 'unavailable';
  clearTimeout(current?.timer);
  const trip: Trip = { bookingId };
  current = trip;
  trip.started = report(trip);
  return trip.started;
}

export async function stopTripTracking(): Promise<void> {
  clearTimeout(current?.timer);
  current = null;
}
