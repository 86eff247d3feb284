import { useDeferredValue, type ReactNode } from 'react';

/** False at first. What it lets in is drawn afterwards, in slices that a tap can interrupt. */
export const useAfterFirstFrame = () => useDeferredValue(true, false);

/** Draws its children just after the rest of the screen, so that a tap is answered sooner. Put it where it pushes nothing aside. */
export function AfterFirstFrame({ children }: { children: ReactNode }) {
  return useAfterFirstFrame() ? children : null;
}
