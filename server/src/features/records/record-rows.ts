import type { SlotTime } from '@home-saree/domain/contract';
import type { Db } from '../../core/db/database';
import { only, prepared } from '../../core/db/prepared';
import type { Viewer } from '../../core/http/handlers';
import { found, Refusal } from '../../core/refusal';
import { toSlot } from '../slots';

const selectSlots = prepared((db: Db, ids: (string | null)[]) =>
  db.selectFrom('slots').selectAll().where('id', 'in', ids),
);

export async function slotTime(db: Db, slotId: string): Promise<SlotTime> {
  return only(await selectSlots(db, [slotId]));
}

export async function slotsById(db: Db, ids: (string | null)[]) {
  const rows = await selectSlots(db, ids);
  return new Map<string | null, ReturnType<typeof toSlot>>(rows.map((row) => [row.id, toSlot(row)]));
}

const selectPeople = prepared((db: Db, ids: (string | null)[]) =>
  db
    .selectFrom('users')
    .select(['id', 'name', 'phone'])
    .where('id', 'in', ids)
    .where('deletedAt', 'is', null),
);

export async function peopleById(db: Db, ids: (string | null)[]) {
  const rows = await selectPeople(db, ids);
  return new Map<string | null, { name: string; phone: string }>(rows.map((row) => [row.id, row]));
}

/** The order or booking with this id, if the viewer may see it. */
export async function ownRecord(db: Db, id: string, viewer: Viewer) {
  const order = await db
    .selectFrom('orders')
    .select(['userId', 'number'])
    .where('id', '=', id)
    .executeTakeFirst();
  const booking = order
    ? undefined
    : await db
        .selectFrom('bookings')
        .select(['userId', 'number', 'stylistId'])
        .where('id', '=', id)
        .executeTakeFirst();
  const record = found(order ?? booking);
  const holder = viewer.role === 'stylist' ? booking?.stylistId : record.userId;
  if (viewer.role !== 'operator' && holder !== viewer.id) throw new Refusal('not_found');
  return { ...record, kind: order ? ('order' as const) : ('booking' as const) };
}

/** Her orders and bookings, as a subquery. */
export function recordIdsOf(db: Db, userId: string) {
  const hers = (table: 'orders' | 'bookings') =>
    db.selectFrom(table).select('id').where('userId', '=', userId);
  return hers('orders').unionAll(hers('bookings'));
}
