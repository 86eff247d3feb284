import type { FastifyInstance } from 'fastify';
import helmet from 'helmet';
import { createHash } from 'node:crypto';
import type { Config } from '../shop';

/** A reply that is a page sets a content-security-policy of its own, in place of this one. */
export function addSecurityHeaders(app: FastifyInstance, { publicUrl }: Config): void {
  const setHeaders = helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: { defaultSrc: ["'none'"], frameAncestors: ["'none'"] },
    },
    // The boutique's other subdomains are not ours to bind.
    strictTransportSecurity: publicUrl?.startsWith('https:') ? { includeSubDomains: false } : false,
    // The gateway and the map's tile server both ask which site is calling.
    referrerPolicy: { policy: 'strict-origin-when-cross-origin' },
    // Other sites may show the photos, and a bank's window has to answer the page that opened it.
    crossOriginResourcePolicy: false,
    crossOriginOpenerPolicy: false,
    originAgentCluster: false,
  });
  app.addHook('onRequest', (request, reply, next) => setHeaders(request.raw, reply.raw, () => next()));
}

/** Leaflet fills in `{s}` with a subdomain. */
const tileSource = (url: string) => new URL(url).origin.replace(/\/\/[^.]*\{s\}[^.]*/, '//*');

export function webAppPolicy(page: string, { publicUrl, mapTiles }: Config): string {
  const inlineScripts = [...page.matchAll(/<script>([^]*?)<\/script>/g)].map(
    ([, code = '']) => `'sha256-${createHash('sha256').update(code).digest('base64')}'`,
  );
  const sources = {
    'default-src': ["'self'"],
    'script-src': ["'self'", ...inlineScripts],
    // react-native-web writes its styles into the page.
    'style-src': ["'self'", "'unsafe-inline'"],
    'img-src': ["'self'", 'data:', 'blob:', mapTiles && tileSource(mapTiles.url)],
    // Older Safari does not count the shop's own socket as 'self'.
    'connect-src': ["'self'", 'data:', 'blob:', publicUrl?.replace('http', 'ws')],
    'object-src': ["'none'"],
    'base-uri': ["'none'"],
    'form-action': ["'self'"],
    'frame-ancestors': ["'none'"],
  };
  return Object.entries(sources)
    .map(([name, allowed]) => [name, ...allowed].filter(Boolean).join(' '))
    .join('; ');
}
