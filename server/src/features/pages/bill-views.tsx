import { formatRupees, typedRupees } from '@home-saree/domain/rules/money';
import { onlineMethods, upiLimitPaise } from '@home-saree/domain/rules/payments';
import { pagePaths } from '@home-saree/domain/rules/screen-paths';
import type { FastifyReply } from 'fastify';
import * as v from 'valibot';
import type { Row } from '../../core/db/tables';
import { readerOf } from '../../core/languages';
import type { Shop } from '../../core/shop';
import { duePaiseOf, type BookingRow } from '../bookings';
import { startedOf } from '../checkout';
import { sendShopPage } from './parts';

export const Form = v.object({ amount: v.string(), phone: v.string(), method: v.picklist(onlineMethods) });
export type Form = v.InferOutput<typeof Form>;

/** It names the visit and what is due, and nothing about her or what she kept. */
export function sendBill(
  shop: Shop,
  reply: FastifyReply,
  booking: BookingRow,
  notice?: string,
  typed?: Form,
) {
  const { t } = readerOf(reply.request);
  const duePaise = duePaiseOf(booking);
  const title = t('pages.bill.title', { number: booking.number });
  const help = t(duePaise > 0 ? 'pages.bill.help' : 'pages.bill.paidHelp');
  return sendShopPage(shop, reply, {
    title,
    isSecret: true,
    isNarrow: true,
    preview: { description: help },
    body: (
      <form method="post" action={pagePaths.bill(booking.payToken ?? '')}>
        <h1>{title}</h1>
        {notice && (
          <p class="notice" role="status">
            {notice}
          </p>
        )}
        <p class="figure">
          {duePaise > 0 ? t('pages.bill.due', { amount: formatRupees(duePaise) }) : t('pages.bill.paid')}
        </p>
        <small>{help}</small>
        {duePaise > 0 && (
          <>
            <label>
              {t('pages.bill.amount')}
              <input
                name="amount"
                inputMode="decimal"
                required
                value={typed?.amount ?? typedRupees(duePaise)}
              />
            </label>
            {duePaise > upiLimitPaise && !typed && <small>{t('pages.bill.upiLimit')}</small>}
            <label>
              {t('pages.bill.phone')}
              <input name="phone" type="tel" autocomplete="tel" required value={typed?.phone} />
            </label>
            <button name="method" value="upi">
              {t('pages.bill.upi')}
            </button>
            <button name="method" value="card" class="plain">
              {t('pages.bill.card')}
            </button>
          </>
        )}
      </form>
    ),
  });
}

export function sendChecking(shop: Shop, reply: FastifyReply, token: string, payment: Row<'payments'>) {
  const { t } = readerOf(reply.request);
  const checkout = startedOf(payment)?.checkout;
  const title = t('pages.bill.checking', { amount: formatRupees(payment.amountPaise) });
  return sendShopPage(shop, reply, {
    title,
    isSecret: true,
    isNarrow: true,
    reloadSeconds: checkout?.simulated ? undefined : 5,
    body: (
      <form method="post">
        <h1>{title}</h1>
        <p>{t(checkout?.simulated ? 'pages.bill.pretend' : 'pages.bill.checkingHelp')}</p>
        {checkout?.simulated && (
          <>
            <button name="outcome" value="success">
              {t('pages.bill.succeed')}
            </button>
            <button name="outcome" value="failure" class="plain">
              {t('pages.bill.fail')}
            </button>
          </>
        )}
        {checkout?.pageUrl && (
          <a class="button" href={checkout.pageUrl}>
            {t('pages.bill.goOn')}
          </a>
        )}
        <a class="button plain" href={pagePaths.bill(token)}>
          {t('pages.bill.back')}
        </a>
      </form>
    ),
  });
}
