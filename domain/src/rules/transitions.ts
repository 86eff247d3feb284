export type Transitions<Status extends string> = Record<
  string,
  { from: readonly Status[]; to?: readonly Status[] }
>;

/** Whether a history entry fits a table. A step with no `to` keeps the status. */
export function isLegalStep<Status extends string>(
  table: Transitions<Status>,
  step: { event: string; from: Status | undefined; to: Status },
): boolean {
  const rule = table[step.event];
  if (!rule) return false;
  const startsRight = step.from === undefined ? rule.from.length === 0 : rule.from.includes(step.from);
  return startsRight && (rule.to ? rule.to.includes(step.to) : step.to === step.from);
}

export const cancelReasons = [
  'shopper',
  'on_request',
  /** Cancelled at her request after the cut-off: the only case in which the shop keeps money. */
  'late_request',
  'shop',
  'expired',
  'out_of_stock',
  'not_started',
] as const;
export type CancelReason = (typeof cancelReasons)[number];
