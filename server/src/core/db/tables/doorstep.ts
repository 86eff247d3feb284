import type { Instant } from '@home-saree/domain/rules/india-time';
import type { PieceFate } from '@home-saree/domain/rules/sarees';
import type { Bit, Json } from './columns';

export interface DoorstepTables {
  /** The token is null once the link is withdrawn. */
  shortlists: { userId: string; token: string | null; hidePrices: Bit };
  shortlist_items: { userId: string; sareeId: string; position: number };
  /** The id is the secret in the voter's cookie, and `network` a keyed hash of her IP address. */
  voters: { id: string; userId: string; name: string; network: string };
  votes: { voterId: string; sareeId: string };
  /** A piece that left in a suitcase and was not kept. It is on sale, but not in the shop until it is back. */
  pieces_out: {
    id: string;
    sareeId: string;
    bookingId: string;
    stylistId: string;
    state: 'out' | PieceFate;
    /** The order or visit that is waiting for it, if it was lost after being sold or packed again. */
    ownerId: string | null;
    closingId: string | null;
  };
  closings: {
    id: string;
    stylistId: string;
    recordedPaise: number;
    countedPaise: number;
    note: string | null;
    actorId: string | null;
    at: Instant;
  };
  refused_steps: {
    id: string;
    ownerId: string;
    stylistId: string;
    kind: 'arrive' | 'finish' | 'cash';
    keptSareeIds: Json;
    amountPaise: number | null;
    problem: string;
    takenAt: Instant;
    settledBy: string | null;
    note: string | null;
  };
}
