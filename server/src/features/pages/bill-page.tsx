import { formatRupees, parseRupees } from '@home-saree/domain/rules/money';
import { mobilePattern, normalisePhone } from '@home-saree/domain/rules/patterns';
import { onlineMethods, upiLimitPaise } from '@home-saree/domain/rules/payments';
import { pagePaths } from '@home-saree/domain/rules/screen-paths';
import type { Language } from '@home-saree/domain/text';
import type { FastifyInstance, FastifyReply } from 'fastify';
import * as v from 'valibot';
import type { Db } from '../../core/db/database';
import type { Row } from '../../core/db/tables';
import { validate } from '../../core/http/validate';
import { readerOf } from '../../core/languages';
import { found, Refusal } from '../../core/refusal';
import type { Shop } from '../../core/shop';
import { duePaiseOf, visibleBookings, type BookingRow } from '../bookings';
import {
  applyResult,
  countStart,
  lockPayment,
  openOnlinePayment,
  startAtProvider,
  startedOf,
} from '../checkout';
import { sendShopPage } from './parts';

const Form = v.object({ amount: v.string(), phone: v.string(), method: v.picklist(onlineMethods) });
type Form = v.InferOutput<typeof Form>;

const bookingOf = async (db: Db, token: string) =>
  found(await visibleBookings(db).where('payToken', '=', token).executeTakeFirst());

async function paymentOf(db: Db, token: string, id: string) {
  const booking = await bookingOf(db, token);
  const payments = db
    .selectFrom('payments')
    .selectAll()
    .where('ownerId', '=', booking.id)
    .where('ownerType', '=', 'booking_balance');
  return { booking, payment: found(await payments.where('id', '=', id).executeTakeFirst()) };
}

/** It names the visit and what is due, and nothing about her or what she kept. */
function sendBill(shop: Shop, reply: FastifyReply, booking: BookingRow, notice?: string, typed?: Form) {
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
                value={typed?.amount ?? formatRupees(duePaise).slice(1)}
              />
            </label>
            {duePaise > upiLimitPaise && !typed && <small>{t('refusals.upi_limit')}</small>}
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

function sendChecking(shop: Shop, reply: FastifyReply, token: string, payment: Row<'payments'>) {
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

function problemOf({ amount, phone }: Form, { t }: Language): string | undefined {
  const paise = parseRupees(amount);
  if (!paise || !Number.isSafeInteger(paise)) return t('visits.record.needAmount');
  return mobilePattern.test(normalisePhone(phone)) ? undefined : t('pages.bill.needPhone');
}

export function serveBillPage(pages: FastifyInstance, shop: Shop): void {
  type Asked = { Params: { token: string; id: string } };
  const attemptPath = (token: string, id: string) => `${pagePaths.bill(token)}/${id}`;

  pages.get<Asked>(pagePaths.bill(':token'), async ({ params }, reply) =>
    sendBill(shop, reply, await bookingOf(shop.db, params.token)),
  );

  pages.post<Asked>(pagePaths.bill(':token'), async ({ params: { token }, body }, reply) => {
    const booking = await bookingOf(shop.db, token);
    const form = validate(Form, body);
    const reader = readerOf(reply.request);
    const problem = problemOf(form, reader);
    if (problem) return sendBill(shop, reply.code(400), booking, problem, form);
    try {
      countStart(shop, booking.id);
      const asked = {
        ownerType: 'booking_balance',
        ownerId: booking.id,
        method: form.method,
        amountPaise: parseRupees(form.amount),
      } as const;
      const id = await shop.transact((tx) => openOnlinePayment(tx, asked));
      const started = await startAtProvider(
        shop,
        id,
        { phone: normalisePhone(form.phone) },
        attemptPath(token, id),
      );
      return reply.redirect(startedOf(started)?.checkout?.pageUrl ?? attemptPath(token, id), 303);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      return sendBill(
        shop,
        reply.code(error.status),
        await bookingOf(shop.db, token),
        error.messageIn(reader),
        form,
      );
    }
  });

  pages.get<Asked>(attemptPath(':token', ':id'), async ({ params: { token, id } }, reply) => {
    const { booking, payment } = await paymentOf(shop.db, token, id);
    if (payment.state === 'pending') return sendChecking(shop, reply, token, payment);
    const outcome = payment.state === 'refused' ? 'failed' : payment.applied ? 'received' : 'refunding';
    const { t } = readerOf(reply.request);
    const notice = t(`pages.bill.${outcome}`, { amount: formatRupees(payment.amountPaise) });
    return sendBill(
      shop,
      reply,
      booking,
      outcome === 'failed' ? `${notice} ${t('checkout.pay.failedHelp')}` : notice,
    );
  });

  // Only in the demo may a payer report her own result.
  if (!shop.config.demo) return;
  pages.post<Asked>(attemptPath(':token', ':id'), async ({ params: { token, id }, body }, reply) => {
    const { outcome } = validate(v.object({ outcome: v.picklist(['success', 'failure']) }), body);
    await paymentOf(shop.db, token, id);
    await shop.transact(async (tx) => {
      const { bill, payment } = await lockPayment(tx, id);
      await applyResult(tx, bill, payment, { outcome, amountPaise: payment.amountPaise });
    });
    return reply.redirect(attemptPath(token, id), 303);
  });
}
