import { screen } from '@testing-library/react-native';
import { device } from '../setup/device';
import { currentPath, openApp, press, withShop } from '../support/app';

const shop = withShop();

test('the phone’s language is the default, and her own choice outlasts a restart', async () => {
  device.languages = ['kn-IN', 'ta-IN', 'en-IN'];
  const her = await shop.shopper();
  await openApp('/account', { as: her });
  expect(await screen.findByText('உங்கள் விவரங்கள்')).toHaveStyle({ fontFamily: 'ta-strong' });

  await press('हिन्दी');
  await screen.findByText('आपकी जानकारी');
  expect(currentPath()).toBe('/account');

  await openApp('/cart');
  await screen.findByText('आपका कार्ट खाली है');
  expect((await her.get('/me')).language).toBe('hi');
});

test('an English phone follows her account, and leaves it as it is', async () => {
  const her = await shop.shopper();
  await her.patch('/me', { language: 'hi' });
  await openApp('/cart', { as: her });
  await screen.findByText('आपका कार्ट खाली है');
  expect((await her.get('/me')).language).toBe('hi');
});
