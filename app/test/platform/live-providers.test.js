import Constants from 'expo-constants';
import * as Notifications from 'expo-notifications';
import * as WebBrowser from 'expo-web-browser';
import { openCheckout } from '@/features/payments/open-checkout';
import { devicePushToken } from '@/platform/notify';
import { closePaymentPage } from '@/platform/payment-page';
import { toast } from '@/platform/toast';
import { runOn } from './phones';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn(), dismissBrowser: jest.fn() }));
jest.mock('expo-constants', () => ({ __esModule: true, default: { expoConfig: {} } }));
jest.mock('expo-notifications', () => ({ setNotificationHandler() {}, getExpoPushTokenAsync: jest.fn() }));

test('the hosted checkout opens over the app, and she is told if it cannot', async () => {
  const checkout = { pageUrl: 'https://shop.invalid/payments/1/checkout', upiLink: null };
  const told = jest.spyOn(toast, 'error').mockImplementation(() => {});
  WebBrowser.openBrowserAsync.mockResolvedValueOnce({ type: 'opened' });
  await openCheckout(checkout);
  expect([WebBrowser.openBrowserAsync.mock.calls, told.mock.calls]).toEqual([[[checkout.pageUrl]], []]);
  WebBrowser.openBrowserAsync.mockRejectedValueOnce(new Error('No matching browser activity found'));
  await openCheckout(checkout);
  expect(told).toHaveBeenCalledWith('The payment page did not open. Please try again.');
});

test.each([
  ['ios', 1],
  ['android', 0],
])('%s closes the hosted checkout %i times', (os, times) => {
  runOn(os);
  WebBrowser.dismissBrowser.mockReset().mockRejectedValue(new Error('There is no browser to dismiss'));
  closePaymentPage();
  expect(WebBrowser.dismissBrowser).toHaveBeenCalledTimes(times);
});

test('only a build with an EAS project has an Expo token, and any other phone keeps the socket', async () => {
  Notifications.getExpoPushTokenAsync.mockResolvedValueOnce({ data: 'ExponentPushToken[hers]' });
  expect(await devicePushToken()).toMatch(/^local:/);
  Constants.expoConfig = { extra: { eas: { projectId: 'shop' } } };
  expect(await devicePushToken()).toBe('ExponentPushToken[hers]');
  Notifications.getExpoPushTokenAsync.mockRejectedValueOnce(new Error('No Google services'));
  expect(await devicePushToken()).toMatch(/^local:/);
});
