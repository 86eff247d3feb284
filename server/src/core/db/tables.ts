import type { BookingStatus } from '@home-saree/domain/rules/booking-status';
import type { PaperKind, Tax } from '@home-saree/domain/rules/gst';
import type { ImportOutcome, ImportStatus } from '@home-saree/domain/rules/imports';
import type { Instant } from '@home-saree/domain/rules/india-time';
import type { Channel, OrderStatus } from '@home-saree/domain/rules/order-status';
import type {
  BookEntry,
  OwnerType,
  PaymentMethod,
  PaymentState,
  RefundReason,
  RefundState,
} from '@home-saree/domain/rules/payments';
import type { Role } from '@home-saree/domain/rules/roles';
import type { Fabric, Occasion, PieceFate, StockPlace } from '@home-saree/domain/rules/sarees';
import type { SlotKind } from '@home-saree/domain/rules/slots';
import type { CancelReason } from '@home-saree/domain/rules/transitions';
import type { Generated, GeneratedAlways, Selectable } from 'kysely';

/** SQLite has no booleans. */
export type Bit = 0 | 1;
export const bit = (value: boolean): Bit => (value ? 1 : 0);

type Json = string;

interface RecordColumns {
  id: string;
  number: number;
  cancelReason: CancelReason | null;
  createdAt: Instant;
}

/** What a sale keeps of a saree, whatever is edited later. */
interface SoldAs {
  sareeId: string;
  sku: string;
  name: string;
  pricePaise: number;
  /** The line's share of any discount. */
  discountPaise: Generated<number>;
}

