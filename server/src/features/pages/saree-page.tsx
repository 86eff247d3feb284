import { formatRupees } from '@home-saree/domain/rules/money';
import { pagePaths, screenPaths } from '@home-saree/domain/rules/screen-paths';
import type { FastifyInstance } from 'fastify';
import { readerOf } from '../../core/languages';
import { Refusal } from '../../core/refusal';
import type { Shop } from '../../core/shop';
import { sareeById } from '../catalog';
import { Picture, sendShopPage } from './parts';

export function serveSareePage(pages: FastifyInstance, shop: Shop): void {
  pages.get<{ Params: { id: string } }>(pagePaths.saree(':id'), async ({ params }, reply) => {
    const { t } = readerOf(reply.request);
    const saree = await sareeById(shop.db, params.id);
    if (!saree.active) throw new Refusal('not_found');
    const price = formatRupees(saree.pricePaise);
    const facts = [
      saree.weave || t(`words.fabric.${saree.fabric}`),
      saree.colour,
      t('pages.saree.length', { metres: saree.lengthM }),
      ...(saree.blouseIncluded ? [t('pages.saree.withBlouse')] : []),
    ].join(' · ');

    return sendShopPage(shop, reply, {
      title: saree.name,
      preview: { description: `${price} · ${facts}`, photo: saree.photos[0] },
      body: (
        <div class="pair">
          {saree.photos.length > 0 && (
            <div class="strip" tabIndex={0}>
              {saree.photos.map((photo, index) => (
                <Picture key={photo.id} photo={photo} size="page" alt={saree.name} isFirst={index === 0} />
              ))}
            </div>
          )}
          <div>
            <h1>{saree.name}</h1>
            <p class="figure">{price}</p>
            <small>{t('pages.saree.taxIncluded')}</small>
            <p>{facts}</p>
            {saree.stock > 0 ? (
              <a class="button" href={`/app${screenPaths.saree(saree.id)}`}>
                {t('pages.saree.buy')}
              </a>
            ) : (
              <p class="notice">{t('pages.sold')}</p>
            )}
            <p>{saree.description}</p>
          </div>
        </div>
      ),
    });
  });
}
