import {
  anyUpiAppPrefix,
  linkForUpiApp,
  upiApps,
  type UpiAppId,
  type UpiChoices,
} from '@home-saree/domain/rules/upi-apps';
import { Linking, Platform } from 'react-native';

export type { UpiAppId, UpiChoices };

const canOpen = (link: string) => Linking.canOpenURL(link).catch(() => false);

export async function upiChoices(): Promise<UpiChoices> {
  const installed = await Promise.all(upiApps.map((app) => canOpen(app.prefix)));
  const apps = upiApps.filter((_, index) => installed[index]).map(({ id, name }) => ({ id, name }));
  // iOS has no chooser: it would open an app of its own picking, quite likely one already listed.
  const other = (Platform.OS === 'android' || apps.length === 0) && (await canOpen(anyUpiAppPrefix));
  return { mode: 'installed', apps, other };
}

/** Says whether the app opened. Only the server knows whether she paid. */
export async function openUpiApp(appId: UpiAppId | 'other', upiLink: string): Promise<boolean> {
  const link = linkForUpiApp(appId, upiLink);
  if (!link) return false;
  return Linking.openURL(link).then(
    () => true,
    () => false,
  );
}
