import serveStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { extname } from 'node:path';
import { Refusal } from '../refusal';

const hashedName = /[.-][0-9a-f]{32}\b/;

/** The exported Expo app, under /app. */
export async function serveWebApp(app: FastifyInstance, webDir: string): Promise<void> {
  await app.register(serveStatic, { root: webDir, serve: false, preCompressed: true, cacheControl: false });

  app.get('/', (_request, reply) => reply.redirect('/app/'));
  app.get('/app', (_request, reply) => reply.redirect('/app/'));
  app.get<{ Params: { '*': string } }>('/app/*', (request, reply) => {
    const path = request.params['*'];
    if (path.includes('\0')) throw new Refusal('not_found');
    // A path with no file ending is a screen, which the app's own router draws.
    const file = extname(path) ? path : 'index.html';
    reply.header('cache-control', hashedName.test(file) ? 'public, max-age=31536000, immutable' : 'no-cache');
    // Its scope has to reach /app itself, which is not beneath /app/.
    if (file === 'sw.js') reply.header('service-worker-allowed', '/app');
    return reply.header('vary', 'accept-encoding').sendFile(file);
  });
}
