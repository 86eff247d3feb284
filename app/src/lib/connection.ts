import { t } from '@home-saree/domain/text';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { atom, useAtomValue } from 'jotai';
import { confirmOnline, watchForeground, watchNetwork } from '@/platform/network';
import { store } from './store';

const deviceOnlineAtom = atom(true);
/** The demo's Go offline switch: loopback still answers in airplane mode. */
export const pretendOfflineAtom = atom(false);
export const onlineAtom = atom((get) => get(deviceOnlineAtom) && !get(pretendOfflineAtom));
/** False from a request that got no answer, or found the database away, until one that fares better. */
export const shopAnswersAtom = atom(true);

export function useOnline(): boolean {
  return useAtomValue(onlineAtom);
}

/** Phones report a false "offline" on coming back from another app, so ask again before blocking. */
export async function isReallyOnline(): Promise<boolean> {
  if (!store.get(deviceOnlineAtom)) store.set(deviceOnlineAtom, await confirmOnline());
  return store.get(onlineAtom);
}

export function watchConnection(): () => void {
  onlineManager.setEventListener((setOnline) => {
    setOnline(store.get(onlineAtom));
    return store.sub(onlineAtom, () => setOnline(store.get(onlineAtom)));
  });
  focusManager.setEventListener(watchForeground);
  return watchNetwork((online) => store.set(deviceOnlineAtom, online));
}

/** For a write's button, which is off while there is no connection. */
export function useOfflineReason(): string | undefined {
  return useOnline() ? undefined : t('words.offline');
}
