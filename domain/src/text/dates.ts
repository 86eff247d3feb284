import { indiaDate, indiaInstant, inIndia, type Instant } from '../rules/india-time';
import { t } from './t';

/** "Sat 16 Jan", from "2027-01-16". */
export function formatDay(date: string, pattern = 'ddd D MMM'): string {
  return inIndia(indiaInstant(date)).format(pattern);
}

/** "10 am", "12 noon" or "4:30 pm", in Indian time. */
export function formatTime(instant: Instant): string {
  const clock = inIndia(instant);
  if (clock.minute() > 0) return clock.format('h:mm a');
  return clock.hour() === 12 ? t('words.noon') : clock.format('h a');
}

/** "Sat 16 Jan, 4:30 pm". */
export function formatMoment(instant: Instant): string {
  return t('words.moment', { day: formatDay(indiaDate(instant)), time: formatTime(instant) });
}

interface Hours {
  date: string;
  start: string;
  end: string;
}

/** "10 am to 12 noon". */
export function formatHours({ date, start, end }: Hours): string {
  return t('words.hours', {
    start: formatTime(indiaInstant(date, start)),
    end: formatTime(indiaInstant(date, end)),
  });
}

/** "Sat 16 Jan, 10 am to 12 noon". */
export function formatSlot(slot: Hours): string {
  return t('words.slot', { day: formatDay(slot.date), hours: formatHours(slot) });
}
