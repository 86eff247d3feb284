import type { NewClosing } from '@home-saree/domain/contract';
import { formatRupees, sumOf } from '@home-saree/domain/rules/money';
import { td } from '@home-saree/domain/text/desk';
import type { Row } from '../../core/db/tables';
import type { Tx } from '../../core/db/transact';
import { newId } from '../../core/ids';
import { found, Refusal } from '../../core/refusal';
import { lockUser } from '../accounts';
import { lockSarees, moveStock, updatePiecesOut } from '../stock';
import { refreshWishers } from '../wishes';
import { ordersToShip, visitsPackedWith } from './promised-pieces';
import { cashInHand } from './read-custody';

/** The latest order or visit that counts on this saree, and is not already waiting for a lost piece of it. */
async function whoWaitsFor(tx: Tx, sareeId: string): Promise<string | undefined> {
  const orders = await ordersToShip(tx, sareeId).select(['id', 'qty']).execute();
  const visits = await visitsPackedWith(tx, sareeId).select('id').where('carrierId', 'is', null).execute();
  const lost = await tx.selectFrom('pieces_out').select('ownerId').where('sareeId', '=', sareeId).execute();
  // A visit can do without the piece more easily than an order can.
  return [...orders, ...visits.map(({ id }) => ({ id, qty: 1 }))].findLast(
    ({ id, qty }) => lost.filter(({ ownerId }) => ownerId === id).length < qty,
  )?.id;
}

/** With stock to take it from, it is written off. Otherwise it has been promised again, and that is flagged. */
async function loseSaree(
  tx: Tx,
  { id, sareeId, bookingId }: Row<'pieces_out'>,
  reason: string,
): Promise<void> {
  const { stock } = found((await lockSarees(tx, [sareeId]))[0]);
  if (stock === 0) return updatePiecesOut(tx, [id], { ownerId: (await whoWaitsFor(tx, sareeId)) ?? null });
  await moveStock(tx, [{ sareeId, qty: 1 }], { from: 'rack', to: 'written_off', reason, ownerId: bookingId });
  await refreshWishers(tx, [sareeId]);
}

export async function closeDay(tx: Tx, { stylistId, pieces, note, ...amounts }: NewClosing): Promise<void> {
  const stylist = found(await lockUser(tx, stylistId));
  const cash = await cashInHand(tx).where('payments.actorId', '=', stylistId).execute();
  const recordedPaise = sumOf(cash, (payment) => payment.amountPaise);
  if (recordedPaise !== amounts.recordedPaise)
    throw new Refusal('cash_changed', { amount: formatRupees(recordedPaise) });
  if (recordedPaise !== amounts.countedPaise && !note) throw new Refusal('cash_differs');

  const closingId = newId();
  await tx
    .insertInto('closings')
    .values({ ...amounts, id: closingId, stylistId, note: note || null, actorId: tx.actorId, at: tx.now })
    .execute();
  for (const { id } of cash)
    await tx.updateTable('payments').set({ closingId }).where('id', '=', id).execute();

  const herPieces = tx
    .selectFrom('pieces_out')
    .selectAll()
    .where('state', '=', 'out')
    .where('stylistId', '=', stylistId);
  await lockSarees(
    tx,
    (await herPieces.execute()).map((piece) => piece.sareeId),
  );
  const stillOut = new Map((await herPieces.execute()).map((piece) => [piece.id, piece]));
  for (const { id, state } of pieces) {
    const piece = stillOut.get(id);
    // One that has since been shipped is back already. Calling it lost would be a mistake.
    if (!piece && state !== 'back') throw new Refusal('wrong_status');
    if (!piece) continue;
    stillOut.delete(id);
    await updatePiecesOut(tx, [id], { state, closingId });
    if (state !== 'back') await loseSaree(tx, piece, td(`custody.lostWith.${state}`, { name: stylist.name }));
  }
  tx.changed('desk', { desk: true });
}
