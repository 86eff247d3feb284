import { compareRecord } from '../compare';
import { all, operatorOf, recordOf } from '../model/basics';

/** A step on one order or visit. Its reply must show the record just as the ledger has it afterwards. */
export function stepOn(record, step: string, { allowed, effect, ...move }) {
  if (!record) return undefined;
  const { id } = record;
  return {
    ...move,
    id,
    about: id,
    route: `POST /${record.kind === 'order' ? 'orders' : 'bookings'}/:id/${step}`,
    allowed: (ledger) => allowed(recordOf(ledger, id), ledger),
    effect(ledger, reply) {
      effect?.(recordOf(ledger, id), ledger, reply);
      compareRecord(reply, recordOf(ledger, id));
    },
  };
}

/** The commonest kind of step: one that only some statuses allow, and that leads to another. */
export const plainStep = (weight, table, step, isFrom, changes, body?) => ({
  weight,
  plan: (ledger, dice) =>
    stepOn(dice.target(ledger[table], isFrom), step, {
      body,
      allowed: isFrom,
      effect: (record) => Object.assign(record, changes),
    }),
});

/** Usually the visit's own stylist, sometimes the operator, and now and then whoever works here. */
export function staffFor(ledger, dice, visit): string {
  if (dice.chance(0.04)) return dice.pick(all(ledger.people).filter(({ role }) => role !== 'shopper')).id;
  return visit.stylistId && dice.chance(0.8) ? visit.stylistId : operatorOf(ledger);
}

export const worksOn = (ledger, by, visit) => by === visit.stylistId || by === operatorOf(ledger);

/** Some share of an amount, in any number of paise. Now and then all of it, or a paisa too much. */
export const partOf = (dice, paise) =>
  Math.max(1_00, dice.oneOf([paise, paise + 1, ...Array(8).fill(dice.int(1, Math.max(1, paise)))]));

export const reason = 'She asked';
