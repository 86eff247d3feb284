import { balancePaise, formatRupees, netPaise, shareOut, sumOf } from '@home-saree/domain/rules/money';
import type { Role } from '@home-saree/domain/rules/roles';
import type { Tx } from '../../core/db/transact';
import { Refusal } from '../../core/refusal';
import {
  bookingCause,
  checkStep,
  duePaiseOf,
  keptPiecesOf,
  stepBooking,
  tellShopper,
  updatePiece,
  type BookingRow,
} from '../bookings';
import { enterInBooks, issueCreditNote } from '../papers';
import { refundHeld } from '../payments';
import { shopSettings } from '../shop';
import { markOut, moveStock } from '../stock';
import { refreshWishers } from '../wishes';

interface Change {
  event: 'take_back' | 'discount';
  note: string;
  credits: { sareeId: string; qty: number; paise: number }[];
}

/** Works the balance out again from the pieces, and refunds whatever was paid beyond it. */
async function rebill(tx: Tx, booking: BookingRow, { event, note, credits }: Change): Promise<void> {
  const keptPaise = sumOf(await keptPiecesOf(tx, booking), netPaise);
  const balance = balancePaise(keptPaise, booking.depositPaise);
  // What the balance could not absorb comes off the deposit's credit, which is then forfeited.
  const unspentPaise = sumOf(credits, (credit) => credit.paise) - (booking.balancePaise - balance);
  await enterInBooks(tx, booking.id, { deposit_applied: -unspentPaise, deposit_forfeited: unspentPaise });
  await issueCreditNote(tx, booking, event === 'discount' ? event : 'taken_back', credits);

  const balancePaidPaise = Math.min(booking.balancePaidPaise, balance);
  const status = balancePaidPaise < balance ? 'awaiting_balance' : 'completed';
  await stepBooking(tx, booking, event, { status, balancePaise: balance, balancePaidPaise }, note);

  const refundPaise = await refundHeld(
    tx,
    booking.id,
    'taken_back',
    booking.balancePaidPaise - balancePaidPaise,
  );
  if (refundPaise > 0)
    return tellShopper(tx, booking, 'billRefunding', { amount: formatRupees(refundPaise) });
  await tellShopper(tx, booking, status === 'completed' ? 'visitCompleted' : 'billChanged', {
    due: formatRupees(balance - balancePaidPaise),
  });
}

/** The piece's share of any discount goes with it. */
export async function takeBack(tx: Tx, booking: BookingRow, sareeId: string): Promise<void> {
  checkStep(tx, booking, 'take_back');
  const piece = (await keptPiecesOf(tx, booking)).find((each) => each.sareeId === sareeId);
  if (!piece) throw new Refusal('not_kept');
  await updatePiece(tx, piece, { kept: 0, discountPaise: 0 });
  await moveStock(tx, [piece], { from: 'sold', to: 'rack', ...bookingCause(booking) });
  await markOut(tx, booking, [sareeId]);
  await rebill(tx, booking, {
    event: 'take_back',
    note: `${piece.sku} ${piece.name}`,
    credits: [{ ...piece, paise: netPaise(piece) }],
  });
  await refreshWishers(tx, [sareeId]);
}

export async function giveDiscount(
  tx: Tx,
  booking: BookingRow,
  by: Role,
  { amountPaise, reason }: { amountPaise: number; reason: string },
): Promise<void> {
  checkStep(tx, booking, 'discount');
  const kept = await keptPiecesOf(tx, booking);
  const leftPaise =
    (await shopSettings.read(tx)).discountCapPaise - sumOf(kept, (piece) => piece.discountPaise);
  if (by === 'stylist' && amountPaise > leftPaise)
    throw new Refusal('discount_cap', { amount: formatRupees(Math.max(0, leftPaise)) });
  if (amountPaise > duePaiseOf(booking))
    throw new Refusal('more_than_due', { due: formatRupees(duePaiseOf(booking)) });

  const shares = shareOut(amountPaise, kept.map(netPaise));
  for (const [index, piece] of kept.entries()) {
    await updatePiece(tx, piece, { discountPaise: piece.discountPaise + (shares[index] ?? 0) });
  }
  const credits = kept.map(({ sareeId }, index) => ({ sareeId, qty: 0, paise: shares[index] ?? 0 }));
  await rebill(tx, booking, { event: 'discount', note: `${formatRupees(amountPaise)}: ${reason}`, credits });
}
