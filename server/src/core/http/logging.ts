import type { FastifyInstance } from 'fastify';

interface LoggedError {
  type: string;
  message: string;
  stack: string;
  [detail: string]: unknown;
}

/** Only these fields: a database error also carries the row's values, and a request's error its headers. */
function describeError(error: unknown): LoggedError {
  if (!(error instanceof Error)) return { type: typeof error, message: String(error), stack: '' };
  const { name, message, stack = '', code, cause } = error as NodeJS.ErrnoException;
  return { type: name, message, stack, code, cause: cause instanceof Error ? cause.message : undefined };
}

export const loggerOptions = (level: string) => ({
  level,
  stream: process.stderr,
  timestamp: () => `,"time":"${new Date().toISOString()}"`,
  formatters: { level: (label: string) => ({ level: label }) },
  serializers: { err: describeError },
});

/** One line for each request. It names the route and not the URL, which can hold a position or a search. */
export function logRequests(app: FastifyInstance): void {
  if (!['debug', 'info'].includes(app.log.level)) return;
  app.addHook('onResponse', (request, reply, next) => {
    const route = request.routeOptions.url ?? null;
    const isRoutine = reply.statusCode < 400 && ['/health', '/photos/:name', '/app/*'].includes(route ?? '');
    request.log[isRoutine ? 'debug' : 'info'](
      {
        method: request.method,
        route,
        status: reply.statusCode,
        ms: Math.round(reply.elapsedTime),
        ip: request.ip,
        userId: request.caller?.id,
      },
      'request',
    );
    next();
  });
}
