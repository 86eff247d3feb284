import { screen, waitFor } from '@testing-library/react-native';
import { device } from '../setup/device';
import { fill, openApp, press, waitForPath, withShop } from '../support/app';

const shop = withShop();

async function openNewAddress(her) {
  await openApp('/addresses', { as: her });
  await press('Add address');
  await fill('House, building and street', '22, Church Street');
  await fill('Save as', 'Office');
}

test('acceptance check 3: PIN 000000 gets "We don\'t deliver here yet"', async () => {
  const her = await shop.shopper();
  await openNewAddress(her);
  await fill('PIN code', '000000');
  await fill('City', 'Nowhere');
  await press('Save address');
  await screen.findByText("We don't deliver here yet");
  expect((await her.get('/addresses')).items).toHaveLength(1);
});

test('with location denied she types it, the PIN fills the city, and her own name is saved', async () => {
  device.allowsLocation = false;
  const her = await shop.signIn(shop.newPhone());
  await openNewAddress(her);
  await press('Use my location');
  await screen.findByText(/Location is not allowed/);
  await fill('PIN code', '560001');
  await screen.findByDisplayValue('Karnataka');
  await fill('Your name', 'Asha Menon');
  await press('Save address');
  await waitForPath('/addresses');
  expect((await her.get('/addresses')).items).toMatchObject([
    { recipient: 'Asha Menon', city: 'Bengaluru', lat: null, isDefault: true },
  ]);
  expect((await her.get('/me')).name).toBe('Asha Menon');
});

test('her location suggests PINs, and fills nothing until she picks one', async () => {
  const her = await shop.shopper();
  await openNewAddress(her);
  await press('Use my location');
  await screen.findByText('Which is your PIN code?');
  expect(screen.getByLabelText('PIN code', { includeHiddenElements: true })).toHaveDisplayValue('');
  await press(/^560\d{3},/);
  await screen.findByDisplayValue('Karnataka');
  await press('Save address');
  await waitForPath('/addresses');
  expect((await her.get('/addresses')).items).toContainEqual(expect.objectContaining(device.position));
});

test('typing is not lost without a question', async () => {
  await openNewAddress(await shop.shopper());
  await press('Back');
  await press('Keep editing');
  await screen.findByDisplayValue('22, Church Street');
  await press('Back');
  await press('Discard');
  await waitForPath('/addresses');
});

test('she changes her default and deletes the old one', async () => {
  const her = await shop.shopper();
  await her.post('/addresses', { ...her.address, label: 'Office', isDefault: false });
  await openApp('/addresses', { as: her });
  await press('Make default: Office');
  await screen.findByRole('button', { name: 'Make default: Home' });
  await press('Delete Home');
  await press('Delete address');
  await waitFor(() => expect(screen.queryByText('Delete Home?')).toBeNull());
  expect((await her.get('/addresses')).items).toMatchObject([{ label: 'Office', isDefault: true }]);
});
