import type { Packing } from '@home-saree/domain/contract';
import { limits } from '@home-saree/domain/rules/limits';
import type { Row } from '../../core/db/tables';
import type { Tx } from '../../core/db/transact';
import { found, Refusal } from '../../core/refusal';
import { issueChallan } from '../papers';
import { lockSarees, markOut, moveStock } from '../stock';
import { refreshWishers } from '../wishes';
import { bookingCause, checkStep, stepBooking, tellShopper } from './booking-steps';
import type { BookingRow } from './read-bookings';

type Piece = Row<'booking_pieces'> & { qty: number };

export async function piecesOf(tx: Tx, booking: BookingRow): Promise<Piece[]> {
  const rows = await tx
    .selectFrom('booking_pieces')
    .selectAll()
    .where('bookingId', '=', booking.id)
    .orderBy('sareeId')
    .execute();
  return rows.map((row) => ({ ...row, qty: 1 }));
}

export async function keptPiecesOf(tx: Tx, booking: BookingRow): Promise<Piece[]> {
  return (await piecesOf(tx, booking)).filter((piece) => piece.kept);
}

export async function updatePiece(
  tx: Tx,
  { bookingId, sareeId }: Piece,
  changes: Partial<Row<'booking_pieces'>>,
) {
  await tx
    .updateTable('booking_pieces')
    .set(changes)
    .where('bookingId', '=', bookingId)
    .where('sareeId', '=', sareeId)
    .execute();
}

export const oneOfEach = (sareeIds: string[]) => sareeIds.map((sareeId) => ({ sareeId, qty: 1 }));

/** Makes the suitcase hold exactly these. Pieces that stay keep the price at which they were packed. */
async function fillSuitcase(tx: Tx, booking: BookingRow, sareeIds: string[]) {
  const packedIds = (await piecesOf(tx, booking)).map((piece) => piece.sareeId);
  const added = [...new Set(sareeIds)].filter((id) => !packedIds.includes(id));
  const removed = packedIds.filter((id) => !sareeIds.includes(id));
  const sarees = await lockSarees(tx, [...added, ...removed]);

  for (const sareeId of added) {
    const { sku, name, pricePaise, active } = found(sarees.find(({ id }) => id === sareeId));
    if (!active) throw new Refusal('saree_unavailable', { name });
    await tx
      .insertInto('booking_pieces')
      .values({ bookingId: booking.id, sareeId, sku, name, pricePaise })
      .execute();
  }
  if (removed.length > 0) {
    await tx
      .deleteFrom('booking_pieces')
      .where('bookingId', '=', booking.id)
      .where('sareeId', 'in', removed)
      .execute();
  }
  await moveStock(tx, oneOfEach(added), { from: 'rack', to: 'suitcase', ...bookingCause(booking) });
  await moveStock(tx, oneOfEach(removed), { from: 'suitcase', to: 'rack', ...bookingCause(booking) });
  await refreshWishers(tx, [...added, ...removed]);
  return { wasEmpty: packedIds.length === 0, removed };
}

export async function packSuitcase(tx: Tx, booking: BookingRow, packing: Packing): Promise<void> {
  // Whoever packs a recalled suitcase has it in hand.
  await stepBooking(tx, booking, 'pack', { carrierId: null });
  const { add = [], remove = [] } = packing;
  const start = packing.sareeIds ?? (await piecesOf(tx, booking)).map((piece) => piece.sareeId);
  const sareeIds = [...new Set([...start, ...add])].filter((id) => !remove.includes(id));
  if (sareeIds.length > limits.suitcasePieces)
    throw new Refusal('suitcase_full', { limit: limits.suitcasePieces });
  const { wasEmpty } = await fillSuitcase(tx, booking, sareeIds);
  // Packing goes piece by piece, and she should hear of it once.
  if (wasEmpty && sareeIds.length > 0) await tellShopper(tx, booking, 'visitPacked');
}

export async function unpackSuitcase(tx: Tx, booking: BookingRow): Promise<void> {
  const { removed } = await fillSuitcase(tx, booking, []);
  if (!booking.carrierId) return;
  await markOut(tx, booking, removed);
  await tx.updateTable('bookings').set({ carrierId: null }).where('id', '=', booking.id).execute();
}

/** For an e-way bill, which needs the challan's number before the suitcase leaves. */
export async function prepareChallan(tx: Tx, booking: BookingRow): Promise<void> {
  checkStep(tx, booking, 'pack');
  const pieces = await piecesOf(tx, booking);
  if (pieces.length === 0) throw new Refusal('suitcase_empty');
  await issueChallan(tx, booking, pieces);
}
