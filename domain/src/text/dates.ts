import dayjs from 'dayjs';
import { indiaDate, inIndia, type Instant } from '../rules/india-time';
import type { LanguageCode } from './languages';
import type { Sentences, Translation } from './translation';
import type { translator } from './translator';

export interface Hours {
  date: string;
  start: string;
  end: string;
}

/** Indian languages name the part of the day where English says am or pm. */
function partOfDay(hour: number, minute: number) {
  if (hour === 12 && minute === 0) return 'noon';
  if (hour < 12) return hour < 4 ? 'smallHours' : 'morning';
  if (hour < 16) return 'afternoon';
  return hour < 20 ? 'evening' : 'night';
}

/** One language's ways of writing dates, all in Indian time. */
export function dateFormats(
  t: ReturnType<typeof translator<Sentences>>,
  code: LanguageCode,
  calendar?: Translation['calendar'],
) {
  // Registered without becoming the default.
  const locale = dayjs.locale(code, calendar, true);

  /** From "16:30". */
  function formatClock(time: string): string {
    const [hour = 0, minute = 0] = time.split(':').map(Number);
    const clock = `${hour % 12 || 12}${minute > 0 ? time.slice(2) : ''}`;
    return t(`words.time.${partOfDay(hour, minute)}`, { clock });
  }

  /** "Sat 16 Jan", from "2027-01-16". */
  const formatDay = (date: string, pattern = 'ddd D MMM') => dayjs.utc(date).locale(locale).format(pattern);

  /** "10 am", "12 noon" or "4:30 pm". */
  const formatTime = (instant: Instant) => formatClock(inIndia(instant).format('HH:mm'));

  /** "Sat 16 Jan, 4:30 pm". */
  const formatMoment = (instant: Instant) =>
    t('words.moment', { day: formatDay(indiaDate(instant)), time: formatTime(instant) });

  /** "10 am to 12 noon". */
  const formatHours = ({ start, end }: Hours) =>
    t('words.hours', { start: formatClock(start), end: formatClock(end) });

  /** "Sat 16 Jan, 10 am to 12 noon". */
  const formatSlot = (slot: Hours) =>
    t('words.slot', { day: formatDay(slot.date), hours: formatHours(slot) });

  return { formatDay, formatTime, formatMoment, formatHours, formatSlot };
}
