import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { device } from '../setup/device';
import { fill, goOffline, goOnline, goTo, openApp, press, waitForPath, withShop } from '../support/app';

const shop = withShop();

async function askForCode(phone) {
  await fill('Mobile number', phone);
  await press('Send code');
  return (await screen.findByText(/Your code is/)).props.children.slice(-6);
}

test('acceptance check 1: a new shopper signs in to Home, with an empty cart and no addresses', async () => {
  await openApp();
  await fill('6-digit code', await askForCode('+91 98450 12345'));
  await waitForPath('/');
  await press(/^Cart$/);
  await screen.findByText(/cart is empty/i);
  await goTo('/addresses');
  await screen.findByText('No addresses yet');
});

test('a wrong code is refused, and the right one then opens the link that she asked for', async () => {
  await openApp('/addresses');
  const code = await askForCode(shop.newPhone());
  expect(screen.getByRole('button', { name: /^Resend in/ })).toBeDisabled();
  await fill('6-digit code', code === '000000' ? '111111' : '000000');
  await screen.findByText('Code incorrect');
  await fill('6-digit code', code);
  await waitForPath('/addresses');
});

test('with the server out of reach, she is told and her number is kept', async () => {
  await openApp();
  const phone = shop.newPhone();
  await fill('Mobile number', phone);
  // The phone still believes that it is connected.
  device.online = false;
  await press('Send code');
  await screen.findByText("Can't sign in right now, retry");
  await goOnline();
  await press('Send code');
  await screen.findByLabelText('6-digit code');
});

test('staff land on their own screens, and have an account screen too', async () => {
  await openApp('/desk', { as: await shop.stylist() });
  await waitForPath('/stylist');
  await press('Account');
  await screen.findByRole('button', { name: 'Sign out' });
});

test('signing out ends the session and wipes the cart and the cache', async () => {
  const her = await shop.shopper();
  const herKeys = async () => (await AsyncStorage.getAllKeys()).filter((key) => key.includes(her.user.id));
  await openApp(`/sarees/${(await shop.saree()).id}`, { as: her });
  await press('Add to cart');
  await waitFor(async () =>
    expect(await herKeys()).toEqual(
      expect.arrayContaining([`cache:${her.user.id}`, `device:${her.user.id}`]),
    ),
  );
  await goTo('/account');
  await press('Sign out');
  await screen.findByText('Sign out?');
  await press('Sign out');
  await waitForPath('/sign-in');
  await waitFor(async () => expect(await herKeys()).toEqual([]));
  expect(device.keychain.size).toBe(0);
  expect((await her.try('GET', '/me')).status).toBe(401);
});

test('signing out everywhere needs a connection, and signing out here reaches the shop later', async () => {
  const her = await shop.shopper();
  const elsewhere = await shop.signIn(her.user.phone);
  const statuses = () =>
    Promise.all([her, elsewhere].map(async (each) => (await each.try('GET', '/me')).status));
  await openApp('/account', { as: her });
  await press('Sign out');
  await goOffline();
  await press(/On all my devices/);
  await press('Sign out');
  await screen.findAllByText("You're offline. Connect to the internet to do this.");
  await press(/On all my devices/);
  await press('Sign out');
  await waitForPath('/sign-in');
  expect([device.keychain.size, await statuses()]).toEqual([0, [200, 200]]);
  await openApp();
  await goOnline();
  await waitFor(async () => expect(await statuses()).toEqual([401, 200]));

  await openApp('/account', { as: await shop.signIn(her.user.phone) });
  await press('Sign out');
  await press(/On all my devices/);
  await press('Sign out');
  await waitForPath('/sign-in');
  expect(await statuses()).toEqual([401, 401]);
});

test('the demo is still marked after starting offline', async () => {
  await openApp('/account', { as: await shop.shopper() });
  await screen.findByRole('button', { name: 'Demo controls' });
  await goOffline();
  await openApp('/account');
  await screen.findByText(/Showing what was last saved/);
  await screen.findByRole('button', { name: 'Demo controls' });
});
