import type { NewPayment } from '@home-saree/domain/contract';
import { after } from '@home-saree/domain/rules/india-time';
import { limits } from '@home-saree/domain/rules/limits';
import { cashBarPaise, formatRupees, sumOf } from '@home-saree/domain/rules/money';
import { isOnline } from '@home-saree/domain/rules/payments';
import type { Row } from '../../core/db/tables';
import type { Tx } from '../../core/db/transact';
import type { Caller } from '../../core/http/handlers';
import { newId } from '../../core/ids';
import { Refusal } from '../../core/refusal';
import { addPayment, paymentsOf, type Bill } from '../payments';
import { applyResult } from './apply-result';
import { lockBill } from './bills';

const firstCheckSeconds = 15;
/** Gateways take nothing smaller. */
const leastOnlinePaise = 1_00;
const methodsOf = { shopper: ['upi', 'card'], stylist: ['cash'], operator: ['cash', 'external'] };

async function amountToAsk(bill: Bill, { ownerType, amountPaise }: NewPayment): Promise<number> {
  const duePaise = await bill.duePaise();
  if (amountPaise === undefined || amountPaise === duePaise) return duePaise;
  const due = formatRupees(duePaise);
  if (ownerType !== 'booking_balance') throw new Refusal('pay_in_full', { due });
  if (amountPaise > duePaise) throw new Refusal('more_than_due', { due });
  return amountPaise;
}

async function checkLimits(
  tx: Tx,
  { ownerType, ownerId, method }: NewPayment,
  amountPaise: number,
): Promise<void> {
  if (isOnline(method) && amountPaise < leastOnlinePaise) throw new Refusal('online_minimum');
  const earlier = await paymentsOf(tx, [ownerId]);
  // Parts that were paid are not tries, and whoever has the bill's link cannot use up hers.
  const attempts = earlier.filter(
    (payment) =>
      payment.ownerType === ownerType &&
      isOnline(payment.method) &&
      !payment.applied &&
      payment.actorId === tx.actorId,
  );
  if (isOnline(method) && attempts.length >= limits.paymentAttempts) throw new Refusal('attempt_limit');
  const cashPaise = sumOf(earlier, (payment) => (payment.method === 'cash' ? payment.amountPaise : 0));
  if (method === 'cash' && cashPaise + amountPaise >= cashBarPaise) throw new Refusal('cash_limit');
}

async function insertPayment(tx: Tx, bill: Bill, asked: NewPayment): Promise<Row<'payments'>> {
  const { ownerType, ownerId, method, reference } = asked;
  if (method === 'external' && !reference) throw new Refusal('reference_needed');
  const amountPaise = await amountToAsk(bill, asked);
  await checkLimits(tx, asked, amountPaise);
  bill.changed();
  return addPayment(tx, {
    id: newId(),
    ownerType,
    ownerId,
    amountPaise,
    method,
    providerRef: reference ?? '',
    state: 'pending',
    checkAt: after(tx.now, firstCheckSeconds, 'second'),
    actorId: tx.actorId,
    createdAt: tx.now,
  });
}

/** Money that is already in hand: it is recorded and applied in one step. */
export async function takePayment(tx: Tx, asked: NewPayment, caller?: Caller): Promise<string> {
  const bill = await lockBill(tx, asked, caller);
  const payment = await insertPayment(tx, bill, asked);
  await applyResult(tx, bill, payment, { outcome: 'success', amountPaise: payment.amountPaise });
  return payment.id;
}

/** Each attempt is a payment of its own. Without a caller, whoever calls has checked the right to pay. */
export async function openOnlinePayment(tx: Tx, asked: NewPayment, caller?: Caller): Promise<string> {
  const bill = await lockBill(tx, asked, caller);
  return (await insertPayment(tx, bill, { ...asked, reference: undefined })).id;
}

/** Gives the payment's id. */
export async function openPayment(tx: Tx, asked: NewPayment, caller: Caller): Promise<string> {
  if (!methodsOf[caller.role].includes(asked.method)) throw new Refusal('forbidden');
  if (isOnline(asked.method)) return openOnlinePayment(tx, asked, caller);
  if (caller.role === 'stylist' && asked.ownerType !== 'booking_balance')
    throw new Refusal('cash_only_for_balance');
  return takePayment(tx, asked, caller);
}
