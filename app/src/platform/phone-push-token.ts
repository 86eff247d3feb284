import Constants from 'expo-constants';
import * as Notifications from 'expo-notifications';
import { devicePushToken } from './device-push-token';

/** Expo's token in a build that has an EAS project. Any other gets pushes only over the socket, while it is open. */
export async function phonePushToken(): Promise<string> {
  const projectId: unknown = Constants.expoConfig?.extra?.eas?.projectId;
  if (typeof projectId !== 'string') return devicePushToken();
  // Expo Go on Android throws, as does a phone without Google's services.
  return Notifications.getExpoPushTokenAsync({ projectId }).then(({ data }) => data, devicePushToken);
}
