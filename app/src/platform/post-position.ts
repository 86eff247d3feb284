import { positionEverySeconds } from '@home-saree/domain/rules/eta';
import { serverUrl } from './server-url';
import { loadAccount } from './token-store';
import type { Point } from './types';

/** Counted from the end of one post to the start of the next, so that the server never finds one too early. */
export const positionIntervalMs = positionEverySeconds * 1000;

const timeoutMs = 15_000;
// Signed out, taken off the visit, or no longer on the way.
const tripOverStatuses = [401, 403, 404, 409];

/** Uses plain `fetch` and the stored token, because the phone may run this with no screen mounted. */
export async function postPosition(bookingId: string, point: Point): Promise<'carry-on' | 'trip-over'> {
  try {
    const account = await loadAccount();
    if (!account) return 'trip-over';
    const response = await fetch(`${serverUrl}/bookings/${encodeURIComponent(bookingId)}/position`, {
      method: 'POST',
      headers: { authorization: `Bearer ${account.token}`, 'content-type': 'application/json' },
      body: JSON.stringify(point),
      signal: AbortSignal.timeout(timeoutMs),
    });
    return tripOverStatuses.includes(response.status) ? 'trip-over' : 'carry-on';
  } catch {
    // A lost position is not worth queueing: the next one replaces it.
    return 'carry-on';
  }
}
