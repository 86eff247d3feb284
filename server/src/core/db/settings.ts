import type { Db } from './database';
import { prepared } from './prepared';
import type { Tx } from './transact';

const selectValue = prepared((db: Db, key: string) =>
  db.selectFrom('settings').select('value').where('key', '=', key),
);

/** One JSON value in the settings table. */
export function setting<Value>(key: string, initial: Value) {
  return {
    async read(db: Db): Promise<Value> {
      const [row] = await selectValue(db, key);
      return row ? (JSON.parse(row.value) as Value) : initial;
    },
    async write(tx: Tx, next: Value): Promise<void> {
      const value = JSON.stringify(next);
      await tx
        .insertInto('settings')
        .values({ key, value })
        .onConflict((conflict) => conflict.column('key').doUpdateSet({ value }))
        .execute();
    },
  };
}
