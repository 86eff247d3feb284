import {
  anyUpiAppPrefix,
  upiApps,
  type PayerDevice,
  type UpiChoices,
} from '@home-saree/domain/rules/upi-apps';
import { Linking, Platform } from 'react-native';

export const payerDevice = (): PayerDevice => (Platform.OS === 'ios' ? 'ios' : 'android');

const canOpen = (link: string) => Linking.canOpenURL(link).catch(() => false);

export async function upiChoices(): Promise<UpiChoices> {
  const installed = await Promise.all(upiApps.map((app) => canOpen(app.prefix)));
  const apps = upiApps.filter((_, index) => installed[index]).map(({ id, name }) => ({ id, name }));
  // iOS has no chooser: it would open an app of its own picking, quite likely one already listed.
  const other = (Platform.OS === 'android' || apps.length === 0) && (await canOpen(anyUpiAppPrefix));
  return { mode: 'installed', apps, other };
}

/** Says whether the app opened. Only the server knows whether she paid. */
export function openUpiApp(upiLink: string): Promise<boolean> {
  return Linking.openURL(upiLink).then(
    () => true,
    () => false,
  );
}
