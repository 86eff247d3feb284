import { router } from 'expo-router';
import { useCallback } from 'react';
import { noToast, useAction } from '@/lib/use-action';
import type { PushTap } from '@/platform/notify';

/** Opens a notification's item and marks it read. */
export function useOpenNotification(): (tap: PushTap) => void {
  // Offline it stays unread, which is not worth an error over the item that she asked for.
  const { mutate: markRead } = useAction('POST /notifications/read', { onError: noToast });
  return useCallback(
    ({ notificationId, path }) => {
      router.navigate(path);
      markRead({ body: { id: notificationId } });
    },
    [markRead],
  );
}
