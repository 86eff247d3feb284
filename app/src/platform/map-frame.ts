import type { MapViewProps, Point } from './types';

export const defaultMapHeight = 240;

/** What a map must keep in view: its pins, or else its centre, or else the nearby localities. */
export function pointsToFrame({ pins, centre, places = [] }: MapViewProps): readonly Point[] {
  if (pins.length > 0) return pins;
  return centre ? [centre] : places;
}
