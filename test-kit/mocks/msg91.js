import { randomBytes } from 'node:crypto';
import { mockService } from './mock-service.js';

/** MSG91's Flow API. `settings` is for msg91Sms, and `codeFor(phone)` is the last code that a phone was sent. */
export async function mockMsg91() {
  const account = { authKey: 'mock-auth-key', templateId: 'mock-template', codeVariable: 'otp' };
  const codes = new Map();
  const service = await mockService((app) =>
    app.post('/api/v5/flow', async ({ headers, body }) => {
      // It refuses with status 200.
      const refusal = (message) => ({ type: 'error', message });
      if (headers.authkey !== account.authKey) return refusal('Invalid authentication key');
      if (body.template_id !== account.templateId) return refusal('Invalid template id');
      const wrong = body.recipients.find(({ mobiles }) => !/^91\d{10}$/.test(mobiles));
      if (wrong) return refusal(`Invalid mobile number ${wrong.mobiles}`);
      for (const recipient of body.recipients) codes.set(recipient.mobiles, recipient[account.codeVariable]);
      return { type: 'success', message: randomBytes(12).toString('hex') };
    }),
  );
  return {
    ...service,
    settings: { ...account, baseUrl: service.url },
    codeFor: (phone) => codes.get(`91${phone}`),
  };
}
