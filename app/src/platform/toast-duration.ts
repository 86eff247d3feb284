import type { ToastKind, ToastOptions } from './types';

/** A toast stays longer when there is a problem to read or something to open. */
export function toastDurationMs(kind: ToastKind, options: ToastOptions): number {
  return kind === 'error' || options.onPress ? 8_000 : 4_000;
}
