import { atom } from 'jotai';

/** The id of an address that was added from a picker, until that picker has chosen it. */
export const addedAddressAtom = atom<string | undefined>(undefined);
