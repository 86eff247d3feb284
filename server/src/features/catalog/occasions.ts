import type { Occasion } from '@home-saree/domain/rules/sarees';
import { sql } from 'kysely';
import { insertMany } from '../../core/db/insert-many';
import type { Tx } from '../../core/db/transact';

export async function setOccasions(tx: Tx, sareeId: string, occasions: Occasion[]): Promise<void> {
  await tx.deleteFrom('saree_occasions').where('sareeId', '=', sareeId).execute();
  const rows = [...new Set(occasions)].map((occasion) => ({ sareeId, occasion }));
  await insertMany(tx, 'saree_occasions', rows);
}

/** A condition on `sarees`. */
export const suitsOccasion = (occasion: Occasion) =>
  sql<boolean>`exists (select 1 from saree_occasions where "sareeId" = sarees.id and occasion = ${occasion})`;
