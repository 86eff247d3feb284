import { insertMany } from '../../core/db/insert-many';
import type { Tx } from '../../core/db/transact';
import { termsOfSaree, type Searchable } from './terms';

export async function unindexSarees(tx: Tx, ids: string[]): Promise<void> {
  if (ids.length > 0) await tx.deleteFrom('saree_terms').where('sareeId', 'in', ids).execute();
}

export async function indexSarees(tx: Tx, sarees: (Searchable & { id: string })[]): Promise<void> {
  const rows = sarees.flatMap((saree) => termsOfSaree(saree).map((term) => ({ term, sareeId: saree.id })));
  await insertMany(tx, 'saree_terms', rows);
  // A mistyped number is another tag, so only words are offered as corrections.
  const words = [...new Set(rows.map(({ term }) => term))].filter((term) => /^\p{L}/u.test(term)).sort();
  await insertMany(
    tx,
    'search_words',
    words.map((term) => ({ term })),
    { skipExisting: true },
  );
}
