import { distanceKm } from '@home-saree/domain/rules/eta';
import { describe, expect, it } from 'vitest';
import { localGeocoder } from '../src/adapters/local-geocoder';

const geocoder = localGeocoder();

describe('looking up a PIN', () => {
  it.each([
    ['560001', 'Bengaluru', 'Karnataka'],
    ['560066', 'Bengaluru', 'Karnataka'],
    ['400050', 'Mumbai', 'Maharashtra'],
    ['400703', 'Navi Mumbai', 'Maharashtra'],
    ['110001', 'New Delhi', 'Delhi'],
    ['600100', 'Chennai', 'Tamil Nadu'],
    ['700091', 'Kolkata', 'West Bengal'],
    ['500081', 'Hyderabad', 'Telangana'],
    ['492001', 'Raipur', 'Chhattisgarh'],
    ['605001', 'Puducherry', 'Puducherry'],
    ['194101', 'Leh', 'Ladakh'],
    ['682555', 'Lakshadweep', 'Lakshadweep'],
  ])('gives %s the city and state that go on a parcel', async (pin, city, state) => {
    expect(await geocoder.lookUp(pin)).toMatchObject({ pin, city, state });
  });

  it('names the locality and places it on the map', async () => {
    const place = await geocoder.lookUp('560038');
    expect(place.locality).toBe('Indiranagar');
    expect(distanceKm(place, { lat: 12.978, lng: 77.641 })).toBeLessThan(2);
  });

  it.each(['000000', '56000', '', 'constructor'])('knows nothing of "%s"', async (pin) => {
    expect(await geocoder.lookUp(pin)).toBeUndefined();
  });
});

describe('finding PINs near a point', () => {
  const koramangala = { lat: 12.93, lng: 77.625 };

  it('lists as many as asked for, nearest first', async () => {
    const places = await geocoder.nearby(koramangala, 5);
    const distances = places.map((place) => distanceKm(koramangala, place));
    expect(places).toHaveLength(5);
    expect(places.map((place) => place.pin)).toContain('560034');
    expect(distances).toEqual([...distances].sort((a, b) => a - b));
  });

  it('stops at 25 km', async () => {
    const places = await geocoder.nearby(koramangala, 10_000);
    expect(distanceKm(koramangala, places.at(-1))).toBeLessThanOrEqual(25);
    expect(await geocoder.nearby({ lat: 15, lng: 65 }, 5)).toEqual([]);
  });
});
