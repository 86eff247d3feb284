import { useEffect } from 'react';
import { setUnreadBadge, watchPushTaps } from '@/platform/notify';
import { useOpenNotification } from './use-open-notification';
import { useUnreadCount } from './use-unread-count';

/** Follows taps on pushes and keeps the app icon's badge, while someone is signed in. */
export function PushListener() {
  const open = useOpenNotification();
  useEffect(() => watchPushTaps(open), [open]);

  const unread = useUnreadCount();
  useEffect(() => setUnreadBadge(unread), [unread]);
  return null;
}
