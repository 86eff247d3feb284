import serveStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { existsSync, readFileSync } from 'node:fs';
import { extname, join } from 'node:path';
import { Refusal } from '../refusal';
import type { Config } from '../shop';
import { webAppPolicy } from './security-headers';

const hashedName = /[.-][0-9a-f]{32}\b/;

/** The exported Expo app, under /app. */
export async function serveWebApp(app: FastifyInstance, webDir: string, config: Config): Promise<void> {
  // A build of the server alone has no page.
  const pageName = config.demo ? 'demo.html' : 'index.html';
  const page = join(webDir, pageName);
  const policy = webAppPolicy(existsSync(page) ? readFileSync(page, 'utf8') : '', config);
  await app.register(serveStatic, { root: webDir, serve: false, preCompressed: true, cacheControl: false });

  app.get('/app', (_request, reply) => reply.redirect('/app/'));
  app.get<{ Params: { '*': string } }>('/app/*', (request, reply) => {
    const path = request.params['*'];
    if (path.includes('\0')) throw new Refusal('not_found');
    // A path with no file ending is a screen, which the app's own router draws.
    const file = extname(path) ? path : pageName;
    reply.header('cache-control', hashedName.test(file) ? 'public, max-age=31536000, immutable' : 'no-cache');
    // Its scope has to reach /app itself, which is not beneath /app/.
    if (file === 'sw.js') reply.header('service-worker-allowed', '/app');
    return reply.header('content-security-policy', policy).header('vary', 'accept-encoding').sendFile(file);
  });
}
