import { formatRupees, parseRupees } from '@home-saree/domain/rules/money';
import { mobilePattern, normalisePhone } from '@home-saree/domain/rules/patterns';
import { upiLimitPaise } from '@home-saree/domain/rules/payments';
import { pagePaths } from '@home-saree/domain/rules/screen-paths';
import type { Language } from '@home-saree/domain/text';
import type { FastifyInstance } from 'fastify';
import * as v from 'valibot';
import type { Db } from '../../core/db/database';
import { validate } from '../../core/http/validate';
import { readerOf } from '../../core/languages';
import { found, Refusal } from '../../core/refusal';
import type { Shop } from '../../core/shop';
import { visibleBookings } from '../bookings';
import { applyPretendResult, countStart, openOnlinePayment, startAtProvider, startedOf } from '../checkout';
import { Form, sendBill, sendChecking } from './bill-views';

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

function problemOf({ amount, phone, method }: Form, { t }: Language): string | undefined {
  const paise = parseRupees(amount);
  if (!paise || !Number.isSafeInteger(paise)) return t('visits.record.needAmount');
  if (method === 'upi' && paise > upiLimitPaise) return t('pages.bill.upiLimit');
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
    await shop.transact((tx) => applyPretendResult(tx, id, outcome));
    return reply.redirect(attemptPath(token, id), 303);
  });
}
