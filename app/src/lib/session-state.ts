import type { User } from '@home-saree/domain/contract';
import { atom, useAtomValue } from 'jotai';

export interface Session {
  token: string;
  user: User;
  /** The server no longer accepts the token. */
  ended?: boolean;
}

/** Undefined until the stored session has been read; null when signed out. */
export const sessionAtom = atom<Session | null | undefined>(undefined);

const userAtom = atom((get) => get(sessionAtom)?.user);

export function useUser(): User | undefined {
  return useAtomValue(userAtom);
}
