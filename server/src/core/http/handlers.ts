import type { Parsed, PathParams, Reply, RouteKey, Routes } from '@home-saree/domain/contract';
import type { Instant } from '@home-saree/domain/rules/india-time';
import type { Role } from '@home-saree/domain/rules/roles';
import type { Db } from '../db/database';
import type { Tx } from '../db/transact';
import type { Shop } from '../shop';

export interface Caller {
  id: string;
  role: Role;
  sessionId: string;
  expiresAt: Instant;
}

/** Whoever is reading a record, which decides how much of it she gets. */
export type Viewer = Pick<Caller, 'id' | 'role'>;

export type Authenticate = (token: string) => Promise<Caller | undefined>;

export interface Call<Key extends RouteKey> {
  shop: Shop;
  db: Db;
  caller: Routes[Key]['access'] extends 'public' ? undefined : Caller;
  params: PathParams<Key>;
  query: Parsed<Key, 'query'>;
  body: Parsed<Key, 'body'>;
  ip: string;
  /** The request's one transaction. If its Idempotency-Key has been seen, this gives the first result instead. */
  write<Result>(work: (tx: Tx) => Promise<Result>): Promise<Result>;
  /** The multipart field `file`, if there is one. */
  readUpload(maxBytes: number): Promise<{ name: string; bytes: Buffer } | undefined>;
}

export type Handlers<Table> = {
  [Key in keyof Table & RouteKey]: (call: Call<Key>) => Promise<Reply<Key>>;
};

export const done = { ok: true } as const;

/** A call whose path names one record. */
export type RecordCall = Pick<Call<'GET /orders/:id'>, 'write' | 'caller' | 'params'>;
