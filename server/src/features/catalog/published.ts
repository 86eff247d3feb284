import { sql } from 'kysely';
import { lastNumber, nextNumber } from '../../core/db/counters';
import type { Db } from '../../core/db/database';
import type { Tx } from '../../core/db/transact';

/**
 * A condition on `sarees` or `categories`. An import adds its rows over many short transactions, numbered one above
 * the `import` counter, and raising that counter shows them all at once.
 */
export const isPublished = sql<boolean>`"importNo" <= (select value from counters where name = 'import')`;

export async function unpublishedImportNo(db: Db): Promise<number> {
  return (await lastNumber(db, 'import')) + 1;
}

export async function publishImport(tx: Tx): Promise<void> {
  await nextNumber(tx, 'import');
  tx.changed('sarees', 'everyone');
  tx.changed('categories', 'everyone');
}
