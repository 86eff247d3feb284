import type { Instant } from '@home-saree/domain/rules/india-time';
import type { Role } from '@home-saree/domain/rules/roles';
import type { Generated } from 'kysely';
import type { Bit } from './columns';

export interface PeopleTables {
  users: {
    id: string;
    phone: string;
    name: string;
    role: Role;
    offersOptIn: Generated<Bit>;
    language: Generated<string>;
    /** The row outlives the account, emptied, because its sales point to it. */
    deletedAt: Instant | null;
    createdAt: Instant;
  };
  /** Each word of each name, in lower case, for finding people. `allWords` has them all, each after a space. */
  name_words: { word: string; userId: string; allWords: string };
  /** The key itself is only in her token, so neither the database nor a backup can sign anyone in. */
  sessions: { id: string; keyHash: string; userId: string; expiresAt: Instant };
  /** One for each of her devices. It ends with the session that gave it. */
  push_tokens: { token: string; sessionId: string };
  sign_in_codes: {
    phone: string;
    codeHash: string | null;
    sentAt: Instant | null;
    guesses: Generated<number>;
  };
  /** A code is `withheld` by the shop, or `refused` by the SMS service. */
  sign_in_events: { kind: 'send' | 'withheld' | 'refused' | 'miss'; phone: string; ip: string; at: Instant };
  service_areas: { pin: string; delivers: Bit; visits: Bit; lat: number | null; lng: number | null };
  addresses: {
    id: string;
    userId: string;
    label: string;
    recipient: string;
    phone: string;
    line1: string;
    line2: string | null;
    city: string;
    state: string;
    pin: string;
    lat: number | null;
    lng: number | null;
    isDefault: Bit;
  };
}
