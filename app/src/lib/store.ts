import { getDefaultStore } from 'jotai';

/** The store that jotai's hooks use, for code that runs outside React. */
export const store = getDefaultStore();
