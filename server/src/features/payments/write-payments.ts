import type { Insertable, Updateable } from 'kysely';
import type { Writer } from '../../core/db/database';
import { only, prepared } from '../../core/db/prepared';
import type { Tables } from '../../core/db/tables';
import type { Tx } from '../../core/db/transact';

const insert = prepared((db: Writer, payment: Insertable<Tables['payments']>) =>
  db.insertInto('payments').values(payment).returningAll(),
);
const update = prepared((db: Writer, id: string, changes: Updateable<Tables['payments']>) =>
  db.updateTable('payments').set(changes).where('id', '=', id),
);

export const addPayment = async (tx: Tx, payment: Insertable<Tables['payments']>) =>
  only(await insert(tx, payment));

export const changePayment = (tx: Tx, id: string, changes: Updateable<Tables['payments']>) =>
  update(tx, id, changes);
