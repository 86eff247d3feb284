import * as WebBrowser from 'expo-web-browser';
import { Platform } from 'react-native';

/** Shows the gateway's page over the app, and says whether it opened. */
export function openPaymentPage(url: string): Promise<boolean> {
  return WebBrowser.openBrowserAsync(url).then(
    () => true,
    () => false,
  );
}

/** Only iOS can. On Android she follows the last page's link back to the app. */
export function closePaymentPage(): void {
  // It rejects when no page is open.
  if (Platform.OS === 'ios') WebBrowser.dismissBrowser()?.catch(() => undefined);
}
