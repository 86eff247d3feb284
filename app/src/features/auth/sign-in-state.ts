import { atom } from 'jotai';
import { startSession } from '@/lib/session';
import type { Session } from '@/lib/session-state';
import { store } from '@/lib/store';

/** Where whoever has just signed in asked to go. */
export const destinationAtom = atom<string | undefined>(undefined);

/** The code that was just sent. Only the demo's server tells it. */
export const demoCodeAtom = atom<string | undefined>(undefined);

// `next` comes from the address bar, so it may not lead out of the app or back to sign-in.
const screenPath = /^\/(?![/\\]|sign-in)/;

export function signInTo(session: Session, next?: unknown): Promise<void> {
  store.set(destinationAtom, typeof next === 'string' && screenPath.test(next) ? next : undefined);
  return startSession(session);
}
