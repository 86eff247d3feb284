// The ledger is plain data, changed only by the functions of this folder and by each action's `effect`.
// None of them imports the shop's code, so a mistake there is not repeated here.
import { insist } from '../agree';

export const minute = 60_000;
export const hour = 60 * minute;
export const day = 24 * hour;

/** 9 am in India, three days before a new financial year. */
export const openingTime = Date.parse('2027-03-29T03:30:00Z');
/** The staff's sessions last 30 days. */
export const closingTime = openingTime + 24 * day;

export const emptyLedger = () => ({
  now: openingTime,
  charges: { deliveryFeePaise: 99_00, freeDeliveryFromPaise: 5_000_00, depositPaise: 499_00 },
  people: {},
  sarees: {},
  slots: {},
  orders: {},
  visits: {},
  pattern: { rows: [], holidays: [] },
  /** Each step that a stylist reported as refused, until the desk settles it. */
  refusedSteps: 0,
  settledSteps: {},
  /** The idempotency keys that have been used. */
  answered: {},
});

export const all = Object.values;
export const sum = (items, amountOf) => items.reduce((total, item) => total + amountOf(item), 0);
export const recordsOf = (ledger) => [...all(ledger.orders), ...all(ledger.visits)];
export const recordOf = (ledger, id) => ledger.orders[id] ?? ledger.visits[id];

/** Tells whether a record is in one of these statuses. */
export const is =
  (...statuses) =>
  (record) =>
    statuses.includes(record.status);

export const hasRole = (role) => (person) => person.role === role && !person.isGone;
export const operatorOf = (ledger) => all(ledger.people).find(hasRole('operator')).id;

export function indiaTime(instant: number) {
  const text = new Date(instant + 5.5 * hour).toISOString();
  return { date: text.slice(0, 10), time: text.slice(11, 16) };
}

/** The shop may round shares as it likes, if they add up and each is within a few paise of its proportion. */
export function checkShares(about: string, paise: number, weights: number[], shares: number[]): void {
  const whole = sum(weights, Number);
  const isFair = shares.every(
    (share, index) => share >= 0 && Math.abs(share - (paise * weights[index]) / whole) <= shares.length,
  );
  insist(
    isFair && sum(shares, Number) === paise,
    `${about} of ${paise} was shared as ${shares} over ${weights}`,
  );
}
