import { loadAsync } from 'expo-font';

/** If the font fails to load, the system's stands in. */
export const loadFont = (name: string, file: number): Promise<void> =>
  loadAsync(name, file).catch(() => undefined);

export const familyOf = (name: string) => name;
