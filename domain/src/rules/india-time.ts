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
  // `format` costs nearly three times as much.
  return inIndia(instant).toISOString().slice(0, 10);
}

export function indiaInstant(date: string, time = '00:00'): Instant {
  return dayjs.utc(`${date}T${time}`).subtract(indiaOffsetMin, 'minute').toISOString();
}

export function isCalendarDate(date: string): boolean {
  return dayjs.utc(date).format('YYYY-MM-DD') === date;
}

export function after(instant: Instant, amount: number, unit: 'second' | 'minute' | 'hour' | 'day'): Instant {
  return dayjs.utc(instant).add(amount, unit).toISOString();
}

export function secondsBetween(from: Instant, to: Instant): number {
  return dayjs.utc(to).diff(from, 'second', true);
}
