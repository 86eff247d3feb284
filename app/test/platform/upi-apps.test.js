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

test("opens the gateway's link untouched, and says so when its app is gone", async () => {
  device.schemes = ['tez'];
  expect([await openUpiApp(`tez://upi/pay${query}`), await openUpiApp(link)]).toEqual([true, false]);
  expect(device.openedLinks).toEqual([`tez://upi/pay${query}`]);
});
