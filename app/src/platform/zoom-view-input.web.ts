import { useEffect, useEffectEvent } from 'react';
import type { DesktopInput } from './zoom-view-input';

/** Listens on the whole window, so it suits only a view that covers it. */
export function useDesktopInput({ onWheel, onKey }: DesktopInput): void {
  const wheel = useEffectEvent((event: WheelEvent) => {
    event.preventDefault();
    // A trackpad's pinch arrives as small turns of the wheel with Ctrl held.
    onWheel(Math.exp(-event.deltaY / (event.ctrlKey ? 100 : 400)), { x: event.clientX, y: event.clientY });
  });
  const key = useEffectEvent((event: KeyboardEvent) => {
    if (!event.ctrlKey && !event.metaKey && !event.altKey) onKey(event.key);
  });
  useEffect(() => {
    const listening = new AbortController();
    window.addEventListener('wheel', wheel, { passive: false, signal: listening.signal });
    window.addEventListener('keydown', key, { signal: listening.signal });
    return () => listening.abort();
  }, []);
}

/** Stops the browser from zooming or scrolling the page itself. */
export const takesGestures: object = { touchAction: 'none', userSelect: 'none', cursor: 'grab' };
