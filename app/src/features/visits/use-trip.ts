import { atom, useSetAtom } from 'jotai';
import { useEffect } from 'react';
import { watchForeground } from '@/platform/network';
import { startTripTracking, stopTripTracking } from '@/platform/trip-tracking';
import { useVisits } from './use-visits';

/** True while a trip is running and the phone gives no position. */
export const positionMissingAtom = atom(false);

/** Undefined until her visits are known, and null when she is not on the way to one. */
export function useRunningTripId(): string | null | undefined {
  const { data } = useVisits();
  return data && (data.find((visit) => visit.status === 'on_the_way')?.id ?? null);
}

/** Her position is read exactly while the server says that she is on the way, after a relaunch too. */
export function useTripTracking(): void {
  const tripId = useRunningTripId();
  const setMissing = useSetAtom(positionMissingAtom);
  useEffect(() => {
    if (tripId === undefined) return;
    setMissing(false);
    if (tripId === null) return void stopTripTracking();

    let outcome: Awaited<ReturnType<typeof startTripTracking>> | undefined;
    const start = async () => {
      outcome = await startTripTracking(tripId);
      setMissing(outcome !== 'tracking');
    };
    void start();
    // She may have switched location on meanwhile. After a refusal, asking again would only nag.
    return watchForeground((active) => {
      if (active && outcome === 'unavailable') void start();
    });
  }, [setMissing, tripId]);
}
