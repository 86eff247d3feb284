import rateLimit from '@fastify/rate-limit';
import type { FastifyInstance } from 'fastify';
import { Refusal } from '../refusal';
import type { Config } from '../shop';
import { networkOf } from './network-of';

// One screen asks for dozens of these.
const fileRoutes = ['/photos/:name', '/app/*'];
const filesPerRequest = 10;

/** Every route counts its requests by address, unless it opts out in order to count them by person. */
export async function limitRequests(app: FastifyInstance, { requestsPerMinute }: Config): Promise<void> {
  await app.register(rateLimit, {
    timeWindow: '1 minute',
    max: ({ routeOptions: { url = '' } }) =>
      requestsPerMinute * (fileRoutes.includes(url) ? filesPerRequest : 1),
    // Each route has its own count, so that a flood of one leaves the others to everyone else at that address.
    keyGenerator: ({ routeOptions, ip }) => `${routeOptions.url} ${networkOf(ip)}`,
    // They would be cached with a photo.
    addHeadersOnExceeding: {
      'x-ratelimit-limit': false,
      'x-ratelimit-remaining': false,
      'x-ratelimit-reset': false,
    },
    errorResponseBuilder: () => new Refusal('too_many_requests'),
  });
}
