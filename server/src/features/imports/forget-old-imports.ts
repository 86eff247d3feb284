import { busyStatuses } from '@home-saree/domain/rules/imports';
import { after } from '@home-saree/domain/rules/india-time';
import type { Tx } from '../../core/db/transact';
import { thenRest, type ImportShop } from './import-run';
import { usableHours } from './import-steps';
import { removeSome } from './remove-some';

// An hour longer than a preview can be used, so that none is removed while it is being applied.
const keptHours = usableHours + 1;

/** An upload that broke off never became an import, but its cells have a date of their own. */
export async function forgetOldImports(shop: ImportShop, stop?: AbortSignal): Promise<void> {
  const cutoff = after(shop.clock.now(), -keptHours, 'hour');
  const old = await shop.db
    .selectFrom('imports')
    .select('id')
    .where('createdAt', '<', cutoff)
    .union(shop.db.selectFrom('import_cells').select('importId as id').where('createdAt', '<', cutoff))
    .except(shop.db.selectFrom('imports').select('id').where('status', 'in', busyStatuses))
    .execute();

  async function forgetSome(tx: Tx, id: string): Promise<boolean> {
    if ((await removeSome(tx, 'import_rows', id)) || (await removeSome(tx, 'import_cells', id))) return true;
    await tx.deleteFrom('imports').where('id', '=', id).execute();
    return false;
  }
  for (const { id } of old) {
    while (!stop?.aborted && (await thenRest(() => shop.transact((tx) => forgetSome(tx, id)))));
  }
}
