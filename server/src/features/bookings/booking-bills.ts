import { bookingAllows } from '@home-saree/domain/rules/booking-status';
import { reminderAt } from '@home-saree/domain/rules/cutoffs';
import { formatRupees, netPaise, shareOut } from '@home-saree/domain/rules/money';
import { whyNoPlace } from '@home-saree/domain/rules/slots';
import type { Tx } from '../../core/db/transact';
import type { Viewer } from '../../core/http/handlers';
import { Refusal, refuseIf } from '../../core/refusal';
import { enterInBooks, issueReceipt } from '../papers';
import type { Bill } from '../payments';
import { lockSlot, takePlace } from '../slots';
import {
  bookingChanged,
  bookingSubject,
  checkStep,
  lockBooking,
  stepBooking,
  tellShopper,
  tellStylist,
} from './booking-steps';
import { expireIfLate } from './cancel-booking';
import { keptPiecesOf, updatePiece } from './pack-suitcase';
import { duePaiseOf, type BookingRow } from './read-bookings';

function billOf(tx: Tx, booking: BookingRow): Omit<Bill, 'duePaise' | 'accept'> {
  return {
    number: booking.number,
    userId: booking.userId,
    subject: bookingSubject(booking),
    changed: () => bookingChanged(tx, booking),
    tell: (notice, values) => tellShopper(tx, booking, notice, values),
  };
}

/** Takes the place in the slot, if there still is one. */
async function confirm(
  tx: Tx,
  booking: BookingRow,
  event: 'pay_deposit' | 'waive_deposit',
): Promise<boolean> {
  if (!(await takePlace(tx, booking.slotId))) return false;
  await stepBooking(tx, booking, event, {
    remindAt: reminderAt(booking.startsAt, tx.now),
    depositPaise: event === 'waive_deposit' ? 0 : booking.depositPaise,
  });
  await tellShopper(tx, booking, 'visitConfirmed');
  return true;
}

export async function waiveDeposit(tx: Tx, booking: BookingRow): Promise<void> {
  if (!(await confirm(tx, booking, 'waive_deposit'))) throw new Refusal('slot_full');
}

export async function lockDepositBill(tx: Tx, id: string, viewer?: Viewer): Promise<Bill> {
  const booking = await lockBooking(tx, id, viewer);
  const isUnpaid = bookingAllows(booking.status, 'pay_deposit');
  return {
    ...billOf(tx, booking),
    async duePaise() {
      if (!isUnpaid) throw new Refusal(booking.cancelReason === 'expired' ? 'expired' : 'nothing_due');
      checkStep(tx, booking, 'pay_deposit');
      refuseIf(whyNoPlace(await lockSlot(tx, booking.slotId)));
      return booking.depositPaise;
    },
    async accept(payment) {
      if (!isUnpaid || (await expireIfLate(tx, booking))) return 'not_due';
      if (!(await confirm(tx, booking, 'pay_deposit'))) return 'slot_full';
      await enterInBooks(tx, booking.id, { deposit_received: payment.amountPaise }, payment.id);
      await issueReceipt(tx, booking, payment);
      return undefined;
    },
  };
}

export async function lockBalanceBill(tx: Tx, id: string, viewer?: Viewer): Promise<Bill> {
  const booking = await lockBooking(tx, id, viewer);
  const duePaise = duePaiseOf(booking);
  return {
    ...billOf(tx, booking),
    async duePaise() {
      if (duePaise === 0) throw new Refusal('nothing_due');
      return duePaise;
    },
    async accept({ id: paymentId, amountPaise }) {
      if (amountPaise > duePaise) return 'not_due';
      await enterInBooks(tx, booking.id, { paid: amountPaise }, paymentId);
      const leftPaise = duePaise - amountPaise;
      await stepBooking(tx, booking, 'pay_balance', {
        status: leftPaise > 0 ? 'awaiting_balance' : 'completed',
        balancePaidPaise: booking.balancePaidPaise + amountPaise,
      });
      if (leftPaise > 0) {
        await tellShopper(tx, booking, 'balancePartPaid', {
          amount: formatRupees(amountPaise),
          due: formatRupees(leftPaise),
        });
      } else {
        await tellShopper(tx, booking, 'visitCompleted');
        await tellStylist(tx, booking, 'stylistPaid');
      }
      return undefined;
    },
  };
}

export async function writeOffBalance(tx: Tx, booking: BookingRow, reason: string): Promise<void> {
  const writtenOffPaise = duePaiseOf(booking);
  await stepBooking(tx, booking, 'write_off', { writtenOffPaise }, reason);
  await enterInBooks(tx, booking.id, { written_off: writtenOffPaise });
  // Shared among the pieces, so that returning one refunds only what was paid for it.
  const kept = await keptPiecesOf(tx, booking);
  const shares = shareOut(writtenOffPaise, kept.map(netPaise));
  for (const [index, piece] of kept.entries())
    await updatePiece(tx, piece, { writtenOffPaise: shares[index] });
  await tellShopper(tx, booking, 'visitCompleted');
}
