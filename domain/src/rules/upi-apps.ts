/** The link that every UPI app accepts. Android offers a choice of apps for it; iOS does not. */
export const anyUpiAppPrefix = 'upi://pay';

/** Only apps whose own link prefix is documented. The rest are reached through `anyUpiAppPrefix`. */
export const upiApps = [
  {
    id: 'gpay',
    name: 'Google Pay',
    prefix: 'tez://upi/pay',
    androidPackage: 'com.google.android.apps.nbu.paisa.user',
  },
  { id: 'phonepe', name: 'PhonePe', prefix: 'phonepe://pay', androidPackage: 'com.phonepe.app' },
  { id: 'paytm', name: 'Paytm', prefix: 'paytmmp://upi/pay', androidPackage: 'net.one97.paytm' },
  { id: 'bhim', name: 'BHIM', prefix: 'bhim://upi/pay', androidPackage: 'in.org.npci.upiapp' },
] as const;

export type UpiAppId = (typeof upiApps)[number]['id'];

export const upiTargets = [...upiApps.map(({ id }) => id), 'other'] as const;
export type UpiTarget = (typeof upiTargets)[number];

export type UpiChoices = {
  /** `installed`: found on this phone. `fixed`: a phone's browser, which cannot look. `qr`: a desktop. */
  mode: 'installed' | 'fixed' | 'qr';
  apps: { id: UpiAppId; name: string }[];
  /** Whether "Other UPI app" can be offered. */
  other: boolean;
};

/** The gateway has to be told where she pays, since UPI's rules differ between them. */
export const payerDevices = ['android', 'ios', 'android_web', 'ios_web', 'desktop'] as const;
export type PayerDevice = (typeof payerDevices)[number];

export const isPhoneApp = (device?: PayerDevice) => device === 'android' || device === 'ios';

/** Aims a `upi://pay?…` link at one app. Any other link is left as it is. */
export function linkForUpiApp(target: UpiTarget | undefined, upiLink: string): string {
  const app = upiApps.find(({ id }) => id === target);
  if (!app || !upiLink.startsWith(`${anyUpiAppPrefix}?`)) return upiLink;
  // The gateway may have signed the query, so it is carried over byte for byte.
  return app.prefix + upiLink.slice(anyUpiAppPrefix.length);
}
