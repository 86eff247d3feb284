import { Platform } from 'react-native';

/** Makes the running test an Android or an iOS one. */
export const runOn = (os) => jest.replaceProperty(Platform, 'OS', os);

/** Loads a module in a registry of its own, as a newly started process would. */
export function launch(load) {
  let loaded;
  jest.isolateModules(() => {
    loaded = load();
  });
  return loaded;
}
