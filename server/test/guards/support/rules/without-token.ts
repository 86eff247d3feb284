import { policyNames } from '@home-saree/domain/rules/screen-paths';
import { createDecoder } from 'fast-jwt';
import * as v from 'valibot';
import { signAsGateway } from '../guarded-shop';
import { allow, bare, on, theSaree } from './rule';

const texts = (...names) => v.object(Object.fromEntries(names.map((name) => [name, v.string()])));
const onBill = async ({ billToken }) => ({ params: { token: await billToken() } });
const onAttempt = async ({ billToken, balancePayment }) => ({
  params: { token: await billToken(), id: (await balancePayment()).id },
});
const onShortlist = async ({ shortlistToken }) => ({ params: { token: await shortlistToken() } });

const api = {
  'GET /health': bare,
  'GET /demo': bare,
  'POST /auth/otp': ({ newPhone }) => ({ body: { phone: newPhone() } }),
  'POST /auth/revoke': async ({ her }) => ({ body: { sessionId: createDecoder()((await her()).token).sid } }),
  'POST /auth/verify': async ({ shop, newPhone }) => {
    const phone = newPhone();
    return { body: { phone, code: (await shop.anyone.post('/auth/otp', { phone })).demoCode } };
  },
};

const open = {
  'GET /openapi.json': bare,
  'GET /app': bare,
  'GET /app/*': () => ({ params: { '*': 'index.html' } }),
  'GET /photos/:name': async ({ photo }) => ({ params: { name: `${(await photo()).id}-grid.webp` } }),
  'GET /photos/:id/preview.jpg': on('photo'),
  'GET /p/:id': on('saree'),
  ...Object.fromEntries(policyNames.map((name) => [`GET /${name}`, bare])),
};

/** Whoever has the address may open it. */
const byLink = {
  'GET /b/:token': onBill,
  'GET /b/:token/:id': onAttempt,
  'GET /payments/:id/checkout': on('payment'),
  'GET /payments/:id/return': on('payment'),
};

/** These are not in the route table, so the fields that they read are given here. */
const withFields = (key, sample, schemas) => allow('public', { [key]: sample }, { schemas });

export const publicRules = [
  ...allow('public', { ...api, ...open, ...byLink }),
  ...withFields('GET /', bare, { query: texts('category', 'cursor') }),
  ...withFields('GET /s/:token', onShortlist, { query: texts('again') }),
  ...withFields(
    'POST /s/:token',
    async (home) => ({ ...(await onShortlist(home)), form: { name: 'Amma', like: await theSaree(home) } }),
    { query: texts('again'), form: v.object({ name: v.string(), like: v.array(v.string()) }) },
  ),
  ...withFields(
    'POST /b/:token',
    async (home) => ({
      ...(await onBill(home)),
      form: { amount: '1,000', phone: '9845012345', method: 'upi' },
    }),
    { form: texts('amount', 'phone', 'method') },
  ),
  ...withFields(
    'POST /b/:token/:id',
    async (home) => ({ ...(await onAttempt(home)), form: { outcome: 'success' } }),
    { form: texts('outcome') },
  ),
  ...withFields(
    'POST /payments/webhook',
    async ({ payment }) => ({
      body: { data: { order: { order_id: (await payment()).id } } },
      sign: signAsGateway,
    }),
    {
      body: v.object({
        data: v.object({ order: texts('order_id'), refund: texts('order_id', 'refund_id') }),
      }),
    },
  ),
  // It takes its token in the first message. Asked for as a page, it is not there.
  ...allow('public', { 'GET /live': bare }, { status: 404 }),
];
