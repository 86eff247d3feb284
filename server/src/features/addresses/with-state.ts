import { stateNamed } from '@home-saree/domain/rules/states';
import type { Geocoder } from '../../core/ports';

/** The one state of the PINs that differ only in their last two digits, if they agree. */
async function stateOfNeighbours(geocoder: Geocoder, pin: string): Promise<string | undefined> {
  const pins = Array.from({ length: 100 }, (_, last) => pin.slice(0, 4) + String(last).padStart(2, '0'));
  const states = new Set(
    (await Promise.all(pins.map(geocoder.lookUp))).flatMap((place) => place?.state ?? []),
  );
  return states.size === 1 ? [...states][0] : undefined;
}

/** The state decides the tax, so the PIN's own state wins over a typed one. It is empty if nothing gives one. */
export async function withState<Fields extends { pin?: string; state?: string }>(
  geocoder: Geocoder,
  fields: Fields,
) {
  const { pin, state: typed = '' } = fields;
  if (!pin) return { ...fields, state: undefined };
  const state =
    (await geocoder.lookUp(pin))?.state ??
    (await stateOfNeighbours(geocoder, pin)) ??
    stateNamed(typed)?.name;
  return { ...fields, state: state ?? '' };
}
