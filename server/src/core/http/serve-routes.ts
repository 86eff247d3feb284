import { Download, routes, type Route, type RouteKey, type Routes } from '@home-saree/domain/contract';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import * as v from 'valibot';
import type { Tx } from '../db/transact';
import { Refusal } from '../refusal';
import type { Shop } from '../shop';
import { catalogCache } from './catalog-cache';
import type { Authenticate, Call, Caller, Handlers } from './handlers';
import { once } from './idempotency';
import { readUpload } from './read-upload';
import { validate } from './validate';

declare module 'fastify' {
  interface FastifyRequest {
    caller: Caller | undefined;
  }
}

const Headers = v.object({
  'idempotency-key': v.optional(v.pipe(v.string(), v.regex(/^.{1,200}$/, 'must be 1 to 200 characters'))),
});

function callOf(shop: Shop, key: RouteKey, request: FastifyRequest) {
  const route: Route = routes[key];
  const { caller } = request;
  const params = request.params as Record<string, string>;
  // No id has a NUL, and PostgreSQL would fail on one.
  if (Object.values(params).some((param) => param.includes('\0'))) throw new Refusal('not_found');
  // A form is not parsed for other routes, where it would pass for an empty body.
  if (request.isMultipart() && !route.upload)
    throw new Refusal('unreadable', { problem: 'send JSON, as application/json.' });
  const body = route.body && validate(route.body, request.body ?? {});

  function write<Result>(work: (tx: Tx) => Promise<Result>) {
    const idempotencyKey = validate(Headers, request.headers)['idempotency-key'];
    if (!caller || !idempotencyKey || route.upload) return shop.transact(work, caller?.id);
    const attempt = { userId: caller.id, key: idempotencyKey, request: [key, params, body] };
    return shop.transact((tx) => once(tx, attempt, work), caller.id);
  }

  return {
    shop,
    db: shop.db,
    caller,
    params,
    query: route.query && validate(route.query, request.query),
    body,
    ip: request.ip,
    write,
    readUpload: (maxBytes: number) => readUpload(request, maxBytes),
  };
}

/** Serves handlers with the access rule, validation and reply shape that the route table gives each. */
export function routeServer(app: FastifyInstance, shop: Shop, authenticate: Authenticate) {
  app.decorateRequest('caller');
  const countRequest = app.createRateLimit({
    max: shop.config.requestsPerMinute,
    timeWindow: '1 minute',
    keyGenerator: (request) => request.caller?.id ?? request.ip,
  });

  const cached = catalogCache(shop.db);

  async function admit({ access }: Route, request: FastifyRequest) {
    if (access === 'public') return;
    const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    request.caller = token ? await authenticate(token) : undefined;
    if (!request.caller) throw new Refusal('signed_out');
    const usage = await countRequest(request);
    if (!usage.isAllowed && usage.isExceeded) throw new Refusal('too_many_requests');
    if (!access.includes(request.caller.role)) throw new Refusal('forbidden');
  }

  return (handlers: Partial<Handlers<Routes>>) => {
    for (const key of Object.keys(handlers) as RouteKey[]) {
      const route: Route = routes[key];
      const handle = handlers[key] as (call: Call<RouteKey>) => Promise<unknown>;
      const [method = '', url = ''] = key.split(' ');
      app.route({
        method,
        url,
        config: route.access === 'public' ? {} : { rateLimit: false },
        // Before the body is read, so that a stranger cannot make the server parse one.
        onRequest: (request) => admit(route, request),
        handler: async (request, reply) => {
          const answer = async () =>
            v.parse(route.reply, await handle(callOf(shop, key, request) as Call<RouteKey>));
          reply.header('cache-control', 'no-store');
          if (route.catalogOnly) {
            const body = await cached(`${request.caller?.role} ${request.url}`, answer);
            return reply.type('application/json; charset=utf-8').send(body);
          }
          if (route.reply !== Download) return answer();
          const { name, bytes } = (await answer()) as v.InferOutput<typeof Download>;
          return reply.header('content-disposition', `attachment; filename="${name}"`).send(bytes);
        },
      });
    }
  };
}
