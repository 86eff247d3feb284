import { showPushAsToast } from './push-toast';
import type { Push, PushTap } from './types';

export { devicePushToken } from './device-push-token';
export { watchPushToastTaps as watchPushTaps } from './push-toast';
export type { PushTap };

export async function askToNotify(): Promise<void> {
  // Toasts need no permission.
}

export async function showPush(push: Push): Promise<void> {
  showPushAsToast(push);
}

export function setUnreadBadge(count: number): void {
  // Only some browsers have badges, and only for an installed app.
  if ('setAppBadge' in navigator) navigator.setAppBadge(count).catch(() => undefined);
}
