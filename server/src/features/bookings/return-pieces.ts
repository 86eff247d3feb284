import type { PieceReturn } from '@home-saree/domain/contract';
import { formatRupees, netPaise, sumOf } from '@home-saree/domain/rules/money';
import type { Tx } from '../../core/db/transact';
import { Refusal } from '../../core/refusal';
import { enterInBooks, issueCreditNote } from '../papers';
import { refundHeld } from '../payments';
import { moveStock } from '../stock';
import { refreshWishers } from '../wishes';
import { bookingCause, stepBooking, tellShopper } from './booking-steps';
import { piecesOf, updatePiece } from './pack-suitcase';
import type { BookingRow } from './read-bookings';

/** Refunds what was paid for each piece: its price, deposit included, less any discount and write-off. */
export async function returnPieces(tx: Tx, booking: BookingRow, { sareeIds, restock, reason }: PieceReturn) {
  await stepBooking(tx, booking, 'return', {}, reason);
  const pieces = (await piecesOf(tx, booking)).filter(
    ({ sareeId, kept, returned }) => sareeIds.includes(sareeId) && kept && !returned,
  );
  if (pieces.length < new Set(sareeIds).size) throw new Refusal('not_returnable');

  for (const piece of pieces) await updatePiece(tx, piece, { returned: 1 });
  await moveStock(tx, pieces, {
    from: 'sold',
    to: restock ? 'rack' : 'written_off',
    ...bookingCause(booking),
  });
  const paise = sumOf(pieces, (piece) => netPaise(piece) - piece.writtenOffPaise);
  await issueCreditNote(
    tx,
    booking,
    'returned',
    pieces.map((piece) => ({ ...piece, paise: netPaise(piece) })),
  );
  await enterInBooks(tx, booking.id, { written_off: -sumOf(pieces, (piece) => piece.writtenOffPaise) });
  await refundHeld(tx, booking.id, 'returned', paise);
  await tellShopper(tx, booking, 'returned', { amount: formatRupees(paise) });
  await refreshWishers(tx, sareeIds);
}
