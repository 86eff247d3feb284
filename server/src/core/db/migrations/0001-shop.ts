import { PostgresAdapter, sql, type Kysely } from 'kysely';

// In each sort's index, so that a saree which a filter rules out is never read.
const filters = '"importNo", active, fabric, occasions, "categoryId"';

// Only SQL that SQLite and PostgreSQL both accept. Instants are ISO text, and yes or no is 1 or 0.
const schema = (byteOrder: string, keyOnly: string) => `
create table settings (key text primary key, value text not null);
create table counters (name text primary key, value bigint not null);
insert into counters values ('record', 1000), ('tag', 0), ('category', 0), ('offer', 0),
  ('complaint', 0), ('staff', 0), ('settings', 0), ('code', 0), ('import', 0), ('catalog', 0);

create table users (
  id text primary key, phone text ${byteOrder} not null unique, name text not null, role text not null,
  "offersOptIn" bigint not null default 0, language text not null default 'en', "createdAt" text not null, "deletedAt" text
);
create index users_role on users (role, "offersOptIn", id);

create table name_words (
  word text ${byteOrder} not null, "userId" text not null references users (id), "allWords" text not null,
  primary key (word, "userId")
) ${keyOnly};
create index name_words_user on name_words ("userId");

create table sessions (
  id text primary key, "keyHash" text not null, "userId" text not null references users (id), "expiresAt" text not null
);
create index sessions_user on sessions ("userId");
create index sessions_expiry on sessions ("expiresAt");
create table push_tokens (
  token text primary key, "sessionId" text not null unique references sessions (id) on delete cascade
);

create table sign_in_codes (phone text primary key, "codeHash" text, "sentAt" text, guesses bigint not null default 0);
create table sign_in_events (kind text not null, phone text not null, ip text not null, at text not null);
create index sign_in_events_phone on sign_in_events (phone, kind, at);
create index sign_in_events_ip on sign_in_events (ip, kind, at);
create index sign_in_events_time on sign_in_events (at, kind);

create table service_areas (
  pin text primary key, delivers bigint not null, visits bigint not null, lat double precision, lng double precision
);
create table addresses (
  id text primary key, "userId" text not null references users (id), label text not null, recipient text not null,
  phone text not null, line1 text not null, line2 text, city text not null, state text not null, pin text not null,
  lat double precision, lng double precision, "isDefault" bigint not null
);
create index addresses_user on addresses ("userId");

create table categories (
  id text primary key, name text not null, "nameKey" text not null unique, sort bigint not null,
  "importNo" bigint not null default 0
);
create table sarees (
  id text primary key, sku text not null, "skuKey" text not null unique, name text not null,
  "categoryId" text not null references categories (id), fabric text not null, weave text not null,
  colour text not null, occasions text not null, "lengthM" double precision not null, "blouseIncluded" bigint not null,
  description text not null, "pricePaise" bigint not null, stock bigint not null default 0 check (stock >= 0),
  "inStock" bigint generated always as (case when stock > 0 then 1 else 0 end) stored,
  "soldOut" bigint generated always as (case when stock > 0 then 0 else 1 end) stored,
  hsn text, "gstRate" bigint,
  "importNo" bigint not null default 0, "importKey" text, "importedStock" bigint,
  active bigint not null, "createdAt" text not null
);
create index sarees_newest on sarees ("inStock", id, ${filters}, "pricePaise");
create index sarees_dearest on sarees ("inStock", "pricePaise", id, ${filters});
create index sarees_cheapest on sarees ("soldOut", "pricePaise", id, ${filters});
create index sarees_category on sarees ("categoryId", "inStock", id, "importNo");
create table saree_terms (
  term text ${byteOrder} not null, "sareeId" text not null references sarees (id), primary key (term, "sareeId")
) ${keyOnly};
create index saree_terms_saree on saree_terms ("sareeId", term);
create table search_words (term text ${byteOrder} primary key);
create table saree_photos (
  id text primary key, "sareeId" text not null references sarees (id), position bigint not null,
  placeholder text not null
);
create index saree_photos_saree on saree_photos ("sareeId", position);
create table photo_names (
  name text not null, "sareeId" text not null references sarees (id), position bigint not null,
  primary key (name, "sareeId")
);
create index photo_names_saree on photo_names ("sareeId", position);

create table imports (
  id text primary key, "fileName" text not null, status text not null, layout text not null, columns text not null,
  summary text, problem text, done bigint not null default 0, total bigint not null,
  "throughRow" bigint not null default 0, "runId" text, "workedAt" text, "actorId" text references users (id),
  "createdAt" text not null
);
create table import_cells (
  "importId" text not null, part bigint not null, "createdAt" text not null, lines text not null,
  primary key ("importId", part)
);
create table import_rows (
  "importId" text not null, "row" bigint not null, outcome text not null, assumes bigint not null, step text,
  planned text not null, primary key ("importId", "row")
);
create index import_rows_outcome on import_rows ("importId", outcome, "row");
create index import_rows_step on import_rows ("importId", step, "row");

create table stock_moves (
  id text primary key, "sareeId" text not null references sarees (id), qty bigint not null check (qty > 0),
  "fromPlace" text not null, "toPlace" text not null, reason text not null, "ownerId" text,
  "actorId" text references users (id), at text not null
);
create index stock_moves_time on stock_moves (at);
create index stock_moves_saree on stock_moves ("sareeId", id);

create table slots (
  id text primary key, kind text not null, date text not null, start text not null, "end" text not null,
  "startsAt" text not null, capacity bigint not null, booked bigint not null default 0,
  closed bigint not null default 0, check (booked between 0 and capacity)
);
create index slots_start on slots ("startsAt", id);

create table orders (
  id text primary key, number bigint not null unique, status text not null, channel text not null,
  "userId" text references users (id), "addressSnapshot" text, "slotId" text references slots (id),
  "startsAt" text not null, "subtotalPaise" bigint not null, "deliveryPaise" bigint not null,
  "discountPaise" bigint not null default 0, "totalPaise" bigint not null,
  "returnedPaise" bigint not null default 0, "soldOn" text,
  "paymentRef" text, courier text, "trackingNumber" text, "cancelReason" text,
  "createdAt" text not null
);
create index orders_user on orders ("userId", id);
create index orders_status on orders (status, id);
create index orders_status_start on orders (status, "startsAt", id);
create index orders_start on orders ("startsAt", id);
create index orders_sold on orders ("soldOn", channel, "totalPaise", "returnedPaise") where "soldOn" is not null;
create index orders_slot on orders ("slotId");
create table order_lines (
  "orderId" text not null references orders (id), "sareeId" text not null references sarees (id),
  position bigint not null, sku text not null, name text not null, "pricePaise" bigint not null,
  qty bigint not null, "discountPaise" bigint not null default 0, "returnedQty" bigint not null default 0,
  primary key ("orderId", "sareeId")
) ${keyOnly};
create index order_lines_saree on order_lines ("sareeId");

create table bookings (
  id text primary key, number bigint not null unique, status text not null,
  "userId" text not null references users (id), "addressSnapshot" text not null,
  "slotId" text not null references slots (id), "startsAt" text not null,
  "rescheduleCount" bigint not null default 0, "remindAt" text, note text, occasion text, "budgetPaise" bigint,
  "stylistId" text references users (id), "stylistLat" double precision, "stylistLng" double precision,
  "positionAt" text, "depositPaise" bigint not null, "balancePaise" bigint not null default 0,
  "balancePaidPaise" bigint not null default 0, "writtenOffPaise" bigint not null default 0, "cancelReason" text,
  "finishedOn" text, "carrierId" text references users (id), "payToken" text, "ewayBill" text,
  "createdAt" text not null
);
create index bookings_user on bookings ("userId", id);
create index bookings_status on bookings (status, id);
create index bookings_status_start on bookings (status, "startsAt", id);
create unique index bookings_pay_token on bookings ("payToken") where "payToken" is not null;
create index bookings_start on bookings ("startsAt", id);
create index bookings_finished on bookings ("finishedOn") where "finishedOn" is not null;
create index bookings_slot on bookings ("slotId");
create index bookings_stylist on bookings ("stylistId", id);
create index bookings_stylist_start on bookings ("stylistId", "startsAt", id);
create index bookings_stylist_status on bookings ("stylistId", status, id);
create index bookings_stylist_status_start on bookings ("stylistId", status, "startsAt", id);
create index bookings_reminder on bookings ("remindAt") where "remindAt" is not null;
create table booking_wishes (
  "bookingId" text not null references bookings (id), "sareeId" text not null references sarees (id),
  position bigint not null, primary key ("bookingId", "sareeId")
);
create index booking_wishes_saree on booking_wishes ("sareeId");
create table booking_pieces (
  "bookingId" text not null references bookings (id), "sareeId" text not null references sarees (id),
  sku text not null, name text not null, "pricePaise" bigint not null, kept bigint not null default 0,
  "discountPaise" bigint not null default 0, "writtenOffPaise" bigint not null default 0,
  returned bigint not null default 0, primary key ("bookingId", "sareeId")
);
create index booking_pieces_saree on booking_pieces ("sareeId");

create table closings (
  id text primary key, "stylistId" text not null references users (id), "recordedPaise" bigint not null,
  "countedPaise" bigint not null, note text, "actorId" text references users (id), at text not null
);
create table pieces_out (
  id text primary key, "sareeId" text not null references sarees (id),
  "bookingId" text not null references bookings (id), "stylistId" text not null references users (id),
  state text not null, "ownerId" text, "closingId" text references closings (id)
);
create index pieces_out_saree on pieces_out ("sareeId", state);
create index pieces_out_state on pieces_out (state, "stylistId");
create index pieces_out_owner on pieces_out ("ownerId") where "ownerId" is not null;
create index pieces_out_absent on pieces_out (id) where state = 'out' or "ownerId" is not null;
create index pieces_out_lost on pieces_out ("closingId") where state <> 'back';
create table refused_steps (
  id text primary key, "ownerId" text not null references bookings (id),
  "stylistId" text not null references users (id), kind text not null, "keptSareeIds" text not null,
  "amountPaise" bigint, problem text not null, "takenAt" text not null, "settledBy" text references users (id),
  note text
);
create index refused_steps_open on refused_steps ("ownerId") where "settledBy" is null;

create table shortlists (
  "userId" text primary key references users (id), token text unique, "hidePrices" bigint not null
);
create table shortlist_items (
  "userId" text not null references shortlists ("userId"), "sareeId" text not null references sarees (id),
  position bigint not null, primary key ("userId", "sareeId")
);
create table voters (
  id text primary key, "userId" text not null references shortlists ("userId"), name text not null,
  network text not null
);
create index voters_shortlist on voters ("userId");
create table votes (
  "voterId" text not null references voters (id) on delete cascade, "sareeId" text not null references sarees (id),
  primary key ("voterId", "sareeId")
);

create table history (
  "ownerId" text not null, seq bigint not null, event text not null, status text not null,
  "actorId" text references users (id), note text, at text not null, primary key ("ownerId", seq)
) ${keyOnly};

create table payments (
  id text primary key, "ownerType" text not null, "ownerId" text not null,
  "amountPaise" bigint not null check ("amountPaise" > 0), method text not null, "providerRef" text not null,
  checkout text, state text not null, applied bigint not null default 0, "refundingPaise" bigint not null default 0,
  "mismatchPaise" bigint, "checkAt" text, "unansweredSince" text, "actorId" text references users (id),
  "createdAt" text not null, "closingId" text references closings (id),
  check ("refundingPaise" between 0 and "amountPaise")
);
create index payments_owner on payments ("ownerId");
create index payments_cash on payments ("closingId") where method = 'cash' and "ownerType" = 'booking_balance';
create index payments_mismatch on payments (id) where "mismatchPaise" is not null;
create index payments_check on payments ("checkAt") where "checkAt" is not null;
create table refunds (
  id text primary key, "paymentId" text not null references payments (id), "ownerId" text not null,
  "amountPaise" bigint not null check ("amountPaise" > 0), reason text not null, state text not null,
  "byHand" bigint not null, "attemptId" text not null, "settledBy" text references users (id), note text,
  "providerNote" text, stuck bigint not null default 0, "createdAt" text not null
);
create index refunds_owner on refunds ("ownerId");
create index refunds_state on refunds (state);

create table documents (
  id text primary key, kind text not null, series text not null, serial bigint not null, number text not null unique,
  "ownerId" text not null, "userId" text references users (id), "issuedOn" text not null,
  "taxablePaise" bigint not null, "cgstPaise" bigint not null, "sgstPaise" bigint not null,
  "igstPaise" bigint not null, "totalPaise" bigint not null, content text not null
);
create index documents_owner on documents ("ownerId");
create index documents_day on documents ("issuedOn");
create table books (
  id text primary key, "ownerId" text not null, day text not null, entry text not null, "paymentId" text,
  paise bigint not null
);
create index books_day on books (day);
create table complaints (
  id text primary key, number bigint not null unique, "userId" text not null references users (id),
  "ownerId" text not null, message text not null, reply text, "repliedAt" text, "createdAt" text not null
);
create index complaints_owner on complaints ("ownerId");
create index complaints_user on complaints ("userId");
create index complaints_open on complaints (id) where reply is null;

create table notifications (
  id text primary key, "userId" text not null references users (id), kind text not null, content text not null,
  "targetId" text, path text not null, read bigint not null default 0, at text not null
);
create index notifications_user on notifications ("userId", id);
create table offers (
  id text primary key, title text not null, body text not null, "sareeId" text, "categoryId" text,
  "sentCount" bigint not null default 0, "sentThrough" text not null default '', "createdAt" text not null
);

create table outbox (
  id text primary key, kind text not null, payload text not null, priority bigint not null, "runAt" text not null,
  attempts bigint not null default 0, "lastError" text
);
create index outbox_due on outbox (priority, "runAt");
create table idempotency_keys (
  "userId" text not null, key text not null, fingerprint text not null, reply text, "createdAt" text not null,
  primary key (key, "userId")
);
create index idempotency_keys_age on idempotency_keys ("createdAt")
`;

export async function up(db: Kysely<unknown>): Promise<void> {
  // A search by prefix is a range, which needs the plain order that SQLite uses already.
  const byteOrder = db.getExecutor().adapter instanceof PostgresAdapter ? 'collate "C"' : '';
  // SQLite would otherwise keep each row twice: in the table, and in the index of its key.
  const keyOnly = byteOrder ? '' : 'without rowid';
  for (const statement of schema(byteOrder, keyOnly).split(';')) await sql.raw(statement).execute(db);
}
