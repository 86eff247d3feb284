import { insist } from '../agree';
import { all, day, hour, indiaTime, openingTime } from '../model/basics';
import { isInUse, slotFrom } from '../model/places';

/** Two hours, from the first full hour of the Indian day that is no earlier than this. */
export function slotTimes(earliest: number) {
  const { date, time } = indiaTime(earliest + hour - 1);
  const start = Number(time.slice(0, 2));
  if (start > 21) return slotTimes(earliest + 2 * hour);
  const clock = (hours) => `${String(hours).padStart(2, '0')}:00`;
  return { date, start: clock(start), end: clock(start + 2) };
}

const someTime = ({ now }, dice, kind) =>
  slotTimes(now + dice.oneOf([dice.int(1, kind === 'visit' ? 6 : 40), dice.int(24, 44)]) * hour);

const isAhead = (ledger) => (slot) => !slot.isDeleted && slot.startsAt > ledger.now;

function add(ledger, dice) {
  const kind = dice.oneOf(['visit', 'visit', 'delivery']);
  const times = dice.chance(0.05) ? slotTimes(ledger.now + 336 * hour) : someTime(ledger, dice, kind);
  const body = { ...times, kind, capacity: dice.int(1, 4) };
  return {
    route: 'POST /slots',
    body,
    effect: (at, { id }) => (at.slots[id] = slotFrom({ ...body, id }, dice.seed)),
  };
}

const onSlot = (slot, route, { allowed = () => true, effect, body }) =>
  slot && {
    route,
    id: slot.id,
    body,
    allowed: (at) => !at.slots[slot.id].isDeleted && allowed(at.slots[slot.id], at),
    effect: (at) => effect(at.slots[slot.id]),
  };

function resizeOrClose(ledger, dice) {
  const slot = dice.target(ledger.slots, isAhead(ledger));
  if (!slot) return undefined;
  const body = dice.chance(0.6)
    ? { capacity: Math.max(0, slot.booked + dice.int(-1, 3)) }
    : { closed: !slot.closed };
  return onSlot(slot, 'PATCH /slots/:id', {
    body,
    allowed: ({ booked }) => (body.capacity ?? booked) >= booked,
    effect: (slot) => Object.assign(slot, body),
  });
}

const unusedSlot = (ledger, dice) => {
  const mayBeInUse = dice.chance(0.3);
  return dice.target(ledger.slots, (slot) => isAhead(ledger)(slot) && (mayBeInUse || !isInUse(ledger, slot)));
};

function retime(ledger, dice) {
  const slot = unusedSlot(ledger, dice);
  const body = someTime(ledger, dice, slot?.kind);
  const { startsAt, endsAt } = slotFrom(body);
  return onSlot(slot, 'PATCH /slots/:id', {
    body,
    allowed: (slot, at) => slot.startsAt === startsAt || !isInUse(at, slot),
    effect: (slot) => Object.assign(slot, { startsAt, endsAt }),
  });
}

const remove = (ledger, dice) =>
  onSlot(unusedSlot(ledger, dice), 'DELETE /slots/:id', {
    allowed: (slot, at) => !isInUse(at, slot),
    effect: (slot) => (slot.isDeleted = true),
  });

/** That day's slots are closed if someone has chosen them, and otherwise removed. */
function declareHoliday(ledger, dice) {
  const { date } = indiaTime(ledger.now + dice.int(0, 2) * day);
  if (ledger.pattern.holidays.includes(date)) return undefined;
  const body = { ...ledger.pattern, holidays: [...ledger.pattern.holidays, date] };
  return {
    route: 'POST /slots/pattern',
    body,
    isOnePerRace: true,
    effect(at) {
      at.pattern = body;
      for (const slot of all(at.slots).filter(isAhead(at)))
        if (indiaTime(slot.startsAt).date === date) slot[isInUse(at, slot) ? 'closed' : 'isDeleted'] = true;
    },
  };
}

/** The ledger takes the pattern's slots as the shop makes them, and goes on counting their places itself. */
function setPattern(ledger, dice) {
  const row = {
    kind: dice.oneOf(['visit', 'delivery']),
    start: '16:30',
    end: '18:30',
    capacity: dice.int(1, 3),
  };
  const body = { ...ledger.pattern, rows: [{ ...row, weekdays: [dice.int(2, 4)] }] };
  return {
    body,
    isSolo: true,
    async send({ must, list }) {
      await must('POST /slots/pattern', { body });
      return { status: 200, body: await list('GET /slots', { from: indiaTime(openingTime).date }) };
    },
    effect(at, slots) {
      at.pattern = body;
      const isOfPattern = ({ startsAt }) => indiaTime(startsAt).time === row.start;
      for (const slot of all(at.slots).filter(isOfPattern)) slot.isDeleted = true;
      for (const slot of slots
        .map((shown, index) => slotFrom(shown, dice.seed + index))
        .filter(isOfPattern)) {
        const { booked, born } = at.slots[slot.id] ?? slot;
        at.slots[slot.id] = { ...slot, booked, born };
      }
      insist(!all(at.slots).some((slot) => slot.isDeleted && isInUse(at, slot)), 'A slot in use was removed');
    },
  };
}

export const slotActions = {
  'add a slot': { weight: 14, plan: add },
  'resize or close a slot': { weight: 6, plan: resizeOrClose },
  'retime a slot': { weight: 2, plan: retime },
  'delete a slot': { weight: 2, plan: remove },
  'declare a holiday': { weight: 1, plan: declareHoliday },
  'set the weekly pattern': { weight: 1, plan: setPattern },
};
