import type { NewSlot, Slot } from '@home-saree/domain/contract';
import { after, indiaDate, indiaInstant, type Instant } from '@home-saree/domain/rules/india-time';
import { patternDays, slotsOn, type SlotPattern } from '@home-saree/domain/rules/slot-pattern';
import { nextNumber } from '../../core/db/counters';
import { setting } from '../../core/db/settings';
import type { Tx } from '../../core/db/transact';
import { Refusal } from '../../core/refusal';
import type { Shop } from '../../core/shop';
import { addSlot, editSlot, isInUse, removeSlot } from './edit-slots';
import { toSlot } from './places';

const noPattern: SlotPattern = { rows: [], holidays: [] };
export const slotPattern = setting('slotPattern', noPattern);
const filledThrough = setting('slotPatternThrough', '');

const datesAhead = (now: Instant) =>
  Array.from({ length: patternDays + 1 }, (_, day) => indiaDate(after(now, day, 'day')));

const isSame = (a: NewSlot) => (b: NewSlot) => a.kind === b.kind && a.start === b.start && a.end === b.end;

/** Applies only the difference between two patterns, so that what she changed by hand stays. */
async function changeDay(tx: Tx, date: string, from: SlotPattern, to: SlotPattern): Promise<Slot[]> {
  const [before, wanted] = [slotsOn(from, date), slotsOn(to, date)];
  const isNewHoliday = to.holidays.includes(date) && !from.holidays.includes(date);
  const rows = await tx
    .selectFrom('slots')
    .selectAll()
    .where('startsAt', '>=', indiaInstant(date))
    .where('startsAt', '<=', indiaInstant(date, '23:59'))
    .execute();
  const slots = rows.map(toSlot).filter((slot) => slot.startsAt > tx.now);

  for (const slot of wanted.filter(({ start }) => indiaInstant(date, start) > tx.now)) {
    const [was, existing] = [before.find(isSame(slot)), slots.find(isSame(slot))];
    if (existing && was?.capacity !== slot.capacity) {
      const capacity = Math.max(slot.capacity, existing.booked);
      await editSlot(tx, existing.id, was ? { capacity } : { capacity, closed: false });
    }
    if (!existing && !was) await addSlot(tx, slot);
  }

  const dropped = slots.filter(
    (slot) => isNewHoliday || (before.some(isSame(slot)) && !wanted.some(isSame(slot))),
  );
  const closed: Slot[] = [];
  for (const { id } of dropped) {
    if (await isInUse(tx, id)) closed.push(await editSlot(tx, id, { closed: true }));
    else await removeSlot(tx, id);
  }
  return closed.filter((slot) => slot.booked > 0);
}

async function applyPattern(tx: Tx, change: (pattern: SlotPattern) => SlotPattern): Promise<Slot[]> {
  // Taking turns, so that no slot is made twice.
  await nextNumber(tx, 'settings');
  // All at once and in the usual order, or one could be chosen while its day is changed.
  await tx
    .selectFrom('slots')
    .select('id')
    .where('startsAt', '>', tx.now)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  const [from, through] = [await slotPattern.read(tx), await filledThrough.read(tx)];
  const to = change(from);
  const dates = datesAhead(tx.now);
  const laterHolidays = to.holidays.filter((date) => dates.every((ahead) => date > ahead));

  const stillBooked: Slot[] = [];
  for (const date of [...dates, ...laterHolidays]) {
    stillBooked.push(...(await changeDay(tx, date, date <= through ? from : { ...from, rows: [] }, to)));
  }
  await slotPattern.write(tx, to);
  await filledThrough.write(tx, dates.at(-1) ?? through);
  tx.changed('slots', 'everyone');
  return stillBooked;
}

/** Answers the slots that it closed with people still in them. */
export function savePattern(tx: Tx, { rows, holidays }: SlotPattern): Promise<Slot[]> {
  if (rows.some(({ start, end }) => end <= start)) throw new Refusal('slot_backwards');
  const keys = rows.flatMap(({ kind, start, end, weekdays }) =>
    weekdays.map((day) => [kind, start, end, day].join()),
  );
  if (new Set(keys).size < keys.length) throw new Refusal('pattern_repeats');
  const coming = [...new Set(holidays)].filter((date) => date >= indiaDate(tx.now)).sort();
  return applyPattern(tx, () => ({ rows, holidays: coming }));
}

/** Makes the slots of each day as it comes into range. */
export async function extendPattern({ db, clock, transact }: Shop): Promise<void> {
  const through = await filledThrough.read(db);
  if (through && through < indiaDate(after(clock.now(), patternDays, 'day'))) {
    await transact((tx) => applyPattern(tx, (pattern) => pattern));
  }
}
