import type { Db, Writer } from './database';
import { only, prepared } from './prepared';

/** `catalog` rises with every commit that changes a saree or a category, and is always the last row locked. */
type Counter =
  | 'record'
  | 'tag'
  | 'category'
  | 'import'
  | 'offer'
  | 'complaint'
  | 'staff'
  | 'settings'
  | 'code'
  | 'catalog';

export const raiseCounter = prepared((db: Writer, name: Counter, step: number) =>
  db
    .updateTable('counters')
    .set((eb) => ({ value: eb('value', '+', step) }))
    .where('name', '=', name),
);
const read = prepared((db: Db, name: Counter) =>
  db.selectFrom('counters').select('value').where('name', '=', name),
);

/** The row stays locked until commit, so this also makes writers of one kind take turns. A step of 0 does only that. */
export async function nextNumber(tx: Writer, name: Counter, { step = 1 } = {}): Promise<number> {
  await raiseCounter(tx, name, step);
  return lastNumber(tx, name);
}

export async function lastNumber(db: Db, name: Counter): Promise<number> {
  return only(await read(db, name)).value;
}
