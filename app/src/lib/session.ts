import type { User } from '@home-saree/domain/contract';
import { forgetHomePicture } from '@/platform/home-picture';
import { setUnreadBadge } from '@/platform/notify';
import { storage } from '@/platform/storage';
import { forgetAccount, loadAccount, saveAccount } from '@/platform/token-store';
import { stopTripTracking } from '@/platform/trip-tracking';
import { api } from './api';
import { ApiError, hasCode } from './api-error';
import { clearDeviceState, deviceStateKey, loadDeviceState } from './device-state';
import { revokeLater } from './late-sign-outs';
import { offlineCacheKey } from './offline-cache';
import { sessionAtom, type Session } from './session-state';
import { store } from './store';

// The profile is kept so that the app can open without a connection.
const profileKey = (userId: string) => `profile:${userId}`;

export async function restoreSession(): Promise<void> {
  const account = await loadAccount();
  const profile = account && (await storage.getItem(profileKey(account.userId)));
  if (!account || !profile) return store.set(sessionAtom, null);
  await loadDeviceState(account.userId);
  store.set(sessionAtom, { token: account.token, user: JSON.parse(profile) as User });
}

/** Takes the answer of `POST /auth/verify`. The root layout then routes by role. */
export async function startSession({ token, user }: Session): Promise<void> {
  await storage.setItem(profileKey(user.id), JSON.stringify(user));
  await saveAccount({ userId: user.id, token });
  await loadDeviceState(user.id);
  store.set(sessionAtom, { token, user });
}

export function updateUser(user: User): void {
  const session = store.get(sessionAtom);
  if (session?.user.id !== user.id) return;
  store.set(sessionAtom, { ...session, user });
  void storage.setItem(profileKey(user.id), JSON.stringify(user));
}

/** Leaves nothing of the account on this device. */
export async function wipeSession(): Promise<void> {
  const userId = store.get(sessionAtom)?.user.id;
  if (!userId) return;
  store.set(sessionAtom, null);
  clearDeviceState();
  forgetHomePicture();
  await Promise.all([
    forgetAccount(userId),
    stopTripTracking(),
    setUnreadBadge(0),
    ...[profileKey, deviceStateKey, offlineCacheKey].map((keyOf) => storage.removeItem(keyOf(userId))),
  ]);
}

/** On this device alone, it works offline too: the token is destroyed now, and the shop is told later. */
export async function signOut({ everywhere }: { everywhere: boolean }): Promise<void> {
  const token = store.get(sessionAtom)?.token;
  try {
    await api('POST /auth/sign-out', { body: { everywhere } });
  } catch (error) {
    if (!everywhere && token && error instanceof ApiError && error.isUnanswered) await revokeLater(token);
    else if (!hasCode(error, 'signed_out')) throw error;
  }
  await wipeSession();
}
