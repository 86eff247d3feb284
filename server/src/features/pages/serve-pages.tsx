import cookie from '@fastify/cookie';
import formBody from '@fastify/formbody';
import type { FastifyInstance, FastifyReply } from 'fastify';
import { readerOf } from '../../core/languages';
import { outageOf } from '../../core/outage';
import { sendPage } from '../../core/pages/web-page';
import { Refusal } from '../../core/refusal';
import type { Shop } from '../../core/shop';
import { serveBillPage } from './bill-page';
import { serveCollectionPage } from './collection-page';
import { sendShopPage } from './parts';
import { servePolicyPages } from './policies';
import { serveSareePage } from './saree-page';
import { serveShortlistPage } from './shortlist-page';

const formsPerMinute = 60;

/** It goes without the shop's name, which is in the database. */
function sendOutagePage(reply: FastifyReply, refusal: Refusal) {
  const reader = readerOf(reply.request);
  const title = reader.t('pages.trouble');
  const body = (
    <main class="narrow">
      <h1>{title}</h1>
      <p>{refusal.messageIn(reader)}</p>
    </main>
  );
  return sendPage(reply.code(refusal.status), { title, body, isSecret: true });
}

/** The pages that open with no app and no account. None runs a script. */
export async function servePages(app: FastifyInstance, shop: Shop): Promise<void> {
  await app.register(async (pages) => {
    await pages.register(formBody);
    await pages.register(cookie);

    const countForm = pages.createRateLimit({ max: formsPerMinute });
    pages.addHook('onRequest', async (request) => {
      const usage = request.method === 'POST' && (await countForm(request));
      if (usage && !usage.isAllowed && usage.isExceeded) throw new Refusal('too_many_requests');
      // No id has a NUL, and PostgreSQL would fail on one.
      if (request.url.includes('%00')) throw new Refusal('not_found');
    });

    pages.setErrorHandler((error, request, reply) => {
      const outage = outageOf(error);
      if (outage) {
        request.log.error(error);
        return sendOutagePage(reply, new Refusal(outage));
      }
      if (!(error instanceof Refusal)) throw error;
      const reader = readerOf(request);
      const { t } = reader;
      const [title, help] =
        error.code === 'not_found'
          ? [t('pages.gone'), t('pages.goneHelp')]
          : [t('pages.trouble'), error.messageIn(reader)];
      return sendShopPage(shop, reply.code(error.status), {
        title,
        isSecret: true,
        isNarrow: true,
        body: (
          <>
            <h1>{title}</h1>
            <p>{help}</p>
            <a href="/">{t('pages.toCollection')}</a>
          </>
        ),
      });
    });

    for (const serve of [
      serveBillPage,
      serveCollectionPage,
      servePolicyPages,
      serveSareePage,
      serveShortlistPage,
    ])
      serve(pages, shop);
  });
}
