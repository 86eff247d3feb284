import type { FastifyInstance } from 'fastify';
import { LRUCache } from 'lru-cache';
import type { ImageStore } from '../../core/ports';
import { found } from '../../core/refusal';
import { asJpeg } from './encode-photo';

const photoName = /^[0-9a-f-]{36}-[a-z]+\.webp$/;

/** Chat apps want a small JPEG for a link's preview. */
export const previewPath = (photoId: string) => `/photos/${photoId}/preview.jpg`;

export function servePhotos(app: FastifyInstance, images: ImageStore): void {
  const read = async (name: string) => found(photoName.test(name) ? await images.read(name) : undefined);
  // A changed picture gets a new name.
  const forever = { 'cache-control': 'public, max-age=31536000, immutable' };

  const previews = new LRUCache<string, Buffer>({
    max: 100,
    // Otherwise a request fails when 100 others push its picture out before it is made.
    ignoreFetchAbort: true,
    fetchMethod: async (id) => asJpeg(await read(`${id}-grid.webp`)),
  });
  app.get<{ Params: { id: string } }>(previewPath(':id'), async ({ params: { id } }, reply) => {
    const bytes = await previews.forceFetch(id);
    return reply.type('image/jpeg').headers(forever).send(bytes);
  });
  app.get<{ Params: { name: string } }>('/photos/:name', async ({ params: { name } }, reply) => {
    const bytes = await read(name);
    return reply.type('image/webp').headers(forever).send(bytes);
  });
}
