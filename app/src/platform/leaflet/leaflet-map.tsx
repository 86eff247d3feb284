import 'leaflet/dist/leaflet.css';
import './leaflet-map.css';
import { t } from '@home-saree/domain/text';
import {
  control,
  latLngBounds,
  layerGroup,
  map as createMap,
  tileLayer,
  type LatLng,
  type Map as Leaflet,
} from 'leaflet';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { defaultMapHeight, pointsToFrame } from '../map-frame';
import type { MapViewProps } from '../types';
import { hideCrowdedPlaces, pinMarker, placeMarker, textElement } from './markers';

const streetZoom = 16;
const localityZoom = 13;

export function LeafletMap(props: MapViewProps) {
  const {
    pins,
    places = [],
    tileUrl,
    tileCredit,
    onPick,
    height = defaultMapHeight,
    label,
    colours,
    fontFamily,
  } = props;
  const container = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<Leaflet>();
  const [tilesFailed, setTilesFailed] = useState(false);
  const hasTiles = Boolean(tileUrl) && !tilesFailed;
  const canPick = onPick !== undefined;

  const pick = useEffectEvent((point: LatLng) => {
    const { lat, lng } = point.wrap();
    onPick?.({ lat, lng });
  });

  const frame = useEffectEvent((leaflet: Leaflet) => {
    const bounds = latLngBounds(pointsToFrame(props).map(({ lat, lng }) => [lat, lng]));
    const maxZoom = hasTiles ? streetZoom : localityZoom;
    leaflet.fitBounds(bounds, {
      maxZoom,
      paddingTopLeft: [56, 56],
      paddingBottomRight: [72, 44],
      animate: false,
    });
  });

  useEffect(() => {
    if (!container.current) return;
    const leaflet = createMap(container.current, {
      zoomControl: false,
      attributionControl: false,
      scrollWheelZoom: false,
      zoomAnimation: false,
      zoomSnap: 0.25,
      minZoom: 4,
      maxZoom: 19,
    });
    control
      .zoom({ position: 'topright', zoomInTitle: t('platform.zoomIn'), zoomOutTitle: t('platform.zoomOut') })
      .addTo(leaflet);
    control.scale({ imperial: false }).addTo(leaflet);
    leaflet.on('click', (event) => pick(event.latlng));
    leaflet.on('keypress', ({ originalEvent: { key, target } }) => {
      if (key === 'Enter' && target === leaflet.getContainer()) pick(leaflet.getCenter());
    });
    leaflet.on('moveend', () => hideCrowdedPlaces(leaflet));
    // A screen beneath another has no size until it is back in front.
    const resizes = new ResizeObserver(([entry]) => {
      if (!entry?.contentRect.width) return;
      leaflet.invalidateSize();
      frame(leaflet);
      setMap(leaflet);
    });
    resizes.observe(container.current);
    return () => {
      resizes.disconnect();
      leaflet.remove();
    };
  }, []);

  useEffect(() => {
    if (!map || !tileUrl) return;
    const tiles = tileLayer(tileUrl, { maxZoom: 19, referrerPolicy: 'strict-origin' });
    let anyLoaded = false;
    tiles.on('loading', () => (anyLoaded = false));
    tiles.on('tileload', () => (anyLoaded = true));
    tiles.on('load', () => setTilesFailed(!anyLoaded));
    const credit = control
      .attribution({ prefix: false })
      .addAttribution(textElement(tileCredit ?? '').innerHTML);
    // Not redraw(), which asks for tiles at a fractional zoom.
    const retry = () => tiles.remove().addTo(map);
    tiles.addTo(map);
    credit.addTo(map);
    window.addEventListener('online', retry);
    return () => {
      window.removeEventListener('online', retry);
      tiles.remove();
      credit.remove();
    };
  }, [map, tileUrl, tileCredit]);

  const drawMarkers = useEffectEvent((leaflet: Leaflet) => {
    const markers = layerGroup([
      ...(hasTiles ? [] : places.map(placeMarker)),
      ...pins.map((pin) => {
        const marker = pinMarker(pin, canPick);
        return marker.on('dragend', () => pick(marker.getLatLng()));
      }),
    ]).addTo(leaflet);
    // Her own zoom and position are kept for as long as everything stays in view.
    const inView = leaflet.getBounds().pad(canPick ? 0 : -0.1);
    if (!pointsToFrame(props).every((point) => inView.contains(point))) frame(leaflet);
    hideCrowdedPlaces(leaflet);
    return () => void markers.remove();
  });
  // Screens build these lists afresh on every render, so they are compared by content.
  const content = JSON.stringify([pins, places, props.centre, canPick]);
  useEffect(() => map && drawMarkers(map), [map, content, hasTiles]);
  useEffect(() => {
    // At street level, a map without tiles would show no locality at all.
    if (map && tilesFailed) frame(map);
  }, [map, tilesFailed]);

  const palette = Object.fromEntries(
    Object.entries(colours).map(([name, colour]) => [`--map-${name}`, colour]),
  );
  return (
    <div className="map" style={{ ...palette, height, fontFamily }}>
      <div
        ref={container}
        role="group"
        aria-label={label}
        aria-description={canPick ? t('platform.pickWithKeyboard') : undefined}
      />
    </div>
  );
}
