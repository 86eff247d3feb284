import { screen, waitFor } from '@testing-library/react-native';
import { device } from '../setup/device';
import { goOffline, openApp, press, waitForPath, withShop } from '../support/app';

const shop = withShop();

test('the offers switch is saved, and goes back with a toast when it cannot be', async () => {
  const her = await shop.shopper();
  await openApp('/notifications', { as: her });
  await press(/^Offers/, 'switch');
  await waitFor(() => expect(device.notificationsGranted).toBe(true));
  expect((await her.get('/me')).offersOptIn).toBe(true);
  await goOffline();
  await press(/^Offers/, 'switch');
  await screen.findByText(/Connect to the internet/);
  await screen.findByRole('switch', { checked: true });
});

test('a tap opens the item and marks it read, and the rest can be marked at once', async () => {
  const her = await shop.shopper();
  await shop.confirmedBooking(her);
  const order = await shop.paidOrder(her);
  const { items } = await her.get('/notifications');
  await openApp('/notifications', { as: her });
  await waitFor(() => expect(device.badge).toBe(items.length));
  await press(items.find(({ kind }) => kind === 'order').title);
  await waitForPath(`/orders/${order.id}`);
  await waitFor(() => expect(device.badge).toBe(items.length - 1));
  await press('Back');
  await press('Mark all read');
  await waitFor(() => expect(device.badge).toBe(0));
});

test('a push that launched the app opens its item', async () => {
  const her = await shop.shopper();
  const order = await shop.paidOrder(her);
  const [{ id, path }] = (await her.get('/notifications')).items;
  device.lastNotificationTap = {
    notification: { request: { content: { data: { notificationId: id, path } } } },
  };
  await openApp('/', { as: her });
  await waitForPath(`/orders/${order.id}`);
  await waitFor(async () => expect((await her.get('/notifications')).items[0].read).toBe(true));
});
