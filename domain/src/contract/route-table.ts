import type * as v from 'valibot';
import type { Role } from '../rules/roles';

export interface Route {
  access: 'public' | readonly Role[];
  query?: v.GenericSchema;
  body?: v.GenericSchema;
  /** The body is a multipart form with one field, `file`. */
  upload?: true;
  /** The reply depends on nothing but the URL, the role, the sarees and the categories, so the server keeps it. */
  catalogOnly?: true;
  /** Fields that the schema does not declare are never sent. */
  reply: v.GenericSchema;
}

export type RouteTable = Record<`${'GET' | 'POST' | 'PATCH' | 'DELETE'} /${string}`, Route>;

type ParamNames<Path> = Path extends `${string}:${infer Name}/${infer Rest}`
  ? Name | ParamNames<Rest>
  : Path extends `${string}:${infer Name}`
    ? Name
    : never;

export type PathParams<Key> = Record<ParamNames<Key>, string>;
