import { indiaInstant, inIndia } from './india-time';
import type { SlotKind } from './slots';

/** How far ahead the pattern keeps slots made: past the shoppers' 14 days, for callers who plan further. */
export const patternDays = 28;

export interface SlotPattern {
  /** `weekdays` run from 0, Sunday, to 6. */
  rows: { kind: SlotKind; weekdays: number[]; start: string; end: string; capacity: number }[];
  holidays: string[];
}

export function slotsOn({ rows, holidays }: SlotPattern, date: string) {
  if (holidays.includes(date)) return [];
  const weekday = inIndia(indiaInstant(date)).day();
  return rows
    .filter((row) => row.weekdays.includes(weekday))
    .map(({ kind, start, end, capacity }) => ({ kind, date, start, end, capacity }));
}
