import type { Instant } from '@home-saree/domain/rules/india-time';
import type { Generated } from 'kysely';
import type { Bit } from './columns';

export interface MessageTables {
  complaints: {
    id: string;
    number: number;
    userId: string;
    ownerId: string;
    message: string;
    reply: string | null;
    repliedAt: Instant | null;
    createdAt: Instant;
  };
  notifications: {
    id: string;
    userId: string;
    kind: 'booking' | 'order' | 'offer';
    /** JSON: an offer's title and body, or a notice and its values. */
    content: string;
    targetId: string | null;
    path: string;
    read: Generated<Bit>;
    at: Instant;
  };
  offers: {
    id: string;
    title: string;
    body: string;
    sareeId: string | null;
    categoryId: string | null;
    sentCount: Generated<number>;
    /** The last shopper reached; they are taken in id order. */
    sentThrough: Generated<string>;
    createdAt: Instant;
  };
}
