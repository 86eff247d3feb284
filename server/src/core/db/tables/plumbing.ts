import type { Instant } from '@home-saree/domain/rules/india-time';
import type { Generated } from 'kysely';
import type { Json } from './columns';

export interface PlumbingTables {
  settings: { key: string; value: Json };
  counters: { name: string; value: number };
  outbox: {
    id: string;
    kind: string;
    payload: Json;
    priority: number;
    runAt: Instant;
    attempts: Generated<number>;
    lastError: string | null;
  };
  idempotency_keys: {
    userId: string;
    key: string;
    fingerprint: string;
    /** Null once erased. */
    reply: Json | null;
    createdAt: Instant;
  };
}
