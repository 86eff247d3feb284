export { watchForeground } from './watch-foreground';

export async function confirmOnline(): Promise<boolean> {
  return navigator.onLine;
}

/** Reports the present state, and then each change. A browser that says it is offline is believed. */
export function watchNetwork(onChange: (online: boolean) => void): () => void {
  const report = () => onChange(navigator.onLine);
  report();
  window.addEventListener('online', report);
  window.addEventListener('offline', report);
  return () => {
    window.removeEventListener('online', report);
    window.removeEventListener('offline', report);
  };
}
