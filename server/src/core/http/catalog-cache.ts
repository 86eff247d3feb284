import { LRUCache } from 'lru-cache';
import { lastNumber } from '../db/counters';
import type { Db } from '../db/database';

const maxBytes = 16 * 1024 * 1024;
const bytesPerEntry = 300;

/**
 * Keeps replies until the catalogue next changes. Its version is read from the database on every request, since
 * other processes write too. It is read first, so a reply is never older than the version that it is kept under.
 */
export function catalogCache(db: Db) {
  const replies = new LRUCache<string, { version: number; body: Buffer }>({
    maxSize: maxBytes,
    sizeCalculation: ({ body }, key) => body.length + key.length + bytesPerEntry,
  });
  return async (key: string, answer: () => Promise<unknown>): Promise<Buffer> => {
    const version = await lastNumber(db, 'catalog');
    const kept = replies.get(key);
    if (kept?.version === version) return kept.body;
    const body = Buffer.from(JSON.stringify(await answer()));
    replies.set(key, { version, body });
    return body;
  };
}
