import { indiaDate } from '@home-saree/domain/rules/india-time';
import type { BookEntry } from '@home-saree/domain/rules/payments';
import { insertMany } from '../../core/db/insert-many';
import type { Tx } from '../../core/db/transact';
import { newId } from '../../core/ids';

/** Dates what happens to money, so that a month can be closed long after it. Amounts of 0 are left out. */
export async function enterInBooks(
  tx: Tx,
  ownerId: string,
  amounts: Partial<Record<BookEntry, number>>,
  paymentId?: string,
): Promise<void> {
  const day = indiaDate(tx.now);
  const rows = Object.entries(amounts)
    .filter(([, paise]) => paise !== 0)
    .map(([entry, paise]) => ({ id: newId(), ownerId, day, entry: entry as BookEntry, paymentId, paise }));
  await insertMany(tx, 'books', rows);
}
