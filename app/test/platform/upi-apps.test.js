import { openUpiApp, upiChoices } from '@/platform/upi-apps';
import { device } from '../setup/device';
import { runOn } from './phones';

const query = '?pa=shop@bank&pn=Home%20Saree&am=4099.00&cu=INR&sign=a+b/c$&==';
const link = `upi://pay${query}`;

test.each([
  ['android', ['upi', 'bhim', 'phonepe'], ['PhonePe', 'BHIM'], true],
  ['android', ['upi'], [], true],
  ['android', [], [], false],
  ['ios', ['upi', 'tez'], ['Google Pay'], false],
  ['ios', ['upi'], [], true],
  ['ios', [], [], false],
])('%s with %j lists %j, and "other" is %s', async (os, schemes, names, other) => {
  runOn(os);
  device.schemes = schemes;
  const choices = await upiChoices();
  expect(choices).toMatchObject({ mode: 'installed', other });
  expect(choices.apps.map((app) => app.name)).toEqual(names);
});

test("opens the chosen app with the gateway's query untouched", async () => {
  device.schemes = ['upi', 'tez'];
  expect(await openUpiApp('gpay', link)).toBe(true);
  expect(await openUpiApp('other', link)).toBe(true);
  expect(device.openedLinks).toEqual([`tez://upi/pay${query}`, link]);
});

test('says so when the app is gone, or the link is not a UPI one', async () => {
  expect(await openUpiApp('phonepe', link)).toBe(false);
  expect(await openUpiApp('other', 'https://shop.invalid/pay')).toBe(false);
  expect(device.openedLinks).toEqual([]);
});
