import { linkForUpiApp, upiApps, type UpiAppId, type UpiChoices } from '@home-saree/domain/rules/upi-apps';

export type { UpiAppId, UpiChoices };

export async function upiChoices(): Promise<UpiChoices> {
  const android = /Android/.test(navigator.userAgent);
  if (!android && !/iPhone/.test(navigator.userAgent)) return { mode: 'qr', apps: [], other: false };
  return { mode: 'fixed', apps: upiApps.map(({ id, name }) => ({ id, name })), other: android };
}

/** Call it soon after a tap. A browser never tells whether an app took the link. */
export async function openUpiApp(appId: UpiAppId | 'other', upiLink: string): Promise<boolean> {
  const link = linkForUpiApp(appId, upiLink);
  if (link) window.location.assign(link);
  return link !== null;
}
