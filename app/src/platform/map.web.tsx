import { useEffect, useState, type ComponentType } from 'react';
import { MapFallback } from './map-fallback';
import { defaultMapHeight, pointsToFrame } from './map-frame';
import type { MapPin, MapViewProps } from './types';

export type { MapPin, MapViewProps };

/** A browser's map has streets only when the shop sets its tiles. */
export const hasOwnStreets = false;

export function MapView(props: MapViewProps) {
  const [loaded, setLoaded] = useState<{ Map: ComponentType<MapViewProps> }>();
  useEffect(() => {
    // Leaflet is a chunk of its own, which may be out of reach offline.
    import('./leaflet/leaflet-map').then(
      ({ LeafletMap }) => setLoaded({ Map: LeafletMap }),
      () => setLoaded({ Map: MapFallback }),
    );
  }, []);

  if (pointsToFrame(props).length === 0) return <MapFallback {...props} />;
  if (loaded) return <loaded.Map {...props} />;
  return (
    <div
      style={{ height: props.height ?? defaultMapHeight, borderRadius: 4, background: props.colours.sunken }}
    />
  );
}
