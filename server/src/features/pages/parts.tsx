import type { Photo } from '@home-saree/domain/contract';
import { photoPath, photoWidths, type PhotoSize } from '@home-saree/domain/rules/sarees';
import { pagePaths, policyNames } from '@home-saree/domain/rules/screen-paths';
import type { FastifyReply } from 'fastify';
import { readerOf } from '../../core/languages';
import { sendPage, type WebPage } from '../../core/pages/web-page';
import type { Shop } from '../../core/shop';
import { previewPath } from '../photos';
import { shopSettings } from '../shop';

export function Picture({
  photo,
  size = 'grid',
  alt = '',
  isFirst,
}: {
  photo: Photo | null | undefined;
  size?: PhotoSize;
  alt?: string;
  isFirst?: boolean;
}) {
  if (!photo) return <div class="blank" />;
  // A large photo takes seconds on a slow phone, so the grid's shows beneath it meanwhile, as in the app.
  const beneath = isFirst && size === 'page' ? photoPath(photo.id, 'grid') : undefined;
  return (
    <>
      {beneath && <link rel="preload" as="image" href={beneath} fetchpriority="high" />}
      <img
        src={photoPath(photo.id, size)}
        alt={alt}
        width={photoWidths[size]}
        loading={isFirst ? undefined : 'lazy'}
        fetchpriority={isFirst && !beneath ? 'high' : 'low'}
        style={{ background: `${photo.placeholder}${beneath ? ` url(${beneath}) center / cover` : ''}` }}
      />
    </>
  );
}

interface ShopPage extends Omit<WebPage, 'preview'> {
  preview?: { description: string; photo?: Photo | null };
  isNarrow?: boolean;
}

/** A page under the shop's name. */
export async function sendShopPage(
  { db, config }: Shop,
  reply: FastifyReply,
  { body, preview, isNarrow, ...page }: ShopPage,
) {
  const { t } = readerOf(reply.request);
  const { name } = await shopSettings.read(db);
  const origin = config.publicUrl ?? `${reply.request.protocol}://${reply.request.host}`;
  return sendPage(reply, {
    ...page,
    title: page.title === name ? name : `${page.title} · ${name}`,
    preview: preview && {
      description: preview.description,
      image: preview.photo ? origin + previewPath(preview.photo.id) : undefined,
    },
    body: (
      <>
        <header>
          <a href="/">{name}</a>
          {!page.isSecret && <a href="/app/">{t('pages.openApp')}</a>}
        </header>
        <main class={isNarrow ? 'narrow' : undefined}>{body}</main>
        <footer>
          {policyNames.map((policy) => (
            <a key={policy} href={pagePaths.policy(policy)}>
              {t(`pages.policies.${policy}`)}
            </a>
          ))}
        </footer>
      </>
    ),
  });
}
