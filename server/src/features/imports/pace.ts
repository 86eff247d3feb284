import { setImmediate } from 'node:timers/promises';

const turnMs = 5;

/** A loop that lets requests through. SQLite answers without ever yielding, so awaiting it is not enough. */
export async function eachPaced<Item>(items: Iterable<Item>, work: (item: Item) => unknown): Promise<void> {
  let turnEnds = performance.now() + turnMs;
  for (const item of items) {
    const result = work(item);
    if (result instanceof Promise) await result;
    if (performance.now() < turnEnds) continue;
    await setImmediate();
    turnEnds = performance.now() + turnMs;
  }
}
