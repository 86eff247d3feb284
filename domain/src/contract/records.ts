import * as v from 'valibot';
import { cancelReasons } from '../rules/transitions';
import { Flag, Id, MaybeText, pageQuery } from './fields';
import { Payment, Refund } from './payments';

/** What orders and bookings have in common. */
export const recordFields = <const Statuses extends readonly string[]>(statuses: Statuses) => ({
  id: v.string(),
  /** Short enough to read over the phone. Orders and bookings share one series. */
  number: v.number(),
  status: v.picklist(statuses),
  /** It is unpaid and its slot has filled or closed. */
  needsNewSlot: v.boolean(),
  cancelReason: v.nullable(v.picklist(cancelReasons)),
  createdAt: v.string(),
  /** Each change of status, oldest first. */
  history: v.array(v.object({ status: v.picklist(statuses), at: v.string() })),
  /** Every step, with who took it. Only operators get any. */
  log: v.array(v.object({ event: v.string(), at: v.string(), by: MaybeText, note: MaybeText })),
  payments: v.array(Payment),
  refunds: v.array(Refund),
});

export const recordQuery = <const Statuses extends readonly string[]>(statuses: Statuses) => ({
  active: v.optional(Flag),
  status: v.optional(v.picklist(statuses)),
  /** `slot` puts the earliest slot first. */
  sort: v.optional(v.picklist(['newest', 'slot']), 'newest'),
  /** Operators only: one shopper's. */
  userId: v.optional(Id),
  ...pageQuery(),
});
