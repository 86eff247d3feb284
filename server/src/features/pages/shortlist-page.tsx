import { limits } from '@home-saree/domain/rules/limits';
import { formatRupees } from '@home-saree/domain/rules/money';
import { firstName } from '@home-saree/domain/rules/roles';
import { photoPath } from '@home-saree/domain/rules/sarees';
import { pagePaths } from '@home-saree/domain/rules/screen-paths';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { createHmac } from 'node:crypto';
import * as v from 'valibot';
import { networkOf } from '../../core/http/network-of';
import { validate } from '../../core/http/validate';
import { readerOf } from '../../core/languages';
import type { Shop } from '../../core/shop';
import { ballotPaper, castVotes, earlierChoice, type Choice } from '../shortlist';
import { Picture, sendShopPage } from './parts';

const Form = v.object({
  name: v.pipe(v.optional(v.string(), ''), v.trim()),
  like: v.pipe(
    v.optional(v.union([v.string(), v.array(v.string())]), []),
    v.transform((ids) => [ids].flat()),
  ),
});

async function sendShortlist(
  shop: Shop,
  reply: FastifyReply,
  token: string,
  choice?: Choice,
  problem?: string,
) {
  const { t } = readerOf(reply.request);
  const { sarees, ...list } = await ballotPaper(shop.db, token);
  const title = list.name
    ? t('pages.shortlist.title', { name: firstName(list.name) })
    : t('pages.shortlist.titleNoName');
  const help = t(sarees.length > 0 ? 'pages.shortlist.help' : 'pages.shortlist.empty');
  const hasVoted = choice && !problem;

  return sendShopPage(shop, reply, {
    title,
    isSecret: true,
    preview: { description: help, photo: sarees.find(({ photo }) => photo)?.photo },
    body: (
      <form method="post">
        <h1>{title}</h1>
        <p class={choice && 'notice'} role="status">
          {problem ?? (hasVoted ? t('pages.shortlist.thanks', { name: choice.name }) : help)}
        </p>
        {hasVoted && <a href="?again">{t('pages.shortlist.someoneElse')}</a>}
        <ul class="grid">
          {sarees.map(({ sareeId, name, pricePaise, isGone, votes, photo }, index) => {
            const picture = <Picture photo={photo} alt={t('pages.shortlist.larger')} isFirst={index < 4} />;
            return (
              <li key={sareeId} class={isGone ? 'gone' : undefined}>
                {photo ? <a href={photoPath(photo.id, 'zoom')}>{picture}</a> : picture}
                <p id={`n${index}`}>
                  {name}
                  {!list.hidePrices && <b>{formatRupees(pricePaise)}</b>}
                </p>
                <small>{isGone ? t('pages.sold') : t('pages.shortlist.votes', { count: votes ?? 0 })}</small>
                <label class="vote" style={isGone ? 'display: none' : undefined}>
                  <input
                    type="checkbox"
                    name="like"
                    value={sareeId}
                    aria-describedby={`n${index}`}
                    checked={choice?.sareeIds.includes(sareeId)}
                  />
                  {t('pages.shortlist.like')}
                </label>
              </li>
            );
          })}
        </ul>
        <div class="bar">
          <label>
            {t('pages.shortlist.name')}
            <input
              name="name"
              value={choice?.name}
              required
              maxLength={limits.voterNameChars}
              autocomplete="given-name"
            />
          </label>
          <button>{t('pages.shortlist.send')}</button>
        </div>
      </form>
    ),
  });
}

export function serveShortlistPage(pages: FastifyInstance, shop: Shop): void {
  type Asked = { Params: { token: string }; Querystring: { again?: string } };
  const route = pagePaths.shortlist(':token');
  // With "?again", a second person is voting on a phone that the first has handed over.
  const voterOf = ({ query, cookies }: FastifyRequest<Asked>) =>
    query.again === undefined && /^[\w-]{22}$/.test(cookies.voter ?? '') ? cookies.voter : undefined;

  pages.get<Asked>(route, async (request, reply) =>
    sendShortlist(shop, reply, request.params.token, await earlierChoice(shop.db, voterOf(request))),
  );

  pages.post<Asked>(route, async (request, reply) => {
    const { token } = request.params;
    const { name, like: sareeIds } = validate(Form, request.body);
    if (!name || [...name].length > limits.voterNameChars || /\p{Cc}/u.test(name)) {
      return sendShortlist(
        shop,
        reply.code(400),
        token,
        { name: '', sareeIds },
        readerOf(request).t('pages.shortlist.needName', { limit: limits.voterNameChars }),
      );
    }
    const network = createHmac('sha256', shop.config.secret)
      .update(`voter:${token}:${networkOf(request.ip)}`)
      .digest('base64url');
    const id = await shop.transact((tx) =>
      castVotes(tx, token, { voterId: voterOf(request), name, network, sareeIds }),
    );
    const path = pagePaths.shortlist(token);
    return reply
      .setCookie('voter', id, { path, httpOnly: true, sameSite: 'lax', secure: 'auto', maxAge: 90 * 86_400 })
      .redirect(path, 303);
  });
}
