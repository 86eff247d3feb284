import { gatewayPaths } from '@home-saree/domain/contract';
import { formatRupees } from '@home-saree/domain/rules/money';
import { t } from '@home-saree/domain/text';
import type { FastifyReply } from 'fastify';
import { randomBytes } from 'node:crypto';
import type { ComponentChildren } from 'preact';
import { render } from 'preact-render-to-string';
import type { Row } from '../../core/db/tables';
import type { HostedCheckout } from '../../core/ports';

const styles = `
:root { color-scheme: light dark; --ground: #FBF6EC; --text: #211715; --primary: #6E1229 }
@media (prefers-color-scheme: dark) { :root { --ground: #1A1213; --text: #F6EDDF; --primary: #F0A9B4 } }
body { margin: 0; background: var(--ground); color: var(--text); font: 17px/1.5 system-ui, sans-serif }
main { max-width: 22rem; margin: 18vh auto 0; padding: 0 24px; text-align: center }
h1 { font: 400 28px/1.2 Georgia, serif }
a, button { display: block; box-sizing: border-box; width: 100%; margin-top: 12px; padding: 12px; border: 0;
  border-radius: 6px; color: var(--primary); font: inherit; font-weight: 600; text-decoration: none; cursor: pointer }
.main { background: var(--primary); color: var(--ground) }`;

/** It starts by itself, except when she has come back to it, or Back could never get past it. */
const launchScript = (launcher: string) => `
const button = document.querySelector('button');
async function pay() {
  const launched = await (async () => (${launcher})(button.dataset.session))().catch((error) => ({ error }));
  document.querySelector('[role=alert]').hidden = !launched?.error;
}
button.addEventListener('click', pay);
if (performance.getEntriesByType('navigation')[0]?.type !== 'back_forward') pay();`;

function sendPage(reply: FastifyReply, title: string, policy: string[], content: ComponentChildren) {
  const page = (
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <link rel="icon" href="data:," />
        <title>{title}</title>
        <style dangerouslySetInnerHTML={{ __html: styles }} />
      </head>
      <body>
        <main>
          <h1>{title}</h1>
          {content}
        </main>
      </body>
    </html>
  );
  return reply
    .type('text/html; charset=utf-8')
    .headers({
      'cache-control': 'no-store',
      'content-security-policy': [...policy, "base-uri 'none'", "frame-ancestors 'none'"].join('; '),
      // The provider serves only the sites that it has approved, so it has to see ours.
      'referrer-policy': 'strict-origin',
    })
    .send(`<!doctype html>${render(page)}`);
}

export function sendCheckoutPage(
  reply: FastifyReply,
  payment: Row<'payments'>,
  { scriptUrl, sources, launcher }: HostedCheckout,
  session: string,
) {
  const nonce = randomBytes(16).toString('base64');
  const provider = sources.join(' ');
  // No form-action: it would also bind the redirects that end at her bank.
  const policy = [
    `default-src ${provider}`,
    `script-src 'nonce-${nonce}' ${provider}`,
    `style-src 'unsafe-inline' ${provider}`,
    `img-src data: ${provider}`,
  ];
  return sendPage(
    reply,
    t('checkout.pay.action', { amount: formatRupees(payment.amountPaise) }),
    policy,
    <>
      <p>{t('checkout.page.leaving')}</p>
      <p role="alert" hidden>
        {t('checkout.page.notOpened')}
      </p>
      <button class="main" data-session={session}>
        {t('checkout.pay.openPage')}
      </button>
      <a href={gatewayPaths.return(payment.id)}>{t('checkout.page.backToShop')}</a>
      <script src={scriptUrl} />
      <script nonce={nonce} dangerouslySetInnerHTML={{ __html: launchScript(launcher) }} />
    </>,
  );
}

export function sendReturnPage(reply: FastifyReply, appLink: string) {
  return sendPage(
    reply,
    t('checkout.page.returnTitle'),
    ["default-src 'none'", "style-src 'unsafe-inline'", 'img-src data:'],
    <>
      <p>{t('checkout.page.returnHelp')}</p>
      <a class="main" href={appLink}>
        {t('checkout.page.backToApp')}
      </a>
    </>,
  );
}
