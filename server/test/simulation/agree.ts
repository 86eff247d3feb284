import { isDeepStrictEqual } from 'node:util';

/** The shop and the ledger tell different stories. */
export class Disagreement extends Error {}

export function insist(holds: unknown, otherwise: string): void {
  if (!holds) throw new Disagreement(otherwise);
}

/** Compares each field of `ledger` with the same field of `shop`. */
export function agree(about: string, shop, ledger): void {
  for (const field in ledger) {
    if (shop?.[field] === ledger[field] || isDeepStrictEqual(shop?.[field], ledger[field])) continue;
    const [theirs, ours] = [shop?.[field], ledger[field]].map((value) => JSON.stringify(value));
    throw new Disagreement(`${about}: ${field} is ${theirs} in the shop, and ${ours} in the ledger`);
  }
}
