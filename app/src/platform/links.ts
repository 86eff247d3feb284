import { mobilePattern } from '@home-saree/domain/rules/patterns';
import { t } from '@home-saree/domain/text';
import { Linking } from 'react-native';
import { toast } from './toast';
import type { Point } from './types';

function open(url: string, failure: string) {
  Linking.openURL(url).catch(() => toast.error(failure));
}

export function callPhone(phone: string): void {
  const number = phone.replace(/[^\d+]/g, '');
  open(`tel:${mobilePattern.test(number) ? `+91${number}` : number}`, t('platform.cannotCall', { phone }));
}

// These links open the Google Maps app where it is installed, and the browser elsewhere.
function openMaps(action: string, place: Point | string) {
  const query = encodeURIComponent(typeof place === 'string' ? place : `${place.lat},${place.lng}`);
  open(`https://www.google.com/maps/${action}=${query}`, t('platform.cannotOpenMaps'));
}

export function navigateTo(place: Point | string): void {
  openMaps('dir/?api=1&destination', place);
}

export function showInMaps(place: Point): void {
  openMaps('search/?api=1&query', place);
}

export function openLink(url: string): void {
  open(url, t('platform.cannotOpenLink'));
}
