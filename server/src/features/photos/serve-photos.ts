import type { FastifyInstance } from 'fastify';
import type { ImageStore } from '../../core/ports';
import { found } from '../../core/refusal';

const photoName = /^[0-9a-f-]{36}-[a-z]+\.webp$/;

export function servePhotos(app: FastifyInstance, images: ImageStore): void {
  app.get<{ Params: { name: string } }>('/photos/:name', async ({ params: { name } }, reply) => {
    const bytes = found(photoName.test(name) ? await images.read(name) : undefined);
    // A changed picture gets a new name.
    return reply
      .type('image/webp')
      .header('cache-control', 'public, max-age=31536000, immutable')
      .send(bytes);
  });
}
