import type { Instant } from '@home-saree/domain/rules/india-time';
import { atom, useAtomValue } from 'jotai';
import { useEffect, useState } from 'react';
import { store } from './store';

const offsetMsAtom = atom(0);
// Smaller differences are only network delay, and following them would redraw screens on every reply.
const toleranceMs = 2_000;

export function followServerClock(serverNow: Instant): void {
  const offsetMs = Date.parse(serverNow) - Date.now();
  if (Math.abs(offsetMs - store.get(offsetMsAtom)) > toleranceMs) store.set(offsetMsAtom, offsetMs);
}

/** The server's time, which decides every cut-off. It follows the demo's clock too. */
export function useNow(everySeconds = 15): Instant {
  const offsetMs = useAtomValue(offsetMsAtom);
  const [deviceMs, setDeviceMs] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setDeviceMs(Date.now()), everySeconds * 1000);
    return () => clearInterval(timer);
  }, [everySeconds]);
  return new Date(deviceMs + offsetMs).toISOString();
}
