import type * as v from 'valibot';
import { accountRoutes, authRoutes } from './accounts';
import { addressRoutes } from './addresses';
import { bookingRoutes } from './bookings';
import { catalogRoutes } from './catalog';
import { complaintRoutes } from './complaints';
import { counterRoutes } from './counter';
import { custodyRoutes } from './custody';
import { demoRoutes } from './demo';
import { deskRoutes } from './desk';
import { importRoutes } from './imports';
import { notificationRoutes } from './notifications';
import { offerRoutes } from './offers';
import { orderRoutes } from './orders';
import { paperRoutes } from './papers';
import { paymentRoutes } from './payments';
import { policyRoutes } from './policies';
import { privacyRoutes } from './privacy';
import { reportRoutes } from './reports';
import { setUpRoutes } from './set-up';
import { shopRoutes } from './shop';
import { shortlistRoutes } from './shortlist';
import { slotRoutes } from './slots';
import { stockRoutes } from './stock';
import { tagRoutes } from './tags';
import { visitRoutes } from './visits';

export * from './accounts';
export * from './addresses';
export * from './bookings';
export * from './catalog';
export * from './complaints';
export * from './counter';
export * from './custody';
export * from './demo';
export * from './desk';
export { Download } from './fields';
export * from './imports';
export type * from './live';
export * from './notifications';
export * from './offers';
export * from './orders';
export * from './papers';
export * from './payments';
export * from './policies';
export * from './privacy';
export * from './reports';
export type * from './refusals';
export type * from './route-table';
export * from './set-up';
export * from './shop';
export * from './shortlist';
export * from './slots';
export * from './stock';
export * from './tags';
export * from './visits';

export const routes = {
  ...accountRoutes,
  ...addressRoutes,
  ...authRoutes,
  ...bookingRoutes,
  ...catalogRoutes,
  ...complaintRoutes,
  ...counterRoutes,
  ...custodyRoutes,
  ...demoRoutes,
  ...deskRoutes,
  ...reportRoutes,
  ...importRoutes,
  ...notificationRoutes,
  ...offerRoutes,
  ...orderRoutes,
  ...paperRoutes,
  ...paymentRoutes,
  ...policyRoutes,
  ...privacyRoutes,
  ...setUpRoutes,
  ...shopRoutes,
  ...shortlistRoutes,
  ...slotRoutes,
  ...stockRoutes,
  ...tagRoutes,
  ...visitRoutes,
};

export type Routes = typeof routes;
export type RouteKey = keyof Routes;

type Part = 'query' | 'body' | 'reply';

/** A part of a route as the caller writes it. */
export type Sent<Key extends RouteKey, Name extends Part> =
  Routes[Key] extends Record<Name, infer Schema extends v.GenericSchema> ? v.InferInput<Schema> : undefined;

/** A part of a route after validation. */
export type Parsed<Key extends RouteKey, Name extends Part> =
  Routes[Key] extends Record<Name, infer Schema extends v.GenericSchema> ? v.InferOutput<Schema> : undefined;

export type Reply<Key extends RouteKey> = Parsed<Key, 'reply'>;
