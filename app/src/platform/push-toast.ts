import { toast } from './toast';
import type { Push, PushTap } from './types';

const watchers = new Set<(tap: PushTap) => void>();

export function showPushAsToast({ notificationId, path, title, body }: Push): void {
  toast.info(title, {
    description: body,
    onPress: () => watchers.forEach((onTap) => onTap({ notificationId, path })),
  });
}

export function watchPushToastTaps(onTap: (tap: PushTap) => void): () => void {
  watchers.add(onTap);
  return () => void watchers.delete(onTap);
}
