import { secondsBetween, type Instant } from './india-time';

export interface Point {
  lat: number;
  lng: number;
}

export const positionEverySeconds = 30;
const staleAfterSeconds = 120;
// Slow, because it is applied to a straight line through city traffic.
const averageSpeedKmh = 18;
const earthRadiusKm = 6371;

const radians = (degrees: number) => (degrees * Math.PI) / 180;

export function distanceKm(from: Point, to: Point): number {
  const haversine =
    Math.sin(radians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(radians(from.lat)) * Math.cos(radians(to.lat)) * Math.sin(radians(to.lng - from.lng) / 2) ** 2;
  return 2 * earthRadiusKm * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

export function etaMin(from: Point, to: Point): number {
  return Math.max(1, Math.round((distanceKm(from, to) / averageSpeedKmh) * 60));
}

export function isStale(positionAt: Instant, now: Instant): boolean {
  return secondsBetween(positionAt, now) > staleAfterSeconds;
}

export function pointOf({ lat, lng }: { lat: number | null; lng: number | null }): Point | null {
  return lat === null || lng === null ? null : { lat, lng };
}

export const stylistPoint = (visit: { stylistLat: number | null; stylistLng: number | null }) =>
  pointOf({ lat: visit.stylistLat, lng: visit.stylistLng });

/** Her own pin if she set one, else the centre of her PIN code. */
export function destinationOf(address: { lat: number | null; lng: number | null; pinCentre: Point | null }) {
  return pointOf(address) ?? address.pinCentre;
}
