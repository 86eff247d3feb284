import type { PathParams, RefusalBody, Reply, RouteKey, Sent } from '@home-saree/domain/contract';
import { serverUrl } from '@/platform/server-url';
import { hasCode, offlineError, refusalError, unreachableError } from './api-error';
import { followServerClock } from './clock';
import { isReallyOnline, shopAnswersAtom } from './connection';
import { sessionAtom } from './session-state';
import { store } from './store';

/** A part that may be left out when nothing in it is required. */
type Part<Name extends string, Value> = [Value] extends [undefined]
  ? { [Key in Name]?: undefined }
  : Record<never, never> extends Value
    ? { [Key in Name]?: Value }
    : { [Key in Name]: Value };

export type ApiInput<Key extends RouteKey> = Part<'params', PathParams<Key>> &
  Part<'query', Sent<Key, 'query'>> &
  Part<'body', Sent<Key, 'body'>> & { form?: FormData; idempotencyKey?: string };

export type ApiArgs<Key extends RouteKey> =
  Record<never, never> extends ApiInput<Key> ? [input?: ApiInput<Key>] : [input: ApiInput<Key>];

interface AnyInput {
  params?: Record<string, string>;
  query?: Record<string, string | number | boolean | undefined>;
  body?: unknown;
  form?: FormData;
  idempotencyKey?: string;
}

const timeoutMs = { json: 20_000, upload: 180_000 };

function urlOf(path: string, { params = {}, query = {} }: AnyInput): string {
  const search = new URLSearchParams(
    Object.entries(query).flatMap(([name, value]) => (value === undefined ? [] : [[name, String(value)]])),
  ).toString();
  const filled = path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(params[name] ?? ''));
  return `${serverUrl}${filled}${search && `?${search}`}`;
}

async function send(key: RouteKey, input: AnyInput, token: string | undefined) {
  const [method, path = ''] = key.split(' ');
  const abort = new AbortController();
  const timer = setTimeout(() => abort.abort(), input.form ? timeoutMs.upload : timeoutMs.json);
  try {
    const response = await fetch(urlOf(path, input), {
      method,
      signal: abort.signal,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(input.body !== undefined && { 'content-type': 'application/json' }),
        ...(input.idempotencyKey && { 'idempotency-key': input.idempotencyKey }),
      },
      body: input.form ?? JSON.stringify(input.body),
    });
    const serverNow = response.headers.get('x-shop-time');
    // Without the shop's time, the answer came from a proxy or a Wi-Fi sign-in page.
    if (!serverNow) return undefined;
    followServerClock(serverNow);
    const name = /filename="(.+)"/.exec(response.headers.get('content-disposition') ?? '')?.[1];
    const content: unknown = name
      ? { name, bytes: new Uint8Array(await response.arrayBuffer()) }
      : await response.json();
    return { ok: response.ok, content };
  } catch {
    return undefined;
  } finally {
    clearTimeout(timer);
  }
}

/** Calls a route of the contract. Every failure is an ApiError. */
export async function api<Key extends RouteKey>(key: Key, ...[input]: ApiArgs<Key>): Promise<Reply<Key>> {
  if (!(await isReallyOnline())) throw offlineError();
  const token = store.get(sessionAtom)?.token;
  const answer = await send(key, (input ?? {}) as AnyInput, token);
  if (answer?.ok) {
    store.set(shopAnswersAtom, true);
    return answer.content as Reply<Key>;
  }

  const error = answer ? refusalError((answer.content as RefusalBody).error) : unreachableError();
  // A server without its database has nothing to say, so what is on screen may be old.
  store.set(shopAnswersAtom, !hasCode(error, 'unreachable', 'database_unavailable'));
  if (error.code === 'signed_out') markEnded(token);
  throw error;
}

export function markEnded(token: string | undefined): void {
  // A late answer to an old token must not end the session that replaced it.
  store.set(sessionAtom, (session) =>
    session && session.token === token ? { ...session, ended: true } : session,
  );
}
