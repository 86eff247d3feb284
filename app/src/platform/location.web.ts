import { giveUpAfter } from './give-up-after';
import type { NoPosition, Point } from './types';

const promptAndFixLimitMs = 30_000;

export async function currentPosition(): Promise<Point | NoPosition> {
  // A plain-http page is refused without her being asked, which is not her saying no.
  if (!window.isSecureContext) return 'unavailable';
  const answer = new Promise<Point | NoPosition>((resolve) => {
    navigator.geolocation.getCurrentPosition(
      ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
      (error) => resolve(error.code === error.PERMISSION_DENIED ? 'denied' : 'unavailable'),
      { enableHighAccuracy: true, maximumAge: 10_000, timeout: 20_000 },
    );
  });
  return giveUpAfter(promptAndFixLimitMs, answer);
}
