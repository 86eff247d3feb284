import type { StockPlace } from '@home-saree/domain/rules/sarees';
import { td } from '@home-saree/domain/text/desk';
import type { Writer } from '../../core/db/database';
import { insertMany } from '../../core/db/insert-many';
import { prepared, preparedChange } from '../../core/db/prepared';
import type { Tx } from '../../core/db/transact';
import { newId } from '../../core/ids';
import { Refusal } from '../../core/refusal';
import { updatePiecesOut } from './pieces-out';

export interface Pieces {
  sareeId: string;
  qty: number;
}

interface Move {
  from: StockPlace;
  to: StockPlace;
  reason: string;
  ownerId?: string;
}

const selectLocked = prepared((db: Writer, ids: string[]) =>
  db
    .selectFrom('sarees')
    .select(['id', 'sku', 'name', 'pricePaise', 'stock', 'active'])
    .where('id', 'in', ids)
    .orderBy('id')
    .forNoKeyUpdate(),
);

/** In id order, which is what keeps two carts with the same sarees from deadlocking. */
export async function lockSarees(tx: Tx, ids: string[]) {
  return ids.length === 0 ? [] : selectLocked(tx, ids);
}

export function shortageOf({ name, stock }: { name: string; stock: number }): Refusal {
  return stock === 0 ? new Refusal('out_of_stock', { name }) : new Refusal('stock_short', { name, stock });
}

const addToStock = preparedChange((db: Writer, sareeId: string, delta: number, needed: number) =>
  db
    .updateTable('sarees')
    .set((eb) => ({ stock: eb('stock', '+', delta) }))
    .where('id', '=', sareeId)
    .where('stock', '>=', needed),
);

async function changeRack(tx: Tx, sareeId: string, delta: number): Promise<void> {
  if (await addToStock(tx, sareeId, delta, -delta)) return;
  throw shortageOf(
    await tx
      .selectFrom('sarees')
      .select(['name', 'stock'])
      .where('id', '=', sareeId)
      .executeTakeFirstOrThrow(),
  );
}

/** The only way that stock changes: a ledger row, and the rack's count beside it. */
export async function moveStock(
  tx: Tx,
  pieces: Pieces[],
  { from, to, reason, ownerId }: Move,
): Promise<void> {
  if (pieces.length === 0) return;
  if (from === 'rack' || to === 'rack') {
    for (const { sareeId, qty } of pieces.toSorted((a, b) => (a.sareeId < b.sareeId ? -1 : 1))) {
      await changeRack(tx, sareeId, to === 'rack' ? qty : -qty);
    }
    const soldIds = from === 'rack' ? pieces.map(({ sareeId }) => sareeId) : undefined;
    tx.publish({ type: 'changed', topic: 'sarees', audience: 'everyone', soldIds });
  }
  const move = { fromPlace: from, toPlace: to, reason, ownerId, actorId: tx.actorId, at: tx.now };
  await insertMany(
    tx,
    'stock_moves',
    pieces.map(({ sareeId, qty }) => ({ id: newId(), sareeId, qty, ...move })),
  );
  if (to === 'rack') await makeGoodLosses(tx, pieces);
}

/** A piece that was lost after it had been promised to someone is written off as soon as there is stock for that. */
async function makeGoodLosses(tx: Tx, arrived: Pieces[]): Promise<void> {
  const lost = await tx
    .selectFrom('pieces_out')
    .select(['id', 'sareeId', 'state'])
    .where('ownerId', 'is not', null)
    .execute();
  for (const { sareeId, qty } of arrived) {
    for (const { id, state } of lost.filter((piece) => piece.sareeId === sareeId).slice(0, qty)) {
      await updatePiecesOut(tx, [id], { ownerId: null });
      await moveStock(tx, [{ sareeId, qty: 1 }], {
        from: 'rack',
        to: 'written_off',
        reason: td(`custody.fates.${state}`),
      });
    }
  }
}
