import { withInfoPlist, type ConfigPlugin } from 'expo/config-plugins';

/** expo-task-manager declares background fetch for every app. Our one task needs only background location. */
export const withoutBackgroundFetch: ConfigPlugin = (config) =>
  withInfoPlist(config, (ios) => {
    const modes = ios.modResults.UIBackgroundModes;
    if (Array.isArray(modes)) ios.modResults.UIBackgroundModes = modes.filter((mode) => mode !== 'fetch');
    return ios;
  });
