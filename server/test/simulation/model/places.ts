import { hour, recordsOf } from './basics';

export const slotFrom = ({ id, kind, date, start, end, capacity, closed = false }, born) => ({
  id,
  born,
  kind,
  capacity,
  closed,
  booked: 0,
  isDeleted: false,
  startsAt: Date.parse(`${date}T${start}:00+05:30`),
  endsAt: Date.parse(`${date}T${end}:00+05:30`),
});

export const hasPlace = (slot) => !slot.closed && slot.booked < slot.capacity;
export const isInUse = (ledger, slot) => recordsOf(ledger).some(({ slotId }) => slotId === slot.id);
export const leadOf = (ledger, { slotId }) => ledger.slots[slotId].startsAt - ledger.now;

/** Staff may use any future slot, and a shopper one from 24 to 336 hours away. */
export function mayChoose(ledger, slotId, kind, by: 'shopper' | 'staff'): boolean {
  const [slot, lead] = [ledger.slots[slotId], leadOf(ledger, { slotId })];
  const isInTime = by === 'staff' ? lead > 0 : lead >= 24 * hour && lead <= 336 * hour;
  return !slot.isDeleted && slot.kind === kind && isInTime && hasPlace(slot);
}

/** The desk mostly books visits for the next few hours, so that many get to their end within a history. */
export function chooseSlot(ledger, dice, kind, by) {
  const within = by === 'staff' && kind === 'visit' && dice.chance(0.7) ? 6 * hour : Infinity;
  const fits = ({ id: slotId }) =>
    mayChoose(ledger, slotId, kind, by) && leadOf(ledger, { slotId }) <= within;
  return dice.target(ledger.slots, fits)?.id;
}
