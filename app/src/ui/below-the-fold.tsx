import { useDeferredValue, type ReactNode } from 'react';

/** Draws its children just after the rest of the screen, so that a tap is answered sooner. Put it last. */
export function BelowTheFold({ children }: { children: ReactNode }) {
  return useDeferredValue(true, false) ? children : null;
}
