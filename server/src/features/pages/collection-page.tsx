import { routes } from '@home-saree/domain/contract';
import { limits } from '@home-saree/domain/rules/limits';
import { formatRupees } from '@home-saree/domain/rules/money';
import { pagePaths } from '@home-saree/domain/rules/screen-paths';
import type { FastifyInstance } from 'fastify';
import * as v from 'valibot';
import { validate } from '../../core/http/validate';
import { readerOf } from '../../core/languages';
import type { Shop } from '../../core/shop';
import { listCategories, listSarees } from '../catalog';
import { Picture, sendShopPage } from './parts';

const Query = v.pick(routes['GET /sarees'].query, ['category', 'cursor']);

const linkTo = (query: Record<string, string | undefined>) =>
  `/?${new URLSearchParams(Object.entries(query).filter((entry): entry is [string, string] => entry[1] !== undefined))}`;

export function serveCollectionPage(pages: FastifyInstance, shop: Shop): void {
  pages.get('/', async (request, reply) => {
    const { t } = readerOf(request);
    const { category, cursor } = validate(Query, request.query);
    const { items, nextCursor } = await listSarees(shop.db, {
      category,
      cursor,
      inStock: true,
      sort: 'newest',
      limit: 24,
    });
    const categories = (await listCategories(shop.db, { limit: limits.pageRows })).items;
    const [title, description] = [t('pages.collection.title'), t('pages.collection.intro')];

    return sendShopPage(shop, reply, {
      title,
      preview: { description, photo: items[0]?.photos[0] },
      body: (
        <>
          <h1>{title}</h1>
          <p>{description}</p>
          <p>
            <a class="button" href="/app/suitcase">
              {t('pages.collection.book')}
            </a>
          </p>
          <nav aria-label={t('pages.collection.categories')}>
            {[{ id: undefined, name: t('pages.collection.all') }, ...categories].map(({ id, name }) => (
              <a key={id} href={linkTo({ category: id })} aria-current={id === category ? 'page' : undefined}>
                {name}
              </a>
            ))}
          </nav>
          {items.length === 0 && <p>{t('pages.collection.empty')}</p>}
          <ul class="grid">
            {items.map(({ id, name, pricePaise, photos }, index) => (
              <li key={id}>
                <a href={pagePaths.saree(id)}>
                  <Picture photo={photos[0]} isFirst={index < 2} />
                  <p>
                    {name}
                    <b>{formatRupees(pricePaise)}</b>
                  </p>
                </a>
              </li>
            ))}
          </ul>
          {nextCursor && (
            <a class="button plain" href={linkTo({ category, cursor: nextCursor })}>
              {t('pages.collection.more')}
            </a>
          )}
        </>
      ),
    });
  });
}
