import { expect, onTestFinished, test } from 'vitest';
import { mockMsg91 } from '../../test-kit/mocks/msg91.js';
import { msg91Sms } from '../src/adapters/msg91-sms';
import { testShop } from './support/test-shop';

const phone = '9876543210';

async function onMock(settings = {}) {
  const msg91 = await mockMsg91();
  onTestFinished(msg91.stop);
  return { msg91, sms: msg91Sms({ ...msg91.settings, ...settings }) };
}

test('the code that MSG91 is given signs her in', async () => {
  const { msg91, sms } = await onMock();
  const { anyone } = await testShop({ sms });
  await anyone.post('/auth/otp', { phone });
  expect((await anyone.post('/auth/verify', { phone, code: msg91.codeFor(phone) })).user.phone).toBe(phone);
});

test.each([
  ['status 200 with an error', { status: 200, body: { type: 'error', message: 'Insufficient balance' } }],
  ['an unlisted address', { status: 401, body: { type: 'error', message: '418' } }],
  ['a page in place of JSON', { status: 200, body: '<h1>Maintenance</h1>' }],
  ['a lost reply', 'lose reply'],
])('after %s she is told, and can ask again', async (_name, fault) => {
  const { msg91, sms } = await onMock();
  const { anyone, wait } = await testShop({ sms });
  msg91.failNext('POST /api/v5/flow', fault);
  const { status, body } = await anyone.try('POST', '/auth/otp', { phone });
  expect([status, body.error.code]).toEqual([503, 'code_not_sent']);
  await wait({ seconds: 30 });
  expect((await anyone.try('POST', '/auth/otp', { phone })).status).toBe(200);
});

test('a failure gives MSG91’s reason, without the phone or the code', async () => {
  const wrongKey = await onMock({ authKey: 'wrong' });
  await expect(wrongKey.sms.sendCode(phone, '123456')).rejects.toThrow('Invalid authentication key');
  const { msg91, sms } = await onMock();
  const message = `Could not send 123456 to 91${phone}`;
  msg91.failNext('POST /api/v5/flow', { status: 200, body: { type: 'error', message } });
  await expect(sms.sendCode(phone, '123456')).rejects.toThrow(/Could not send … to …$/);
});
