import { indiaDate } from '@home-saree/domain/rules/india-time';
import { balancePaise, formatRupees, netPaise, sumOf } from '@home-saree/domain/rules/money';
import type { Tx } from '../../core/db/transact';
import { newSecret } from '../../core/ids';
import { Refusal } from '../../core/refusal';
import {
  bookingCause,
  checkStep,
  oneOfEach,
  piecesOf,
  stepBooking,
  tellShopper,
  type BookingRow,
} from '../bookings';
import { enterInBooks, issueInvoice } from '../papers';
import { lockSarees, markOut, moveStock } from '../stock';
import { refreshWishers, tellWishersOfSale } from '../wishes';

/** Kept sarees are sold from this moment, and the others go back on sale. A no-show keeps nothing. */
export async function finishVisit(
  tx: Tx,
  booking: BookingRow,
  keptSareeIds: string[],
  note?: string,
): Promise<void> {
  checkStep(tx, booking, 'finish');
  const pieces = await piecesOf(tx, booking);
  const keptIds = [...new Set(keptSareeIds)];
  const kept = pieces.filter((piece) => keptIds.includes(piece.sareeId));
  if (kept.length < keptIds.length) throw new Refusal('not_in_suitcase');
  const otherIds = pieces.map((piece) => piece.sareeId).filter((id) => !keptIds.includes(id));

  if (keptIds.length > 0) {
    await tx
      .updateTable('booking_pieces')
      .set({ kept: 1 })
      .where('bookingId', '=', booking.id)
      .where('sareeId', 'in', keptIds)
      .execute();
  }
  await lockSarees(tx, [...otherIds, ...keptIds]);
  await moveStock(tx, oneOfEach(otherIds), { from: 'suitcase', to: 'rack', ...bookingCause(booking) });
  await markOut(tx, booking, otherIds);
  await moveStock(tx, oneOfEach(keptIds), { from: 'suitcase', to: 'sold', ...bookingCause(booking) });

  const keptPaise = sumOf(kept, netPaise);
  const balance = balancePaise(keptPaise, booking.depositPaise);
  const depositPaise = keptPaise - balance;
  await enterInBooks(tx, booking.id, {
    deposit_applied: depositPaise,
    deposit_forfeited: booking.depositPaise - depositPaise,
  });
  if (kept.length > 0) await issueInvoice(tx, booking, kept, { depositPaise });
  await stepBooking(
    tx,
    booking,
    'finish',
    {
      status: balance > 0 ? 'awaiting_balance' : 'completed',
      balancePaise: balance,
      payToken: balance > 0 ? newSecret() : null,
      finishedOn: indiaDate(tx.now),
    },
    note,
  );
  await tellShopper(tx, booking, balance > 0 ? 'balanceDue' : 'visitCompleted', {
    amount: formatRupees(balance),
  });
  await refreshWishers(tx, otherIds);
  await tellWishersOfSale(tx, keptIds, booking.userId);
}
