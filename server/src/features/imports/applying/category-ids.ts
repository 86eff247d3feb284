import type { Tx } from '../../../core/db/transact';
import { found } from '../../../core/refusal';
import { ensureCategory } from '../../catalog';

/** Finds or makes these categories, and holds them against deletion. */
export async function categoryIds(
  tx: Tx,
  names: string[],
  importNo: number,
): Promise<(name: string) => string> {
  const keys = [...new Set(names.map((name) => name.toLowerCase()))];
  const rows =
    keys.length === 0
      ? []
      : await tx
          .selectFrom('categories')
          .select(['nameKey', 'id'])
          .where('nameKey', 'in', keys)
          .forKeyShare()
          .execute();
  const ids = new Map(rows.map(({ nameKey, id }) => [nameKey, id]));
  for (const name of names) {
    if (!ids.has(name.toLowerCase()))
      ids.set(name.toLowerCase(), (await ensureCategory(tx, { name, importNo })).id);
  }
  return (name) => found(ids.get(name.toLowerCase()));
}
