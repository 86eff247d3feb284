import { atom, type SetStateAction } from 'jotai';
import { storage } from '@/platform/storage';
import { sessionAtom } from './session-state';
import { store } from './store';

const deviceStateAtom = atom<Record<string, unknown>>({});

export const deviceStateKey = (userId: string) => `device:${userId}`;

export async function loadDeviceState(userId: string): Promise<void> {
  const saved = await storage.getItem(deviceStateKey(userId));
  store.set(deviceStateAtom, JSON.parse(saved ?? '{}') as Record<string, unknown>);
}

export function clearDeviceState(): void {
  store.set(deviceStateAtom, {});
}

/** State that lives on this device, for one account, until she signs out: the cart, the wish list, a draft. */
export function deviceAtom<Value>(name: string, initial: Value) {
  const valueAtom = atom(
    (get) => (get(deviceStateAtom)[name] ?? initial) as Value,
    (get, set, update: SetStateAction<Value>) => {
      const userId = get(sessionAtom)?.user.id;
      if (!userId) return;
      const value: Value = update instanceof Function ? update(get(valueAtom)) : update;
      const state = { ...get(deviceStateAtom), [name]: value };
      set(deviceStateAtom, state);
      void storage.setItem(deviceStateKey(userId), JSON.stringify(state));
    },
  );
  return valueAtom;
}
