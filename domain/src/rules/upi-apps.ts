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

export type UpiChoices = {
  /** `installed`: found on this phone. `fixed`: a phone's browser, which cannot look. `qr`: a desktop. */
  mode: 'installed' | 'fixed' | 'qr';
  apps: { id: UpiAppId; name: string }[];
  /** Whether "Other UPI app" can be offered. */
  other: boolean;
};

/** Aims a `upi://pay?…` link at one app, or gives null for any other link. */
export function linkForUpiApp(appId: UpiAppId | 'other', upiLink: string): string | null {
  if (!upiLink.startsWith(`${anyUpiAppPrefix}?`)) return null;
  const prefix = upiApps.find((app) => app.id === appId)?.prefix ?? anyUpiAppPrefix;
  // The gateway may have signed the query, so it is carried over byte for byte.
  return prefix + upiLink.slice(anyUpiAppPrefix.length);
}
