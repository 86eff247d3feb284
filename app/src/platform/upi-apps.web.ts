import { upiApps, type PayerDevice, type UpiChoices } from '@home-saree/domain/rules/upi-apps';

export function payerDevice(): PayerDevice {
  if (/Android/.test(navigator.userAgent)) return 'android_web';
  return /iPhone/.test(navigator.userAgent) ? 'ios_web' : 'desktop';
}

export async function upiChoices(): Promise<UpiChoices> {
  const device = payerDevice();
  if (device === 'desktop') return { mode: 'qr', apps: [], other: false };
  return {
    mode: 'fixed',
    apps: upiApps.map(({ id, name }) => ({ id, name })),
    other: device === 'android_web',
  };
}

/** Call it soon after a tap. A browser never tells whether an app took the link. */
export async function openUpiApp(upiLink: string): Promise<boolean> {
  window.location.assign(upiLink);
  return true;
}
