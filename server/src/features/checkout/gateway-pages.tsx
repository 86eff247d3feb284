import { gatewayPaths } from '@home-saree/domain/contract';
import { formatRupees } from '@home-saree/domain/rules/money';
import type { FastifyReply } from 'fastify';
import { randomBytes } from 'node:crypto';
import type { ComponentChildren } from 'preact';
import type { Row } from '../../core/db/tables';
import { readerOf } from '../../core/languages';
import { sendPage } from '../../core/pages/web-page';
import type { HostedCheckout } from '../../core/ports';

/** It starts by itself, except when she has come back to it, or Back could never get past it. */
const launchScript = (launcher: string) => `
const button = document.querySelector('button');
async function pay() {
  const launched = await (async () => (${launcher})(button.dataset.session))().catch((error) => ({ error }));
  document.querySelector('[role=alert]').hidden = !launched?.error;
}
button.addEventListener('click', pay);
if (performance.getEntriesByType('navigation')[0]?.type !== 'back_forward') pay();`;

function sendStep(reply: FastifyReply, title: string, content: ComponentChildren, policy?: string[]) {
  const body = (
    <main class="narrow">
      <h1>{title}</h1>
      {content}
    </main>
  );
  return sendPage(reply, { title, body, policy, isSecret: true });
}

export function sendCheckoutPage(
  reply: FastifyReply,
  payment: Row<'payments'>,
  { scriptUrl, sources, launcher }: HostedCheckout,
  session: string,
) {
  const { t } = readerOf(reply.request);
  const nonce = randomBytes(16).toString('base64');
  const provider = sources.join(' ');
  // No form-action: it would also bind the redirects that end at her bank.
  const policy = [
    `default-src ${provider}`,
    `script-src 'nonce-${nonce}' ${provider}`,
    `style-src 'unsafe-inline' ${provider}`,
    `img-src data: ${provider}`,
  ];
  return sendStep(
    reply,
    t('checkout.pay.action', { amount: formatRupees(payment.amountPaise) }),
    <>
      <p>{t('checkout.page.leaving')}</p>
      <p role="alert" hidden>
        {t('checkout.page.notOpened')}
      </p>
      <button data-session={session}>{t('checkout.pay.openPage')}</button>
      <a class="button plain" href={gatewayPaths.return(payment.id)}>
        {t('checkout.page.backToShop')}
      </a>
      <script src={scriptUrl} />
      <script nonce={nonce} dangerouslySetInnerHTML={{ __html: launchScript(launcher) }} />
    </>,
    policy,
  );
}

export function sendReturnPage(reply: FastifyReply, appLink: string) {
  const { t } = readerOf(reply.request);
  return sendStep(
    reply,
    t('checkout.page.returnTitle'),
    <>
      <p>{t('checkout.page.returnHelp')}</p>
      <a class="button" href={appLink}>
        {t('checkout.page.backToApp')}
      </a>
    </>,
  );
}
