import * as v from 'valibot';
import { callService } from '../call-service';

export interface Account {
  clientId: string;
  clientSecret: string;
  /** Such as https://api.cashfree.com/pg */
  baseUrl: string;
}

const apiVersion = '2025-01-01';
const usualWaitSeconds = 60;
const ErrorReply = v.object({ code: v.string(), message: v.optional(v.string()) });

export class CashfreeError extends Error {
  constructor(
    endpoint: string,
    readonly status: number,
    readonly code: string,
    readonly detail = '',
  ) {
    super(`Cashfree, ${endpoint}: HTTP ${status} ${code} ${detail}`.trim());
  }
}

/** For `catch`: gives undefined for these statuses, and throws anything else. */
export const unless =
  (...statuses: number[]) =>
  (error: unknown) => {
    if (error instanceof CashfreeError && statuses.includes(error.status)) return undefined;
    throw error;
  };

interface Details {
  /** One for each `:id` of the endpoint. */
  ids?: string[];
  body?: unknown;
  headers?: Record<string, string>;
}

/** Each endpoint has a rate limit of its own. After a 429, it is left alone for as long as Cashfree asks. */
export function cashfreeClient({ clientId, clientSecret, baseUrl }: Account) {
  const keys = { 'x-client-id': clientId, 'x-client-secret': clientSecret, 'x-api-version': apiVersion };
  const restsUntil = new Map<string, number>();

  return async function call<Reply extends v.GenericSchema>(
    endpoint: string,
    shape: Reply,
    { ids = [], body, headers }: Details,
  ): Promise<v.InferOutput<Reply>> {
    if (Date.now() < (restsUntil.get(endpoint) ?? 0)) throw new CashfreeError(endpoint, 429, 'still_waiting');
    const [method = '', pattern = ''] = endpoint.split(' ');
    const path = ids.reduce((filled, id) => filled.replace(':id', encodeURIComponent(id)), pattern);
    const reply = await callService(baseUrl, path, { method, body, headers: { ...keys, ...headers } });

    if (reply.status === 429) {
      const seconds = Number(reply.headers.get('x-ratelimit-retry')) || usualWaitSeconds;
      restsUntil.set(endpoint, Date.now() + seconds * 1_000);
    }
    const parsed = v.safeParse(shape, reply.body);
    if (reply.ok && parsed.success) return parsed.output;
    if (v.is(ErrorReply, reply.body))
      throw new CashfreeError(endpoint, reply.status, reply.body.code, reply.body.message);
    // A 404 from something in between must not pass for Cashfree's word that a refund does not exist.
    throw new Error(`Cashfree, ${endpoint}: HTTP ${reply.status} with an unreadable reply`);
  };
}

export type CashfreeCall = ReturnType<typeof cashfreeClient>;

export const toRupees = (paise: number) => paise / 100;
export const toPaise = (rupees: number) => Math.round(rupees * 100);
