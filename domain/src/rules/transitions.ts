export type Transitions<Status extends string> = Record<
  string,
  { from: readonly Status[]; to?: readonly Status[] }
>;

/** Every step that a table allows. An event with no `from` creates the record; one with no `to` keeps its status. */
export function legalSteps(table: Transitions<string>) {
  return Object.entries(table).flatMap(([event, rule]) =>
    (rule.from.length > 0 ? rule.from : [undefined]).flatMap((from) =>
      (rule.to ?? [from]).map((to) => ({ event, from, to })),
    ),
  );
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
