import multipart from '@fastify/multipart';
import { limits } from '@home-saree/domain/rules/limits';
import Fastify, { LogController, type FastifyError, type FastifyReply, type FastifyRequest } from 'fastify';
import { randomUUID } from 'node:crypto';
import { readerOf } from '../languages';
import { outageOf } from '../outage';
import type { Clock } from '../ports';
import { Refusal } from '../refusal';
import type { Config } from '../shop';
import { limitRequests } from './limit-requests';
import { loggerOptions, logRequests } from './logging';
import { addSecurityHeaders } from './security-headers';

function asRefusal(error: FastifyError, request: FastifyRequest): Refusal {
  if (error instanceof Refusal) return error;
  if (error.statusCode === 413) return new Refusal('too_large', { limit: `${limits.jsonBytes / 1024} KB` });
  if (error.statusCode === 415)
    return new Refusal('unreadable', { problem: 'send JSON, as application/json.' });
  if (error.statusCode && error.statusCode < 500)
    return new Refusal('unreadable', { problem: error.message });
  request.log.error(error);
  const outage = outageOf(error);
  return outage ? new Refusal(outage) : new Refusal('server_error', { requestId: request.id });
}

function noJsonSchema(): never {
  throw new Error('Declare the route in the route table, not with a JSON schema.');
}

/** Fastify with the shop's limits, in which every reply has the shop's time and every error one shape. */
export async function createServer(clock: Clock, config: Config, logLevel: string) {
  function answerError(error: FastifyError, request: FastifyRequest, reply: FastifyReply) {
    const refusal = asRefusal(error, request);
    void reply
      .code(refusal.status)
      .header('x-shop-time', clock.now())
      .send(refusal.bodyIn(readerOf(request)));
  }

  const app = Fastify({
    logger: loggerOptions(logLevel),
    logController: new LogController({ disableRequestLogging: true }),
    genReqId: () => randomUUID().slice(0, 8),
    bodyLimit: limits.jsonBytes,
    // Fastify would wait for a body for ever. This is enough for the largest upload at 0.5 Mbit/s.
    requestTimeout: 15 * 60_000,
    trustProxy: config.trustedProxies ?? false,
    forceCloseConnections: 'idle',
    frameworkErrors: answerError,
    // Routes are checked with valibot, so Fastify need not spend a tenth of the start loading its own compilers.
    schemaController: { compilersFactory: { buildValidator: noJsonSchema, buildSerializer: noJsonSchema } },
  });
  app.setErrorHandler(answerError);
  app.setNotFoundHandler(() => {
    throw new Refusal('not_found');
  });
  addSecurityHeaders(app, config);
  logRequests(app);

  let isStopping = false;
  app.addHook('preClose', async () => void (isStopping = true));
  app.addHook('onSend', (request, reply, payload, next) => {
    reply.header('x-shop-time', clock.now()).header('x-request-id', request.id);
    // Otherwise a connection that was busy when the stop began would hold it up for over a minute.
    if (isStopping) reply.header('connection', 'close');
    next(null, payload);
  });

  // Many clients label every POST as JSON, with a body or without.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('application/json', { parseAs: 'string' }, (request, body: string, next) =>
    body === '' ? next(null, undefined) : parseJson(request, body, next),
  );

  await app.register(multipart);
  await limitRequests(app, config);
  return app;
}
