import { after, indiaDate, indiaInstant, type Instant } from './india-time';

export const unpaidMinutes = 30;
const changeCutoffHours = 6;
/** A visit that nobody started this long after its slot is cancelled and refunded. */
export const abandonedAfterHours = 24;
export const codeResendSeconds = 30;

export function expiresAt(createdAt: Instant): Instant {
  return after(createdAt, unpaidMinutes, 'minute');
}

export function hasExpired(createdAt: Instant, now: Instant): boolean {
  return now >= expiresAt(createdAt);
}

/** The last moment at which a shopper may cancel or reschedule. The trip may start only after it. */
export function changeCutoff(startsAt: Instant): Instant {
  return after(startsAt, -changeCutoffHours, 'hour');
}

export function isPastCutoff(startsAt: Instant, now: Instant): boolean {
  return now > changeCutoff(startsAt);
}

/** The last 6 pm that leaves her an hour before the cut-off, or null if that has passed. */
export function reminderAt(startsAt: Instant, now: Instant): Instant | null {
  const evening = indiaInstant(indiaDate(after(changeCutoff(startsAt), -19, 'hour')), '18:00');
  return evening > now ? evening : null;
}
