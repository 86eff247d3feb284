import type { Parsed, ServiceArea } from '@home-saree/domain/contract';
import { bit, type Row } from '../../core/db/tables';
import type { Tx } from '../../core/db/transact';
import type { Geocoder } from '../../core/ports';
import { found, Refusal } from '../../core/refusal';

type Services = Pick<ServiceArea, 'delivers' | 'visits'>;

export async function toServiceArea(geocoder: Geocoder, row: Row<'service_areas'>): Promise<ServiceArea> {
  const place = await geocoder.lookUp(row.pin);
  const locality = place ? [...new Set([place.locality, place.city])].join(', ') : null;
  return { ...row, locality, delivers: row.delivers === 1, visits: row.visits === 1 };
}

/** Each PIN with its centre. One that the table lacks is still served, since the table can be out of date. */
export async function locatePins(
  geocoder: Geocoder,
  { pins, cityOfPin }: { pins: string[]; cityOfPin?: string },
) {
  const inCity = cityOfPin ? await geocoder.sameCity(cityOfPin) : [];
  if (cityOfPin && inCity.length === 0) throw new Refusal('city_unknown', { pin: cityOfPin });
  const all = [...new Set([...pins, ...inCity.map(({ pin }) => pin)])].sort();
  if (all.length === 0)
    throw new Refusal('invalid', { field: 'pins', problem: 'must have at least one PIN' });
  return Promise.all(all.map(async (pin) => ({ pin, place: await geocoder.lookUp(pin) })));
}

/** A centre that the owner has corrected stays as it is. */
export async function servePins(
  tx: Tx,
  located: Awaited<ReturnType<typeof locatePins>>,
  { delivers, visits }: Services,
) {
  if (!delivers && !visits)
    throw new Refusal('invalid', { field: 'delivers', problem: 'or visits must be true' });
  const added = { ...(delivers && { delivers: bit(true) }), ...(visits && { visits: bit(true) }) };
  await tx
    .insertInto('service_areas')
    .values(
      located.map(({ pin, place }) => ({
        pin,
        delivers: bit(delivers),
        visits: bit(visits),
        lat: place?.lat ?? null,
        lng: place?.lng ?? null,
      })),
    )
    .onConflict((conflict) => conflict.column('pin').doUpdateSet(added))
    .execute();
  areasChanged(tx);
}

export async function editServiceArea(
  tx: Tx,
  pin: string,
  { centre, ...services }: Parsed<'PATCH /service-areas/:pin', 'body'>,
) {
  const area = found(
    await tx.selectFrom('service_areas').selectAll().where('pin', '=', pin).forUpdate().executeTakeFirst(),
  );
  const changed = {
    ...area,
    ...centre,
    delivers: bit(services.delivers ?? area.delivers === 1),
    visits: bit(services.visits ?? area.visits === 1),
  };
  await tx.updateTable('service_areas').set(changed).where('pin', '=', pin).execute();
  areasChanged(tx);
  return changed;
}

function areasChanged(tx: Tx): void {
  tx.changed('service-areas', { desk: true });
  tx.changed('pins', 'everyone');
}
