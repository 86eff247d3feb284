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

export function* batchesOf<Item>(items: readonly Item[], size: number): Generator<Item[]> {
  for (let start = 0; start < items.length; start += size) yield items.slice(start, start + size);
}
