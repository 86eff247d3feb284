import { LRUCache } from 'lru-cache';
import type { PaymentProvider } from '../../core/ports';

export type CallsPerMinute = Record<'start' | 'check', number>;

/** Cashfree's limits are for the whole shop, so one payer must not use them up. */
export function payerAllowance(perMinute: CallsPerMinute): PaymentProvider['allows'] {
  const used = new LRUCache<string, number>({ max: 10_000, ttl: 60_000, noUpdateTTL: true });
  return (call, payerId) => {
    const key = `${call} ${payerId}`;
    const count = (used.get(key) ?? 0) + 1;
    used.set(key, count);
    return count <= perMinute[call];
  };
}
