import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc.js';

dayjs.extend(utc);

/** A moment in UTC, as toISOString writes it. In that form, instants sort as text. */
export type Instant = string;

// A fixed offset: on Hermes, dayjs's time zone plugin silently gives UTC.
const indiaOffsetMin = 330;

/** The wall clock in India, for formatting only. */
export function inIndia(instant: Instant) {
  return dayjs.utc(instant).add(indiaOffsetMin, 'minute');
}

/** The Indian calendar day, as "2027-01-20". */
export function indiaDate(instant: Instant): string {
  return after(instant, indiaOffsetMin, 'minute').slice(0, 10);
}

export function indiaInstant(date: string, time = '00:00'): Instant {
  return dayjs.utc(`${date}T${time}`).subtract(indiaOffsetMin, 'minute').toISOString();
}

export function isCalendarDate(date: string): boolean {
  return dayjs.utc(date).format('YYYY-MM-DD') === date;
}

const msIn = { second: 1_000, minute: 60_000, hour: 3_600_000, day: 86_400_000 };

export function after(instant: Instant, amount: number, unit: keyof typeof msIn): Instant {
  return new Date(Date.parse(instant) + amount * msIn[unit]).toISOString();
}

export function secondsBetween(from: Instant, to: Instant): number {
  return (Date.parse(to) - Date.parse(from)) / msIn.second;
}
