import { Disagreement } from './agree';

/**
 * Things that happened at once must have had the effect of happening one by one, in some order.
 * This gives each ledger that some order leads to. An event throws if it cannot have happened as it did.
 */
export function possibleLedgers(ledger, events) {
  if (events.length < 2) {
    events[0]?.(ledger);
    return [ledger];
  }
  // Orders that differ only in what does not matter meet at the same text, and are followed once.
  let paths = [{ done: 0, text: JSON.stringify(ledger) }];
  for (let turn = 0; turn < events.length; turn++) {
    const [next, objections] = [new Map(), new Set()];
    for (const path of paths) {
      for (const [index, event] of events.entries()) {
        if (path.done & (1 << index)) continue;
        const copy = JSON.parse(path.text);
        if (!holds(() => event(copy), objections)) continue;
        const [done, text] = [path.done | (1 << index), JSON.stringify(copy)];
        next.set(done + text, { done, text });
      }
    }
    if (next.size === 0) throw unexplained(objections);
    paths = [...next.values()];
  }
  return paths.map(({ text }) => JSON.parse(text));
}

export function firstThatFits(ledgers, check) {
  const objections = new Set();
  const fitting = ledgers.find((ledger) => holds(() => check(ledger), objections));
  if (!fitting) throw unexplained(objections);
  return fitting;
}

function holds(check, objections): boolean {
  try {
    check();
    return true;
  } catch (error) {
    if (!(error instanceof Disagreement)) throw error;
    objections.add(error.message);
    return false;
  }
}

const unexplained = (objections) =>
  new Disagreement(`No order of these simultaneous events explains them: ${[...objections].join('; or ')}`);
