import Constants from 'expo-constants';

/** In development the shop runs on the machine that serves the JavaScript. */
function developmentServer(): string {
  const host = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '') ?? 'localhost';
  return `http://${host}:4000`;
}

export const serverUrl: string =
  process.env.EXPO_PUBLIC_SERVER_URL?.replace(/\/+$/, '') || developmentServer();
