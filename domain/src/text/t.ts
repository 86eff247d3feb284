import { english, type Language } from './language';

let shown = english;

/** Only the app calls this. On the server, which has many readers at once, what follows is always English. */
export function showLanguage(language: Language): void {
  shown = language;
}

export const shownLanguageCode = () => shown.code;

export const t: Language['t'] = (key, blanks) => shown.t(key, blanks);
export const formatDay: Language['formatDay'] = (date, pattern) => shown.formatDay(date, pattern);
export const formatTime: Language['formatTime'] = (instant) => shown.formatTime(instant);
export const formatMoment: Language['formatMoment'] = (instant) => shown.formatMoment(instant);
export const formatHours: Language['formatHours'] = (slot) => shown.formatHours(slot);
export const formatSlot: Language['formatSlot'] = (slot) => shown.formatSlot(slot);