export interface Tables {
  settings: { key: string; value: Json };
  counters: { name: string; value: number };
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
  /** Each word of each name, in lower case, for finding people. */
  name_words: { word: string; userId: string };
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
  categories: { id: string; name: string; nameKey: string; sort: number; importNo: Generated<number> };
  sarees: {
    id: string;
    sku: string;
    /** The tag code in lower case: "kj-01" and "KJ-01" are one tag. */
    skuKey: string;
    name: string;
    categoryId: string;
    fabric: Fabric;
    weave: string;
    colour: string;
    lengthM: number;
    blouseIncluded: Bit;
    description: string;
    pricePaise: number;
    stock: Generated<number>;
    // Both exist so that every sort, with sold-out pieces last, runs one way along one index.
    inStock: GeneratedAlways<Bit>;
    soldOut: GeneratedAlways<Bit>;
    /** Null for the fabric's own. */
    hsn: string | null;
    gstRate: number | null;
    /** The import that added it, or 0. It is hidden while this is above the `import` counter. */
    importNo: Generated<number>;
    /** How the file that added it knew it. */
    importKey: string | null;
    /** The stock that a file last gave for it. */
    importedStock: number | null;
    active: Bit;
    createdAt: Instant;
  };
  saree_occasions: { sareeId: string; occasion: Occasion };
  saree_terms: { term: string; sareeId: string };
  /** Every word that a saree has had, for correcting typos. */
  search_words: { term: string };
  saree_photos: { id: string; sareeId: string; position: number; placeholder: string };
  /** The file names of an imported catalogue's photo links, as `photoNameKey` gives them. */
  photo_names: { name: string; sareeId: string; position: number };
  imports: {
    id: string;
    fileName: string;
    status: ImportStatus;
    layout: Json;
    columns: Json;
    summary: Json | null;
    problem: string | null;
    done: Generated<number>;
    total: number;
    /** The last row written in the present status. */
    throughRow: Generated<number>;
    /** The one run that may work on it, and when that last did. */
    runId: string | null;
    workedAt: Instant | null;
    actorId: string | null;
    createdAt: Instant;
  };
  import_cells: { importId: string; part: number; createdAt: Instant; lines: Json };
  import_rows: {
    importId: string;
    row: number;
    outcome: ImportOutcome;
    assumes: Bit;
    /** The status in which it is written, if it has anything to write. */
    step: 'adding' | 'changing' | null;
    planned: Json;
  };
  stock_moves: {
    id: string;
    sareeId: string;
    qty: number;
    fromPlace: StockPlace;
    toPlace: StockPlace;
    reason: string;
    ownerId: string | null;
    actorId: string | null;
    at: Instant;
  };
  slots: {
    id: string;
    kind: SlotKind;
    date: string;
    start: string;
    end: string;
    startsAt: Instant;
    capacity: number;
    booked: Generated<number>;
    closed: Generated<Bit>;
  };
  orders: RecordColumns & {
    status: OrderStatus;
    channel: Channel;
    userId: string | null;
    addressSnapshot: Json | null;
    slotId: string | null;
    /** The slot's start, or the time of a counter sale. */
    startsAt: Instant;
    subtotalPaise: number;
    deliveryPaise: number;
    discountPaise: Generated<number>;
    totalPaise: number;
    returnedPaise: Generated<number>;
    /** The Indian day of the payment. Null while unpaid, and once cancelled. */
    soldOn: string | null;
    paymentRef: string | null;
    courier: string | null;
    trackingNumber: string | null;
  };
  order_lines: SoldAs & { orderId: string; position: number; qty: number; returnedQty: Generated<number> };
  bookings: RecordColumns & {
    status: BookingStatus;
    userId: string;
    addressSnapshot: Json;
    slotId: string;
    startsAt: Instant;
    rescheduleCount: Generated<number>;
    /** Null once she has been reminded of the cut-off, or needs no reminder. */
    remindAt: Instant | null;
    note: string | null;
    occasion: Occasion | null;
    budgetPaise: number | null;
    stylistId: string | null;
    stylistLat: number | null;
    stylistLng: number | null;
    positionAt: Instant | null;
    depositPaise: number;
    balancePaise: Generated<number>;
    balancePaidPaise: Generated<number>;
    writtenOffPaise: Generated<number>;
    /** The Indian day. */
    finishedOn: string | null;
    /** Who took the suitcase out. It stays set after a recall, until the desk has the suitcase in hand again. */
    carrierId: string | null;
    /** Opens the page on which anyone can pay toward the balance. */
    payToken: string | null;
    ewayBill: string | null;
  };
  booking_wishes: { bookingId: string; sareeId: string; position: number };
  booking_pieces: SoldAs & {
    bookingId: string;
    kept: Generated<Bit>; /** Its share of a balance that was written off. */
    writtenOffPaise: Generated<number>;
    returned: Generated<Bit>;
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
  /** The token is null once the link is withdrawn. */
  shortlists: { userId: string; token: string | null; hidePrices: Bit };
  shortlist_items: { userId: string; sareeId: string; position: number };
  /** The id is the secret in the voter's cookie, and `network` a keyed hash of her IP address. */
  voters: { id: string; userId: string; name: string; network: string };
  votes: { voterId: string; sareeId: string };
  history: {
    ownerId: string;
    seq: number;
    event: string;
    status: string;
    actorId: string | null;
    note: string | null;
    at: Instant;
  };
  payments: {
    id: string;
    ownerType: OwnerType;
    ownerId: string;
    amountPaise: number;
    method: PaymentMethod;
    providerRef: string;
    checkout: Json | null;
    state: PaymentState;
    applied: Generated<Bit>;
    /** The sum of its refunds, in whatever state. */
    refundingPaise: Generated<number>;
    /** What the provider said it took, if that was not the amount. */
    mismatchPaise: number | null;
    /** When to ask the provider for a result next. */
    checkAt: Instant | null;
    /** The first of the polls that have failed since the provider last answered. */
    unansweredSince: Instant | null;
    /** The closing at which a stylist handed this cash in. */
    closingId: string | null;
    actorId: string | null;
    createdAt: Instant;
  };
  refunds: {
    id: string;
    paymentId: string;
    ownerId: string;
    amountPaise: number;
    reason: RefundReason;
    state: RefundState;
    byHand: Bit;
    /** The provider's idempotency key. Retrying a failed refund needs a new one. */
    attemptId: string;
    /** The provider's last word on it, or why it could not be asked. */
    providerNote: string | null;
    /** It is on hold there, or the last try ended in an error. */
    stuck: Generated<Bit>;
    settledBy: string | null;
    note: string | null;
    createdAt: Instant;
  };
  /** Never changed once written. `content` is everything that the paper says. */
  documents: Tax & {
    id: string;
    kind: PaperKind;
    series: string;
    serial: number;
    number: string;
    ownerId: string;
    userId: string | null;
    issuedOn: string;
    content: Json;
  };
  /** What happened to money, and on which Indian day. An amount is negative where it undoes an earlier one. */
  books: {
    id: string;
    ownerId: string;
    day: string;
    entry: BookEntry;
    paymentId: string | null;
    paise: number;
  };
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
    reply: Json | null;
    createdAt: Instant;
  };
}

export type Row<Table extends keyof Tables> = Selectable<Tables[Table]>;
