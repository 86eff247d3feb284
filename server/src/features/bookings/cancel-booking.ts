import type { Cancellation } from '@home-saree/domain/contract';
import { whyShopperCannotCancel } from '@home-saree/domain/rules/booking-status';
import { hasExpired, isPastCutoff } from '@home-saree/domain/rules/cutoffs';
import { formatRupees } from '@home-saree/domain/rules/money';
import type { CancelReason } from '@home-saree/domain/rules/transitions';
import type { Tx } from '../../core/db/transact';
import { refuseIf } from '../../core/refusal';
import { enterInBooks } from '../papers';
import { abandonAttempts, refundHeld } from '../payments';
import { freePlace } from '../slots';
import { stepBooking, tellShopper, tellStylist } from './booking-steps';
import { unpackSuitcase } from './pack-suitcase';
import type { BookingRow } from './read-bookings';

export async function cancelBooking(tx: Tx, booking: BookingRow, cancelReason: CancelReason, note?: string) {
  await stepBooking(tx, booking, 'cancel', { cancelReason, remindAt: null }, note);
  await abandonAttempts(tx, booking.id);
  if (booking.status === 'awaiting_deposit') {
    return tellShopper(tx, booking, cancelReason === 'expired' ? 'visitExpired' : 'visitCancelled');
  }

  const isForfeit = cancelReason === 'late_request';
  const refundPaise = isForfeit ? 0 : await refundHeld(tx, booking.id, 'cancelled');
  if (isForfeit) await enterInBooks(tx, booking.id, { deposit_forfeited: booking.depositPaise });
  await freePlace(tx, booking.slotId);
  await unpackSuitcase(tx, booking);
  await tellStylist(tx, booking, 'stylistReleased');
  if (refundPaise > 0)
    await tellShopper(tx, booking, 'visitRefunding', { amount: formatRupees(refundPaise) });
  else await tellShopper(tx, booking, isForfeit ? 'visitForfeited' : 'visitCancelled');
}

export function cancelAsShopper(tx: Tx, booking: BookingRow, { reason }: Cancellation): Promise<void> {
  refuseIf(whyShopperCannotCancel(booking, tx.now));
  return cancelBooking(tx, booking, 'shopper', reason);
}

export function cancelAsOperator(tx: Tx, booking: BookingRow, { byShop, grantRefund, reason }: Cancellation) {
  if (byShop) return cancelBooking(tx, booking, 'shop', reason);
  const hasDeposit = booking.status !== 'awaiting_deposit' && booking.depositPaise > 0;
  const isForfeit = hasDeposit && !grantRefund && isPastCutoff(booking.startsAt, tx.now);
  return cancelBooking(tx, booking, isForfeit ? 'late_request' : 'on_request', reason);
}

export async function expireIfLate(tx: Tx, booking: BookingRow): Promise<boolean> {
  const isLate = booking.status === 'awaiting_deposit' && hasExpired(booking.createdAt, tx.now);
  if (isLate) await cancelBooking(tx, booking, 'expired');
  return isLate;
}
