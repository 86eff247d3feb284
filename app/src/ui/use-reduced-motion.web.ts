import { useSyncExternalStore } from 'react';

// Absent while the build draws the first screen in Node.
const preference = globalThis.matchMedia?.('(prefers-reduced-motion: reduce)');

// react-native-web keys its listeners by their source text, so two subscribers would remove each other.
function subscribe(onChange: () => void) {
  preference.addEventListener('change', onChange);
  return () => preference.removeEventListener('change', onChange);
}

export function useReducedMotion(): boolean {
  return useSyncExternalStore(subscribe, () => preference.matches);
}
