import type { SlotKind } from '@home-saree/domain/rules/slots';
import type { Db } from '../../core/db/database';
import { prepared } from '../../core/db/prepared';
import { Refusal } from '../../core/refusal';

const selectArea = prepared((db: Db, pin: string) =>
  db.selectFrom('service_areas').selectAll().where('pin', '=', pin),
);

export const serviceArea = async (db: Db, pin: string) => (await selectArea(db, pin))[0];

/** Without a kind, either service will do. */
export async function requireServed(db: Db, pin: string, kind?: SlotKind) {
  const area = await serviceArea(db, pin);
  if (!area || (!area.delivers && !area.visits)) throw new Refusal('pin_not_served');
  if (kind === 'visit' && !area.visits) throw new Refusal('pin_no_visits');
  if (kind === 'delivery' && !area.delivers) throw new Refusal('pin_no_deliveries');
  return area;
}
