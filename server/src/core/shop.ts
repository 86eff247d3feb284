import type { MapTiles } from '@home-saree/domain/contract';
import type { FastifyBaseLogger } from 'fastify';
import type { Db } from './db/database';
import type { Transact } from './db/transact';
import type { LiveHub } from './live/hub';
import type { Clock, Geocoder, ImageStore, PaymentProvider, PushSender, SmsSender } from './ports';

export interface Config {
  /** Signs tokens and keys the hashes of sign-in codes. */
  secret: string;
  /** The shop's origin, such as https://shop.example. Only the demo can lack it. */
  publicUrl?: string;
  /** Addresses and ranges whose X-Forwarded-For is believed. The demo has none. */
  trustedProxies?: string[];
  requestsPerMinute: number;
  codeSends: { perPhoneHour: number; perPhoneDay: number; perIpHour: number; perDay: number };
  mapTiles: MapTiles | null;
  /** Only the demo has this. It shows sign-in codes, and its own accounts have no send caps. */
  demo?: { phones: string[] };
}

export interface Adapters {
  clock: Clock;
  sms: SmsSender;
  payments: PaymentProvider;
  push: PushSender;
  geocoder: Geocoder;
  images: ImageStore;
}

/** Everything that a feature may use. */
export interface Shop extends Adapters {
  /** For reading outside a transaction. */
  db: Db;
  transact: Transact;
  live: LiveHub;
  config: Config;
  log: FastifyBaseLogger;
}
