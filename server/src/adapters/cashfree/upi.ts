import type { Checkout } from '@home-saree/domain/contract';
import { linkForUpiApp, type PayerDevice, type UpiTarget } from '@home-saree/domain/rules/upi-apps';
import * as v from 'valibot';
import type { CashfreeCall } from './client';

const reply = <Payload extends v.GenericSchema>(payload: Payload) =>
  v.object({ data: v.object({ payload }) });
const Qr = reply(v.object({ qrcode: v.pipe(v.string(), v.startsWith('data:image/')) }));
const MaybeLink = v.nullish(v.string());
const Links = reply(
  v.object({ default: v.string(), gpay: MaybeLink, phonepe: MaybeLink, paytm: MaybeLink, bhim: MaybeLink }),
);

function deviceHeaders(device: PayerDevice): Record<string, string> {
  const [os = '', inBrowser] = device.split('_');
  const kind: Record<string, string> =
    device === 'desktop'
      ? { 'x-client-device': 'desktop', 'x-client-os': 'others' }
      : {
          'x-client-device': 'mobile',
          'x-client-os': os,
          'x-client-rendering-type': inBrowser ? 'mweb' : 'native',
        };
  return { ...kind, 'x-client-browser': 'others' };
}

/** A link for the app that she chose, or else a QR code. Cashfree allows this only to approved accounts. */
export async function startUpi(
  call: CashfreeCall,
  session: string,
  device: PayerDevice,
  app?: UpiTarget,
): Promise<Partial<Checkout>> {
  const details = {
    body: { payment_session_id: session, payment_method: { upi: { channel: app ? 'link' : 'qrcode' } } },
    headers: deviceHeaders(device),
  };
  if (!app) return { upiQr: (await call('POST /orders/sessions', Qr, details)).data.payload.qrcode };
  const links = (await call('POST /orders/sessions', Links, details)).data.payload;
  const link = linkForUpiApp(app, (app !== 'other' && links[app]) || links.default);
  // The sandbox answers with a page that stands in for the app.
  return link.startsWith('https:') ? { pageUrl: link } : { upiLink: link };
}
