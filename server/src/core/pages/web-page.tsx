import type { FastifyReply } from 'fastify';
import type { ComponentChildren } from 'preact';
import { renderToString } from 'preact-render-to-string';
import { languageCookie, readerOf, switchedTo } from '../languages';
import { LanguageSwitch } from './language-switch';
import { pageStyle } from './page-style';

export interface WebPage {
  title: string;
  body: ComponentChildren;
  /** What a chat app shows beneath the link. `image` is a whole address. */
  preview?: { description: string; image?: string };
  /** For a page whose address is its only key: it is kept from search engines, caches and other sites. */
  isSecret?: boolean;
  reloadSeconds?: number;
  /** For a page that needs more than pictures from the shop. */
  policy?: string[];
}

const ownPictures = ["default-src 'none'", "style-src 'unsafe-inline'", "img-src 'self' data:"];

export function sendPage(reply: FastifyReply, page: WebPage) {
  const { title, preview, isSecret, reloadSeconds, policy = ownPictures } = page;
  const { code } = readerOf(reply.request);
  if (switchedTo(reply.request)) reply.header('set-cookie', languageCookie(code));
  const html = (
    <html lang={code}>
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>{title}</title>
        <meta property="og:title" content={title} />
        {preview && <meta name="description" property="og:description" content={preview.description} />}
        {preview?.image && <meta property="og:image" content={preview.image} />}
        {isSecret && <meta name="robots" content="noindex" />}
        {reloadSeconds && <meta http-equiv="refresh" content={String(reloadSeconds)} />}
        <link rel="icon" href="data:," />
        <style dangerouslySetInnerHTML={{ __html: pageStyle }} />
      </head>
      <body>
        <LanguageSwitch request={reply.request} />
        {page.body}
      </body>
    </html>
  );
  return reply
    .type('text/html; charset=utf-8')
    .headers({
      'cache-control': isSecret ? 'no-store' : 'no-cache',
      'content-language': code,
      vary: 'accept-language, cookie',
      'content-security-policy': [...policy, "base-uri 'none'", "frame-ancestors 'none'"].join('; '),
      // Never the path. A payment provider serves only the sites that it has approved, so it has to see ours.
      'referrer-policy': 'strict-origin',
    })
    .send(`<!doctype html>${renderToString(html)}`);
}
