// A sign-out that could not reach the shop. Only the session's id is kept, which can end it and do nothing else.
import { watchForeground } from '@/platform/network';
import { storage } from '@/platform/storage';
import { api } from './api';
import { onlineAtom, shopAnswersAtom } from './connection';
import { store } from './store';

const prefix = 'revoke:';

export function revokeLater(token: string): Promise<void> {
  const [, claims = ''] = token.split('.');
  const { sid } = JSON.parse(atob(claims.replace(/-/g, '+').replace(/_/g, '/'))) as { sid: string };
  return storage.setItem(prefix + sid, 'yes');
}

async function revokeWaiting(): Promise<void> {
  for (const key of (await storage.keys()).filter((each) => each.startsWith(prefix))) {
    await api('POST /auth/revoke', { body: { sessionId: key.slice(prefix.length) } });
    await storage.removeItem(key);
  }
}

/** Tries now, and whenever the shop may have come back within reach. */
export function watchLateSignOuts(): () => void {
  const attempt = () => void revokeWaiting().catch(() => undefined);
  attempt();
  const stops = [
    store.sub(onlineAtom, attempt),
    store.sub(shopAnswersAtom, attempt),
    watchForeground(attempt),
  ];
  return () => stops.forEach((stop) => stop());
}
