import type { Notification } from './notifications';

/** The first segment of the GET routes whose answers have changed. */
export type Topic =
  | 'me'
  | 'shop'
  | 'staff'
  | 'service-areas'
  | 'pins'
  | 'categories'
  | 'sarees'
  | 'addresses'
  | 'slots'
  | 'orders'
  | 'bookings'
  | 'notifications'
  | 'shortlist'
  | 'documents'
  | 'complaints'
  | 'desk'
  | 'offers';

export type Push = Pick<Notification, 'kind' | 'title' | 'body' | 'path'> & { notificationId: string };

/** What the server sends on `/live`, once the client's first message has been `{token}`. */
export type LiveEvent =
  /** On connecting and when the clock is moved: anything may have changed. */
  | { type: 'resync'; now: string }
  /** With `soldIds`, all that has changed in `sarees` is that these have fewer pieces. */
  | { type: 'changed'; topics: Topic[]; soldIds?: string[] }
  | { type: 'push'; push: Push };

/** The socket's close code for a token that is missing, wrong or revoked. */
export type SignedOutCloseCode = 4401;
