import type { Place } from '@home-saree/domain/contract';
import { distanceKm } from '@home-saree/domain/rules/eta';
import type { Geocoder } from '../core/ports';

/** State, then city, then that city's PINs. Written by scripts/make-pin-table.ts. */
export type PinTable = Record<
  string,
  Record<string, [pin: string, locality: string, lat?: number, lng?: number][]>
>;

const maxNearbyKm = 25;

async function loadPlaces(): Promise<Map<string, Place>> {
  // JSON imports widen tuples to arrays, so the shape has to be asserted.
  const table = (await import('./pin-table.json')).default as unknown as PinTable;
  const places = new Map<string, Place>();
  for (const [state, cities] of Object.entries(table)) {
    for (const [city, rows] of Object.entries(cities)) {
      for (const [pin, locality, lat = null, lng = null] of rows) {
        places.set(pin, { pin, locality, city, state, lat, lng });
      }
    }
  }
  return places;
}

/** Answers from the bundled table of India's PIN codes, which is read on first use. */
export function localGeocoder(): Geocoder {
  let loading: Promise<Map<string, Place>> | undefined;
  const places = () => (loading ??= loadPlaces());

  return {
    lookUp: async (pin) => (await places()).get(pin),

    async sameCity(pin) {
      const table = await places();
      const known = table.get(pin);
      return [...table.values()].filter(({ city, state }) => city === known?.city && state === known.state);
    },

    async nearby(point, count) {
      const found: { place: Place; km: number }[] = [];
      for (const place of (await places()).values()) {
        if (place.lat === null || place.lng === null) continue;
        const km = distanceKm(point, { lat: place.lat, lng: place.lng });
        if (km <= maxNearbyKm) found.push({ place, km });
      }
      return found
        .sort((a, b) => a.km - b.km)
        .slice(0, count)
        .map(({ place }) => place);
    },
  };
}
